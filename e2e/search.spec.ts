import sharp from 'sharp';
import { drawPicture, NOT_AN_IMAGE } from './support/pictures';
import { expect, test } from './support/test';
import { MODEL_FILES, withoutModel } from './support/withoutModel';

test('results follow the typing, narrow to a group, and survive Back and a reload', async ({ app, page }) => {
  await app.addItem({ name: 'Mug tree', description: 'Holds six' });
  await app.addGroup('Mugs');
  await app.open('Mugs');
  await app.addItem({ name: 'Red Mug' });
  await app.addItem({ name: 'Beaker', description: `${'Tall and plain. '.repeat(20)}Better than any mug.` });
  await app.press('Search');
  await expect(page.getByTestId('recent')).toHaveText([/Beaker/, /Red Mug/, /Mug tree/]);

  await page.keyboard.type('ＭＵＧ');
  await expect(app.results).toHaveCount(4);
  await expect(app.results.getByTestId('match')).toHaveText(['Mug', 'Mug', 'Mug', 'mug']);
  await expect(app.results.last()).toContainText('any mug.');
  await app.expectAccessible();

  await page.getByRole('checkbox', { name: 'Only in Mugs' }).click();
  await expect(app.results.getByTestId('result-name')).toHaveText(['Red Mug', 'Beaker']);
  await page.reload();
  await expect(app.results.getByTestId('result-name')).toHaveText(['Red Mug', 'Beaker']);
  expect(decodeURIComponent(page.url()) + (await page.title())).not.toMatch(/mug|ＭＵＧ/i);

  await app.results.first().click();
  await app.rowAction('Red Mug', 'Delete');
  await app.choose('Delete');
  await app.expectRows(['Beaker']);
  await page.goBack();
  await expect(app.results.getByTestId('result-name')).toHaveText(['Beaker']);
  await app.press('Undo');
  await expect(app.results.getByTestId('result-name')).toHaveText(['Red Mug', 'Beaker']);

  await page.getByRole('searchbox').fill('tree');
  await expect(app.text('No matches')).toBeVisible();
  await app.press('Search everywhere');
  await expect(app.results.getByTestId('result-name')).toHaveText(['Mug tree']);
});

test('Enter during Japanese input confirms the word and does not submit', async ({ app, page }) => {
  await app.addItem({ name: 'マグカップ' });
  await app.press('Search');
  const box = page.getByRole('searchbox');
  await expect(box).toBeFocused();
  const input = await page.context().newCDPSession(page);
  await input.send('Input.imeSetComposition', { text: 'まぐ', selectionStart: 2, selectionEnd: 2 });
  await input.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await input.send('Input.insertText', { text: 'まぐ' });
  await expect(app.results.getByTestId('match')).toHaveText(['マグ']);
  await expect(box).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(box).not.toBeFocused();
});

test('scrolling reaches every hit, and Back keeps the place', async ({ app, page }) => {
  const tiny = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await withoutModel(page);
  await app.addManyPhotos(
    Array.from({ length: 55 }, (_, n) => ({ name: `Tile ${n}.jpg`, mimeType: 'image/jpeg', buffer: tiny })),
  );
  await app.searchText('tile');
  await app.results.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.text('55 results')).toBeInViewport({ timeout: 300 });
  }).toPass();
  const name = await app.results.last().getByTestId('result-name').innerText();
  await app.results.last().click();
  await expect(app.row(name)).toBeInViewport();
  await page.goBack();
  await expect(app.text('55 results')).toBeInViewport();
});

test('a photo search can be narrowed to a part, and its photo added to a match', async ({ app, page }) => {
  test.slow();
  const [left, right] = [await drawPicture(1), await drawPicture(2)];
  await app.addItem({ name: 'Left print', photos: [left] });
  await app.addItem({ name: 'Right print', photos: [await drawPicture(7), right] });
  await app.waitUntilIndexed();
  const wall = sharp({ create: { width: 1280, height: 480, channels: 3, background: 'white' } });
  const buffer = await wall
    .composite([
      { input: left.buffer, left: 0, top: 0 },
      { input: right.buffer, left: 640, top: 0 },
    ])
    .jpeg()
    .toBuffer();
  await app.searchByPhoto({ name: 'wall.jpg', mimeType: 'image/jpeg', buffer });

  await app.press('Search a part');
  await expect.poll(async () => (await page.getByTestId('region-photo').boundingBox())?.width).toBeGreaterThan(300);
  const photo = (await page.getByTestId('region-photo').boundingBox())!;
  await page.mouse.move(photo.x + photo.width / 2, photo.y - 5);
  await page.mouse.down();
  await page.mouse.move(photo.x + photo.width + 5, photo.y + photo.height + 5, { steps: 6 });
  await page.mouse.up();
  await app.expectAccessible();
  await app.choose('Search');
  await page.getByRole('radio', { name: 'Strict' }).click();
  await expect(app.results.getByTestId('result-name')).toHaveText(['Right print'], { timeout: 60_000 });
  await expect(app.results.getByTestId('matched-image')).toBeVisible();
  await app.expectAccessible();

  await app.press('Change the part');
  for (let step = 0; step < 10; step++) await app.button('Move the box left').press('Enter');
  await expect(app.dialog.getByRole('status')).toContainText('50% wide and 100% high, 0% from the left');
  await app.choose('Search');
  await expect(app.results.getByTestId('result-name')).toHaveText(['Left print'], { timeout: 60_000 });
  await page.reload();
  await expect(app.results.getByTestId('result-name')).toHaveText(['Left print'], { timeout: 60_000 });

  await app.press('Add this photo to “Left print”');
  await app.choose('Add photo');
  await expect(app.button('Added to “Left print”')).toBeDisabled();
  await app.results.first().click();
  await app.open('Left print');
  await expect(app.button('Photo 2 of 2')).toBeVisible();
  await app.press('Delete');
  await app.choose('Delete');
  await app.expectRows(['Right print']);
  await expect(page).toHaveURL(/highlight=/);
  await page.goBack();
  await expect(app.text('No matches')).toBeVisible();
  await app.press('Try Loose');
  await expect(page.getByRole('radio', { name: 'Loose' })).toBeChecked();
});

test('without the model, a search offers Retry and basic matching, and marks its results', async ({
  app,
  page,
  context,
}) => {
  await withoutModel(page);
  const picture = await drawPicture(4);
  await app.addItem({ name: 'Poster', photos: [picture] });
  await app.addItem({ name: 'Poster copy', photos: [picture] });
  await app.open('Poster');
  await app.press('Find similar');
  await expect(app.text('Photo search could not start')).toBeVisible({ timeout: 60_000 });
  await app.expectAccessible();
  await app.press('Use basic matching');
  await expect(app.results.getByTestId('result-name')).toHaveText(['Poster copy']);
  await expect(app.text('These results use basic matching')).toBeVisible();

  await context.unroute(MODEL_FILES);
  const download = Promise.withResolvers<void>();
  await context.route(MODEL_FILES, (route) => download.promise.then(() => route.continue()));
  await app.press('Retry full matching');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.press('Cancel');
  await expect(app.text('Search cancelled')).toBeVisible();
  download.resolve();
  await app.press('Search again');
  await expect(app.text('These results use basic matching')).toBeHidden();
  await expect(app.results.getByTestId('result-name')).toHaveText(['Poster copy'], { timeout: 60_000 });

  await app.press('Search by photo');
  await app.pickPhotos([NOT_AN_IMAGE]);
  await expect(app.text('“notes.jpg” is not an image.')).toBeVisible();
  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await expect(app.text('This search has ended')).toBeVisible();
});
