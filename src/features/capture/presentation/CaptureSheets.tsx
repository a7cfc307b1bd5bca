// PLACEHOLDER
export function CaptureSheets(): null {
  return null;
}
