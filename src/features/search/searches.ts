import { router } from 'expo-router';
import type { PickedPhoto, Region } from '@/core/ports/imaging';
import type { StoredPhoto } from '@/core/records';
import type { Store } from '@/data/store';
import { searchAddress } from '@/features/app/addresses';
import { keepState } from '@/platform/session';

// A search's state is kept under an id, and only the id goes in the address: a browser's history may be synced.

export interface TextSearch {
  query: string;
  tag?: string;
  /** Limits the search to the group that it started from. */
  here?: boolean;
}

export interface PhotoQuery {
  originGroupId: string;
  /** The chosen file, until it is stored as `photo`. */
  picked?: PickedPhoto;
  photo?: StoredPhoto;
  region?: Region;
  basic?: boolean;
  /** Set by Cancel. */
  stopped?: boolean;
  withinGroupId?: string;
  /** For "Find similar": the item that owns the photo. */
  excludeItemId?: string;
}

function keepNew(store: Store, state: TextSearch | PhotoQuery): string {
  const id = store.newId();
  keepState(id, state);
  return id;
}

export function openTagSearch(store: Store, originGroupId: string, tag: string): void {
  router.push(`${searchAddress(originGroupId)}&id=${keepNew(store, { query: '', tag })}`);
}

export function openPhotoSearch(store: Store, query: PhotoQuery): void {
  router.push(`/results?id=${keepNew(store, query)}`);
}

export function openSimilar(store: Store, item: { id: string; parentId: string }, photo: StoredPhoto): void {
  openPhotoSearch(store, { originGroupId: item.parentId, photo, excludeItemId: item.id });
}
