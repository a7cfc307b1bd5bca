import type { ReactNode } from 'react';

// PLACEHOLDER
export function ProProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
