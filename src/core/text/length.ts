import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

/** Counts what a person sees as one character. Hermes has no `Intl.Segmenter`. */
export function visibleLength(text: string): number {
  return countGraphemes(text);
}

/** The first `limit` visible characters. It reads no further, however long the text is. */
export function truncateVisible(text: string, limit: number): string {
  if (text.length <= limit) return text;
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count++ === limit) return text.slice(0, index);
  }
  return text;
}

export function fitsVisible(text: string, limit: number): boolean {
  return truncateVisible(text, limit).length === text.length;
}

/** With an ellipsis where it cuts. */
export function shorten(text: string, limit: number): string {
  return fitsVisible(text, limit) ? text : `${truncateVisible(text, limit - 1).trimEnd()}…`;
}
