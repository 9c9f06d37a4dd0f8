import { isDeepStrictEqual } from 'node:util';
import { zipSync } from 'fflate';
import { UserError } from '@/core/errors';
import { runUpkeep } from '@/data/upkeep';
import { addItem, backupOf, fillSmall, restore, rezip, rootOf, snapshot } from '../backups';
import { openTestStore } from '../store';

const text = (value: string) => new TextEncoder().encode(value);
const named = (json, name: string) => json.nodes.find((node) => node.name === name);
/** The last photo that a restore reaches, so that others are staged by then. */
const lastPhoto = (json) => named(json, 'Red mug').photos[0];

/** Sets a field of an entry in the ZIP's directory, whose name starts 46 bytes in. */
function forge(zip: Uint8Array, path: string, offset: number, value: number, bytes = 4) {
  const forged = Buffer.from(zip);
  forged.writeUIntLE(value, forged.lastIndexOf(path) - 46 + offset, bytes);
  return new Uint8Array(forged);
}

function flipAfter(zip: Uint8Array, marker: string) {
  const flipped = Buffer.from(zip);
  flipped[flipped.indexOf(marker) + 1] ^= 1;
  return new Uint8Array(flipped);
}

const edit = (change) => (good: Uint8Array) => rezip(good, change);

/** Each way in which a backup can be bad, and the message that it must get. */
export const BAD_BACKUPS: [what: string, id: string, make: (good: Uint8Array) => Uint8Array][] = [
  ['an empty file', 'cutShort', () => new Uint8Array(0)],
  ['a file cut in half', 'cutShort', (good) => good.subarray(0, good.length >> 1)],
  ['a file without its last byte', 'cutShort', (good) => good.subarray(0, -1)],
  ['a file without its start', 'damagedZip', (good) => good.subarray(100)],
  ['no ZIP', 'notZip', () => text('name,link\nMug,https://example.com\n')],
  ['another kind of ZIP', 'notBackup', () => zipSync({ 'word/document.xml': text('<w/>') })],
  ['an empty ZIP', 'notBackup', () => zipSync({})],
  ['another app’s collection.json', 'notBackup', () => zipSync({ 'collection.json': text('{"cards":[]}') })],
  [
    'a newer version',
    'newerVersion',
    edit((_, json) => Object.assign(json, { version: 2, nodes: [{ shape: 'new' }] })),
  ],
  ['a password', 'encrypted', (good) => forge(good, 'collection.json', 8, 1, 2)],
  ['LZMA', 'unknownCompression', (good) => forge(good, 'collection.json', 10, 14, 2)],
  ['an entry past the end', 'damagedEntry', (good) => forge(good, 'collection.json', 42, 2 ** 31)],
  ['a changed letter', 'damagedEntry', (good) => flipAfter(good, 'Tea house')],
  [
    'JSON cut short',
    'damagedEntry',
    edit((files) => (files['collection.json'] = files['collection.json'].slice(0, -9))),
  ],
  ['JSON nested without end', 'damagedEntry', () => zipSync({ 'collection.json': text('['.repeat(1e6)) })],
  ['unknown settings', 'damagedEntry', edit((_, json) => (json.settings.language = 'xx'))],
  ['a missing photo', 'missingPhoto', edit((files, json) => delete files[lastPhoto(json).file])],
  ['a missing thumbnail', 'missingPhoto', edit((files, json) => delete files[lastPhoto(json).thumbnail])],
  ['a photo with a changed bit', 'damagedPhoto', (good) => flipAfter(good, 'photo 3')],
  [
    'a photo cut short',
    'damagedPhoto',
    edit((files, json) => (files[lastPhoto(json).file] = new Uint8Array([255, 216, 255]))),
  ],
  ['a photo of zeros', 'damagedPhoto', edit((files, json) => files[lastPhoto(json).file].fill(0))],
  ['two groups in each other', 'cycle', edit((_, json) => (named(json, 'Travel').parentId = named(json, 'Kyoto').id))],
  ['a group in itself', 'cycle', edit((_, json) => (named(json, 'Empty').parentId = named(json, 'Empty').id))],
  ['a missing group', 'lostParent', edit((_, json) => json.nodes.shift())],
  [
    'an item in an item',
    'lostParent',
    edit((_, json) => (named(json, 'Red mug').parentId = named(json, 'Tea house').id)),
  ],
  ['two groups of one id', 'badRecord', edit((_, json) => json.nodes.push(named(json, 'Travel')))],
  ['a name past the limit', 'badRecord', edit((_, json) => (named(json, 'Red mug').name = 'x'.repeat(81)))],
  ['a number for a date', 'badRecord', edit((_, json) => (named(json, 'Red mug').createdAt = 5))],
  [
    '21 levels',
    'tooDeep',
    edit((_, { nodes }) => {
      const level = (at: number) => ({ ...nodes[0], id: `g${at}`, parentId: at > 0 ? `g${at - 1}` : null });
      nodes.push(...Array.from({ length: 21 }, (_, at) => level(at)));
    }),
  ],
  ['an entry that leaves the folder', 'unsafePath', edit((files) => (files['../evil.jpg'] = text('x')))],
  ['the same, as Windows spells it', 'unsafePath', edit((files) => (files['photos\\..\\..\\evil.jpg'] = text('x')))],
  ['a photo that leaves the folder', 'unsafePath', edit((_, json) => (lastPhoto(json).file = '../../secret.jpg'))],
  ['a photo with an absolute path', 'unsafePath', edit((_, json) => (lastPhoto(json).thumbnail = '/etc/hosts'))],
  [
    'a photo far larger than declared',
    'largerThanDeclared',
    (good) => {
      let path = '';
      let size = 0;
      const swollen = rezip(good, (files, json) => {
        path = lastPhoto(json).file;
        size = (files[path] as Uint8Array).length;
        files[path] = new Uint8Array(4e6);
      });
      return forge(swollen, path, 24, size);
    },
  ],
  ['JSON far larger than declared', 'largerThanDeclared', (good) => forge(good, 'collection.json', 24, 10)],
  [
    'a photo that declares 3 GB',
    'largerThanDeclared',
    (good) => forge(good, /photos\/[\w-]+\.jpg/.exec(Buffer.from(good).toString('latin1'))![0], 24, 3e9),
  ],
  [
    'one photo named by thousands of items',
    'largerThanDeclared',
    edit((_, json) => json.nodes.push(...Array(3000).fill(named(json, 'Tea house')))),
  ],
];

/** Tries each bad backup both ways on a filled collection. A loss is a wrong message, or any change at all. */
export async function tryBadBackups(): Promise<{ tried: number; losses: string[] }> {
  const source = await openTestStore();
  const good = await fillSmall(source).then(() => backupOf(source));
  await source.close();

  const store = await openTestStore();
  await addItem(store, await rootOf(store), 'Mine', [9]);
  const state = async () => [await snapshot(store), await rootOf(store), (await store.files.list()).sort()];
  const before = await state();
  const losses: string[] = [];

  for (const [what, id, make] of BAD_BACKUPS) {
    const bad = make(good);
    for (const mode of ['add', 'replace'] as const) {
      const outcome = await restore(store, bad, mode).then(
        () => 'no message',
        (error) => (error instanceof UserError ? error.text.id : String(error)),
      );
      if (outcome !== `backup.${id}`) losses.push(`${what} (${mode}): ${outcome}, not backup.${id}`);
      await runUpkeep(store);
      if (!isDeepStrictEqual(await state(), before)) losses.push(`${what} (${mode}): the collection changed`);
    }
  }
  await store.close();
  return { tried: BAD_BACKUPS.length, losses };
}
