import { UserError } from '@/core/errors';
import { MAX_IMAGES } from '@/core/limits';
import type { ItemDraft, StoredPhoto, TreeNode } from '@/core/records';
import { cleanItemText } from '@/core/text/itemText';

import { getImages, getNode } from '../queries';
import { toNode, type ImageDocument } from '../schema/documents';
import { TOO_MANY_PHOTOS } from '../schema/validate';
import { patchSettings } from '../settings';
import { timestamp, type Store } from '../store';
import type { Transaction } from '../transaction';
import { newNode, photoFields } from '../tree/newNode';
import { NODE_GONE } from '../tree/treeEditor';
import { deleteDraft } from './drafts';
import { dropImages, imagesOfItems, newImage, plainPhoto } from './images';
import { stagePhoto, sweepFiles, tidy, unmarkLoose } from './photos';

/** An image has one item. A photo that another item holds already is copied, so deleting either spares the other. */
async function claimPhoto(store: Store, tx: Transaction, photo: StoredPhoto, position: number): Promise<StoredPhoto> {
  const { files } = store;
  if (!(await files.exists(photo.file)) || !(await files.exists(photo.thumbFile))) {
    throw new UserError(
      /* i18n */ {
        id: 'item.photoGone',
        message: 'Photo {position} is no longer on this device. Remove it or add it again.',
        values: { position },
      },
    );
  }
  if (!(await tx.images.get(photo.id))) return photo;
  return stagePhoto(store, {
    ...photo,
    photo: await files.read(photo.file),
    thumbnail: await files.read(photo.thumbFile),
  });
}

/** Makes an item's images those of `photos`. An image that stays keeps its features. */
async function setImages(
  store: Store,
  tx: Transaction,
  itemId: string,
  current: ImageDocument[],
  photos: StoredPhoto[],
): Promise<ImageDocument[]> {
  const distinct = [...new Map(photos.map((photo) => [photo.id, photo])).values()];
  if (distinct.length > MAX_IMAGES) throw new UserError(TOO_MANY_PHOTOS);

  const images: ImageDocument[] = [];
  const claimed: string[] = [];
  for (const [order, photo] of distinct.entries()) {
    const kept = current.find((image) => image.id === photo.id);
    const image = kept
      ? { ...kept, order }
      : newImage(await claimPhoto(store, tx, photo, order + 1), itemId, order, timestamp(store));
    if (kept?.order !== order) tx.images.put(image);
    if (!kept) claimed.push(image.id);
    images.push(image);
  }
  if (claimed.length > 0) tx.run(unmarkLoose(claimed));
  const removed = current.filter((old) => !images.some((image) => image.id === old.id));
  await dropImages(tx, removed);
  return images;
}

/**
 * Saves a new item or an edit, and clears its stored draft. The work is never lost: if the destination has been
 * deleted meanwhile the item goes to the top level, and if the item itself has, it comes back.
 */
export async function saveItem(store: Store, draft: ItemDraft): Promise<TreeNode> {
  const { id } = draft;
  const { item, images, lostPhotos } = await store.write(async (tx, tree) => {
    await tree.load([id, draft.parentId]);
    const existing = tx.nodes.peek(id);
    if (existing?.type === 'group') throw new Error('A group cannot be saved as an item');
    const current = existing ? await imagesOfItems(tx, [id]) : [];
    const images = await setImages(store, tx, id, current, draft.photos);
    const now = timestamp(store);

    if (existing) {
      tree.update(id, { ...cleanItemText(draft), ...photoFields(images), updatedAt: now });
      if (!tree.isLive(id)) await tree.move(id, await tree.homeFor(existing, draft.parentId));
    } else {
      const node = newNode({ id, type: 'item', parentId: draft.parentId, text: draft, createdAt: now, photos: images });
      const parentId = await tree.homeFor(node, draft.parentId);
      tree.attach([{ ...node, parentId, sortKey: await tree.nextKey(parentId, 'item') }]);
      await patchSettings(tx, { lastGroupId: parentId });
    }
    tx.run(deleteDraft(id));
    return { item: toNode(tree.node(id)), images, lostPhotos: tx.images.changes().some(({ after }) => !after) };
  });

  for (const image of images) store.inUse.delete(image.id);
  if (lostPhotos) await tidy(sweepFiles(store));
  return item;
}

/** `draftId` names a draft that gives its photos away, and so ends with this commit. */
export async function addPhotosToItem(
  store: Store,
  itemId: string,
  photos: StoredPhoto[],
  draftId?: string,
): Promise<void> {
  const images = await store.write(async (tx, tree) => {
    await tree.liveNode(itemId);
    const current = await imagesOfItems(tx, [itemId]);
    const images = await setImages(store, tx, itemId, current, [...current, ...photos]);
    tree.update(itemId, { ...photoFields(images), updatedAt: timestamp(store) });
    if (draftId) tx.run(deleteDraft(draftId));
    return images;
  });
  for (const image of images) store.inUse.delete(image.id);
}

/** The editor's starting state for a saved item. */
export async function draftOf(store: Store, itemId: string): Promise<ItemDraft> {
  const [item, images] = await Promise.all([getNode(store, itemId), getImages(store, itemId)]);
  if (item?.type !== 'item') throw new UserError(NODE_GONE);
  return { id: itemId, parentId: item.parentId, ...cleanItemText(item), photos: images.map(plainPhoto) };
}
