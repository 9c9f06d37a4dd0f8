/** Making a blob and its URL each block on the browser's main process, which would cost a scrolling page frames. */
import { expose } from 'comlink';

import { readPhotoBlob } from './browserFiles';
import type { UrlSource } from './objectUrls';

const source: UrlSource = {
  async open(name) {
    const blob = await readPhotoBlob(name);
    return { url: URL.createObjectURL(blob), bytes: blob.size };
  },
  revoke: (url) => URL.revokeObjectURL(url),
};
expose(source);
