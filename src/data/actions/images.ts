import type { StoredPhoto } from '@/core/records';

import type { ImageDocument } from '../schema/documents';
import { IN_LIST } from '../sqlite/connection';
import type { Transaction } from '../transaction';
import { markLoose } from './photos';

export function plainPhoto({ id, file, thumbFile, width, height, bytes }: StoredPhoto): StoredPhoto {
  return { id, file, thumbFile, width, height, bytes };
}

export function newImage(photo: StoredPhoto, itemId: string, order: number, addedAt: string): ImageDocument {
  return { ...plainPhoto(photo), itemId, order, indexState: 'pending', addedAt, attempts: 0 };
}

export function imagesOfItems(tx: Transaction, itemIds: string[]): Promise<ImageDocument[]> {
  return tx.images.select(`WHERE itemId ${IN_LIST} ORDER BY itemId, "order"`, [JSON.stringify(itemIds)]);
}

/** Removes images with their features, and leaves their files to the sweep. */
export async function dropImages(tx: Transaction, images: ImageDocument[]): Promise<void> {
  if (images.length === 0) return;
  const ids = images.map((image) => image.id);
  for (const id of ids) tx.images.remove(id);
  tx.run(markLoose(ids));

  const features = await tx.features.select(`WHERE imageId ${IN_LIST}`, [JSON.stringify(ids)]);
  if (features.length === 0) return;
  const featureIds = features.map((feature) => feature.id);
  for (const id of featureIds) tx.features.remove(id);
  tx.run([`DELETE FROM feature_vectors WHERE id ${IN_LIST}`, [JSON.stringify(featureIds)]]);
  tx.run([`DELETE FROM feature_details WHERE id ${IN_LIST}`, [JSON.stringify(featureIds)]]);
}
