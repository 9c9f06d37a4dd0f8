import { readPhotoBlob } from '@/platform/files/browserFiles';
import { unlessDismissed } from '../browserDialogs';
import type { PhotoSharing } from './types';

const asFile = (parts: Blob[]): File => new File(parts, 'photo.jpg', { type: 'image/jpeg' });

export const { photoSupport, sharePhoto }: PhotoSharing = {
  photoSupport: () => (navigator.canShare?.({ files: [asFile([])] }) ? 'with-text' : 'none'),
  async sharePhoto({ file, title, text }) {
    await unlessDismissed(navigator.share({ title, text, files: [asFile([await readPhotoBlob(file)])] }));
  },
};
