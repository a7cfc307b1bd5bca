/** Returns the path that shows the app without the device frame and the dev menu. */
export function getBareAppPath(fontScale: number): string {
  return `/?bare&fontScale=${fontScale}`;
}

export function parseAppQuery(query: string): { isBare: boolean; fontScale: number } {
  const parameters = new URLSearchParams(query);
  return { isBare: parameters.has('bare'), fontScale: Number(parameters.get('fontScale') ?? 1) };
}
