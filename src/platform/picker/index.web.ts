import type { PhotoSource, Picker } from './types';

/** The page never streams the camera, so it never prompts: it only honours a refusal in the site's settings. */
async function isCameraDenied(): Promise<boolean> {
  // Browsers that do not know this permission reject.
  const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  return permission?.state === 'denied';
}

/** expo-image-picker's web version throws on a file that is no image, and decodes every file on the main thread. */
function chooseFiles(source: PhotoSource, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari sends no events to an input outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

export const { pickPhotos, pendingPhotos, openSystemSettings }: Picker = {
  async pickPhotos(source, limit) {
    if (source === 'camera' && (await isCameraDenied())) return { status: 'denied' };
    const chosen = await chooseFiles(source, source === 'library' && limit > 1);
    if (chosen.length === 0) return { status: 'cancelled' };
    // These URLs point at files on the disk, and hold no memory.
    const photos = chosen.slice(0, limit).map((file) => ({ uri: URL.createObjectURL(file), name: file.name }));
    return { status: 'picked', photos, leftOut: chosen.length - photos.length };
  },
  pendingPhotos: async () => [],
  openSystemSettings: async () => false,
};
