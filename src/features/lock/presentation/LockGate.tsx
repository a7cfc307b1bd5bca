import type { ReactNode } from 'react';

// PLACEHOLDER
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
