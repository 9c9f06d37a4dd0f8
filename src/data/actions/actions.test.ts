import { elementAt } from 'rxjs';

import { DAY_MS } from '@/core/tree/trashClock';

import { checkInvariants } from '../../../test/faults/invariants';
import { addLinks, links } from '../../../test/faults/links';
import { fakePhoto, newDraft, openTestStore } from '../../../test/store';
import * as features from '../features';
import * as queries from '../queries';
import { searchText } from '../search/textSearch';
import { getSettings, updateSettings } from '../settings';
import { runUpkeep } from '../upkeep';
import { keepDraft } from './drafts';
import { draftOf, saveItem } from './items';
import { moveNodes, reorderNode, sortGroup } from './move';
import { createGroup } from './nodes';
import { stagePhoto } from './photos';
import { beginStaging } from './staging';
import { emptyTrash, getTrash, restoreNodes, trashNodes } from './trash';

const ALL = { offset: 0, limit: 100 };
let store;
let rootId;
let now;

beforeEach(async () => {
  now = Date.parse('2030-01-01');
  store = await openTestStore({ now: () => now });
  ({ rootId } = await getSettings(store));
});
afterEach(() => checkInvariants(store).finally(() => store.close()));

const group = async (name: string, parentId = rootId) => (await createGroup(store, { id: name, parentId, name })).id;
const item = async (name: string, parentId = rootId, rest = {}) =>
  (await saveItem(store, newDraft(parentId, name, { id: name, ...rest }))).id;
const names = async (parentId: string, type: 'item' | 'group' = 'item') =>
  (await queries.getChildren(store, parentId, type, ALL)).map((node) => node.name);
const photo = (seed: number) => stagePhoto(store, fakePhoto(seed));
const nodesLeft = async () => (await store.sql.column('SELECT count(*) FROM nodes'))[0];
const refusal = (id: string) => ({ text: { id } });
/** As after a restart, when this run's photos are no longer held. */
const forgetRun = () => store.inUse.clear();

async function chain(name: string, levels: number, parentId = rootId): Promise<string> {
  return levels === 0 ? parentId : chain(name, levels - 1, await group(`${name}${levels}`, parentId));
}

describe('lists', () => {
  test('follow each commit, and keep the rows that did not change', async () => {
    await item('A');
    const seen = [];
    queries.watchChildren(store, rootId, 'item', ALL).subscribe((nodes) => seen.push(nodes));
    await names(rootId);
    await item('B');
    await names(rootId);
    await reorderNode(store, 'B', 0);
    await names(rootId);
    expect(seen.map((nodes) => nodes.map((node) => node.name).join(''))).toEqual(['A', 'AB', 'BA']);
    expect(seen[2][1]).toBe(seen[0][0]);
  });

  test('are renumbered 1, 2, 3 once a gap is worn out, and Undo still works', async () => {
    for (const name of 'ABC') await item(name);
    const keys = async () => (await queries.getChildren(store, rootId, 'item', ALL)).map((node) => node.sortKey);
    for (let drop = 0; drop < 19; drop++) await reorderNode(store, drop % 2 ? 'B' : 'C', 1);
    expect(await keys()).toEqual([1, 1 + 2 ** -19, 1 + 2 ** -18]);
    const undo = await reorderNode(store, 'B', 1);
    expect([await keys(), await names(rootId)]).toEqual([[1, 2, 3], [...'ABC']]);
    await undo();
    expect(await names(rootId)).toEqual([...'ACB']);
  });

  test.each([
    ['D', 3, 1, 'ADBCE'],
    ['B', 1, 3, 'ACDBE'],
    ['D', 3, 0, 'DABCE'],
    ['A', 0, 4, 'BCDEA'],
    ['C', 2, 2, 'ABCDE'],
    // As a screen saw the list before it lost rows.
    ['C', 9, 2, 'CABDE'],
    ['C', 2, 9, 'ABDEC'],
  ])('take %s from a known place %i to %i', async (id, from, to, expected) => {
    for (const name of 'ABCDE') await item(name);
    const undo = await reorderNode(store, id, to, from);
    expect(await names(rootId)).toEqual([...expected]);
    await undo();
    expect(await names(rootId)).toEqual([...'ABCDE']);
  });

  test('are sorted where they lie in the file, and Undo puts newcomers last', async () => {
    for (const name of 'DBCE') await item(name);
    const places = () => store.sql.all('SELECT rowid, id FROM nodes');
    const before = await places();
    const undo = await sortGroup(store, rootId, 'name', 'en');
    expect([await names(rootId), await places()]).toEqual([[...'BCDE'], before]);
    await reorderNode(store, await item('A'), 0);
    await moveNodes(store, ['C'], await group('Box'));
    await undo();
    expect(await names(rootId)).toEqual([...'DBEA']);
  });
});

describe('the trash', () => {
  test('hides a subtree from everything at once, and Undo brings it back', async () => {
    const picture = await photo(1);
    await item('Mug', await group('Shelf', await group('Home')), { photos: [picture], tags: ['gift'], link: 'a.com' });
    const sightings = async () => [
      Number((await queries.getNode(store, 'Mug')) !== null),
      (await searchText(store, 'mug').next(9)).hits.length,
      (await features.liveItemIds(store, [picture.id])).filter(Boolean).length,
      (await queries.popularTags(store, 9)).length,
      (await queries.recentItems(store, 9)).length,
      (await queries.findByLink(store, 'https://a.com/')).length,
      (await queries.getTotals(store)).photos,
    ];
    expect(await queries.countContents(store, ['Mug', 'Home'])).toEqual({ groups: 2, items: 1 });
    const undo = await trashNodes(store, ['Home']);
    expect(await sightings()).toEqual(Array(7).fill(0));
    await undo();
    expect(await sightings()).toEqual(Array(7).fill(1));
  });

  test('keeps an entry for 30 days, and a clock set far ahead takes one', async () => {
    await trashNodes(store, [await item('Mug', rootId, { photos: [await photo(1)] })]);
    const daysLeftAfter = async (days: number) => {
      now += days * DAY_MS;
      await runUpkeep(store);
      return (await getTrash(store, ALL))[0]?.daysLeft;
    };
    const left = [];
    for (const days of [0, 3650, -3650, 7, 7, 7, 7, 1]) left.push(await daysLeftAfter(days));
    expect(left).toEqual([30, 29, 29, 22, 15, 8, 1, undefined]);
    expect(await store.files.list()).toEqual([]);
  });

  test('restores in place, into a group that is restored with it too', async () => {
    const home = await group('Home');
    for (const name of 'ABC') await item(name, home);
    await trashNodes(store, ['B']);
    await trashNodes(store, [home]);
    await restoreNodes(store, ['B', home]);
    expect(await names(home)).toEqual([...'ABC']);
  });

  test('restores to the top level what no longer fits in its place', async () => {
    await chain('inner', 10, await group('Box'));
    await trashNodes(store, ['inner10']);
    await moveNodes(store, ['Box'], await chain('outer', 10));
    await restoreNodes(store, ['inner10']);
    expect(await names(rootId, 'group')).toEqual(['outer10', 'inner10']);
  });

  test('is emptied in several commits, which spare an item that is saved between them', async () => {
    const box = await group('Box');
    await addLinks(store, box, 250, { fullText: 'x'.repeat(5000) });
    const draft = await draftOf(store, await item('Mug', box));
    await trashNodes(store, [box]);
    const saving = new Promise((resolve) =>
      store.changes$.pipe(elementAt(1)).subscribe(() => resolve(saveItem(store, draft).then(nodesLeft))),
    );
    await emptyTrash(store);
    expect([await saving, await nodesLeft(), await names(rootId)]).toEqual([53, 2, ['Mug']]);
  });
});

test('an Undo that would make two groups each other’s parent is refused', async () => {
  await group('Kyoto', await group('Travel'));
  const undo = await moveNodes(store, ['Kyoto'], rootId);
  await moveNodes(store, ['Travel'], 'Kyoto');
  await expect(undo()).rejects.toMatchObject(refusal('tree.intoItself'));
});

describe('photos', () => {
  test('that are staged survive this run and a reload, and are swept on a later day unless a draft holds them', async () => {
    const [searched, drafted] = [await photo(1), await photo(2)];
    await keepDraft(store, newDraft(rootId, '', { photos: [drafted] }));
    const filesAfter = async (days: number) => {
      now += days * DAY_MS;
      await runUpkeep(store);
      return (await store.files.list()).length;
    };
    expect(await filesAfter(5)).toBe(4);
    forgetRun();
    expect(await filesAfter(-5)).toBe(4);
    expect(await filesAfter(2)).toBe(2);
    await expect(item('Late', rootId, { photos: [searched] })).rejects.toMatchObject(refusal('item.photoGone'));
  });

  test('of an item that is purged while being edited are saved with the edit', async () => {
    await item('Mug', await group('Home'), { photos: [await photo(1)] });
    const draft = await draftOf(store, 'Mug');
    await keepDraft(store, draft);
    await trashNodes(store, ['Home']);
    await emptyTrash(store);
    expect(await saveItem(store, draft)).toMatchObject({ parentId: rootId, thumbFile: draft.photos[0].thumbFile });
  });

  test('count as storage used until they are purged', async () => {
    const empty = await queries.getStorageBytes(store);
    const large = await stagePhoto(store, { ...fakePhoto(1), photo: new Uint8Array(1e6) });
    await trashNodes(store, [await item('Mug', rootId, { photos: [large] })]);
    expect(await queries.getStorageBytes(store)).toBe(empty + large.bytes);
    await emptyTrash(store);
    expect(await queries.getStorageBytes(store)).toBe(empty);
    expect(empty).toBeGreaterThan(0);
  });

  test('are limited to ten', async () => {
    const photos = await Promise.all(Array.from({ length: 11 }, (_, i) => photo(i)));
    await expect(item('Mug', rootId, { photos })).rejects.toMatchObject(refusal('item.tooManyPhotos'));
  });
});

describe('features', () => {
  const described = (byte: number) => ({ vector: new Uint8Array([0, byte, 255]), detail: new Uint8Array(byte) });
  const pendingIds = async () => (await features.pendingImages(store, 9)).map((image) => image.id);

  async function twoPhotos() {
    const photos = [await photo(1), await photo(2)];
    for (const [i, one] of photos.entries()) {
      now += 1000;
      await item(`Item ${i}`, rootId, { photos: [one] });
    }
    return photos.map(({ id }) => id);
  }

  test('come back byte for byte, for each version', async () => {
    const [a, b] = await twoPhotos();
    await features.saveFeatures(store, a, 2, described(0));
    await features.saveFeatures(store, b, 2, described(7));
    await features.saveFeatures(store, b, 1, described(9), { markReady: false });
    const pages = [];
    for await (const page of features.readVectors(store, 2)) pages.push(page);
    expect(pages).toEqual([{ imageIds: [a, b], vectors: new Uint8Array([0, 0, 255, 0, 7, 255]) }]);
    expect(await features.readDetails(store, 2, [b, 'gone', a])).toEqual([new Uint8Array(7), null, new Uint8Array()]);
    expect(await features.countWithoutFeatures(store, 1)).toBe(1);
  });

  test('of another version are made again, newest first', async () => {
    const [older, newer] = await twoPhotos();
    await features.adoptIndexVersion(store, 1);
    for (const id of [older, newer]) await features.saveFeatures(store, id, 1, described(1));
    await features.adoptIndexVersion(store, 1);
    expect(await pendingIds()).toEqual([]);
    await features.adoptIndexVersion(store, 2);
    expect(await pendingIds()).toEqual([newer, older]);
  });

  test('a photo that keeps killing the app ends as failed, and the next gets its turn', async () => {
    const [older, newer] = await twoPhotos();
    const begun = [];
    for (let run = 0; run < 4; run++) begun.push(await features.beginAttempt(store, newer));
    expect(begun).toEqual([true, true, true, false]);
    expect(await pendingIds()).toEqual([older]);
  });
});

describe('staging', () => {
  const replace = async () => {
    const staging = await beginStaging(store, { mode: 'replace', replacedName: 'Before' });
    await staging.add([{ key: 'new', parentKey: null, type: 'item', name: 'New' }]);
    await runUpkeep(store);
    return staging.publish({ settings: { language: 'ja', adConsent: 'granted' } });
  };

  test('a replace takes settings but not consent, and Undo gives all back', async () => {
    await item('Old');
    await updateSettings(store, { adConsent: 'denied' });
    const { undo } = await replace();
    const settings = await getSettings(store);
    expect(settings).toMatchObject({ language: 'ja', adConsent: 'denied' });
    expect(await names(settings.rootId)).toEqual(['New']);
    await undo();
    expect(await getSettings(store)).toMatchObject({ rootId, language: 'system' });
    expect(await names(rootId)).toEqual(['Old']);
  });

  test('a replaced collection of 20 levels comes back from the trash at the top level', async () => {
    await chain('level', 20);
    await replace();
    await restoreNodes(store, [rootId]);
    expect(await names((await getSettings(store)).rootId, 'group')).toEqual(['level20']);
  });

  test('commits grow with the database, and shrink with long texts', async () => {
    const commitsFor = async (count: number, fullText: string) => {
      const sizes = [];
      const staging = await beginStaging(store, { mode: 'add', parentId: rootId });
      await staging.add(links(count, { fullText }), { onCommit: (size) => sizes.push(size) });
      await staging.discard();
      return sizes;
    };
    expect(await commitsFor(4004, '')).toEqual([1000, 1002, 2002]);
    expect(await commitsFor(25, 'x'.repeat(99_000))).toEqual([10, 10, 5]);
  });

  test('refuses a 21st level, and cannot be published afterwards', async () => {
    const staging = await beginStaging(store, { mode: 'add', parentId: rootId });
    const groups = Array.from({ length: 21 }, (_, i) => ({
      key: `${i}`,
      parentKey: i ? `${i - 1}` : null,
      type: 'group',
      name: 'G',
    }));
    await expect(staging.add(groups as never)).rejects.toMatchObject(refusal('tree.tooDeep'));
    await expect(staging.publish()).rejects.toThrow();
  });
});
