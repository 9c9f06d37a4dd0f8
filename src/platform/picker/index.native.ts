import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { UserError } from '@/core/errors';
import type { PickedPhoto } from '@/core/ports/imaging';

import type { PhotoSource, Picker } from './types';

/** Android's picker throws when asked for more than the system allows, which is 100 on most phones. */
const ANDROID_SELECTION_LIMIT = 100;
const SYSTEM_LIMIT = 0;

/** With these, both systems copy the original file instead of decoding and encoding it. */
const originals: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** The system's picker hands over just the chosen photos, so it needs no permission, and limited access is no limit. */
function openLibrary(limit: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    ...originals,
    allowsMultipleSelection: limit > 1,
    orderedSelection: true,
    selectionLimit: Platform.OS === 'android' && limit > ANDROID_SELECTION_LIMIT ? SYSTEM_LIMIT : limit,
  });
}

/** A photo from iOS's camera has no name. */
function toPhoto({ uri, fileName }: ImagePickerAsset): PickedPhoto {
  return { uri, name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1) };
}

function pickerFailed(source: PhotoSource, cause: unknown): UserError {
  return new UserError(
    source === 'camera'
      ? /* i18n */ { id: 'picker.cameraFailed', message: 'The camera could not be used. Try the library instead.' }
      : /* i18n */ {
          id: 'picker.libraryFailed',
          message: 'The library could not hand over the photos. If they are in the cloud, go online and try again.',
        },
    { cause },
  );
}

export const { pickPhotos, pendingPhotos, openSystemSettings }: Picker = {
  async pickPhotos(source, limit) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    try {
      const result = await (source === 'camera' ? launchCameraAsync(originals) : openLibrary(limit));
      if (result.canceled) return { status: 'cancelled' };
      const photos = result.assets.slice(0, limit).map(toPhoto);
      return { status: 'picked', photos, leftOut: result.assets.length - photos.length };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
      throw pickerFailed(source, error);
    }
  },
  async pendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && result.assets ? result.assets.map(toPhoto) : [];
  },
  async openSystemSettings() {
    await Linking.openSettings();
    return true;
  },
};
