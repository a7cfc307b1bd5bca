/**
 * A phone keeps the layout of a covered screen. In a browser the stack navigator sets
 * `display: none`, so a list measures every row as 0 points high and mounts all of them.
 */
export function preserveHiddenScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    [aria-hidden="true"][style*="display: none"] {
      display: flex !important;
      visibility: hidden;
    }
  `;
  document.head.append(style);
}
