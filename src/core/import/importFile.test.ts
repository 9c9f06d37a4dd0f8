import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import * as fc from 'fast-check';
import { memorySource } from '../../../test/bytes';
import { describeWithShared, sharedPath } from '../../../test/shared';
import { UserError } from '../errors';
import { itemTextProblems } from '../text/itemText';
import { previewImport, previewSheet } from './importFile';
import { withMeaning } from './mapping';
import { pathOf } from './model';
import { originOf } from './origin';

// Some cases read large files or run many rounds, which a busy machine can slow well past the default.
jest.setTimeout(60_000);

function flatten(preview) {
  const of = (type) => preview.nodes.filter((node) => node.type === type);
  return {
    groups: of('group').map((group) => pathOf(group).join(' > ')),
    items: of('item').map(({ parent, origin, type, ...text }) => ({ ...text, path: pathOf(parent).join(' > ') })),
    skipped: preview.skipped.map(({ what, why }) => [what, why.id]),
    notices: preview.notices.map(({ id }) => id),
  };
}

const read = async (contents, name = 'file') => flatten(await previewImport(memorySource(name, contents)));
const names = async (contents) => (await read(contents)).items.map(({ name }) => name);
const bytes = (text, encoding) => new Uint8Array(Buffer.from(text, encoding));

describeWithShared('the files that collectors bring', () => {
  const sample = (path) => read(new Uint8Array(readFileSync(sharedPath('imports', path))), basename(path));

  it.each([
    ['bookmarks/chromium_nested.htm', 18, 7, 0],
    ['bookmarks/firefox_nested.htm', 21, 6, 3],
    ['bookmarks/safari_folded.htm', 3, 5, 0],
    ['bookmarks/google_bookmarks_nested.htm', 6, 1, 0],
    ['bookmarks/internet_explorer_11_flat.htm', 18, 0, 0],
    ['bookmarks/netscape_multiline.htm', 3, 0, 0],
    ['pocket.csv', 3, 0, 0],
    ['raindrop.csv', 4, 6, 0],
    ['homebox.csv', 2, 4, 0],
    ['Want to go.csv', 2, 1, 0],
    ['takeout-ja.csv', 2, 1, 0],
    ['Saved Places.json', 3, 0, 0],
    ['excel-ja-shift-jis.csv', 2, 3, 0],
  ])('%s has %i items, %i groups and %i skipped', async (path, ...counts) => {
    const { items, groups, skipped } = await sample(path);
    expect([items.length, groups.length, skipped.length]).toEqual(counts);
  });

  it.each([
    ['bookmarks/chromium_nested.htm', { name: 'Welcome :: CheckiO', path: 'Dev > Python' }],
    ['bookmarks/firefox_nested.htm', { name: 'Getting Started', description: '' }],
    ['bookmarks/safari_folded.htm', { fullText: expect.stringMatching(/^GitHub.*community repo$/) }],
    ['bookmarks/google_bookmarks_nested.htm', { createdAt: '2018-01-09T16:34:57.780Z' }],
    ['bookmarks/netscape_multiline.htm', { description: 'List:\n- item1\n- item2\n- item3' }],
    ['pocket.csv', { tags: ['cooking', 'howto'], createdAt: '2020-09-17T06:06:28.000Z' }],
    ['pocket.csv', { name: 'Bees, hives and honey' }],
    ['raindrop.csv', { name: '=1+1' }],
    ['raindrop.csv', { name: 'Trail map', path: 'Travel > Ideas' }],
    ['homebox.csv', { path: 'Home > Garage > Shelf 2' }],
    ['Want to go.csv', { path: 'Want to go', description: 'Try the hojicha' }],
    ['takeout-ja.csv', { name: '川沿いの茶屋', description: 'ほうじ茶がおすすめ' }],
    ['Saved Places.json', { name: 'Harbour steps', description: '' }],
    ['excel-ja-shift-jis.csv', { name: '赤いマグカップ', path: '台所 > 食器' }],
  ])('%s holds %j', async (path, item) => {
    expect((await sample(path)).items).toContainEqual(expect.objectContaining(item));
  });
});

describe('a spreadsheet', () => {
  const CLEAN = 'Name,Notes,URL,Folder,Price\nÉtagère,"Oak\nTall",https://a.example,Home/Hall,40\nPen,,,Desk,\n';

  it('gives each column its meaning, and keeps the others in the description', async () => {
    expect((await read(CLEAN)).items).toMatchObject([
      { name: 'Étagère', description: 'Oak\nTall\nprice: 40', link: 'https://a.example', path: 'Home > Hall' },
      { name: 'Pen', description: '', path: 'Desk' },
    ]);
  });

  it.each([
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['Excel’s separator hint', `sep=|\n${CLEAN.replaceAll(',', '|')}`],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['other letter case', CLEAN.replace('Name,Notes,URL,Folder,Price', ' NAME ,notes,Ｕｒｌ,FOLDER,PRICE')],
    ['empty rows', `\n,,,,\n${CLEAN.replace('Pen', '\n,,,,\nPen')}\n\n`],
    ['a title', `My things, 2024\n\nExported on;Monday\n${CLEAN}`],
    ['a title that is a header word', `List,,,,\n${CLEAN}`],
    ['a Markdown fence', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
    ['UTF-16', bytes(`\ufeff${CLEAN}`, 'utf16le')],
    ['Windows-1252', bytes(CLEAN, 'latin1')],
  ])('gives the same result with %s', async (_, variant) => {
    expect((await read(variant)).items).toEqual((await read(CLEAN)).items);
  });

  it('joins notes in one order, however the columns are arranged', async () => {
    expect((await read('excerpt,title,note\nB,Mug,A')).items[0].description).toBe('A\nB');
  });

  it('reads Shift-JIS, also when the first pages are plain ASCII', async () => {
    const ascii = `name\n${'Pen\n'.repeat(6000)}`;
    const mug = new Uint8Array([...bytes(ascii), ...bytes('837d834f834a83628376', 'hex')]);
    expect((await names(mug)).at(-1)).toBe('マグカップ');
  });

  it('reads a row, a character or a line end that lies across two pieces of the file', async () => {
    const rows = Array.from({ length: 9000 }, (_, at) => `"茶${at}","a\r\nb"`);
    const { items } = await read(['name,note', ...rows].join('\r\n'));
    expect(items.map(({ name, description }) => `"${name}","${description.replace('\n', '\r\n')}"`)).toEqual(rows);
  });

  it('guesses by the cells where there is no header, or an unknown one', async () => {
    expect(await names('Mug\nNote\nPen')).toEqual(['Mug', 'Note', 'Pen']);
    expect(await names('Mug\nPen, blue\nLamp')).toEqual(['Mug', 'Pen, blue', 'Lamp']);
    expect((await read('https://a.example,Mug')).items).toMatchObject([{ name: 'Mug', link: 'https://a.example' }]);
    expect((await read('Nr;Ding;Wo\n1;Tasse;https://a.example')).items).toMatchObject([
      { name: 'Tasse', description: 'nr: 1', link: 'https://a.example' },
    ]);
  });

  it('follows the meanings that the user chooses', async () => {
    const { file, sheet } = await previewImport(memorySource('f', 'Title,Maker\nMug,Hasami'));
    const { items } = flatten(await previewSheet(file, sheet.table, withMeaning(sheet.mapping, 1, 'name')));
    expect(items).toMatchObject([{ name: 'Hasami', description: 'title: Mug' }]);
  });

  it('lists each row that it skips, with the reason', async () => {
    const { items, skipped } = await read(`name,note,count\nMug,,\n,,7\nname,note,count\nPen,${'x'.repeat(100_001)},`);
    expect(items).toHaveLength(1);
    expect(skipped).toEqual([
      ['#3 7', 'import.nameless'],
      ['#4 name, note, count', 'import.repeatedHeader'],
      [expect.stringMatching(/^#5 Pen/), 'import.textTooLong'],
    ]);
  });

  it.each(['Total,,"$1,240.50"', ',TOTAL:,1 240', '合計,,１２４０円'])(
    'makes neither an item nor a group of the closing row %s',
    async (total) => {
      const { items, groups, skipped } = await read(`name,room,price\nMug,Hall,40\n${total}\n\n`);
      expect([items.length, groups, skipped]).toEqual([
        1,
        ['Hall'],
        [[expect.stringMatching(/^#3/), 'import.totalRow']],
      ]);
    },
  );

  it('keeps a thing that is only named like a total', async () => {
    expect(await names('name,room,price\nTotal,,3\nSum,Fridge,4')).toEqual(['Total', 'Sum']);
    expect(await names('Mug\nTotal')).toEqual(['Mug', 'Total']);
  });

  it('never guesses whether the day or the month comes first', async () => {
    const unsure = await read('name,date\nMug,01/02/2024');
    expect([unsure.items[0].createdAt, unsure.notices]).toEqual([undefined, ['import.ambiguousDates']]);
    const settled = await read('name,date\nMug,01/02/2024\nPen,２５/０２/２０２４');
    expect([settled.items[0].createdAt, settled.notices]).toEqual([new Date(2024, 1, 1).toISOString(), []]);
    expect((await read('name,date\nMug,last spring')).items[0].description).toBe('date: last spring');
  });
});

describe('bookmarks', () => {
  const folder = (name, inside = '') => `<DT><H3>${name}</H3><DL><p>${inside}</DL><p>`;
  const link = (name, more = '') => `<DT><A HREF="https://a.example/?a=1&copy=2" ${more}>${name}</A>`;

  it('keep the nesting, and give a note only to the link that it follows', async () => {
    const { groups, items } = await read(
      `<DL>${link('One')}<DT><H3>A</H3><DD>Of the folder<DL>${link('Two')}<DD>x &amp; y\nz</DL>${folder('A')}${link('Three')}</DL>`,
    );
    expect(groups).toEqual(['A', 'A']);
    expect(items).toMatchObject([
      { path: '', description: '', link: 'https://a.example/?a=1&copy=2' },
      { path: 'A', description: 'x & y\nz' },
      { path: '', name: 'Three' },
    ]);
  });

  it('fold past 20 levels into the last, with every name kept', async () => {
    const html = Array.from({ length: 22 }, (_, at) => `L${22 - at}`).reduce(
      (inside, name) => folder(name, inside),
      link('Deep'),
    );
    const { groups, items } = await read(html);
    expect(groups.slice(19).map((path) => path.split(' > ').slice(19))).toEqual([
      ['L20'],
      ['L20 / L21'],
      ['L20 / L21 / L22'],
    ]);
    expect(items[0].path).toBe(groups[21]);
  });

  it('keep whole whatever passes a limit', async () => {
    const [title, note, tag] = ['👩‍👩‍👧'.repeat(81), 'n'.repeat(501), 't'.repeat(81)];
    const { items, skipped } = await read(folder('g'.repeat(81), `${link(title, `TAGS="a,${tag}"`)}<DD>${note}`));
    expect(items).toMatchObject([
      { name: `${'👩‍👩‍👧'.repeat(79)}…`, tags: ['a'], fullText: [title, note, tag].join('\n\n') },
    ]);
    expect(skipped).toEqual([['g'.repeat(81), 'import.groupNameShortened']]);
  });
});

describe('any file', () => {
  it.each(
    [
      ['nothingFound', ''],
      ['nothingFound', 'name,link\n'],
      ['nothingFound', '<html><p>Hello'],
      ['archive', 'PK\x03\x04'],
      ['notText', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 16, 0])],
      ['notText', '%PDF-1.7'],
      ['unclosedQuote', 'name,note\nMug,"chipped\nPen,blue\n'],
      ['unclosedQuote', 'name,note\n"Big" mug,red\nPen,"blue"\n'],
      ['rowTooLong', `name\n"${'x'.repeat(1_100_000)}`],
      ['tooManyColumns', 'a,'.repeat(301)],
      ['brokenJson', '{"features": [{"properties"'],
      ['otherJson', '{"roots": {}}'],
      ['tooManyRows', `name\n${'a\n'.repeat(200_001)}`],
      ['tooManyRows', '<a href=x>\n'.repeat(200_001)],
    ].map(([id, contents]) => ({ id, contents })),
  )('is refused as $id (case $#)', ({ id, contents }) => expect(read(contents)).rejects.toThrow(`import.${id}`));

  it('is not mistaken for a spreadsheet because of a line above its start', async () => {
    await expect(read('// exported\n{"features": []}', 'places.json')).rejects.toThrow('import.brokenJson');
    expect((await read('Exported\n<A HREF="https://a.example">Mug</A>', 'a.html')).items).toMatchObject([
      { name: 'Mug' },
    ]);
  });

  it('is refused unread past 100 MB', async () => {
    const source = { name: 'big.csv', size: 100e6 + 1, read: jest.fn() };
    await expect(previewImport(source)).rejects.toThrow('import.tooLarge');
    expect(source.read).not.toHaveBeenCalled();
  });

  it('becomes nodes that the store accepts, or gets a message', () => {
    const pieces = [
      '<DL>',
      '</DL>',
      '<H3>',
      '</H3>',
      '<A HREF="',
      '">',
      '</A>',
      '<DD>',
      'name',
      'tags',
      'group',
      'date',
      'url',
    ];
    const piece = fc.constantFrom(
      ...pieces,
      ',',
      ';',
      '"',
      '\n',
      '/',
      ' ',
      '\u200b',
      'é'.repeat(90),
      '{"features":[',
      '{}',
      ']}',
      'null',
    );
    return fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 40, size: 'max' }), async (parts) => {
        const outcome = await previewImport(memorySource('f', parts.join(''))).catch((error) => error);
        if (outcome instanceof UserError) return;
        expect(outcome.nodes.flatMap((node) => Object.keys(itemTextProblems(node)))).toEqual([]);
        expect(new Set(outcome.nodes.map(({ origin }) => origin)).size).toBe(outcome.nodes.length);
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  it('keeps the origins that earlier releases stored', async () => {
    const { nodes } = await previewImport(memorySource('f', 'name,url,group\nMug,https://a.example,Home'));
    expect(nodes.map(({ origin }) => origin)).toEqual(['1de723ceb52a2a8a', 'cc2d4db810a761f8']);
    expect(new Set(Array.from({ length: 50_000 }, (_, at) => originOf(`https://a.example/${at}`))).size).toBe(50_000);
  });
});
