import { t } from '@lingui/core/macro';
import { useCallback } from 'react';
import type { PickedPhoto } from '@/core/ports/imaging';
import { usePhotoSearch, useStore } from '@/features/app/services';
import { askForPhotos } from '@/features/photos/askForPhotos';
import { openPhotoSearch } from './searches';

export async function askForSearchPhoto(originGroupId: string): Promise<PickedPhoto | undefined> {
  const { photos } = await askForPhotos(t`Search by photo`, 1, { kind: 'search', groupId: originGroupId });
  return photos.at(0);
}

export function useSearchByPhoto(): (originGroupId: string, withinGroupId?: string) => Promise<void> {
  const store = useStore();
  const photoSearch = usePhotoSearch();
  return useCallback(
    async (originGroupId, withinGroupId) => {
      photoSearch.warmUp();
      const picked = await askForSearchPhoto(originGroupId);
      if (picked) openPhotoSearch(store, { originGroupId, withinGroupId, picked });
    },
    [store, photoSearch],
  );
}
