import { File } from 'expo-file-system';
// The newer API lists a folder only synchronously, which would hold the JavaScript thread in a large collection.
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from '@/core/ports/files';

import { explainFullDisk, photoFolderUri, photoUri } from './sandbox';
import type { Files } from './types';

const fileOf = (name: string): File => new File(photoUri(name));

const sandboxFiles: FileStore = {
  async write(name, bytes) {
    try {
      await fileOf(name).write(bytes);
    } catch (error) {
      const explained = explainFullDisk(error);
      await sandboxFiles.remove(name).catch(() => {});
      throw explained;
    }
  },
  read: async (name) => fileOf(name).bytes(),
  exists: async (name) => fileOf(name).exists,
  async remove(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
  list: async () => readDirectoryAsync(photoFolderUri()),
};

export const { files, usePhotoUri, requestPersistence }: Files = {
  files: sandboxFiles,
  usePhotoUri: (name) => (name ? photoUri(name) : undefined),
  requestPersistence: async () => true,
};
