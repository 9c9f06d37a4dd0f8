import { drawPicture } from './support/pictures';
import { expect, test } from './support/test';
import { withoutModel } from './support/withoutModel';

test('shows an item, opens only safe links, and edits, shares, moves and deletes it', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.addGroup('Shelf');
  await app.addItem({ name: 'Lamp', description: 'See example.com/lamp or javascript:alert(1) <b>now</b>' });
  await app.open('Lamp');
  const links = page.getByRole('main').getByRole('link');
  await expect(links).toHaveAttribute('href', 'https://example.com/lamp');
  await expect(app.text('javascript:alert(1) <b>now</b>')).toBeVisible();

  await app.press('Edit');
  await app.field('Description').fill('Brass');
  await app.press('Add link');
  await app.field('Link').fill('javascript:alert(1)');
  await app.press('Add tags');
  await app.field('Tags').fill('vintage');
  await app.press('Save');
  await expect(app.title).toHaveText('Lamp');
  await expect(app.text('javascript:alert(1)')).toBeVisible();
  await expect(links).toHaveCount(0);

  await app.press('Edit');
  await app.field('Link').fill('tel:+81-3-0000-0000');
  // Add photo opens its sheet only once the draft is stored.
  await app.press('Add photo');
  await app.choose('Cancel');
  await app.restart();
  await expect(app.text('These are your unsaved changes from earlier')).toBeVisible();
  await app.press('Save');
  await expect(links).toHaveAttribute('href', 'tel:+81-3-0000-0000');
  await app.expectAccessible();

  await app.press('Share');
  await expect(app.text('Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Lamp\nBrass\ntel:+81-3-0000-0000');

  await app.press('vintage');
  await expect(app.results).toHaveText([/Lamp/]);
  await app.press('Back');

  await app.press('Move');
  await app.choose(/^Shelf/);
  await app.choose('Move here');
  await expect(app.button('Show in Shelf')).toBeVisible();

  await app.restart();
  await app.press('Delete');
  await app.choose('Delete');
  await expect(app.title).toHaveText('Shelf');
  await app.expectRows([]);
});

test('the viewer turns and zooms by keyboard, wheel, double tap and pinch', async ({ app, page }) => {
  await withoutModel(page);
  await app.addItem({ name: 'Prints', photos: [await drawPicture(1), await drawPicture(2)] });
  await app.open('Prints');
  await app.press('Photo 2 of 2');
  await expect(app.button('Photo 2 of 2')).toHaveAttribute('aria-current', 'true');
  await app.press('View photo 2 of 2 in full screen');
  await expect(app.title).toHaveText('2 of 2');
  await app.expectAccessible();

  const zoom = () =>
    expect.poll(async () => (await page.getByRole('img', { name: 'Prints' }).boundingBox())!.width / 390);
  await page.keyboard.press('ArrowLeft');
  await expect(app.title).toHaveText('1 of 2');
  await page.keyboard.press('+');
  await zoom().toBeCloseTo(1.6);
  await page.keyboard.press('0');
  await zoom().toBeCloseTo(1);

  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, -300);
  await zoom().toBeCloseTo(2);
  await page.keyboard.press('0');
  await zoom().toBeCloseTo(1);

  const touch = await page.context().newCDPSession(page);
  const fingers = (apart: number) => [-1, 1].map((side, id) => ({ id, x: 195 + side * apart, y: 420 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (let apart = 40; apart <= 150; apart += 10) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await zoom().toBeGreaterThan(2);

  await app.restart();
  await expect(app.title).toHaveText('1 of 2');
  await zoom().toBeCloseTo(1);
  await page.mouse.dblclick(195, 420, { delay: 30 });
  await zoom().toBeGreaterThan(2);
  await page.keyboard.press('Escape');
  await expect(app.title).toHaveText('Prints');
});
