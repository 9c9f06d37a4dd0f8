import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { inScratchFolder, withStore } from '../../test/faults/harness';
import { nodeSqlite } from '../../test/nodeSqlite';
import { fakePhoto, memoryFiles, newDraft, openTestStore } from '../../test/store';
import { saveItem } from './actions/items';
import { moveNodes, reorderNode } from './actions/move';
import { createGroup, setLayout } from './actions/nodes';
import { stagePhoto } from './actions/photos';
import { beginStaging } from './actions/staging';
import { trashNodes } from './actions/trash';
import { adoptIndexVersion, pendingImages } from './features';
import * as queries from './queries';
import { salvage } from './salvage';
import { searchText } from './search/textSearch';
import { getSettings, updateSettings } from './settings';
import { runUpkeep } from './upkeep';

jest.setTimeout(60_000);

const PAGE = 8192;
const LINKS = 600;

/** Passes `work` the path of a closed database with a photo, 600 links in a group, and one item in the trash. */
function withSavedCollection(work: (path: string, files) => Promise<void>) {
  return inScratchFolder(async (folder) => {
    const [path, files] = [join(folder, 'collection.db'), memoryFiles()];
    await withStore({ path, files }, async (store) => {
      const { rootId } = await getSettings(store);
      await saveItem(store, newDraft(rootId, 'Mug', { photos: [await stagePhoto(store, fakePhoto(1))] }));
      await trashNodes(store, [(await saveItem(store, newDraft(rootId, 'Deleted'))).id]);
      const staging = await beginStaging(store, { mode: 'add', parentId: rootId });
      await staging.add([{ key: 'links', parentKey: null, type: 'group', name: 'Links' }]);
      await staging.add(
        Array.from({ length: LINKS }, (_, i) => ({ key: `${i}`, parentKey: 'links', type: 'item', name: `Link ${i}` })),
      );
      await staging.publish();
    });
    await work(path, files);
  });
}

async function change(path: string, script: string) {
  const sql = nodeSqlite(path);
  await sql.exec(script);
  await sql.close();
}

function overwrite(path: string, start: number, length: number) {
  writeFileSync(path, readFileSync(path).fill(0x5a, start, start + length));
}

async function salvageFile(path: string) {
  const sql = nodeSqlite(path);
  const before = readFileSync(path);
  const result = await salvage(sql).finally(() => sql.close());
  expect(readFileSync(path).equals(before)).toBe(true);
  return { ...result, names: result.entries.map((entry) => entry.node.name) };
}

describe('a database that cannot be opened is left as it is', () => {
  test.each([
    ['a newer format', 'database.newer', (path) => change(path, 'PRAGMA user_version = 2')],
    ['a broken header', 'database.damaged', (path) => overwrite(path, 0, 100)],
    ['a file cut short', 'database.damaged', (path) => truncateSync(path, 5 * PAGE)],
    ['a lost version mark', 'database.damaged', (path) => change(path, 'PRAGMA user_version = 0')],
    ['a lost table', 'database.damaged', (path) => change(path, 'DROP TABLE images')],
    ['lost settings', 'database.damaged', (path) => change(path, 'DELETE FROM settings')],
    ['a lost root', 'database.damaged', (path) => change(path, `DELETE FROM nodes WHERE parentId = ':live'`)],
  ])('%s', (_, id, damage) =>
    withSavedCollection(async (path, files) => {
      await damage(path);
      const before = readFileSync(path);
      await expect(openTestStore({ path, files })).rejects.toMatchObject({ name: 'UserError', text: { id } });
      expect(readFileSync(path).equals(before)).toBe(true);
      expect(await files.list()).toHaveLength(2);
    }),
  );
});

test('a new database never sweeps the photos of an earlier one', () =>
  withSavedCollection(async (_, files) => {
    await withStore({ files, now: () => Date.now() + 1e12 }, runUpkeep);
    expect(await files.list()).toHaveLength(2);
  }));

describe('salvage', () => {
  test('reads the whole tree, without the trash, when only the root is lost', () =>
    withSavedCollection(async (path) => {
      await change(path, `DELETE FROM nodes WHERE parentId = ':live'`);
      const { names, entries } = await salvageFile(path);
      expect(names).toEqual(['Links', ...Array.from({ length: LINKS }, (_, i) => `Link ${i}`), 'Mug']);
      expect(entries.at(-1)).toMatchObject({ depth: 1, images: [{ order: 0 }] });
    }));

  test('reads on past a damaged page', () =>
    withSavedCollection(async (path) => {
      const at = readFileSync(path).lastIndexOf('"name":"Link 300"');
      overwrite(path, at - (at % PAGE), PAGE);
      const { names, complete } = await salvageFile(path);
      expect(complete).toBe(false);
      expect(names).toEqual(expect.arrayContaining(['Mug', 'Link 0', 'Link 599']));
      expect(names.length).toBeGreaterThan(LINKS - 20);
    }));

  test('reads what is left of a file that was cut short', () =>
    withSavedCollection(async (path) => {
      const at = readFileSync(path).lastIndexOf('"name":"Link 300"');
      truncateSync(path, at - (at % PAGE));
      expect((await salvageFile(path)).names).toEqual(expect.arrayContaining(['Mug', 'Link 100']));
    }));

  test('ends when nothing can be read', () =>
    withSavedCollection(async (path) => {
      overwrite(path, 0, PAGE);
      expect(await salvageFile(path)).toMatchObject({ names: [], settings: null, complete: false });
    }));
});

test('a refused write names the rule and never quotes the record', () =>
  withStore({}, async (store) => {
    const { rootId } = await getSettings(store);
    const errors = await Promise.all(
      [
        saveItem(store, newDraft(rootId, 'SECRET'.repeat(20))),
        setLayout(store, rootId, 'SECRET' as never),
        updateSettings(store, { language: 'SECRET' as never }),
      ].map((writing) => writing.catch((error) => error)),
    );
    expect(errors.map((error) => error.name)).toEqual(['UserError', 'Error', 'Error']);
    expect(errors.map((error) => JSON.stringify(error) + error.stack).join()).not.toContain('SECRET');
    expect((await queries.getTotals(store)).items).toBe(0);
  }));

test('starting and everyday actions scan no table that grows with the collection', () =>
  withSavedCollection(async (path, files) => {
    const driver = nodeSqlite(path);
    const scans = new Set();
    const explained = (method: string) => async (sql: string, params) => {
      if (/^\s*(SELECT|WITH|INSERT|REPLACE|UPDATE|DELETE)/.test(sql)) {
        for (const [, , , step] of await driver.all(`EXPLAIN QUERY PLAN ${sql}`, params)) {
          if (/^SCAN (nodes?|own|images|feature\w*|text\w*|tag_counts)\b/.test(String(step)))
            scans.add(`${step}: ${sql}`);
        }
      }
      return driver[method](sql, params);
    };
    await withStore({ sql: { ...driver, run: explained('run'), all: explained('all') }, files }, async (store) => {
      await runUpkeep(store);
      await adoptIndexVersion(store, 2);
      await pendingImages(store, 1);
      const { rootId } = await getSettings(store);
      const [links] = await queries.getChildren(store, rootId, 'group', { offset: 0, limit: 50 });
      const draft = newDraft(links.id, 'New', { tags: ['a'], photos: [await stagePhoto(store, fakePhoto(2))] });
      await saveItem(store, draft);
      await saveItem(store, { ...draft, tags: [], photos: [] });
      await reorderNode(store, draft.id, 3);
      await moveNodes(store, [links.id], (await createGroup(store, { parentId: rootId, name: 'Box' })).id);
      await searchText(store, 'ink 59').next(20);
      await Promise.all([queries.getTotals(store), queries.recentItems(store, 5), queries.popularTags(store, 5)]);
      await Promise.all([queries.findByLink(store, 'example.com'), queries.indexInGroup(store, draft.id)]);
      const undo = await trashNodes(store, [links.id]);
      await undo();
      expect([...scans]).toEqual([]);

      await store.sql.all('SELECT data FROM nodes');
      expect(scans.size).toBe(1);
    });
  }));
