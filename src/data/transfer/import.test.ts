import * as fc from 'fast-check';
import Papa from 'papaparse';
import { Cancelled } from '@/core/errors';
import { previewImport } from '@/core/import/importFile';
import { addItem, fillSmall, rootOf, snapshot } from '../../../test/backups';
import { memorySink, memorySource } from '../../../test/bytes';
import { openTestStore } from '../../../test/store';
import { fillStore, trees } from '../../../test/trees';
import { searchText } from '../search/textSearch';
import { writeExport } from './export';
import { countNew, importPlan } from './import';

// Some cases read large files or run many rounds, which a busy machine can slow well past the default.
jest.setTimeout(60_000);

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

const planOf = (text) => previewImport(memorySource('file.csv', text));
const importText = async (text, groupName = null, options = {}) =>
  importPlan(store, await planOf(text), { groupName }, options);
const outline = async () => (await snapshot(store)).map(({ depth, name }) => '-'.repeat(depth - 1) + name);

async function exported(format, groupId) {
  const sink = memorySink();
  await writeExport(store, { groupId: groupId ?? (await rootOf(store)), format, title: '<Mine>' }, sink);
  return Buffer.from(sink.bytes()).toString();
}

describe('importing', () => {
  const FILE = 'name,link,group\nMug,https://a.example,Home/Kitchen\nMug,https://a.example,Home/Kitchen\nPen,,\n';

  it('adds a file once, whatever it is called the second time, and undoes it in one step', async () => {
    const { undo } = await importText(FILE, 'First');
    const once = ['First', '-Home', '--Kitchen', '---Mug', '---Mug', '-Pen'];
    expect(await outline()).toEqual(once);
    expect(await countNew(store, await planOf(FILE))).toEqual({ groups: 0, items: 0 });
    await importText(FILE, 'Second');
    expect(await outline()).toEqual(once);
    await undo();
    expect(await outline()).toEqual([]);
  });

  it('adds only what a newer file has gained, in the groups made before', async () => {
    await importText(FILE);
    expect((await importText(`${FILE}Pan,,Home/Kitchen\n`)).added).toEqual({ groups: 0, items: 1 });
    expect(await outline()).toEqual(['Home', '-Kitchen', '--Mug', '--Mug', '--Pan', 'Pen']);
  });

  it('changes nothing when cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(importText(FILE, 'First', options)).rejects.toBeInstanceOf(Cancelled);
    expect(await outline()).toEqual([]);
  });

  it('stores a file at every limit, and search finds the text past them', async () => {
    const path = Array.from({ length: 25 }, (_, at) => `L${at}`).join('/');
    await importText(`name,note,group\n${'x'.repeat(90)}zebra,${'y'.repeat(600)},${path}`);
    const { hits } = await searchText(store, 'zebra').next(5);
    expect(hits.map(({ field, path }) => [field, path.length])).toEqual([['fullText', 20]]);
  });
});

describe.each(['html', 'csv'])('exporting as %s', (format) => {
  it('imports back alike', () =>
    fc.assert(
      fc.asyncProperty(trees, async (tree) => {
        await fillStore(store, tree);
        const { nodes, skipped } = await planOf(await exported(format));
        const depthOf = (node) => (node ? 1 + depthOf(node.parent) : 0);
        const expected = (await snapshot(store)).map(({ updatedAt, layout, photos, ...fields }) => fields);
        expect(nodes.map(({ origin, parent, ...fields }) => ({ ...fields, depth: depthOf(parent) + 1 }))).toEqual(
          expected,
        );
        expect(skipped).toEqual([]);
      }),
      { seed: 6, numRuns: 40 },
    ));

  it('puts an exported group at the top', async () => {
    const { travel } = await fillSmall(store);
    const { nodes } = await planOf(await exported(format, travel.id));
    expect(nodes.map(({ name }) => name)).toEqual(['Travel', 'Kyoto', 'Tea house']);
  });
});

it('exports names that a spreadsheet or a browser would run as text', async () => {
  for (const name of ['=1+1', '@SUM(A1)', '007', '<b>'])
    await addItem(store, await rootOf(store), name, [], { link: 'javascript:x()' });
  const rows = Papa.parse(await exported('csv'), { header: true, skipEmptyLines: true }).data;
  expect(rows.map(({ name }) => name)).toEqual(["'=1+1", "'@SUM(A1)", "'007", '<b>']);
  expect(await exported('html')).not.toMatch(/<b>|<Mine>|HREF="javascript/);
});
