import { chooseFolder, chosenFolder, forgetFolder } from '@/platform/backupFolder';
import { pickFiles, prepareFile } from '@/platform/documents';
import { files } from '@/platform/files';
import { shareText, useIncomingShares } from '@/platform/share';
import { sharePhoto } from '@/platform/sharePhoto';

import { fileOf, outcomeOf, textOf, until } from './helpers';
import type { Contract, Device } from './types';

const bytesOf = (text: string) => fileOf('', text).bytes;

async function sharesAfter(device: Device, share: Parameters<Device['shareIn']>[0]) {
  const received = [];
  await device.mount(() => useIncomingShares((incoming) => received.push(incoming)));
  await device.shareIn(share);
  await until(() => received.length);
  return received;
}

export const exchangeContracts: Contract[] = [
  {
    title: 'documents: reads any part of a picked file, and tells a cancel',
    async observe(device) {
      await device.willChoose([fileOf('私の 100%.csv', '0123456789')]);
      const { files: picked, release } = await pickFiles({ multiple: false });
      const [{ name, size, read }] = picked;
      const parts = [textOf(await read(8, 5)), textOf(await read(2, 3)), textOf(await read(10, 1))];
      release();
      await device.willChoose(null);
      return { name, size, parts, cancelled: await pickFiles({ multiple: true }) };
    },
    expected: { name: '私の 100%.csv', size: 10, parts: ['89', '234', ''], cancelled: null },
  },
  {
    title: 'documents: hands the user a file that was written in parts',
    async observe(device) {
      const { deliver } = await prepareFile('旅行 #1 100%.csv', 'text/csv', async (sink) => {
        await sink.write(bytesOf('first, '));
        await sink.write(bytesOf('xsecond').subarray(1));
      });
      const { name, bytes } = await device.receive(deliver);
      return [
        name,
        textOf(bytes),
        await outcomeOf(prepareFile('x.csv', 'text/csv', () => Promise.reject(new Error()))),
      ];
    },
    expected: ['旅行 #1 100%.csv', 'first, second', 'failed'],
  },
  {
    title: 'backupFolder: remembers a folder and its files, and says when it is gone',
    async observe(device) {
      await device.willChooseFolder(false);
      const cancelled = [await chooseFolder('Backups 1'), await chosenFolder()];
      await device.willChooseFolder(true);
      await chooseFolder('Backups 1');
      for (const name of ['old.zip', 'new.zip']) {
        const sink = await (await chosenFolder()).create(name);
        await sink.write(bytesOf(name));
        await sink.close();
      }
      await (await chosenFolder()).remove('old.zip');

      const folder = await chosenFolder();
      const kept = [await folder.list(), textOf(await (await folder.open('new.zip')).read(0, 99))];
      await device.deleteChosenFolder('Backups 1');
      const gone = await outcomeOf((await chosenFolder()).list());
      await forgetFolder();
      return { cancelled, kept, gone, forgotten: await chosenFolder() };
    },
    expected: { cancelled: [false, null], kept: [['new.zip'], 'new.zip'], gone: 'backup.folderGone', forgotten: null },
  },
  {
    title: 'share: takes in a link with its title',
    observe: (device) => sharesAfter(device, { link: 'https://example.com/tea', title: 'Tea house' }),
    expected: [{ text: 'https://example.com/tea', title: 'Tea house', photos: [] }],
  },
  {
    title: 'share: takes in photos that can still be read afterwards',
    async observe(device) {
      const [{ text, photos }] = await sharesAfter(device, { files: [fileOf('a.jpg', 'one'), fileOf('b.jpg', 'two')] });
      return { text, photos: await Promise.all(photos.map(async ({ uri }) => textOf(await device.read(uri)))) };
    },
    expected: { text: '', photos: ['one', 'two'] },
  },
  {
    title: 'share: passes text out',
    async observe(device) {
      await shareText({ title: 'Tea', text: 'Tea\nhttps://example.com' });
      return device.sharedText();
    },
    expected: 'Tea\nhttps://example.com',
  },
  {
    title: 'sharePhoto: passes a stored photo out',
    async observe(device) {
      await files.write('tea.jpg', bytesOf('pixels'));
      return textOf(await device.sharedPhoto(() => sharePhoto({ file: 'tea.jpg', title: 'Tea', text: 'Tea' })));
    },
    expected: 'pixels',
  },
];
