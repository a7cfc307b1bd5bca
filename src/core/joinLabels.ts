/** Joins the parts of a subtitle, such as `16 Dec · Household`. Skips null and empty parts. */
export function joinLabels(...labels: (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}
