import * as fc from 'fast-check';

import { fold, foldPhrase, queryWords } from '@/core/text/fold';
import { SEGMENT_ROWS } from '@/core/text/signature';

import { newDraft, openTestStore } from '../../../test/store';
import { saveItem } from '../actions/items';
import { moveNodes } from '../actions/move';
import { createGroup, renameNode } from '../actions/nodes';
import { beginStaging } from '../actions/staging';
import { emptyTrash, trashNodes } from '../actions/trash';
import { getChildren, walkTree } from '../queries';
import { getSettings } from '../settings';
import { searchText } from './textSearch';

let store;
let rootId;

beforeEach(async () => {
  store = await openTestStore();
  ({ rootId } = await getSettings(store));
});
afterEach(() => store.close());

async function allHits(query: string, filter = {}, pageSize = 100) {
  const cursor = searchText(store, query, filter);
  const all = [];
  for (;;) {
    const { hits, done } = await cursor.next(pageSize);
    all.push(...hits);
    if (done) return all;
    expect(hits).toHaveLength(pageSize);
  }
}

test('ranks the exact name, a prefix, a part of the name, and then the other fields', async () => {
  const kitchen = await createGroup(store, { parentId: rootId, name: 'Mugs' });
  await saveItem(store, newDraft(kitchen.id, 'MUG'));
  await saveItem(store, newDraft(rootId, 'Red mug'));
  for (const [field, value] of Object.entries({
    description: 'smug',
    link: 'mug.example',
    tags: ['mug'],
    fullText: 'mug',
  })) {
    await saveItem(store, newDraft(rootId, `By ${field}`, { [field]: value }));
  }
  const hits = await allHits('mug');
  expect(hits.map(({ node, field, path }) => [node.name, field, ...path.map((group) => group.name)])).toEqual([
    ['MUG', 'name', 'Mugs'],
    ['Mugs', 'name'],
    ['Red mug', 'name'],
    ['By fullText', 'fullText'],
    ['By tags', 'tags'],
    ['By link', 'link'],
    ['By description', 'description'],
  ]);
});

test('signs are plain text, and nothing typed finds nothing', async () => {
  await saveItem(store, newDraft(rootId, 'Plain'));
  await saveItem(store, newDraft(rootId, `100% a_b* ("it's") \\`));
  for (const query of ['%', '_', '*', '(', '"', "'", '\\']) expect(await allHits(query)).toHaveLength(1);
  for (const query of ['', ' ', '\u0001', '\u0000', '\ud800']) expect(await allHits(query)).toEqual([]);
  expect(await allHits(Array.from({ length: 3000 }, (_, i) => `w${i}`).join(' '))).toEqual([]);
});

test('finds what a scan of every node finds, in rank, after edits, moves, deletes and a purge', async () => {
  const letters = fc.constantFrom(...'aabcdeeÉmnrstuＡ%かがきカｸ茶碗猫йи👍');
  const words = await fc.sample(fc.string({ unit: letters, minLength: 1, maxLength: 7 }), { seed: 1, numRuns: 400 });
  const phrase = (most: number) =>
    fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: most }).map((some) => some.join(' '));
  const tag = fc.constantFrom(...words.slice(0, 8));
  const text = fc.record({
    name: phrase(3),
    description: phrase(6),
    link: phrase(1),
    tags: fc.array(tag, { maxLength: 2 }),
  });
  const texts = await fc.sample(text, { seed: 2, numRuns: 10.5 * SEGMENT_ROWS });
  Object.assign(texts[5], { fullText: `${'x'.repeat(29_990)}straddling-a-piece` });

  // More segments than one shelf holds. Group 1 covers whole segments, which its purge drops.
  const groupOf = (i: number) =>
    i < SEGMENT_ROWS / 2 ? 0 : i < 8.5 * SEGMENT_ROWS && i > SEGMENT_ROWS * 1.5 ? 1 : 2 + (i % 3);
  const staging = await beginStaging(store, { mode: 'add', parentId: rootId });
  await staging.add([0, 1, 2, 3, 4].map((i) => ({ key: `g${i}`, parentKey: null, type: 'group', name: words[i] })));
  await staging.add(texts.map((text, i) => ({ ...text, key: `${i}`, parentKey: `g${groupOf(i)}`, type: 'item' })));
  expect(await allHits(words[0])).toEqual([]);
  const { topIds: groups } = await staging.publish();
  await trashNodes(store, [groups[1]]);
  await emptyTrash(store);
  await trashNodes(store, [groups[2]]);
  await moveNodes(store, [groups[3]], groups[0]);
  const some = await getChildren(store, groups[4], 'item', { offset: 0, limit: 30 });
  for (const [i, item] of some.slice(0, 20).entries()) await renameNode(store, item.id, words[i]);
  await moveNodes(
    store,
    some.slice(10).map((item) => item.id),
    groups[3],
  );

  async function scanOf(groupId: string) {
    const rows = [];
    for await (const { node } of walkTree(store, groupId)) {
      const all = fold([node.name, node.description, node.link, node.fullText, ...node.tags].join(' '));
      rows.push({ id: node.id, name: foldPhrase(node.name), all, tags: node.tags.map(foldPhrase) });
    }
    return rows;
  }
  const scans = { [rootId]: await scanOf(rootId), [groups[0]]: await scanOf(groups[0]) };

  const part = fc
    .tuple(fc.constantFrom(...words), fc.nat(2))
    .map(([word, cut]) => [...word].slice(cut).join('') || word);
  const query = fc.oneof(
    fc.array(part, { minLength: 1, maxLength: 2 }).map((parts) => parts.join(' ')),
    fc
      .constantFrom(...texts.slice(0, 200))
      .chain(({ name, description }) => fc.constantFrom(name, `${description} ${name}`)),
  );
  const filter = fc.record({ tag, withinGroupId: fc.constant(groups[0]) }, { requiredKeys: [] });
  let found = 0;
  await fc.assert(
    fc.asyncProperty(query, filter, fc.constantFrom(17, 300), async (query, filter, pageSize) => {
      const [whole, wanted] = [foldPhrase(query), queryWords(query)];
      const rankOf = ({ name }) =>
        name === whole ? 0 : name.startsWith(whole) ? 1 : wanted.every((word) => name.includes(word)) ? 2 : 3;
      const expected = scans[filter.withinGroupId ?? rootId].filter(
        ({ all, tags }) =>
          wanted.every((word) => all.includes(word)) && (!filter.tag || tags.includes(foldPhrase(filter.tag))),
      );
      const hits = (await allHits(query, filter, pageSize)).map(({ node }) => ({
        id: node.id,
        name: foldPhrase(node.name),
      }));
      expect(hits.map((hit) => hit.id).sort()).toEqual(expected.map((row) => row.id).sort());
      expect(hits.map(rankOf)).toEqual(expected.map(rankOf).sort());
      found += hits.length;
    }),
    {
      seed: 3,
      numRuns: 150,
      examples: [
        ['straddling-a-piece', {}, 17],
        ['a', {}, 300],
      ],
    },
  );
  expect(found).toBeGreaterThan(5000);

  const tagged = scans[rootId].filter((row) => row.tags.includes(foldPhrase(words[0])));
  expect(await allHits('', { tag: words[0] })).toHaveLength(tagged.length);
}, 120_000);
