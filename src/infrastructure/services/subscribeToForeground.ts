import type { AppLifecycle } from './deviceServices';

/** Calls `listener` each time the app becomes active. Returns the function that unsubscribes. */
export function subscribeToForeground(
  appLifecycle: AppLifecycle,
  listener: () => void,
): () => void {
  return appLifecycle.subscribeToState((state) => {
    if (state === 'active') listener();
  });
}
