import type { Auth } from 'firebase/auth';

import { SyncError } from '../services/syncServices';

/** Rejects with `signedOut` if no sign-in is persisted. It never creates a user. */
export async function getSignedInUid(auth: Auth): Promise<string> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) throw new SyncError('signedOut', 'auth.currentUser is null');
  // A callable is sent without a token if the refresh fails, which would be reported as a sign-out.
  await user.getIdToken();
  return user.uid;
}
