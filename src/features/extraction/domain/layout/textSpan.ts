/** A range of string indexes. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return { start: match.index, end: match.index + match[0].length };
}

export function areSpansOverlapping(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

export function filterBySpan<Item extends TextSpan>(
  items: readonly Item[],
  span: TextSpan,
): Item[] {
  return items.filter((item) => areSpansOverlapping(item, span));
}
