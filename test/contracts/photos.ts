import { files } from '@/platform/files';
import { preparePhoto } from '@/platform/imaging';
import { matchingEngine } from '@/platform/matching';
import { pendingPhotos, pickPhotos } from '@/platform/picker';

import { fileOf, textOf } from './helpers';
import type { Contract, Device, SomeFile } from './types';

async function pickAndPrepare(device: Device, file: SomeFile) {
  await device.willChoose([file]);
  const { photos } = await pickPhotos('library', 1);
  return preparePhoto(photos[0]);
}

const matching = (kind: 'basic' | 'learned'): Contract => ({
  title: `matching: the ${kind} matcher finds a stored photo, and names one that it cannot read`,
  async observe(device) {
    const matcher = await matchingEngine.open(kind);
    const details = new Map();
    for (const name of ['other.jpg', 'scene.jpg']) {
      await files.write(name, (await device.picture(name)).bytes);
      const { vector, detail } = await matcher.describe(name);
      details.set(name, detail);
      await matcher.remember([name], vector);
    }
    const candidates = {
      itemsOf: async (ids) => ids,
      detailsOf: async (ids) => ids.map((id) => details.get(id).slice()),
    };
    const [best] = await matcher.search({ file: 'scene.jpg' }, candidates);
    await files.write('broken.jpg', new Uint8Array(64));
    const unreadable = await matcher.describe('broken.jpg').catch((error) => error.name);
    await matcher.close();
    return { best: best.itemId, certain: best.score >= 0.99, unreadable };
  },
  expected: { best: 'scene.jpg', certain: true, unreadable: 'UnreadablePhoto' },
});

export const photoContracts: Contract[] = [
  {
    title: 'picker: hands over the chosen files in order, up to the limit',
    async observe(device) {
      await device.willChoose([fileOf('茶 1.jpg', 'one'), fileOf('b.jpg', 'two'), fileOf('c.jpg', 'three')]);
      const { photos } = await pickPhotos('library', 2);
      return Promise.all(photos.map(async ({ name, uri }) => [name, textOf(await device.read(uri))]));
    },
    expected: [
      ['茶 1.jpg', 'one'],
      ['b.jpg', 'two'],
    ],
  },
  {
    title: 'picker: tells a cancel from a denied camera, after which the library still works',
    async observe(device) {
      await device.willChoose(null);
      const cancelled = await pickPhotos('library', 200);
      await device.denyCamera();
      const denied = await pickPhotos('camera', 1);
      await device.willChoose([fileOf('a.jpg', 'one')]);
      return [cancelled.status, denied.status, (await pickPhotos('library', 1)).status, await pendingPhotos()];
    },
    expected: ['cancelled', 'denied', 'picked', []],
  },
  {
    title: 'imaging: turns a photo upright, shrinks it, keeps its date and drops its location',
    async observe(device) {
      const { photo, thumbnail, width, height, takenAt } = await pickAndPrepare(
        device,
        await device.picture('turned.jpg'),
      );
      const dated = takenAt === new Date(2024, 4, 1, 10).toISOString();
      return {
        size: [width, height],
        dated,
        photo: await device.inspect(photo),
        thumbnail: await device.inspect(thumbnail),
      };
    },
    expected: {
      size: [1024, 2048],
      dated: true,
      photo: { format: 'jpeg', size: [1024, 2048], hasExif: false, corner: '#f00' },
      thumbnail: { format: 'jpeg', size: [128, 256], hasExif: false, corner: '#f00' },
    },
  },
  {
    title: 'imaging: puts a transparent picture on white, and does not enlarge it',
    observe: async (device) =>
      device.inspect((await pickAndPrepare(device, await device.picture('transparent.png'))).photo),
    expected: { format: 'jpeg', size: [90, 60], hasExif: false, corner: '#fff' },
  },
  {
    title: 'imaging: refuses a file that is no image by its name',
    observe: (device) =>
      pickAndPrepare(device, fileOf('notes.jpg', 'only words')).catch(({ text }) => [text.id, text.values.name]),
    expected: ['photo.notImage', 'notes.jpg'],
  },
  matching('basic'),
  matching('learned'),
];
