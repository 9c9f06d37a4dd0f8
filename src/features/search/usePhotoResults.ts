import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { firstValueFrom } from 'rxjs';
import { UserError } from '@/core/errors';
import { ModelUnavailable, type PhotoHit } from '@/data/photoSearch/service';
import { getImages, getNode, getPath } from '@/data/queries';
import type { Store } from '@/data/store';
import { usePhotoSearch, useStore } from '@/features/app/services';
import { storePhoto } from '@/features/photos/storePhoto';
import { captureException } from '@/platform/monitoring';
import { attempt } from '@/ui/feedback';
import type { PhotoQuery } from './searches';

type PhotoOutcome =
  | { state: 'searching'; progress: number }
  /** `unindexed` photos were still waiting when the search ran. */
  | { state: 'done'; hits: PhotoHit[]; unindexed: number }
  | { state: 'stopped' }
  | { state: 'no-model' }
  | { state: 'failed'; error: unknown };

const STARTED: PhotoOutcome = { state: 'searching', progress: 0 };

/** The hit with today's name and place, or null if its item or photo has been deleted. */
async function revisit(store: Store, hit: PhotoHit): Promise<PhotoHit | null> {
  const item = await getNode(store, hit.item.id);
  if (!item) return null;
  const [images, path] = await Promise.all([getImages(store, item.id), getPath(store, item.parentId)]);
  return images.some((image) => image.id === hit.image.id) ? { ...hit, item, path } : null;
}

/** Runs the search once for each `query` object. The list it gives changes order only when a new query is made. */
export function usePhotoResults(query: PhotoQuery, setQuery: (query: PhotoQuery) => void): PhotoOutcome {
  const store = useStore();
  const photoSearch = usePhotoSearch();
  const [latest, setLatest] = useState<{ query: PhotoQuery; outcome: PhotoOutcome }>();

  useEffect(() => {
    if (query.stopped) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const report = (outcome: PhotoOutcome): void => void (signal.aborted || setLatest({ query, outcome }));
    const run = async (): Promise<void> => {
      const { photo, picked, region, basic, withinGroupId, excludeItemId } = query;
      if (!photo) {
        const stored = await storePhoto(store, picked!);
        if (!signal.aborted) setQuery({ ...query, picked: undefined, photo: stored });
        return;
      }
      const { pending } = await firstValueFrom(photoSearch.status$);
      const onProgress = (done: number, total: number): void => report({ state: 'searching', progress: done / total });
      const hits = await photoSearch.search(photo, { region, basic, withinGroupId, excludeItemId, signal, onProgress });
      report({ state: 'done', hits, unindexed: basic ? 0 : pending });
    };
    run().catch((error: unknown) => {
      if (signal.aborted) return;
      if (!(error instanceof UserError)) captureException(error);
      report(error instanceof ModelUnavailable ? { state: 'no-model' } : { state: 'failed', error });
    });
    return () => controller.abort();
  }, [store, photoSearch, query, setQuery]);

  const [returns, setReturns] = useState(0);
  useFocusEffect(useCallback(() => setReturns((count) => count + 1), []));
  const dropDeleted = useEffectEvent(async () => {
    if (latest?.outcome.state !== 'done') return;
    const { outcome } = latest;
    const hits = (await Promise.all(outcome.hits.map((hit) => revisit(store, hit)))).filter((hit) => hit !== null);
    setLatest((now) => (now === latest ? { ...latest, outcome: { ...outcome, hits } } : now));
  });
  useEffect(() => attempt(() => dropDeleted()), [returns]);

  if (query.stopped) return { state: 'stopped' };
  return latest?.query === query ? latest.outcome : STARTED;
}
