// After the native modules of expo-image-picker, expo-document-picker and expo-sharing.
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { basename, extname, join } from 'node:path';

import { CACHE, codedError, fileUri, isIos, OUTSIDE, pathOf, phone, place, uriOf } from '../phone';

const CANCELLED = { canceled: true, assets: null };
const ANDROID_PICK_LIMIT = 100;

export const permission = (status) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
});

function handOver(files, { named }) {
  if (!files) return CANCELLED;
  const assets = files.map(({ name, bytes }) => ({
    uri: fileUri(place(join(CACHE, 'ImagePicker', randomUUID() + extname(name)), bytes)),
    fileName: named ? name : null,
    type: 'image',
  }));
  return { canceled: false, assets };
}

export const ExponentImagePicker = {
  requestCameraPermissionsAsync: async () => permission(phone.camera),
  async launchCameraAsync() {
    if (phone.camera === 'granted') return handOver(phone.chosen?.slice(0, 1), { named: !isIos });
    throw codedError(isIos ? 'ERR_MISSING_CAMERA_PERMISSION' : 'ERR_USER_REJECTED_PERMISSIONS', 'Missing permission');
  },
  // No permission is needed, and the app's manifest would not let it ask for one.
  async launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit }) {
    if (!isIos && selectionLimit > ANDROID_PICK_LIMIT)
      throw new Error('Max items must be less or equals MediaStore.getPickImagesMaxLimit()');
    return handOver(phone.chosen?.slice(0, allowsMultipleSelection ? selectionLimit || undefined : 1), { named: true });
  },
  ...(!isIos && {
    async getPendingResultAsync() {
      const pending = phone.pendingPhotos;
      phone.pendingPhotos = null;
      return pending && handOver(pending, { named: true });
    },
  }),
};

export const ExpoDocumentPicker = {
  async getDocumentAsync({ multiple }) {
    if (!phone.chosen) return CANCELLED;
    // iOS picks a copy, and Android the user's own file.
    const folder = isIos ? join(CACHE, 'Inbox') : OUTSIDE;
    const files = phone.chosen.slice(0, multiple ? undefined : 1);
    return {
      canceled: false,
      assets: files.map(({ name, bytes }) => ({
        name,
        size: bytes.length,
        uri: uriOf(place(join(folder, name), bytes)),
      })),
    };
  },
};

export const SHARED_IN = join(OUTSIDE, 'shared');

export const ExpoSharing = {
  getSharedPayloads: () => phone.sharedPayloads,
  getResolvedSharedPayloadsAsync() {
    throw new Error('The real one requests each shared link from the network.');
  },
  clearSharedPayloads() {
    phone.sharedPayloads = [];
    if (isIos) rmSync(SHARED_IN, { recursive: true, force: true });
  },
  async shareAsync(uri) {
    if (!uri.startsWith('file:')) throw codedError('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
    phone.sharedFile = { name: basename(pathOf(uri)), bytes: new Uint8Array(readFileSync(pathOf(uri))) };
  },
};
