import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { App } from './support/App';
import { download, pickWith } from './support/importing';
import { drawPicture } from './support/pictures';
import { expect, test } from './support/test';

/** Overwrites a piece of the stored settings, from a page of the same origin on which the app is not running. */
async function damageDatabase({ page }: App) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const damage = () =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      let places = 0;
      for await (const handle of pool.values()) {
        const text = new TextDecoder('latin1').decode(await (await handle.getFile()).arrayBuffer());
        const stream = await handle.createWritable({ keepExistingData: true });
        for (const { index } of text.matchAll(/"rootId":"/g)) {
          await stream.write({ type: 'write', position: index, data: '#########' });
          places += 1;
        }
        await stream.close();
      }
      return places;
    });
  // The app's worker holds the files for a moment after its page has gone.
  await expect.poll(() => damage().catch(() => 0)).toBeGreaterThan(0);
  await page.goto('/');
}

test('a database that will not open is never replaced by an empty one, and can be rescued', async ({ app, page }) => {
  await app.addItem({ name: 'Red mug', photos: [await drawPicture(1)] });
  await damageDatabase(app);
  const recovery = app.text('Your collection could not be opened');
  const firstTry = await recovery.elementHandle();
  await app.expectAccessible();
  await app.press('Try again');
  await firstTry.waitForElementState('hidden');
  await expect(recovery).toBeVisible();

  // This photo's damage shows only while it is unpacked, when the new database is half made.
  const buffer = readFileSync(resolve(__dirname, '../test/samples/backup-1.zip'));
  buffer[1000] ^= 1;
  await pickWith(app, 'Restore from a backup', { name: 'bad.zip', mimeType: 'application/zip', buffer });
  await app.choose('Restore');
  await expect(app.dialog).toContainText('is damaged');
  await app.choose('Cancel');
  await page.reload();
  await expect(recovery).toBeVisible();

  const rescued = await download(app, () => app.press('Save what can be read'));
  await expect(app.dialog).toContainText('Rescued 1 item');
  await app.choose('OK');
  await pickWith(app, 'Restore from a backup', rescued);
  await expect(app.dialog).toContainText(/Items1Photos1/);
  await app.choose('Restore');
  await app.press('Ask not to track');
  await app.expectRows(['Red mug']);
});
