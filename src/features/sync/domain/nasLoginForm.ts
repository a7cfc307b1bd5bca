import { z } from 'zod';

import type { NasLogin } from '@/infrastructure/services/syncServices';

import type { SyncPauseCause } from './syncState';

/** The connection test validates everything else. A server may need no user or password. */
export const nasLoginSchema = z.object({
  url: z.string().trim().min(1, 'required'),
  user: z.string(),
  password: z.string(),
});

/** The field in which the user can correct a failed connection test. */
export const FIELD_NAMES_BY_CAUSE: Partial<Record<SyncPauseCause, keyof NasLogin>> = {
  invalidUrl: 'url',
  insecureUrl: 'url',
  unreachable: 'url',
  untrustedCertificate: 'url',
  redirected: 'url',
  notWebDav: 'url',
  permissionDenied: 'user',
  noWritePermission: 'user',
  wrongPassword: 'password',
};

export function isPlainHttpUrl(typedUrl: string): boolean {
  return /^\s*http:\//i.test(typedUrl);
}
