import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { fold, queryWords } from './fold';

type Range = [start: number, end: number];

/** Folds one visible character at a time, to know where each folded unit came from. */
function foldWithSources(text: string): { folded: string; sources: Range[] } {
  let folded = '';
  const sources: Range[] = [];
  for (const { segment, index } of graphemeSegments(text)) {
    folded += fold(segment);
    while (sources.length < folded.length) sources.push([index, index + segment.length]);
  }
  return { folded, sources };
}

/** Where the query's words stand in the original text: sorted, apart, and never splitting a character. */
export function matchRanges(text: string, query: string): Range[] {
  const words = queryWords(query);
  if (words.length === 0) return [];
  const { folded, sources } = foldWithSources(text);

  const found: Range[] = [];
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      found.push([sources[at][0], sources[at + word.length - 1][1]]);
    }
  }

  const merged: Range[] = [];
  for (const range of found.sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else merged.push(range);
  }
  return merged;
}
