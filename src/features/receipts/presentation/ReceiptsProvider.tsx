import type { ReactNode } from 'react';

// PLACEHOLDER
export function ReceiptsProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
