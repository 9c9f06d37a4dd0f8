const PLAIN_ASCII = /^[ -~]*$/;
const LATIN_ACCENTS = /([a-z])[\u0300-\u036f]+/g;
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
// Soft hyphens, zero-width spaces, direction marks, variation selectors and halves of a surrogate pair.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff\ud800-\udfff]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
const SPACING = /[\s\u0000-\u001f\u007f-\u009f]/g;

/** Letters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const LOOKALIKES: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');

/**
 * The form in which text is compared: no case, no width, no accents on Latin letters, hiragana for katakana, and a
 * plain space for any spacing. Marks that make another letter stay: か is not が, and и is not й.
 */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(INVISIBLE, '')
    .replace(/ ?゛/g, '\u3099')
    .replace(/ ?゜/g, '\u309a')
    .normalize('NFKD')
    .toLowerCase()
    .replace(LOOKALIKE, (letter) => LOOKALIKES[letter])
    .replace(LATIN_ACCENTS, '$1')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(SPACING, ' ')
    .normalize('NFC');
}

/** Folded, with single spaces between the words and none around them. */
export function foldPhrase(text: string): string {
  return fold(text).replace(/ {2,}/g, ' ').trim();
}

/** The distinct folded words of a query. A hit holds them all, in any order. */
export function queryWords(query: string): string[] {
  const phrase = foldPhrase(query);
  return phrase ? [...new Set(phrase.split(' '))] : [];
}
