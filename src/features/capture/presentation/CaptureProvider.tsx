import type { ReactNode } from 'react';

// PLACEHOLDER
export function CaptureProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
