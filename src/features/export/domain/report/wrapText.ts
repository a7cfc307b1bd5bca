/**
 * Breaks `text` at spaces, and inside a word that is wider than `maxWidth`. `measureWidth` must be
 * additive: the width of a text is the sum of the widths of its parts.
 */
export function wrapText(
  text: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  if (measureWidth(text) <= maxWidth) return [text];

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  for (const word of text.split(' ')) {
    const fragments = measureWidth(word) > maxWidth ? [...word] : [word];
    for (const fragment of fragments) {
      const fragmentWidth = measureWidth(fragment);
      if (line !== '' && lineWidth + fragmentWidth > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += fragment;
      lineWidth += fragmentWidth;
    }
    line += ' ';
    lineWidth += measureWidth(' ');
  }
  return [...lines, line.trimEnd()];
}
