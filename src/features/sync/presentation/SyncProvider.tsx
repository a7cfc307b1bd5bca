import type { ReactNode } from 'react';

// PLACEHOLDER
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
