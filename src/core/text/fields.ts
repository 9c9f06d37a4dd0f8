import type { ItemText } from '../records';
import { fold, foldPhrase } from './fold';

export type TextField = keyof ItemText;

const OTHER_FIELDS = ['tags', 'link', 'description', 'fullText'] as const;

/** A whole tag as the index holds it. Folding removes control characters, so no query can hold this mark. */
export function foldTag(tag: string): string {
  return `\u0001${foldPhrase(tag)}\u0001`;
}

function foldField(text: ItemText, field: TextField): string {
  return field === 'tags' ? text.tags.map(foldTag).join(' ') : fold(text[field]);
}

/** All that search reads beside the name. A word holds no space, so it cannot match across two fields. */
export function foldOtherFields(text: ItemText): string {
  return OTHER_FIELDS.map((field) => foldField(text, field))
    .join(' ')
    .trim();
}

/** The field that explains a hit: the name if it holds every word, or else the first to hold a word that it lacks. */
export function matchedField(text: ItemText, words: string[]): TextField {
  const name = fold(text.name);
  const missing = words.filter((word) => !name.includes(word));
  if (missing.length === 0) return 'name';
  const holdsMissingWord = (field: TextField): boolean => {
    const folded = foldField(text, field);
    return missing.some((word) => folded.includes(word));
  };
  return OTHER_FIELDS.find(holdsMissingWord) ?? 'name';
}
