import { Cancelled, UserError } from '@/core/errors';
import type { Candidates, PhotoMatch } from '@/core/photo/matcher';
import type { Region } from '@/core/ports/imaging';
import { isUnreadablePhoto } from '@/core/ports/matching';
import type { ItemImage, TreeNode } from '@/core/records';
import { stopIfCancelled, type TaskOptions } from '@/core/task';

import {
  countWithoutFeatures,
  imagesWithoutFeatures,
  liveItemIds,
  locateImages,
  readDetails,
  saveFeatures,
} from '../features';
import type { Store } from '../store';
import { queryUnreadable } from './errors';
import type { MatcherSlot } from './matcherSlot';

export interface PhotoSearchOptions extends TaskOptions {
  /** Searches for just this part of the photo. */
  region?: Region;
  /** Version 1, which needs no model. */
  basic?: boolean;
  withinGroupId?: string;
  excludeItemId?: string;
}

export interface PhotoHit {
  item: TreeNode;
  /** The item's best image. */
  image: ItemImage;
  path: TreeNode[];
  score: number;
}

/** Makes the features that photos lack, beside those of other versions, and leaves their index state alone. */
async function describeMissing(store: Store, slot: MatcherSlot, { signal, onProgress }: TaskOptions): Promise<void> {
  const matcher = await slot.open();
  const total = await countWithoutFeatures(store, slot.algoVersion);
  let done = 0;
  for await (const images of imagesWithoutFeatures(store, slot.algoVersion)) {
    for (const { id, file } of images) {
      stopIfCancelled(signal);
      const features = await matcher.describe(file).catch((error: unknown) => {
        if (!isUnreadablePhoto(error)) throw error;
      });
      if (features && (await saveFeatures(store, id, slot.algoVersion, features, { markReady: false }))) {
        await slot.remember(id, features);
      }
      onProgress?.(Math.min(++done, total), total + 1);
    }
  }
}

function candidatesIn(store: Store, algoVersion: number, options: PhotoSearchOptions): Candidates {
  const { withinGroupId, excludeItemId } = options;
  return {
    async itemsOf(imageIds) {
      const itemIds = await liveItemIds(store, imageIds, { withinGroupId });
      return itemIds.map((itemId) => (itemId === excludeItemId ? null : itemId));
    },
    detailsOf: (imageIds) => readDetails(store, algoVersion, imageIds),
  };
}

/** Reports in thousandths, and never goes back, although the steps of a search each count from zero. */
function steadyProgress(onProgress: TaskOptions['onProgress']): (done: number, total: number) => void {
  let shown = 0;
  return (done, total) => {
    const reached = Math.floor((1000 * done) / total);
    if (reached > shown) onProgress?.((shown = reached), 1000);
  };
}

async function match(
  store: Store,
  slot: MatcherSlot,
  file: string,
  options: PhotoSearchOptions,
): Promise<PhotoMatch[]> {
  const task = { signal: options.signal, onProgress: steadyProgress(options.onProgress) };
  stopIfCancelled(task.signal);
  const matcher = await slot.openFilled();
  if (options.basic) await describeMissing(store, slot, task);
  return matcher.search({ file, region: options.region }, candidatesIn(store, slot.algoVersion, options), task);
}

export async function findHits(
  store: Store,
  slot: MatcherSlot,
  file: string,
  options: PhotoSearchOptions,
): Promise<PhotoHit[]> {
  const matches = await match(store, slot, file, options).catch(async (error: unknown) => {
    if (isUnreadablePhoto(error)) throw queryUnreadable(error);
    if (!(error instanceof Cancelled || error instanceof UserError)) await slot.replace();
    throw error;
  });
  const imageIds = matches.map(({ imageId }) => imageId);
  const places = await locateImages(store, imageIds);
  return places.flatMap((place, at) => (place ? [{ ...place, score: matches[at].score }] : []));
}
