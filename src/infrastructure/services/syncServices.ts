import type { SyncCollection, SyncDocument } from '@/core/records/syncDocument';

import type { PurchaseProof } from './billing';
import type { MediaStore } from './storageServices';

export type SyncFailureCause =
  | 'unreachable'
  | 'timeout'
  | 'serverError'
  | 'notConfigured'
  | 'signInRefused'
  | 'signedOut'
  | 'permissionDenied'
  | 'purchaseNotVerified'
  | 'invalidRecoveryCode'
  | 'invalidUrl'
  | 'insecureUrl'
  | 'wrongPassword'
  | 'unsupportedAuthentication'
  | 'untrustedCertificate'
  | 'redirected'
  | 'notWebDav'
  | 'noWritePermission'
  | 'fileTooLarge'
  | 'corruptTransfer'
  | 'diskFull';

/** The error with which every method in this file rejects. */
export class SyncError extends Error {
  readonly failureCause: SyncFailureCause;

  constructor(failureCause: SyncFailureCause, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'SyncError';
    this.failureCause = failureCause;
  }
}

export interface DocumentKey {
  collection: SyncCollection;
  id: string;
}

export interface ChangePage {
  /** Unvalidated `SyncDocument`s. A page may repeat a document or contain an outdated version. */
  documents: unknown[];
  /** Opaque. Pass it to the next download once `documents` are stored. */
  cursor: string;
  hasMore: boolean;
}

export interface UploadResult {
  /** The documents that the target refused, as stale or invalid. It stored all others. */
  rejectedKeys: DocumentKey[];
}

export interface SyncTarget {
  /**
   * Resolves with the random id of the data set on the target, which is created if the target is
   * empty. A different id than before means that the cursor and the uploads no longer apply.
   */
  getDataSetId(): Promise<string>;
  /** A null cursor downloads from the beginning. */
  downloadChanges(cursor: string | null): Promise<ChangePage>;
  /** Takes at most `MAX_UPLOAD_BATCH_SIZE` documents. */
  uploadDocuments(documents: readonly SyncDocument[]): Promise<UploadResult>;
  /**
   * Calls `listener` when the target may have changes after `cursor`. A target without
   * notifications never calls it. Returns the function that unsubscribes.
   */
  subscribeToChanges(cursor: string | null, listener: () => void): () => void;
}

export const MAX_UPLOAD_BATCH_SIZE = 200;

export interface CloudConnection {
  target: SyncTarget;
  /** Signs in anonymously, unless a persisted sign-in exists. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  /** Has the server write the entitlement without which the rules refuse every upload. */
  verifyPurchase(proof: PurchaseProof): Promise<void>;
  /** Replacing an existing code also signs out the other devices. */
  createRecoveryCode(): Promise<string>;
  /** Signs in as the owner of `recoveryCode`. */
  redeemRecoveryCode(recoveryCode: string): Promise<void>;
  deleteCloudData(): Promise<void>;
}

export interface NasLogin {
  url: string;
  user: string;
  password: string;
}

export interface NasConnection {
  target: SyncTarget;
  mediaStore: MediaStore;
  /** Writes, reads and removes a file. */
  testConnection(): Promise<void>;
}
