import { randomUUID } from 'expo-crypto';

import { saveItem } from '@/data/actions/items';
import { stagePhoto } from '@/data/actions/photos';
import { getSettings } from '@/data/settings';
import { openStore, type Store } from '@/data/store';
import { openDatabase } from '@/platform/database';
import { files } from '@/platform/files';
import { preparePhoto } from '@/platform/imaging';
import { pickPhotos } from '@/platform/picker';

import type { SomeFile } from '../contracts/types';
import { newDraft } from '../store';
import { phone } from './phone';

/** Opens the phone's own database and files, as the app does. */
export async function withCollection<T>(work: (store: Store, rootId: string) => Promise<T>) {
  const store = await openStore({ sql: await openDatabase(), files, newId: randomUUID });
  return work(store, (await getSettings(store)).rootId).finally(() => store.close());
}

export async function storePhoto(store: Store, file: SomeFile) {
  phone.chosen = [file];
  const { photos } = await pickPhotos('library', 1);
  return stagePhoto(store, await preparePhoto(photos[0]));
}

export async function addItem(store: Store, parentId: string, name: string, { picture, ...text } = {}) {
  return saveItem(
    store,
    newDraft(parentId, name, { ...text, photos: picture ? [await storePhoto(store, picture)] : [] }),
  );
}
