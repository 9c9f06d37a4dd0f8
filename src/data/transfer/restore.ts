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
  const advance = (steps: number): void => onProgress?.(Math.min((done += steps), total), total);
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

  /** The origins among these nodes whose photos need no unpacking, because the collection has the item. */
  function skipped(nodes: BackupNode[]): Promise<Set<string>> {
    return findPresent(store, how.mode === 'add' ? nodes.filter(({ photos }) => photos.length > 0).map(originOf) : []);
  }

  async function* stagedNodes(): AsyncGenerator<StagedNode> {
    for await (const nodes of readCollection(backup.archive, pace)) {
      const present = await skipped(nodes);
      for (const node of nodes) {
        const { id, parentId, type, name, description, link, tags, fullText, createdAt, updatedAt, layout } = node;
        const origin = originOf(node);
        const photos = present.has(origin) ? [] : await unpackPhotos(node);
        if (node.photos.length > 0) advance(node.photos.length * NODES_PER_PHOTO);
        const text = type === 'item' ? { name, description, link, tags, fullText } : { name };
        yield { key: id, parentKey: parentId, type, origin, ...text, createdAt, updatedAt, layout, photos };
      }
    }
  }

  try {
    await staging.add(stagedNodes(), { signal, onCommit: advance });
    stopIfCancelled(signal);
    const { layout, ...settings } = backup.settings;
    return { ...(await staging.publish(how.mode === 'replace' ? { settings, layout } : {})), photosLeftOut };
  } finally {
    await staging.discard();
  }
}
