import { useCallback } from 'react';
import { useStore } from '@/features/app/services';
import { addManyPhotos } from './addManyPhotos';
import { pickFrom } from './askForPhotos';

/** Photos are read one at a time, so the only limit is that of the system's picker. */
const NO_LIMIT = 100_000;

export function useAddManyPhotos(): (groupId: string) => Promise<void> {
  const store = useStore();
  return useCallback(
    async (groupId) => {
      const { photos } = await pickFrom('library', NO_LIMIT, { kind: 'many', groupId });
      if (photos.length > 0) await addManyPhotos(store, { groupId, photos });
    },
    [store],
  );
}
