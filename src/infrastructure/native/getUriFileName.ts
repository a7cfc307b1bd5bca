/** Returns the decoded last path segment of `uri`. */
export function getUriFileName(uri: string): string {
  const path = decodeURIComponent(new URL(uri).pathname);
  return path.slice(path.lastIndexOf('/') + 1);
}
