import { createContext, use } from 'react';

export interface LockStatus {
  isContentHidden(): boolean;
  /** Runs `action` now, or when the lock no longer hides the content. */
  runWhenUnlocked(action: () => void): void;
}

/** The value keeps its identity, so locking re-renders no consumer. */
export const LockStatusContext = createContext<LockStatus>({
  isContentHidden: () => false,
  runWhenUnlocked: (action) => action(),
});

export function useLockStatus(): LockStatus {
  return use(LockStatusContext);
}
