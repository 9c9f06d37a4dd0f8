// environment.js has removed what Hermes lacks. These run the code that is most likely to have wanted it.
import { setupI18n } from '@lingui/core';

import { inspectBackup } from '@/core/backup/inspect';
import { previewImport } from '@/core/import/importFile';
import { sortGroup } from '@/data/actions/move';
import { createGroup } from '@/data/actions/nodes';
import { getImages, walkTree } from '@/data/queries';
import { searchText } from '@/data/search/textSearch';
import { writeBackup } from '@/data/transfer/backup';
import { writeExport } from '@/data/transfer/export';
import { importPlan } from '@/data/transfer/import';
import { restoreBackup } from '@/data/transfer/restore';
import { messages as en } from '@/locales/en.po';
import { messages as ja } from '@/locales/ja.po';
import { pickFiles, prepareFile } from '@/platform/documents';

import { fileOf } from '../contracts/helpers';
import { addItem, withCollection } from './collection';
import { device } from './device';
import { phone, resetPhone } from './phone';

async function pick(file) {
  phone.chosen = [file];
  return (await pickFiles({ multiple: false })).files;
}

const shareOut = async (name, write) => device.receive((await prepareFile(name, '*/*', write)).deliver);
const preview = async (file) => previewImport((await pick(file))[0]);

async function outline(store, rootId) {
  const lines = [];
  for await (const { node, depth } of walkTree(store, rootId))
    lines.push([depth, node.name, node.description, node.link]);
  return lines;
}

it('runs without what Hermes lacks', () => {
  expect(
    [globalThis.WebAssembly, globalThis.crypto, globalThis.Buffer, globalThis.document, Intl.Segmenter].filter(Boolean),
  ).toEqual([]);
  expect(Intl.PluralRules.polyfilled).toBe(true);
  expect(() => new TextDecoder('shift_jis')).toThrow('Unknown encoding');
});

it.each(Object.entries({ en, ja }))('formats every message in %s', (locale, messages) => {
  const i18n = setupI18n({ locale, messages: { [locale]: messages } });
  const counted = Object.keys(messages).filter((id) => JSON.stringify(messages[id]).includes('"plural"'));
  expect(counted.length).toBeGreaterThan(5);
  for (const count of [0, 1, 1234]) {
    // A compiled message lists each placeholder as ["name", ...].
    const valuesFor = (id) =>
      Object.fromEntries([...JSON.stringify(messages[id]).matchAll(/\["(\w+)"/g)].map(([, name]) => [name, count]));
    const texts = Object.keys(messages).map((id) => i18n._(id, valuesFor(id)));
    expect(texts.filter((text) => /undefined|NaN/.test(text))).toEqual([]);
  }
});

it('chooses plural forms by language', () => {
  const forms = (locale) => [1, 2].map((count) => new Intl.PluralRules(locale).select(count));
  expect([forms('en'), forms('ja')]).toEqual([
    ['one', 'other'],
    ['other', 'other'],
  ]);
});

it('counts, folds, sorts and finds text', () =>
  withCollection(async (store, rootId) => {
    const family = '👨‍👩‍👧'.repeat(80);
    for (const name of ['Shelf 10', 'Étagère', 'マグカップ', 'Shelf 2', family]) await addItem(store, rootId, name);
    await expect(addItem(store, rootId, `${family}!`)).rejects.toMatchObject({ name: 'UserError' });

    const found = async (query) => (await searchText(store, query).next(9)).hits.map(({ node }) => node.name);
    expect([await found('etagere'), await found('ﾏｸﾞｶｯﾌﾟ'), await found('かっ')]).toEqual([
      ['Étagère'],
      ['マグカップ'],
      ['マグカップ'],
    ]);
    await sortGroup(store, rootId, 'name', 'en');
    expect((await outline(store, rootId)).map(([, name]) => name).slice(1, 4)).toEqual([
      'Étagère',
      'Shelf 2',
      'Shelf 10',
    ]);
  }));

const utf16 = (text) => new Uint8Array(Uint16Array.from(`\ufeff${text}`, (letter) => letter.charCodeAt(0)).buffer);
const place = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [135, 35] },
  properties: { google_maps_url: 'https://example.com/', location: { name: 'お茶' } },
};

it.each([
  fileOf(
    'bookmarks.html',
    '<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><A HREF="https://example.com/">お&#x8336;</A></DL>',
  ),
  fileOf('places.json', JSON.stringify({ type: 'FeatureCollection', features: [place] })),
  fileOf('utf-8.csv', 'name,url\nお茶,https://example.com/'),
  { name: 'utf-16.csv', bytes: utf16('name,url\nお茶,https://example.com/') },
  {
    name: 'shift-jis.csv',
    bytes: Uint8Array.from('name,url\n\x82\xa8\x92\x83,https://example.com/', (letter) => letter.charCodeAt(0)),
  },
])('imports $name', (file) =>
  withCollection(async (store, rootId) => {
    await importPlan(store, await preview(file), { groupName: null });
    const items = (await outline(store, rootId)).filter(([, , , link]) => link);
    expect(items.map(([, name, , link]) => [name, link])).toEqual([['お茶', 'https://example.com/']]);
  }),
);

it.each(['html', 'csv'])('exports %s that imports back', (format) =>
  withCollection(async (store, rootId) => {
    await addItem(store, rootId, '=茶 <b>', { link: 'https://example.com/' });
    const file = await shareOut(`all.${format}`, (sink) =>
      writeExport(store, { groupId: rootId, format, title: 'All' }, sink),
    );
    expect((await preview(file)).nodes.map(({ name }) => name)).toEqual(['=茶 <b>']);
  }),
);

it('backs up through the share sheet, and restores on another phone', async () => {
  const contents = async (store, rootId) => {
    const { hits } = await searchText(store, '茶碗').next(1);
    const [image] = await getImages(store, hits[0].node.id);
    return { tree: await outline(store, rootId), photo: await store.files.read(image.file) };
  };
  const { before, backup } = await withCollection(async (store, rootId) => {
    const group = await createGroup(store, { parentId: rootId, name: '京都' });
    await addItem(store, group.id, '茶碗 🍵', { description: 'Étagère', picture: await device.picture('scene.jpg') });
    const backup = await shareOut('backup.zip', (sink) =>
      writeBackup(store, sink, { title: 'Favorites', locale: 'en' }),
    );
    return { before: await contents(store, rootId), backup };
  });

  resetPhone();
  await withCollection(async (store, rootId) => {
    expect(await outline(store, rootId)).toEqual([]);
    await restoreBackup(store, await inspectBackup(await pick(backup)), { mode: 'add' });
    expect(await contents(store, rootId)).toEqual(before);
  });
  expect([...phone.held]).toEqual([]);
});
