import type { PickedPhoto } from '@/core/ports/imaging';
import type { StoredPhoto } from '@/core/records';
import { stagePhoto } from '@/data/actions/photos';
import type { Store } from '@/data/store';
import { preparePhoto } from '@/platform/imaging';

export async function storePhoto(store: Store, picked: PickedPhoto): Promise<StoredPhoto> {
  return stagePhoto(store, await preparePhoto(picked));
}
