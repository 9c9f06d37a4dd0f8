import { unzipSync } from 'fflate';
import { addItem, fillSmall, PAGE, restore, snapshot } from '../../../test/backups';
import { memoryFolder } from '../../../test/bytes';
import { openTestStore } from '../../../test/store';
import { moveNodes } from '../actions/move';
import { trashNodes } from '../actions/trash';
import { childIds } from '../queries';
import { backUpToFolder } from './automaticBackup';

// Some cases read large files or run many rounds, which a busy machine can slow well past the default.
jest.setTimeout(60_000);

let store, target, ids, folder, lastRun, beforeChange;
beforeEach(async () => {
  [store, target] = [await openTestStore(), await openTestStore()];
  ids = await fillSmall(store);
  beforeChange = () => {};
  folder = memoryFolder(() => beforeChange());
  lastRun = null;
});
afterEach(() => Promise.all([store.close(), target.close()]));

/** What happens each time that the app opens. */
async function open(options = {}) {
  lastRun = (await backUpToFolder(store, { ...folder, lastRun }, PAGE, options)) ?? lastRun;
}

async function restored() {
  await restore(target, folder.sources(), 'replace');
  return snapshot(target);
}

const files = () => [...folder.files.keys()].sort();
const photosIn = (name) => Object.keys(unzipSync(folder.files.get(name))).filter((path) => path.startsWith('photos/'));

it('writes only new photos, and nothing when nothing changed', async () => {
  await open();
  await addItem(store, ids.root, 'Pen', [4]);
  await open();
  expect(photosIn('photos-000003.zip')).toHaveLength(1);
  expect(await restored()).toEqual(await snapshot(store));
  await open();
  expect(files()).toEqual(['collection-000004.zip', 'photos-000001.zip', 'photos-000003.zip']);
  beforeChange = jest.fn();
  await open();
  expect(beforeChange).not.toHaveBeenCalled();
});

it('holds the old or the new backup after a kill at any write, and recovers', async () => {
  await open();
  const old = await snapshot(store);
  const start = { files: new Map(folder.files), lastRun };
  await trashNodes(store, [ids.teaHouse.id]);
  await addItem(store, ids.root, 'Pen', [4, 5]);
  const current = await snapshot(store);

  let killed = true;
  let allowed = 0;
  for (; killed; allowed += 1) {
    folder.files.clear();
    start.files.forEach((bytes, name) => folder.files.set(name, bytes));
    lastRun = start.lastRun;
    let left = allowed;
    killed = false;
    beforeChange = () => {
      if ((killed = left-- <= 0)) throw new Error('killed');
    };
    await open({ packBytes: 1 })
      .then(open)
      .catch((error) => expect(error.message).toBe('killed'));
    expect([old, current]).toContainEqual(await restored());
    beforeChange = () => {};
    await open();
    expect(await restored()).toEqual(current);
  }
  expect(allowed).toBeGreaterThan(12);
});

it('drops deleted photos, and keeps the files few', async () => {
  await open();
  await trashNodes(store, [ids.teaHouse.id]);
  await open().then(open);
  expect(
    files()
      .filter((name) => name.startsWith('photos'))
      .flatMap(photosIn),
  ).toHaveLength(1);
  for (let day = 0; day < 25; day += 1) await addItem(store, ids.root, `Day ${day}`, [day]).then(() => open());
  expect(files().length).toBeLessThan(10);
  expect(await restored()).toEqual(await snapshot(store));
});

it('mends the folder after a file of it was deleted, and leaves other files alone', async () => {
  await open();
  folder.files.delete('photos-000001.zip');
  folder.files.set('notes.txt', new Uint8Array(5));
  await open().then(open);
  expect(files()).toContain('notes.txt');
  expect(await restored()).toEqual(await snapshot(store));
});

it('never replaces a backup with an empty collection', async () => {
  await open();
  const before = await snapshot(store);
  await trashNodes(store, [...(await childIds(store, ids.root, 'group')), ids.mug.id]);
  await open().then(open);
  expect(await restored()).toEqual(before);
});

it('keeps the last backup when the collection changes during an update', async () => {
  await open();
  const before = await snapshot(store);
  await addItem(store, ids.root, 'Pen', [4]);
  const read = store.files.read;
  store.files.read = (name) => moveNodes(store, [ids.mug.id], ids.kyoto.id).then(() => read(name));
  await expect(open()).rejects.toThrow('backup.changedMeanwhile');
  expect(await restored()).toEqual(before);
});
