import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { MAX_IMAGES } from '@/core/limits';
import { getNode } from '@/data/queries';
import { getSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { groupAddress } from '@/features/app/addresses';
import { useStore } from '@/features/app/services';
import { openEditorWith, openFilledEditor } from '@/features/editor/openEditor';
import { pickGroup } from '@/features/nodes/picker/pickGroup';
import { addManyPhotos } from '@/features/photos/addManyPhotos';
import type { Errand } from '@/features/photos/askForPhotos';
import { offerToOpenScreen } from '@/features/photos/photoReceiver';
import { openPhotoSearch } from '@/features/search/searches';
import { pendingPhotos } from '@/platform/picker';
import { readNote } from '@/platform/session';
import { useIncomingShares } from '@/platform/share';
import type { IncomingShare } from '@/platform/share/types';
import { attempt } from '@/ui/feedback';
import { itemTextFromShare } from './sharedText';

async function lastDestination(store: Store): Promise<string> {
  const { lastGroupId, rootId } = await getSettings(store);
  return lastGroupId && (await getNode(store, lastGroupId)) ? lastGroupId : rootId;
}

async function takeShare(store: Store, { text: shared, title, photos }: IncomingShare): Promise<void> {
  if (!shared && offerToOpenScreen(photos)) return;
  const text = itemTextFromShare(shared, title);
  const startAt = await lastDestination(store);
  if (photos.length <= MAX_IMAGES) return openFilledEditor(store, startAt, text, photos);

  const groupId = await pickGroup({
    title: plural(photos.length, { one: 'Add # photo as an item', other: 'Add # photos, one item each' }),
    action: t`Add here`,
    startAt,
  });
  if (!groupId) return;
  router.navigate(groupAddress(groupId, (await getSettings(store)).rootId));
  await addManyPhotos(store, { groupId, photos, text });
}

/** Finishes what the camera or the library was opened for when Android killed the app behind it. */
async function resumeErrand(store: Store): Promise<void> {
  const photos = await pendingPhotos();
  if (photos.length === 0) return;
  const errand = await readNote<Errand>().catch(() => undefined);
  switch (errand?.kind) {
    case 'draft':
      return openEditorWith(errand.draftId, errand.groupId, photos);
    case 'search':
      return openPhotoSearch(store, { originGroupId: errand.groupId, picked: photos[0] });
    case 'many':
      return addManyPhotos(store, { groupId: errand.groupId, photos });
    default:
      return takeShare(store, { text: '', photos });
  }
}

/** Takes in whatever is shared with, pasted into or dropped on the app. Mount it once. */
export function useIntake(): void {
  const store = useStore();
  useIncomingShares((share) => attempt(() => takeShare(store, share)));
  useEffect(() => attempt(() => resumeErrand(store)), [store]);
}
