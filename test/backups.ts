import { unzipSync, zipSync, type Zippable } from 'fflate';
import { inspectBackup, type InspectOptions } from '@/core/backup/inspect';
import type { ByteSource } from '@/core/ports/bytes';
import { saveItem } from '@/data/actions/items';
import { createGroup, setLayout } from '@/data/actions/nodes';
import { stagePhoto } from '@/data/actions/photos';
import { walkTree } from '@/data/queries';
import { getSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { writeBackup } from '@/data/transfer/backup';
import { restoreBackup } from '@/data/transfer/restore';
import { memorySink, memorySource } from './bytes';
import { fakePhoto, newDraft } from './store';

export const PAGE = { title: 'Favorites', locale: 'en' };

export const rootOf = async (store: Store) => (await getSettings(store)).rootId;

export async function addItem(store: Store, parentId: string, name: string, seeds: number[] = [], text = {}) {
  const photos = [];
  for (const seed of seeds) photos.push(await stagePhoto(store, fakePhoto(seed)));
  return saveItem(store, newDraft(parentId, name, { ...text, photos }));
}

/** Travel › Kyoto › Tea house (2 photos), an empty group, and a mug (1 photo) at the top level. */
export async function fillSmall(store: Store) {
  const root = await rootOf(store);
  const travel = await createGroup(store, { parentId: root, name: 'Travel' });
  const kyoto = await createGroup(store, { parentId: travel.id, name: 'Kyoto' });
  await createGroup(store, { parentId: root, name: 'Empty' });
  await setLayout(store, kyoto.id, 'grid');
  const text = {
    description: 'By the river\n川沿い',
    link: 'https://example.com/tea',
    tags: ['tea'],
    fullText: 'More',
  };
  const teaHouse = await addItem(store, kyoto.id, 'Tea house', [1, 2], text);
  const mug = await addItem(store, root, 'Red mug', [3]);
  return { root, travel, kyoto, teaHouse, mug };
}

/** All that a backup promises to give back, without the ids. */
export async function snapshot(store: Store) {
  const entries = [];
  for await (const { node, depth, images } of walkTree(store, await rootOf(store))) {
    const { type, name, description, link, tags, fullText, createdAt, updatedAt, layout } = node;
    const hex = async (file: string) => Buffer.from(await store.files.read(file)).toString('hex');
    const photos = [];
    for (const { file, thumbFile, width, height } of images) {
      photos.push({ width, height, photo: await hex(file), thumbnail: await hex(thumbFile) });
    }
    entries.push({ depth, type, name, description, link, tags, fullText, createdAt, updatedAt, layout, photos });
  }
  return entries;
}

export async function backupOf(store: Store) {
  const sink = memorySink();
  await writeBackup(store, sink, PAGE);
  return sink.bytes();
}

export async function restore(
  store: Store,
  backup: Uint8Array | ByteSource[],
  mode: 'add' | 'replace' = 'add',
  options: InspectOptions = {},
) {
  const sources = Array.isArray(backup) ? backup : [memorySource('backup.zip', backup)];
  return restoreBackup(store, await inspectBackup(sources, options), { mode, replacedName: 'Replaced' }, options);
}

/** Unzips a backup with another library, lets `change` alter the files or the JSON, and zips it again. */
export function rezip(backup: Uint8Array, change: (files: Zippable, json) => void, level: 0 | 6 = 6) {
  const files: Zippable = unzipSync(backup);
  const original = files['collection.json'] as Uint8Array;
  const json = JSON.parse(Buffer.from(original).toString());
  change(files, json);
  if (files['collection.json'] === original) files['collection.json'] = new TextEncoder().encode(JSON.stringify(json));
  return zipSync(files, { level });
}
