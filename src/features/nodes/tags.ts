import { foldPhrase } from '@/core/text/fold';
import { cleanTags } from '@/core/text/itemText';

const NEEDS_QUOTES = /[,，、]|^["“]/;
/** A comma and the tag after it: in quotation marks as CSV has them, in the curly ones that iOS types, or bare. */
const PIECE = /[,，、]\s*(?:"([^"]*(?:""[^"]*)*)"|“([^“”]*)”|([^,，、]*))\s*(?=[,，、]|$)/g;

function piecesOf(text: string): string[] {
  return [...`,${text}`.matchAll(PIECE)].map(
    ([, quoted, curly, bare]) => curly ?? bare ?? quoted.replaceAll('""', '"'),
  );
}

export function splitTags(text: string): string[] {
  return cleanTags(piecesOf(text));
}

/** The text that `splitTags` reads as these tags. An imported tag may hold a comma. */
export function joinTags(tags: string[]): string {
  return tags.map((tag) => (NEEDS_QUOTES.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag)).join(', ');
}

/** Known tags to offer under the field, each with the field's text once it is chosen. */
export function offerTags(text: string, known: string[]): { tag: string; completed: string }[] {
  const pieces = piecesOf(text);
  const used = new Set(pieces.map(foldPhrase));
  const typing = foldPhrase(pieces[pieces.length - 1]);
  const folded = known.map((tag) => ({ tag, key: foldPhrase(tag) }));
  const unused = folded.filter(({ key }) => !used.has(key));
  // The last piece is completed, unless it already is a whole tag.
  const unfinished = typing !== '' && !folded.some(({ key }) => key === typing);
  const completions = unfinished ? unused.filter(({ key }) => key.startsWith(typing)) : [];
  const before = cleanTags(completions.length > 0 ? pieces.slice(0, -1) : pieces);
  return (completions.length > 0 ? completions : unused).map(({ tag }) => ({
    tag,
    completed: `${joinTags([...before, tag])}, `,
  }));
}
