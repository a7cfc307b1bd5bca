import type { WebDavRequest, WebDavResponse } from './sendRequest';
import { SyncError, type SyncFailureCause } from '../services/syncServices';

function classifyUnauthorized({ headers }: WebDavResponse): SyncFailureCause {
  const challenge = headers.get('WWW-Authenticate') ?? 'Basic';
  return /basic/i.test(challenge) ? 'wrongPassword' : 'unsupportedAuthentication';
}

function classifyStatus({ method }: WebDavRequest, response: WebDavResponse): SyncFailureCause {
  const { status } = response;
  if (status >= 300 && status < 400) return 'redirected';
  if (status === 401) return classifyUnauthorized(response);
  if (status === 413) return 'fileTooLarge';
  if (status === 507) return 'diskFull';
  if (status === 501) return 'notWebDav';
  if (status === 423 || status === 429 || status >= 500) return 'serverError';
  if (method !== 'GET' && method !== 'PROPFIND') return 'noWritePermission';
  return status === 403 ? 'permissionDenied' : 'notWebDav';
}

/** Returns the error for a response whose status is not the expected one. */
export function createStatusError(request: WebDavRequest, response: WebDavResponse): SyncError {
  return new SyncError(
    classifyStatus(request, response),
    `${request.method} /${request.path} returned status ${response.status}`,
  );
}
