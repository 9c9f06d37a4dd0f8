import { filter, map, type Observable } from 'rxjs';

import type { PhotoFeatures } from '@/core/photo/matcher';
import type { ItemImage, TreeNode } from '@/core/records';
import type { TaskOptions } from '@/core/task';

import { readCounters, setCounters } from './counters';
import { toImage, type ImageDocument } from './schema/documents';
import { IN_LIST } from './sqlite/connection';
import { DOCUMENTS_PER_STEP } from './sqlite/pendingWrites';
import type { Store } from './store';
import { liveAmong, locate } from './tree/locate';
import { watch } from './watch';

export interface IndexCounts {
  pending: number;
  failed: number;
  total: number;
}

export interface LocatedImage {
  item: TreeNode;
  image: ItemImage;
  path: TreeNode[];
}

/** People close the app in the middle of indexing too, so one kill proves nothing against a photo. */
const MOST_ATTEMPTS = 3;
const VECTORS_PER_PAGE = 1000;
const LACKS_FEATURES = `NOT EXISTS (SELECT 1 FROM features WHERE features.id = images.id || ':' || CAST(? AS INTEGER))`;

function featureId(imageId: string, algoVersion: number): string {
  return `${imageId}:${algoVersion}`;
}

/** Newest first. Images in the trash are indexed too, so that they can be found as soon as they are restored. */
export async function pendingImages(store: Store, limit: number): Promise<(ItemImage & { attempts: number })[]> {
  const clause = `WHERE indexState = 'pending' ORDER BY addedAt DESC, id DESC LIMIT ?`;
  const images = await store.table('images').select(clause, [limit]);
  return images.map((image) => ({ ...toImage(image), attempts: image.attempts }));
}

function changeImage(
  store: Store,
  imageId: string,
  change: (image: ImageDocument) => Partial<ImageDocument>,
): Promise<ImageDocument | null> {
  return store.write(async (tx) => {
    const image = await tx.images.get(imageId);
    if (image) tx.images.put({ ...image, ...change(image) });
    return tx.images.get(imageId);
  });
}

/** Commit this before reading the photo. False when it is gone, or has killed the app so often that it is now failed. */
export async function beginAttempt(store: Store, imageId: string): Promise<boolean> {
  const image = await changeImage(store, imageId, ({ attempts }) =>
    attempts >= MOST_ATTEMPTS ? { indexState: 'failed', attempts: 0 } : { attempts: attempts + 1 },
  );
  return image !== null && image.attempts > 0;
}

/** The attempt ended for a reason that was not the photo's fault. */
export async function cancelAttempt(store: Store, imageId: string): Promise<void> {
  await changeImage(store, imageId, ({ attempts }) => ({ attempts: Math.max(0, attempts - 1) }));
}

export async function markFailed(store: Store, imageId: string): Promise<void> {
  await changeImage(store, imageId, () => ({ indexState: 'failed', attempts: 0 }));
}

/** Other versions' features stay. False when the image has gone meanwhile. */
export function saveFeatures(
  store: Store,
  imageId: string,
  algoVersion: number,
  { vector, detail }: PhotoFeatures,
  { markReady = true }: { markReady?: boolean } = {},
): Promise<boolean> {
  return store.write(async (tx) => {
    const image = await tx.images.get(imageId);
    if (!image) return false;
    const id = featureId(imageId, algoVersion);
    if (!(await tx.features.get(id))) tx.features.put({ id, imageId, algoVersion });
    tx.run(['REPLACE INTO feature_vectors VALUES (?, ?, ?, ?)', [id, imageId, algoVersion, vector]]);
    // Drivers differ on whether an empty blob is null, so none is ever passed.
    tx.run(['REPLACE INTO feature_details VALUES (?, ?)', [id, detail.length > 0 ? detail : null]]);
    if (markReady) tx.images.put({ ...image, indexState: 'ready', attempts: 0 });
    return true;
  });
}

async function requeue(store: Store, lackingVersion: number | null, options: TaskOptions = {}): Promise<void> {
  const { pending, ready, failed } = await readCounters(store.sql);
  const clause = `WHERE id > ? AND (? OR ${LACKS_FEATURES}) ORDER BY id LIMIT ${DOCUMENTS_PER_STEP}`;
  let done = 0;
  for (let after: string | undefined = ''; after !== undefined;) {
    const params = [after, Number(lackingVersion === null), lackingVersion];
    const images: ImageDocument[] = await store.write(async (tx) => {
      const page = await tx.images.select(clause, params);
      for (const image of page) {
        if (image.indexState !== 'pending') tx.images.put({ ...image, indexState: 'pending', attempts: 0 });
      }
      await tx.pace();
      return page;
    }, options.signal);
    options.onProgress?.((done += images.length), pending + ready + failed);
    after = images[DOCUMENTS_PER_STEP - 1]?.id;
  }
}

/** Makes every image pending again. Its features stay searchable until new ones replace them. */
export function requeueAll(store: Store, options?: TaskOptions): Promise<void> {
  return requeue(store, null, options);
}

/** Names the matcher that `indexState` speaks of. When that changes, images without its features become pending. */
export async function adoptIndexVersion(store: Store, algoVersion: number): Promise<void> {
  if ((await readCounters(store.sql)).indexVersion === algoVersion) return;
  await requeue(store, algoVersion);
  await store.write(async (tx) => tx.run(setCounters({ indexVersion: algoVersion })));
}

export async function* imagesWithoutFeatures(store: Store, algoVersion: number): AsyncGenerator<ItemImage[]> {
  const clause = `WHERE id > ? AND ${LACKS_FEATURES} ORDER BY id LIMIT ${DOCUMENTS_PER_STEP}`;
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: ImageDocument[] = await store.table('images').select(clause, [after, algoVersion]);
    if (page.length > 0) yield page.map(toImage);
    after = page[DOCUMENTS_PER_STEP - 1]?.id;
  }
}

export async function countWithoutFeatures(store: Store, algoVersion: number): Promise<number> {
  const [count] = await store.sql.column<number>(`SELECT count(*) FROM images WHERE ${LACKS_FEATURES}`, [algoVersion]);
  return count;
}

/** Each page comes as one blob, its vectors end to end. */
export async function* readVectors(
  store: Store,
  algoVersion: number,
): AsyncGenerator<{ imageIds: string[]; vectors: Uint8Array }> {
  for (let after = 0; ;) {
    const [[last, ids, vectors]] = await store.sql.all<[number | null, string, Uint8Array]>(
      `SELECT max(position), json_group_array(imageId), CAST(group_concat(bytes, '') AS BLOB) FROM (
         SELECT rowid AS position, imageId, bytes FROM feature_vectors WHERE rowid > ? AND algoVersion = ?
         ORDER BY rowid LIMIT ${VECTORS_PER_PAGE})`,
      [after, algoVersion],
    );
    if (last === null) return;
    yield { imageIds: JSON.parse(ids) as string[], vectors };
    after = last;
  }
}

/** Null where the image has gone, or has no features of this version. */
export async function readDetails(
  store: Store,
  algoVersion: number,
  imageIds: string[],
): Promise<(Uint8Array | null)[]> {
  const ids = imageIds.map((imageId) => featureId(imageId, algoVersion));
  const rows = await store.sql.all<[string, Uint8Array | null]>(
    `SELECT id, bytes FROM feature_details WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  const details = new Map(rows.map(([id, bytes]) => [id, bytes ?? new Uint8Array()]));
  return ids.map((id) => details.get(id) ?? null);
}

/** The item of each image, or null where that item is hidden or lies outside the group. */
export async function liveItemIds(
  store: Store,
  imageIds: string[],
  { withinGroupId }: { withinGroupId?: string } = {},
): Promise<(string | null)[]> {
  const [json] = await store.sql.column<string>(
    `SELECT json_group_object(id, itemId) FROM images WHERE id ${IN_LIST}`,
    [JSON.stringify(imageIds)],
  );
  const itemIds = JSON.parse(json) as Record<string, string>;
  const live = new Set(await liveAmong(store.sql, Object.values(itemIds), withinGroupId));
  return imageIds.map((id) => (live.has(itemIds[id]) ? itemIds[id] : null));
}

/** Null where the image is gone or hidden. */
export async function locateImages(store: Store, imageIds: string[]): Promise<(LocatedImage | null)[]> {
  const images = await store.table('images').findDocumentsById(imageIds, false);
  const itemIds = images.map((image) => image.itemId);
  const places = await locate(store, itemIds);
  const located = new Map(
    images.map((image, i) => [
      image.id,
      places[i] && { item: places[i].node, image: toImage(image), path: places[i].path },
    ]),
  );
  return imageIds.map((id) => located.get(id) ?? null);
}

/** Of all stored images, hidden ones too. */
export function watchIndexCounts(store: Store): Observable<IndexCounts> {
  return watch(store, ['images'], async () => {
    const { pending, ready, failed } = await readCounters(store.sql);
    return { pending, failed, total: pending + ready + failed };
  });
}

export function removedImages$(store: Store): Observable<string[]> {
  return store.db.images.eventBulks$.pipe(
    map(({ events }) => events.filter((event) => event.operation === 'DELETE').map((event) => event.documentId)),
    filter((ids) => ids.length > 0),
  );
}
