import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { checkRecovery, inScratchFolder, TODAY, withStore } from '../../../test/faults/harness';
import { snapshot } from '../../../test/faults/snapshot';
import { memoryFiles, newDraft } from '../../../test/store';
import { saveItem } from '../actions/items';
import { findByLink } from '../queries';
import { searchText } from '../search/textSearch';
import { FORMAT_VERSION } from './format';

const versions = Array.from({ length: FORMAT_VERSION }, (_, i) => i + 1);
const layoutOf = async (store) =>
  (await store.sql.column('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name')).map((sql) =>
    sql.replace(/\s+/g, ' '),
  );

test.each(versions)(
  'the frozen database of format %i opens whole',
  (version) =>
    inScratchFolder(async (folder) => {
      const sample = readFileSync(join(__dirname, `../../../test/samples/database-${version}.zip`));
      const { 'collection.db': database, 'expected.json': expected, ...photos } = unzipSync(new Uint8Array(sample));
      const path = join(folder, 'collection.db');
      writeFileSync(path, database);

      await withStore(
        { path, files: memoryFiles(new Map(Object.entries(photos))), now: () => TODAY },
        async (store) => {
          expect(await snapshot(store)).toEqual(JSON.parse(strFromU8(expected)));
          const found = async (query) => (await searchText(store, query).next(9)).hits.map((hit) => hit.node.name);
          expect([await found('ｶｯﾌﾟ'), await found('etagere 茶'), await found('nk 999')]).toEqual([
            ['マグカップ'],
            ['Tea house 🍵'],
            ['Link 999'],
          ]);
          const [teaHouse] = await findByLink(store, 'example.com/tea');
          await saveItem(store, newDraft(teaHouse.parentId, 'Added today'));
          await checkRecovery(store);
          // Fails when the tables have changed without a new format version.
          expect(await layoutOf(store)).toEqual(await withStore({}, layoutOf));
        },
      );
    }),
  60_000,
);
