import { sharedPath } from '../test/shared';
import { download, importFile, pickWith, previewFile, textFile } from './support/importing';
import { expect, test, testWithShared } from './support/test';

const BOOKMARKS = textFile(
  'bookmarks.html',
  `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><p>
  <DT><H3>Travel</H3><DL><p><DT><A HREF="https://example.com/tea">=1+1 &lt;b&gt;</A><DD>By the river</DL><p>
  <DT><A HREF="place:sort=8">Most visited</A>
  <DT><A HREF="https://example.com/pan" TAGS="cooking">Cast iron</A></DL>`,
);

test('bookmarks are previewed, imported once, and undone in one step', async ({ app, page }) => {
  await previewFile(app, BOOKMARKS);
  await expect(page.getByTestId('import-row')).toHaveText([/Travel=1\+1 <b>By the river/, /Cast iron.*#cooking/]);
  await expect(app.text('A saved search that works only inside Firefox.')).toBeVisible();
  await app.expectAccessible();
  await app.press('Import 2 items');
  await app.expectRows(['bookmarks']);
  await app.press('Undo');
  await app.expectRows([]);

  await importFile(app, BOOKMARKS);
  await previewFile(app, { ...BOOKMARKS, name: 'bookmarks (1).html' });
  await expect(app.text(/You already have everything in this file/)).toBeVisible();
  await expect(app.button(/^Import \d/)).toBeHidden();
});

test('a bad file names its cause, and a spreadsheet’s columns can be changed', async ({ app, page }) => {
  await previewFile(app, textFile('broken.csv', 'name,note\nMug,"chipped\nPen,blue\n'));
  await expect(app.text(/broken\.csv, a quotation mark in row 2/)).toBeVisible();
  await app.expectAccessible();

  // 品物,棚 and マグ,台所 in Shift-JIS, whose decoder is a chunk of its own.
  const buffer = Buffer.from('956995a82c92490a837d834f2c91e48f8a', 'hex');
  await pickWith(app, 'Choose a file', { name: 'things.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByTestId('import-row')).toHaveText(['マグ棚: 台所']);
  await app.press(/^棚/);
  await app.choose(/^Group/);
  await expect(page.getByTestId('import-row')).toHaveText(['台所マグ']);
  await app.expectAccessible();
  await app.press('Import 1 item');
  await app.open('台所');
  await app.expectRows(['マグ']);
});

test('an imported tag keeps its comma when the tags are edited', async ({ app }) => {
  await importFile(app, textFile('tea.html', BOOKMARKS.buffer.toString().replace('cooking', 'Kyoto\\, Japan')));
  await app.open('tea', 'Cast iron');
  await expect(app.button('Kyoto, Japan')).toBeVisible();
  await app.press('Edit');
  await app.field('Tags').press('End');
  await app.field('Tags').pressSequentially(', tea');
  await app.press('Save');
  await expect(app.button(/^(Kyoto|Japan|tea)/)).toHaveText(['Kyoto, Japan', 'tea']);
});

test('a large import shows progress, and Cancel leaves nothing', async ({ app }) => {
  const rows = Array.from({ length: 60_000 }, (_, at) => `Link ${at},https://example.com/${at}`);
  await previewFile(app, textFile('many.csv', ['title,url', ...rows].join('\n')));
  await app.press('Import 60,000 items');
  await expect(app.dialog.getByRole('progressbar', { name: 'Importing…' })).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await app.choose('Cancel');
  await expect(app.dialog).toBeHidden();
  await app.page.goto('/');
  await expect(app.text(/Nothing here yet/)).toBeVisible();
});

test('everything and a group export as files that import back', async ({ app, page }) => {
  await importFile(app, BOOKMARKS);
  await app.press('Settings');
  await app.press(/^Export/);
  const html = await download(app, () => app.choose(/^Bookmarks/));
  expect(html.name).toMatch(/^Favorites-[\d-]+\.html$/);
  await app.press('Back');
  await app.open('bookmarks', 'Travel');
  await app.press('More');
  await app.choose('Share');
  const csv = await download(app, () => app.choose(/^Spreadsheet/));
  expect(csv.buffer.toString()).toContain(`"'=1+1 <b>"`);

  await app.goHome();
  await previewFile(app, html);
  await expect(page.getByTestId('import-row')).toHaveText([/^bookmarks › Travel=1\+1 <b>By the river/, /Cast iron/]);
  await pickWith(app, 'Choose another file', csv);
  await expect(page.getByTestId('import-row')).toHaveText([/^Travel=1\+1 <b>By the river/]);
});

testWithShared('a real Firefox export keeps its nesting', async ({ app }) => {
  await importFile(app, sharedPath('imports/bookmarks/firefox_nested.htm'));
  await expect(app.text('Imported 21 items')).toBeVisible();
  await app.open('firefox_nested', 'Dev', 'PHP');
  await expect(app.rows).toHaveCount(2);
});
