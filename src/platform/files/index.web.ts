import { useCallback, useSyncExternalStore } from 'react';

import { workerOnDemand } from '../workers/startWorker';
import { browserFiles } from './browserFiles';
import { createObjectUrls, type UrlSource } from './objectUrls';
import type { Files } from './types';

const inWorker = workerOnDemand<UrlSource>('urls');

const urls = createObjectUrls({
  open: (name) => inWorker((source) => source.open(name)),
  // A worker that has died took its URLs with it.
  revoke: (url) => void inWorker((source) => source.revoke(url)).catch(() => {}),
});

function useObjectUrl(name: string | null): string | undefined {
  const hold = useCallback((onReady: () => void) => (name ? urls.hold(name, onReady) : () => {}), [name]);
  return useSyncExternalStore(hold, () => (name ? urls.get(name) : undefined));
}

export const { files, usePhotoUri, requestPersistence }: Files = {
  files: browserFiles,
  usePhotoUri: useObjectUrl,
  requestPersistence: () => navigator.storage.persist(),
};
