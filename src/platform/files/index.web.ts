import { useCallback, useSyncExternalStore } from 'react';

import { browserFiles, readPhotoBlob } from './browserFiles';
import { createObjectUrls } from './objectUrls';
import type { Files } from './types';

const urls = createObjectUrls(readPhotoBlob);

function useObjectUrl(name: string | null): string | undefined {
  const hold = useCallback((onReady: () => void) => (name ? urls.hold(name, onReady) : () => {}), [name]);
  return useSyncExternalStore(hold, () => (name ? urls.get(name) : undefined));
}

export const { files, usePhotoUri, requestPersistence }: Files = {
  files: browserFiles,
  usePhotoUri: useObjectUrl,
  requestPersistence: () => navigator.storage.persist(),
};
