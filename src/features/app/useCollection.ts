import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { DatabaseBusy } from '@/core/ports/sql';
import type { Settings } from '@/core/records';
import { createPhotoSearch } from '@/data/photoSearch/service';
import { watchSettings } from '@/data/settings';
import { openStore } from '@/data/store';
import { onDatabaseTakenOver, openDatabase } from '@/platform/database';
import { files } from '@/platform/files';
import { matchingEngine } from '@/platform/matching';
import { captureException } from '@/platform/monitoring';
import type { Services } from './services';

export type Collection =
  | { state: 'opening' }
  | { state: 'open'; services: Services; settings: Settings }
  | { state: 'elsewhere' }
  | { state: 'failed'; error: unknown };

/** Opens the collection, reports each change of its state, and resolves to the function that closes it. */
async function openCollection(report: (collection: Collection) => void): Promise<() => Promise<void>> {
  const store = await openStore({ sql: await openDatabase(), files, newId: randomUUID });
  const services = { store, photoSearch: createPhotoSearch(store, matchingEngine, { onError: captureException }) };
  const subscription = watchSettings(store).subscribe({
    next: (settings) => report({ state: 'open', services, settings }),
    error: (error: unknown) => report({ state: 'failed', error }),
  });
  let closing: Promise<void> | undefined;
  const release = async (): Promise<void> => {
    stopListening();
    subscription.unsubscribe();
    await services.photoSearch.stop();
    await store.close();
  };
  const close = (): Promise<void> => (closing ??= release());
  const stopListening = onDatabaseTakenOver(() => {
    report({ state: 'elsewhere' });
    return close();
  });
  return close;
}

export function useCollection(): { collection: Collection; reopen: () => void } {
  const [collection, setCollection] = useState<Collection>({ state: 'opening' });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const opening = openCollection(setCollection).catch((error: unknown) => {
      if (error instanceof DatabaseBusy) return setCollection({ state: 'elsewhere' });
      captureException(error);
      return setCollection({ state: 'failed', error });
    });
    return () => void opening.then((close) => close?.()).catch(captureException);
  }, [tries]);

  const reopen = useCallback(() => {
    setCollection({ state: 'opening' });
    setTries((count) => count + 1);
  }, []);
  return { collection, reopen };
}
