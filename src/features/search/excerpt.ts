import { fold, queryWords } from '@/core/text/fold';
import { matchRanges } from '@/core/text/highlight';

const WINDOW = 240;
/** The first match stays on a phone's line when no more than this comes before it. */
const LEAD = 14;

/** Marking works a character at a time, so long text is first narrowed to a window that holds a match. */
function windowStart(text: string, query: string): number {
  const words = queryWords(query);
  for (let start = 0; start + WINDOW < text.length || start === 0; start += WINDOW / 2) {
    const folded = fold(text.slice(start, start + WINDOW));
    if (words.some((word) => folded.includes(word))) return start;
  }
  return Math.max(0, text.length - WINDOW);
}

const isSecondHalf = (text: string, at: number): boolean => /[\udc00-\udfff]/.test(text[at] ?? '');

/** A line's worth of text that shows the first match. `lead` is how much may stand before that match. */
export function excerpt(text: string, query: string, lead: number = LEAD): string {
  const offset = text.length > WINDOW ? windowStart(text, query) : 0;
  const [first] = matchRanges(text.slice(offset, offset + WINDOW), query);
  const match = first ? offset + first[0] : 0;
  let start = match > lead ? match - Math.min(lead, LEAD) : 0;
  const space = text.slice(start, match).search(/\s/);
  if (start > 0 && space >= 0) start += space + 1;
  if (isSecondHalf(text, start)) start += 1;
  const end = start + WINDOW / 2;
  const line = text.slice(start, isSecondHalf(text, end) ? end + 1 : end).replace(/\s+/g, ' ');
  return start > 0 ? `…${line}` : line;
}
