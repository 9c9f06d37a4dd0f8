import { inspectBackup } from '@/core/backup/inspect';
import { previewImport } from '@/core/import/importFile';
import { getDraft, keepDraft } from '@/data/actions/drafts';
import { addPhotosToItem, draftOf, saveItem } from '@/data/actions/items';
import { moveNodes, reorderNode, sortGroup } from '@/data/actions/move';
import { addTags, createGroup, renameNode } from '@/data/actions/nodes';
import { stagePhoto } from '@/data/actions/photos';
import { emptyTrash, restoreNodes, trashNodes } from '@/data/actions/trash';
import { beginAttempt, requeueAll, saveFeatures } from '@/data/features';
import { getImages } from '@/data/queries';
import { getSettings, updateSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { writeBackup } from '@/data/transfer/backup';
import { importPlan } from '@/data/transfer/import';
import { restoreBackup } from '@/data/transfer/restore';

import { memorySink, memorySource } from '../bytes';
import { fakePhoto, newDraft, openTestStore } from '../store';
import { addLinks } from './links';

const FEATURES = { vector: new Uint8Array(16).fill(1), detail: new Uint8Array(20_000).fill(2) };
/** After this many drops into one gap, the next finds it too small. */
const DROPS_BEFORE_RENUMBERING = 19;

async function addItem(store: Store, id: string, parentId: string, photoSeeds: number[] = []) {
  const photos = [];
  for (const seed of photoSeeds) photos.push(await stagePhoto(store, fakePhoto(seed)));
  await saveItem(store, newDraft(parentId, id, { id, photos, tags: ['old', id], link: `https://example.com/${id}` }));
  return photos;
}

/** The collection that every scenario starts from. Each node's id is its name. */
export async function fillCollection(store: Store) {
  const { rootId } = await getSettings(store);
  for (const [id, parentId] of [
    ['travel', rootId],
    ['kyoto', 'travel'],
    ['home', rootId],
    ['attic', rootId],
    ['box', 'attic'],
  ]) {
    await createGroup(store, { id, parentId, name: id });
  }
  const indexed = [
    ...(await addItem(store, 'teahouse', 'kyoto', [1, 2])),
    ...(await addItem(store, 'lamp', 'box', [3])),
  ];
  for (const photo of indexed) await saveFeatures(store, photo.id, 2, FEATURES);
  await addItem(store, 'mug', 'home', [4]);
  for (const id of ['plate', 'bowl']) await addItem(store, id, 'home');
  for (let drop = 0; drop < DROPS_BEFORE_RENUMBERING; drop++) await reorderNode(store, drop % 2 ? 'plate' : 'bowl', 1);
  await trashNodes(store, ['attic']);
  await keepDraft(
    store,
    newDraft('kyoto', 'temple', { id: 'temple', photos: [await stagePhoto(store, fakePhoto(5))] }),
  );
}

let backupBytes: Uint8Array;

async function backupOfAnotherCollection() {
  if (!backupBytes) {
    const other = await openTestStore({ now: () => 0 });
    await createGroup(other, { id: 'garden', parentId: (await getSettings(other)).rootId, name: 'garden' });
    await addItem(other, 'spade', 'garden', [6, 7]);
    await updateSettings(other, { sensitivity: 'loose' });
    const sink = memorySink();
    await writeBackup(other, sink, { title: 'Favorites', locale: 'en' });
    await other.close();
    backupBytes = sink.bytes();
  }
  return inspectBackup([memorySource('backup.zip', backupBytes)]);
}

async function importRows(store: Store, count: number) {
  const rows = Array.from({ length: count }, (_, i) => `Link ${i},Shelf ${i % 3},https://example.com/${i}`);
  const plan = await previewImport(memorySource('links.csv', ['name,group,link', ...rows].join('\n')));
  return importPlan(store, plan, { groupName: 'links' });
}

const replace = async (store: Store) =>
  restoreBackup(store, await backupOfAnotherCollection(), { mode: 'replace', replacedName: 'before' });

export interface Scenario {
  /** Runs before the faults begin. What it returns is passed to `act`. */
  prepare?(store: Store): Promise<any>;
  act(store: Store, prepared: any): Promise<unknown>;
  /** Left out of the quick form. */
  long?: boolean;
}

const undoOf = (prepare: Scenario['prepare']): Scenario => ({ prepare, act: (_, undo) => undo(), long: true });

export const SCENARIOS: Record<string, Scenario> = {
  save: {
    async act(store) {
      const draft = await getDraft(store, 'temple');
      const photos = [...draft.photos, await stagePhoto(store, fakePhoto(8))];
      await saveItem(store, { ...draft, photos, tags: ['new'] });
    },
  },
  edit: {
    async act(store) {
      const draft = await draftOf(store, 'teahouse');
      const photos = [await stagePhoto(store, fakePhoto(9)), draft.photos[1]];
      await saveItem(store, { ...draft, name: 'Tea room', tags: ['new'], photos });
    },
  },
  move: { act: (store) => moveNodes(store, ['kyoto', 'mug'], 'home') },
  renumber: { act: (store) => reorderNode(store, 'plate', 1) },
  delete: { act: (store) => trashNodes(store, ['travel', 'mug']) },
  purge: { act: emptyTrash },
  indexing: {
    async act(store) {
      const [image] = await getImages(store, 'mug');
      await beginAttempt(store, image.id);
      await saveFeatures(store, image.id, 2, FEATURES);
    },
  },
  import: { act: (store) => importRows(store, 6) },
  'restore, replacing': { act: replace },

  'restore, adding': {
    act: async (store) => restoreBackup(store, await backupOfAnotherCollection(), { mode: 'add' }),
    long: true,
  },
  'import in several commits': { act: (store) => importRows(store, 1200), long: true },
  'purge in several commits': {
    async prepare(store) {
      await addLinks(store, 'kyoto', 250, { fullText: 'x'.repeat(5000) });
      await trashNodes(store, ['travel']);
    },
    act: emptyTrash,
    long: true,
  },
  'keep a draft': {
    act: async (store) =>
      keepDraft(store, newDraft('home', 'fork', { photos: [await stagePhoto(store, fakePhoto(10))] })),
    long: true,
  },
  "add another item's photos": {
    act: async (store) => addPhotosToItem(store, 'plate', await getImages(store, 'mug')),
    long: true,
  },
  'new group': { act: (store) => createGroup(store, { parentId: 'kyoto', name: 'gion' }), long: true },
  rename: { act: (store) => renameNode(store, 'home', 'house'), long: true },
  tag: { act: (store) => addTags(store, ['mug', 'plate'], ['china']), long: true },
  sort: { act: (store) => sortGroup(store, 'home', 'name', 'en'), long: true },
  'restore from the trash': { act: (store) => restoreNodes(store, ['attic']), long: true },
  'rebuild the photo index': { act: (store) => requeueAll(store), long: true },
  settings: { act: (store) => updateSettings(store, { language: 'ja' }), long: true },
  'undo a move': undoOf((store) => moveNodes(store, ['kyoto', 'teahouse'], 'home')),
  'undo a delete': undoOf((store) => trashNodes(store, ['travel'])),
  'undo an import': undoOf(async (store) => (await importRows(store, 6)).undo),
  'undo a replace': undoOf(async (store) => (await replace(store)).undo),
};
