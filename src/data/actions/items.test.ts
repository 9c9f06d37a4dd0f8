import { MAX_IMAGES } from '@/core/limits';

import { fakePhoto, newDraft, openTestStore } from '../../../test/store';
import { getImages } from '../queries';
import { getSettings } from '../settings';
import { getDraft, keepDraft } from './drafts';
import { addPhotosToItem, saveItem } from './items';
import { stagePhoto } from './photos';

test("a draft's photos join an item all together, or the draft keeps them all", async () => {
  const store = await openTestStore();
  const { rootId } = await getSettings(store);
  const stage = (count) => Promise.all(Array.from({ length: count }, (_, at) => stagePhoto(store, fakePhoto(at))));
  const item = await saveItem(store, newDraft(rootId, 'Mug', { photos: await stage(MAX_IMAGES - 2) }));
  const draft = newDraft(rootId, '', { photos: await stage(3) });
  await keepDraft(store, draft);

  await expect(addPhotosToItem(store, item.id, draft.photos, draft.id)).rejects.toThrow('item.tooManyPhotos');
  expect(await getImages(store, item.id)).toHaveLength(MAX_IMAGES - 2);
  expect(await getDraft(store, draft.id)).toEqual(draft);

  await addPhotosToItem(store, item.id, draft.photos.slice(1), draft.id);
  expect(await getImages(store, item.id)).toHaveLength(MAX_IMAGES);
  expect(await getDraft(store, draft.id)).toBeNull();
  await store.close();
});
