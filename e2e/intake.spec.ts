import type { Page } from '@playwright/test';
import { alter, drawPicture, drawPictures, NOT_AN_IMAGE, type Picture } from './support/pictures';
import { expect, test } from './support/test';
import { withoutModel } from './support/withoutModel';

function hand(page: Page, way: 'paste' | 'drop', content: string | Picture[]) {
  const files =
    typeof content === 'string' ? [] : content.map(({ name, buffer }) => ({ name, data: buffer.toString('base64') }));
  return page.evaluate(
    ({ way, text, files }) => {
      const transfer = new DataTransfer();
      if (text) transfer.setData('text/plain', text);
      for (const { name, data } of files) {
        transfer.items.add(new File([Uint8Array.from(atob(data), (letter) => letter.charCodeAt(0))], name));
      }
      const init = { bubbles: true, cancelable: true, clipboardData: transfer, dataTransfer: transfer };
      document.body.dispatchEvent(way === 'paste' ? new ClipboardEvent(way, init) : new DragEvent(way, init));
    },
    { way, text: typeof content === 'string' ? content : '', files },
  );
}

test.beforeEach(({ page }) => withoutModel(page));

test('a pasted link fills in an editor for the last group used, and a dropped photo joins it', async ({
  app,
  page,
}) => {
  await app.addGroup('Recipes');
  await app.open('Recipes');
  await app.addItem({ name: 'Soup' });
  await app.goHome();

  await hand(page, 'paste', 'Miso ramen\nFor a cold day https://example.com/ramen');
  await expect(app.field('Name')).toHaveValue('Miso ramen');
  await expect(app.field('Description')).toHaveValue('For a cold day');
  await expect(app.field('Link')).toHaveValue('https://example.com/ramen');
  await expect(app.button(/^Group/)).toContainText('Recipes');

  await hand(page, 'drop', await drawPictures(2));
  await expect(page.getByTestId('draft-photo')).toHaveCount(2);
  await app.press('Save');
  await app.expectRows(['Soup', 'Miso ramen']);
});

test('more dropped photos than an item holds become one item each, and Undo takes them back', async ({ app, page }) => {
  await hand(page, 'drop', await drawPictures(11));
  await expect(app.dialog).toContainText('Add 11 photos, one item each');
  await app.choose('Add here');
  await expect(app.text('Added 11 items')).toBeVisible({ timeout: 90_000 });
  await app.press('Undo');
  await expect(app.text('Nothing here yet')).toBeVisible();
});

test('many photos are named by the date taken, and unreadable files are listed', async ({ app }) => {
  const dated = await alter(await drawPicture(1), (image) =>
    image.withExif({ IFD2: { DateTimeOriginal: '2024:05:17 14:30:00' } }),
  );
  await app.pickManyPhotos([
    dated,
    NOT_AN_IMAGE,
    await drawPicture(2, 'Screenshot 7.jpg'),
    await drawPicture(3, '1000033.jpg'),
  ]);
  await expect(app.dialog).toContainText('“notes.jpg” is not an image.');
  await app.choose('OK');
  await expect(app.text('Added 3 items')).toBeVisible();
  await expect(app.rows).toHaveText([/May 17, 2024.*2:30/, /Screenshot 7/, /^\w{3} \d+, \d{4}/]);
});

test('Cancel stops adding many photos and keeps those already added', async ({ app, page }) => {
  const picture = await drawPicture(1);
  await app.pickManyPhotos(Array.from({ length: 300 }, (_, index) => ({ ...picture, name: `${index}.jpg` })));
  await expect(page.getByTestId('node').first()).toBeAttached();
  await app.choose('Cancel');
  const added = Number(/\d+/.exec(await app.text(/^Added \d+ item/).innerText())![0]);
  expect(added).toBeGreaterThan(0);
  expect(added).toBeLessThan(300);
});
