import { useEffect, useState } from 'react';
import { meets } from '@/core/photo/sensitivity';
import type { StoredPhoto } from '@/core/records';
import type { PhotoHit } from '@/data/photoSearch/service';
import { usePhotoSearch } from '@/features/app/services';

export interface LookAlike {
  photo: StoredPhoto;
  hit: PhotoHit;
}

/** A saved item that is a Strict match for one of the photos. They are searched in turn until one is found. */
export function useLookAlike(photos: StoredPhoto[]): LookAlike | undefined {
  const photoSearch = usePhotoSearch();
  const [verdicts, setVerdicts] = useState<Record<string, PhotoHit | null>>({});
  const matched = photos.find((photo) => verdicts[photo.id]);
  const next = matched ? undefined : photos.find((photo) => !(photo.id in verdicts));

  useEffect(() => {
    if (!next) return undefined;
    const controller = new AbortController();
    // Nobody asked for this search, so a failure only means that there is no hint.
    void photoSearch
      .search(next, { signal: controller.signal })
      .catch(() => [])
      .then(([best]) => {
        if (controller.signal.aborted) return;
        setVerdicts((known) => ({ ...known, [next.id]: best && meets(best.score, 'strict') ? best : null }));
      });
    return () => controller.abort();
  }, [photoSearch, next]);

  return matched && { photo: matched, hit: verdicts[matched.id]! };
}
