import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { renderHook } from '@testing-library/react-native';
import { Share } from 'react-native';

import { picturesWith } from '../contracts/pictures';
import type { Device } from '../contracts/types';
import { isIos, pathOf, phone, place, systemEvents, uriOf } from './phone';
import { PICKED_FOLDER } from './standIns/fileSystem';
import { SHARED_IN } from './standIns/pickers';

const systemShare = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

export const device: Device = {
  ...picturesWith(requireOnHost('sharp')),
  willChoose: async (files) => void (phone.chosen = files),
  willChooseFolder: async (chooses) => void (phone.choosesFolder = chooses),
  deleteChosenFolder: async (name) => rmSync(join(PICKED_FOLDER, name), { recursive: true }),
  denyCamera: async () => void (phone.camera = 'denied'),
  async shareIn({ link, title, files = [] }) {
    phone.sharedPayloads = [
      ...(title ? [{ value: title, shareType: 'text', mimeType: 'text/x-title' }] : []),
      ...(link ? [{ value: link, shareType: 'url', mimeType: isIos ? 'text/html' : 'text/plain' }] : []),
      ...files.map(({ name, bytes }) => ({
        value: uriOf(place(join(SHARED_IN, name), bytes)),
        shareType: 'image',
        mimeType: 'image/jpeg',
      })),
    ];
    systemEvents.emit('url', { url: 'favorites://expo-sharing' });
    systemEvents.emit('change', 'active');
  },
  sharedText: async () => systemShare.mock.lastCall[0].message,
  async sharedPhoto(share) {
    await share();
    return isIos ? device.read(systemShare.mock.lastCall[0].url) : phone.sharedFile.bytes;
  },
  receive: (deliver) => deliver().then(() => phone.sharedFile),
  read: async (uri) => new Uint8Array(readFileSync(pathOf(uri))),
  async mount(useHook) {
    const { result } = await renderHook(useHook);
    return () => result.current;
  },
};
