// PLACEHOLDER
export function useCapture(): { openAddSheet: (preselectedFolderId?: string) => void } {
  return { openAddSheet: () => {} };
}
