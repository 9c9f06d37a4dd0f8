import { useEffect } from 'react';
import { runUpkeep } from '@/data/upkeep';
import { usePhotoSearch, useStore } from '@/features/app/services';
import { requestPersistence } from '@/platform/files';
import { captureException } from '@/platform/monitoring';
import { describeError } from '@/ui/feedback';
import { showToast } from '@/ui/toasts';

/** The first screen gets the database to itself. */
const UPKEEP_DELAY_MS = 2000;

export function useBackgroundWork(): void {
  const store = useStore();
  const photoSearch = usePhotoSearch();

  useEffect(() => {
    photoSearch.start();
    const failures = photoSearch.failures$.subscribe((error) =>
      showToast({ message: describeError(error), problem: true }),
    );
    return () => failures.unsubscribe();
  }, [photoSearch]);

  useEffect(() => {
    requestPersistence().catch(captureException);
    const timer = setTimeout(() => void runUpkeep(store).catch(captureException), UPKEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store]);
}
