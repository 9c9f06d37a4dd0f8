import type { PickedPhoto, PreparedPhoto } from '@/core/ports/imaging';
import type { StoredPhoto } from '@/core/records';
import { stagePhoto } from '@/data/actions/photos';
import type { Store } from '@/data/store';
import { preparePhoto } from '@/platform/imaging';

/** On a phone, preparing a photo deletes the picker's copy, so a second try must use the first one's result. */
const prepared = new WeakMap<PickedPhoto, Promise<PreparedPhoto>>();

export async function storePhoto(store: Store, picked: PickedPhoto): Promise<StoredPhoto> {
  const preparing = prepared.get(picked)?.catch(() => preparePhoto(picked)) ?? preparePhoto(picked);
  prepared.set(picked, preparing);
  return stagePhoto(store, await preparing);
}
