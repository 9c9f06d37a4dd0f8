import { openDatabase, replaceDatabase } from '@/platform/database';
import { files, usePhotoUri } from '@/platform/files';
import { keepState, recallState } from '@/platform/session';

import { fileOf, outcomeOf, textOf, until } from './helpers';
import type { Contract } from './types';

async function withDatabase(work) {
  const database = await openDatabase();
  return work(database).finally(() => database.close());
}

export const storageContracts: Contract[] = [
  {
    title: 'files: stores, lists, replaces and removes by name',
    async observe() {
      await files.write('a.jpg', new Uint8Array([9, 9, 9, 9]));
      await files.write('a.jpg', new Uint8Array([0, 1, 2, 3]).subarray(1, 3));
      await files.write('b.jpg', new Uint8Array([4]));
      await files.remove('b.jpg');
      return {
        bytes: [...(await files.read('a.jpg'))],
        listed: await files.list(),
        exist: [await files.exists('a.jpg'), await files.exists('b.jpg')],
        readAbsent: await outcomeOf(files.read('b.jpg')),
        removeAbsent: await outcomeOf(files.remove('b.jpg')),
      };
    },
    expected: {
      bytes: [1, 2],
      listed: ['a.jpg'],
      exist: [true, false],
      readAbsent: 'failed',
      removeAbsent: 'succeeded',
    },
  },
  {
    title: 'files: gives an address that shows a stored file',
    async observe(device) {
      await files.write('shown.jpg', fileOf('', 'pixels').bytes);
      return textOf(await device.read(await until(await device.mount(() => usePhotoUri('shown.jpg')))));
    },
    expected: 'pixels',
  },
  {
    title: 'database: keeps every kind of value, and only what was committed',
    async observe() {
      await withDatabase(async (database) => {
        await database.exec('CREATE TABLE kept (text, number, bytes, absent)');
        await database.run('INSERT INTO kept VALUES (?, ?, ?, ?)', [
          '茶🍵',
          2 ** 40 + 0.5,
          new Uint8Array([0, 1, 2]).subarray(1),
          null,
        ]);
        await database.exec('BEGIN; DELETE FROM kept');
      });
      const [[text, number, bytes, absent]] = await withDatabase((database) => database.all('SELECT * FROM kept', []));
      return [text, number, [...bytes], absent];
    },
    expected: ['茶🍵', 2 ** 40 + 0.5, [1, 2], null],
  },
  {
    title: 'database: runs a statement again after it failed',
    observe: () =>
      withDatabase(async (database) => {
        await database.exec('CREATE TABLE once (value UNIQUE)');
        const outcomes = [];
        for (const value of [1, 1, 2])
          outcomes.push(await outcomeOf(database.run('INSERT INTO once VALUES (?)', [value])));
        return { outcomes, rows: await database.all('SELECT value FROM once ORDER BY value', []) };
      }),
    expected: { outcomes: ['succeeded', 'failed', 'succeeded'], rows: [[1], [2]] },
  },
  {
    title: 'database: is replaced only by one that was filled to the end',
    async observe() {
      const tables = () => withDatabase((database) => database.all('SELECT name FROM sqlite_master', []));
      const replaceBy = (script) =>
        replaceDatabase((database) => database.exec(script).finally(() => database.close()));
      await withDatabase((database) => database.exec('CREATE TABLE precious (value)'));
      const failed = [await outcomeOf(replaceBy('no SQL')), await tables()];
      await replaceBy('CREATE TABLE restored (value)');
      return { failed, replaced: await tables() };
    },
    expected: { failed: ['failed', [['precious']]], replaced: [['restored']] },
  },
  {
    title: 'session: recalls what was kept',
    async observe() {
      keepState('search', { query: '茶' });
      return { kept: recallState('search'), otherIsAbsent: recallState('other') === undefined };
    },
    expected: { kept: { query: '茶' }, otherIsAbsent: true },
  },
];
