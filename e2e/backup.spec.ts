import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { unzipSync, zipSync } from 'fflate';
import { App } from './support/App';
import { download, importLinks, pickWith } from './support/importing';
import { storedFiles } from './support/storedPhotos';
import { expect, test } from './support/test';

const SAMPLE = resolve(__dirname, '../test/samples/backup-1.zip');
const SAMPLE_ROWS = ['Travel', 'Someday', 'Red mug ☕', '=1+1 <b>'];

const zipFile = (name: string, bytes: Uint8Array) => ({
  name,
  mimeType: 'application/zip',
  buffer: Buffer.from(bytes),
});

/** From Home. Stays in Settings. */
async function restoreIntoEmpty(app: App, files) {
  await app.press('Settings');
  await pickWith(app, 'Restore from a backup', files);
  await app.choose('Restore');
  await expect(app.text('Restored 3 groups, 3 items')).toBeVisible();
}

test('a backup restores on another device, and can be browsed without the app', async ({ app, browser }, testInfo) => {
  await restoreIntoEmpty(app, SAMPLE);
  await expect(app.text(/kept out of iCloud/)).toBeVisible();
  await expect(app.text(/refused persistent storage/)).toBeVisible();
  const backup = await download(app, () => app.press(/^Back up now\s*No backup yet/));
  expect(backup.name).toMatch(/^favorites-backup-\d{4}-\d\d-\d\d\.zip$/);
  await expect(app.text(/^Last backup: /)).toBeVisible();

  const { baseURL, viewport } = testInfo.project.use;
  const device = await browser.newContext({ baseURL, viewport, serviceWorkers: 'block' });
  const other = new App(await device.newPage());
  await other.start();
  await restoreIntoEmpty(other, backup);
  await other.press('Back');
  await other.expectRows(SAMPLE_ROWS);
  const photosOf = async ({ page }: App) => [...(await storedFiles(page)).values()].sort(Buffer.compare);
  expect(await photosOf(other)).toEqual(await photosOf(app));
  await other.waitUntilIndexed();

  for (const [path, bytes] of Object.entries(unzipSync(backup.buffer))) {
    mkdirSync(dirname(testInfo.outputPath(path)), { recursive: true });
    writeFileSync(testInfo.outputPath(path), bytes);
  }
  await other.page.goto(pathToFileURL(testInfo.outputPath('index.html')).href);
  await expect(other.page.getByRole('heading', { name: '=1+1 <b>' })).toBeVisible();
  await other.page.getByText('Travel').click();
  await other.page.getByText('京都').click();
  await expect(other.page.getByRole('img', { name: 'Tea house' }).first()).toHaveJSProperty('naturalWidth', 256);
  await other.expectAccessible();
  await device.close();
});

test('adding twice adds nothing, and a replace can be undone', async ({ app }) => {
  await app.addGroup('Mine');
  await app.press('Settings');
  const restore = async (choice: RegExp) => {
    await pickWith(app, 'Restore from a backup', SAMPLE);
    await expect(app.dialog).toContainText(/Groups3Items3Photos3/);
    await app.choose(choice);
  };
  await restore(/^Add to my collection/);
  await expect(app.text('Restored 3 groups, 3 items')).toBeVisible();
  await restore(/^Add to my collection/);
  await expect(app.text('You already have everything in this backup.')).toBeVisible();
  await app.restart();
  await restore(/^Replace my collection/);
  await expect(app.button('Undo')).toBeVisible();
  await app.press('Back');
  await app.expectRows(SAMPLE_ROWS);
  await app.press('Undo');
  await app.expectRows(['Mine', ...SAMPLE_ROWS]);
});

test('a bad backup gets its message, and one that lacks a photo can still be restored', async ({ app }) => {
  const sample = readFileSync(SAMPLE);
  await app.press('Settings');
  await pickWith(app, 'Restore from a backup', zipFile('half.zip', sample.subarray(0, 9000)));
  await expect(app.dialog).toContainText('half.zip is cut short');
  await app.choose('OK');

  const [, ...rest] = Object.entries(unzipSync(sample));
  await pickWith(app, 'Restore from a backup', zipFile('holed.zip', zipSync(Object.fromEntries(rest))));
  await expect(app.dialog).toContainText('A photo of “Tea house” is missing');
  await app.choose('Continue without them');
  await expect(app.button('Restore', app.dialog)).toBeVisible();
  await app.expectAccessible();
  await app.choose('Restore');
  await expect(app.dialog).toContainText('1 photo could not be read');
});

test('automatic backup keeps a folder up to date, and fails visibly when it is gone', async ({ app, page }) => {
  // No test can answer the system's folder dialog, so a real folder in the browser's own storage stands in for the choice.
  await page.evaluate(async () => {
    const chosen = await (await navigator.storage.getDirectory()).getDirectoryHandle('chosen', { create: true });
    window.showDirectoryPicker = async () => chosen;
  });
  const folderFiles = () =>
    page.evaluate(async () => {
      const chosen = await (await navigator.storage.getDirectory()).getDirectoryHandle('chosen');
      const [folder] = await Array.fromAsync(chosen.values());
      const handles = (await Array.fromAsync(folder.values())).filter(({ name }) => name.endsWith('.zip'));
      return Promise.all(handles.map(async (handle) => [handle.name, [...(await (await handle.getFile()).bytes())]]));
    });

  await restoreIntoEmpty(app, SAMPLE);
  await app.press(/^Automatic backup/);
  await expect(app.text(/^Last backup: /)).toBeVisible();
  await app.press('Back');
  await app.addGroup('Later');
  await app.restart();
  const finished = async () => (await folderFiles()).filter(([, bytes]) => bytes.length > 0).map(([name]) => name);
  await expect
    .poll(async () => (await finished().catch(() => [])).sort())
    .toEqual(['collection-000002.zip', 'collection-000003.zip', 'photos-000001.zip']);

  await app.press('Settings');
  const files = (await folderFiles()).map(([name, bytes]) => zipFile(name, bytes));
  await pickWith(app, 'Restore from a backup', files);
  await expect(app.dialog).toContainText(/Groups4Items3Photos3/);
  await app.choose('Cancel');

  await page.evaluate(async () => {
    const chosen = await (await navigator.storage.getDirectory()).getDirectoryHandle('chosen');
    for await (const name of chosen.keys()) await chosen.removeEntry(name, { recursive: true });
  });
  await page.goto('/');
  await expect(page.getByRole('alert').filter({ hasText: /Automatic backup failed.*is gone/ })).toBeVisible();
  await app.expectAccessible();
});

test('Home reminds of a backup once there is much to lose', async ({ app }) => {
  await importLinks(app, 'Links', 50);
  await app.goHome();
  await expect(app.text(/holds the only copy/)).toBeVisible();
  await download(app, () => app.press('Back up'));
  await expect(app.text(/holds the only copy/)).toBeHidden();
});
