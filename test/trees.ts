import * as fc from 'fast-check';
import { cleanItemText, itemTextProblems } from '@/core/text/itemText';
import { beginStaging } from '@/data/actions/staging';
import type { Store } from '@/data/store';
import { fakePhoto } from './store';

const AWKWARD = [
  '=1+1',
  '+',
  '-',
  '@',
  "'",
  '"',
  '<b>',
  '&amp;',
  '</DL>',
  '/',
  '\\',
  ',',
  ';',
  '|',
  '\t',
  '\n',
  ' ',
  '007',
];
const piece = fc.oneof(fc.constantFrom(...AWKWARD, 'a', 'マグ', '👩‍👩‍👧'), fc.string({ unit: 'grapheme', maxLength: 3 }));
const words = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(''));

const itemText = fc
  .record({
    name: words,
    description: words,
    link: fc.oneof(words, fc.constantFrom('https://example.com/?a=1&copy=2', 'javascript:alert(1)', 'example.org')),
    tags: fc.array(words, { maxLength: 3 }),
    fullText: words.map((text) => text.trim()),
  })
  .map(cleanItemText)
  .filter((text) => Object.keys(itemTextProblems(text)).length === 0);

/** Small trees full of the characters that break files. `parent` picks among the groups before. */
export const trees = fc.array(
  fc.record({
    isGroup: fc.boolean(),
    parent: fc.nat(),
    text: itemText,
    photos: fc.array(fc.nat(), { maxLength: 2 }),
    seconds: fc.integer({ min: 1e9, max: 2e9 }),
  }),
  { minLength: 1, maxLength: 14, size: 'max' },
);

/** Replaces the store's collection with one of `trees`. */
export async function fillStore(store: Store, tree) {
  const staging = await beginStaging(store, { mode: 'replace', replacedName: 'Earlier' });
  const groups = [null];
  for (const [at, { isGroup, parent, text, photos, seconds }] of tree.entries()) {
    const place = { key: String(at), parentKey: groups[parent % groups.length] };
    const createdAt = new Date(seconds * 1000).toISOString();
    const stored = [];
    for (const seed of isGroup ? [] : photos) stored.push(await staging.addPhoto(fakePhoto(seed)));
    const fields = isGroup ? { type: 'group', name: text.name } : { type: 'item', ...text, photos: stored };
    await staging.add([{ ...place, ...fields, createdAt }]);
    if (isGroup) groups.push(place.key);
  }
  await staging.publish();
}
