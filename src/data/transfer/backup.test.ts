import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { inspectBackup } from '@/core/backup/inspect';
import { Cancelled } from '@/core/errors';
import { addItem, backupOf, fillSmall, PAGE, restore, rezip, rootOf, snapshot } from '../../../test/backups';
import { memorySink, memorySource } from '../../../test/bytes';
import { tryBadBackups } from '../../../test/faults/badBackups';
import { nodeSqlite } from '../../../test/nodeSqlite';
import { openTestStore } from '../../../test/store';
import { fillStore, trees } from '../../../test/trees';
import { moveNodes, reorderNode } from '../actions/move';
import { renameNode, setLayout } from '../actions/nodes';
import { trashNodes } from '../actions/trash';
import { getImages, getNode, walkTree } from '../queries';
import { getSettings, updateSettings } from '../settings';
import { runUpkeep } from '../upkeep';
import { writeBackup } from './backup';
import { writeRescue } from './rescue';

// Some cases read large files or run many rounds, which a busy machine can slow well past the default.
jest.setTimeout(60_000);

let source, target, sql, ids;
beforeEach(async () => {
  source = await openTestStore({ sql: (sql = nodeSqlite()) });
  target = await openTestStore();
  ids = await fillSmall(source);
});
afterEach(() => Promise.all([source.close(), target.close()]));

const names = async (store) => (await snapshot(store)).map(({ name }) => name);
const textOf = (zip, path) => Buffer.from(unzipSync(zip)[path]).toString();

describe('restoring', () => {
  it('gives back the tree, order, text, dates, photos and settings, but not the ad consent', async () => {
    await reorderNode(source, ids.travel.id, 1);
    await setLayout(source, ids.root, 'grid');
    await updateSettings(source, { sensitivity: 'loose', language: 'ja', adConsent: 'granted' });
    const backup = await backupOf(source);
    await restore(target, backup, 'replace');

    expect(await names(target)).toEqual(['Empty', 'Travel', 'Kyoto', 'Tea house', 'Red mug']);
    expect(await snapshot(target)).toEqual(await snapshot(source));
    expect(await getSettings(target)).toMatchObject({ sensitivity: 'loose', language: 'ja', adConsent: 'unknown' });
    expect((await getNode(target, await rootOf(target))).layout).toBe('grid');
    expect(textOf(backup, 'collection.json')).not.toContain('granted');
    const states = [];
    for await (const { images } of walkTree(target, await rootOf(target)))
      states.push(...images.map((i) => i.indexState));
    expect(states).toEqual(['pending', 'pending', 'pending']);
  });

  it('gives back any tree', () =>
    fc.assert(
      fc.asyncProperty(trees, async (tree) => {
        await fillStore(source, tree);
        await restore(target, await backupOf(source), 'replace');
        expect(await snapshot(target)).toEqual(await snapshot(source));
      }),
      { seed: 5, numRuns: 12 },
    ));

  it('adds nothing the second time, nor from a backup of the restored copy', async () => {
    const backup = await backupOf(source);
    expect((await restore(target, backup)).added).toEqual({ groups: 3, items: 2 });
    const files = await target.files.list();
    expect((await restore(target, backup)).added).toEqual({ groups: 0, items: 0 });
    expect(await target.files.list()).toEqual(files);
    expect((await restore(source, await backupOf(target))).added).toEqual({ groups: 0, items: 0 });
  });

  it('adds what was deleted back into its group, and leaves later edits alone', async () => {
    const backup = await backupOf(source);
    await trashNodes(source, [ids.teaHouse.id]);
    await renameNode(source, ids.kyoto.id, '京都');
    await restore(source, backup);
    expect(await names(source)).toEqual(['Travel', '京都', 'Tea house', 'Empty', 'Red mug']);
  });

  it('undoes a replace, settings included', async () => {
    await updateSettings(source, { language: 'ja' });
    await addItem(target, await rootOf(target), 'Mine', [9]);
    const before = await snapshot(target);
    const { undo } = await restore(target, await backupOf(source), 'replace');
    expect(await names(target)).not.toContain('Mine');
    await undo();
    expect(await snapshot(target)).toEqual(before);
    expect((await getSettings(target)).language).toBe('system');
  });

  it('changes nothing when cancelled after photos were unpacked', async () => {
    const controller = new AbortController();
    const write = target.files.write;
    target.files.write = (name, bytes) => write(name, bytes).then(() => controller.abort());
    const restoring = restore(target, await backupOf(source), 'replace', { signal: controller.signal });
    await expect(restoring).rejects.toBeInstanceOf(Cancelled);
    await runUpkeep(target);
    expect([await snapshot(target), await target.files.list()]).toEqual([[], []]);
  });

  it.each([
    ['macOS', (path) => [`Backup 2/${path}`, `__MACOSX/Backup 2/._${path}`, 'Backup 2/.DS_Store']],
    ['Windows Explorer', (path) => [`バックアップ/${path}`, 'バックアップ/Thumbs.db']],
    ['PowerShell', (path) => [`backup\\${path.replace('/', '\\')}`]],
  ])('reads a backup that %s zipped again', async (_, rename) => {
    const files = {};
    for (const [path, bytes] of Object.entries(unzipSync(await backupOf(source))).reverse()) {
      const [moved, ...junk] = rename(path);
      Object.assign(files, { [moved]: bytes }, ...junk.map((name) => ({ [name]: new Uint8Array(9) })));
    }
    await restore(target, zipSync(files));
    expect(await snapshot(target)).toEqual(await snapshot(source));
  });

  it('refuses each kind of bad backup with its own message, and changes nothing', async () => {
    await target.close();
    expect((await tryBadBackups()).losses).toEqual([]);
    target = await openTestStore();
  });

  it('restores the rest when the user accepts that photos are lost', async () => {
    const backup = rezip(await backupOf(source), (files, { nodes }) => {
      const [missing, damaged] = nodes.find(({ name }) => name === 'Tea house').photos;
      delete files[missing.file];
      files[damaged.file].fill(0);
    });
    expect((await restore(target, backup, 'add', { skipBadPhotos: true })).photosLeftOut).toBe(2);
    expect((await snapshot(target)).map(({ photos }) => photos.length)).toEqual([0, 0, 0, 0, 1]);
  });

  it('opens the frozen sample of format 1 whole', async () => {
    const backup = new Uint8Array(readFileSync(resolve(__dirname, '../../../test/samples/backup-1.zip')));
    await restore(target, backup, 'replace');
    const files = unzipSync(backup);
    const hex = (path) => Buffer.from(files[path]).toString('hex');
    const { nodes, settings } = JSON.parse(textOf(backup, 'collection.json'));
    const depthOf = (id) => (id ? 1 + depthOf(nodes.find((node) => node.id === id).parentId) : 0);
    const expected = nodes.map(({ id, parentId, origin, photos, ...fields }) => ({
      ...fields,
      depth: depthOf(id),
      photos: photos.map(({ file, thumbnail, width, height }) => ({
        width,
        height,
        photo: hex(file),
        thumbnail: hex(thumbnail),
      })),
    }));
    expect(await snapshot(target)).toEqual(expected);
    expect(await names(target)).toEqual(['Travel', '京都', 'Tea house', 'Someday', 'Red mug ☕', '=1+1 <b>']);
    expect(await getSettings(target)).toMatchObject({ sensitivity: settings.sensitivity, language: 'en' });
  });
});

describe('backing up', () => {
  it('tells what the file holds, without what was deleted', async () => {
    await trashNodes(source, [ids.mug.id]);
    const backup = await inspectBackup([memorySource('b.zip', await backupOf(source))]);
    expect(backup).toMatchObject({ groups: 3, items: 1, photos: 2 });
  });

  it('keeps text as text in index.html, and links only what the app would open', async () => {
    await addItem(source, ids.root, '<img src=x onerror=alert(1)>', [4], {
      link: 'javascript:alert(1)',
      tags: ['"><b>'],
    });
    const backup = await backupOf(source);
    const html = textOf(backup, 'index.html');
    expect(html).not.toMatch(/<img src=x|<b>|href="javascript/);
    expect(html).toContain('<a href="https://example.com/tea">');
    const photos = [...html.matchAll(/"((?:photos|thumbnails)\/[^"]+)"/g)].map((match) => match[1]);
    expect(Object.keys(unzipSync(backup))).toEqual([...photos, 'collection.json', 'index.html']);
  });

  it('saves the rest when the device has lost a photo, and says so', async () => {
    await source.files.remove((await getImages(source, ids.mug.id))[0].file);
    const sink = memorySink();
    expect(await writeBackup(source, sink, PAGE)).toEqual({ photosLeftOut: 1 });
    await restore(target, sink.bytes());
    expect(await names(target)).toContain('Red mug');
  });

  it('fails rather than save a tree that moved under it', async () => {
    const sink = { write: () => moveNodes(source, [ids.mug.id], ids.kyoto.id) };
    await expect(writeBackup(source, sink, PAGE)).rejects.toThrow('backup.changedMeanwhile');
  });

  it('rescues what a damaged database still holds, as a backup that restores', async () => {
    await sql.run(`UPDATE nodes SET data = '{}' WHERE id = ?`, [ids.travel.id]);
    const sink = memorySink();
    const report = await writeRescue({ sql, files: source.files }, sink, PAGE);
    expect(report).toEqual({ groups: 2, items: 2, photosLeftOut: 0, complete: false });
    await restore(target, sink.bytes());
    expect((await names(target)).sort()).toEqual(['Empty', 'Kyoto', 'Red mug', 'Tea house']);
  });
});
