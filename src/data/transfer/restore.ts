import type { BackupNode } from '@/core/backup/format';
import type { InspectedBackup, InspectOptions } from '@/core/backup/inspect';
import { PhotoProblem } from '@/core/backup/photoProblem';
import { readCollection, readPhoto } from '@/core/backup/read';
import type { StoredPhoto } from '@/core/records';
import { createPacer, stopIfCancelled } from '@/core/task';
import { beginStaging, findPresent, type Published, type StagedNode } from '../actions/staging';
import { getSettings } from '../settings';
import type { Store } from '../store';

/** `replacedName` is what the old collection is called in Recently deleted. */
export type RestoreMode = { mode: 'add' } | { mode: 'replace'; replacedName: string };

export interface Restored extends Published {
  photosLeftOut: number;
}

const BATCH_NODES = 500;
const BATCH_PHOTOS = 100;
/** How many nodes take about as long as one photo, for an even progress bar. */
const NODES_PER_PHOTO = 50;

const originOf = (node: BackupNode): string => node.origin ?? node.id;

/** Everything is staged out of sight and published by one write, so a failure or Cancel changes nothing. */
export async function restoreBackup(
  store: Store,
  backup: InspectedBackup,
  how: RestoreMode,
  { signal, onProgress, skipBadPhotos }: InspectOptions = {},
): Promise<Restored> {
  const pace = createPacer(signal);
  const total = backup.groups + backup.items + backup.photos * NODES_PER_PHOTO;
  let done = 0;
  let photosLeftOut = 0;
  const { rootId } = await getSettings(store);
  const staging = await beginStaging(store, how.mode === 'add' ? { mode: 'add', parentId: rootId } : how);

  async function unpackPhotos(node: BackupNode): Promise<StoredPhoto[]> {
    const stored: StoredPhoto[] = [];
    for (const photo of node.photos) {
      try {
        const files = await readPhoto(backup.archive, node.name, photo, pace);
        stored.push(await staging.addPhoto({ ...files, width: photo.width, height: photo.height }));
      } catch (error) {
        if (!(skipBadPhotos && error instanceof PhotoProblem)) throw error;
        photosLeftOut += 1;
      }
    }
    return stored;
  }

  async function stage(nodes: BackupNode[]): Promise<void> {
    const present = how.mode === 'add' ? await findPresent(store, nodes.map(originOf)) : new Set();
    const staged: StagedNode[] = [];
    for (const node of nodes) {
      const { id, parentId, type, name, description, link, tags, fullText, createdAt, updatedAt, layout } = node;
      const origin = originOf(node);
      const photos = present.has(origin) ? [] : await unpackPhotos(node);
      const text = type === 'item' ? { name, description, link, tags, fullText } : { name };
      staged.push({ key: id, parentKey: parentId, type, origin, ...text, createdAt, updatedAt, layout, photos });
      onProgress?.(Math.min((done += 1 + node.photos.length * NODES_PER_PHOTO), total), total);
    }
    await staging.add(staged, { signal });
  }

  try {
    const batch: BackupNode[] = [];
    let batchPhotos = 0;
    await readCollection(backup.archive, pace, async (node) => {
      batch.push(node);
      batchPhotos += node.photos.length;
      if (batch.length < BATCH_NODES && batchPhotos < BATCH_PHOTOS) return;
      batchPhotos = 0;
      await stage(batch.splice(0));
    });
    await stage(batch);
    stopIfCancelled(signal);
    const { layout, ...settings } = backup.settings;
    return { ...(await staging.publish(how.mode === 'replace' ? { settings, layout } : {})), photosLeftOut };
  } finally {
    await staging.discard();
  }
}
