import * as fc from 'fast-check';

import { fold, queryWords } from './fold';
import { matchRanges } from './highlight';

const finds = (query: string, text: string) => queryWords(query).every((word) => fold(text).includes(word));
const anyText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'aÉe\u0301ßΣς ｶﾞカがか\u3099ЙйＡ①㍿İ%_👍') }),
);

test.each([
  ['Red Mug', 'ＲＥＤ　ＭＵＧ', 'red mug'],
  ['Étagère', 'E\u0301tage\u0300re', 'etagere'],
  ['ﾏｸﾞｶｯﾌﾟ', 'まぐかっぷ', 'マグカップ', 'マク\u3099カッフ\u309a', 'まく゛かっふ゜'],
  ['ЧАШКА', 'чашка'],
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣ', 'οδος'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Mum’s', "mum's"],
  ['❤️', '❤'],
])('%s and its other spellings find each other', (...spellings) => {
  for (const a of spellings) for (const b of spellings) expect(finds(a, b)).toBe(true);
});

test.each([
  ['かき', 'かぎ'],
  ['かぎ', 'かき'],
  ['ﾊﾝ', 'パン'],
  ['мои', 'мой'],
  ['%', 'anything'],
  ['a_c', 'abc'],
])('%s does not find %s', (query, text) => {
  expect(finds(query, text)).toBe(false);
});

test('how Unicode composes a text makes no difference', async () => {
  await fc.assert(
    fc.property(anyText, (text) => fold(text.normalize('NFD')) === fold(text.normalize('NFC'))),
    { seed: 1, numRuns: 1000 },
  );
});

test('folded text holds no control character, so the index can use them as marks', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => !/[\u0000-\u001f]/.test(fold(`${text}\u0001`))),
    { seed: 1 },
  );
});

test('marks the matches in the original text, however folding changed its length', () => {
  const marked = (text: string, query: string) => matchRanges(text, query).map((range) => text.slice(...range));
  expect(marked('赤いﾏｸﾞｶｯﾌﾟ', 'まぐ')).toEqual(['ﾏｸﾞ']);
  expect(marked('Große E\u0301tagère', 'etag SS')).toEqual(['ß', 'E\u0301tag']);
  expect(marked('banana', 'ana')).toEqual(['anana']);
  expect(marked('banana', ' ')).toEqual([]);
});

test('marks are in order, apart and inside the text', async () => {
  await fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      const edges = matchRanges(text, `${query} ${[...text][0] ?? ''}`).flat();
      return edges.every((edge, i) => edge <= text.length && (i === 0 || edge > edges[i - 1]));
    }),
    { seed: 1, numRuns: 300 },
  );
});
