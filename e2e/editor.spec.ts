import type { App } from './support/App';
import { drawPicture, drawPictures, NOT_AN_IMAGE } from './support/pictures';
import { finger, mouse, pointIn } from './support/pointers';
import { expect, test } from './support/test';
import { withoutModel } from './support/withoutModel';

const tiles = (app: App) => app.page.getByTestId('draft-photo');
const sources = (app: App) =>
  tiles(app)
    .locator('img')
    .evaluateAll((all) => all.map((img) => img.getAttribute('src')));

test('checks the text by visible characters, and a double tap on Save makes one item', async ({ app }) => {
  await app.newItem();
  await app.press('Save');
  await expect(app.text('Enter a name.')).toBeVisible();
  await expect(app.field('Name')).toBeFocused();

  const family = '👨‍👩‍👧';
  await app.field('Name').fill(family.repeat(81));
  await app.field('Description').fill('x'.repeat(501));
  await expect(app.text('81 / 80')).toBeVisible();
  await expect(app.text('A description can have at most 500 characters.')).toBeVisible();
  await app.expectAccessible();

  await app.field('Name').fill(family.repeat(80));
  await app.field('Description').fill('');
  await app.doubleTap(app.button('Save'));
  await app.expectRows([family.repeat(80)]);
});

test('asks before leaving only when something was edited', async ({ app, page }) => {
  await app.newItem();
  await app.press('Cancel');
  await expect(app.title).toHaveText('Favorites');

  await app.newItem();
  await app.field('Name').fill('Teapot');
  await page.goBack();
  await app.choose('Keep editing');
  await expect(app.field('Name')).toHaveValue('Teapot');
  await app.press('Cancel');
  await app.choose('Discard');
  // The address follows the screen a moment later.
  await expect(page).toHaveURL('/');
  await app.restart();
  await expect(app.text('Nothing here yet')).toBeVisible();
  await expect(app.text('unsaved draft')).toBeHidden();
});

test('names a bad file, stops at ten photos, and keeps the draft through a reload and a new start', async ({
  app,
  page,
}) => {
  await withoutModel(page);
  await app.newItem();
  await app.field('Name').fill('Teapot');
  await app.press('Add photo');
  await app.pickPhotos([NOT_AN_IMAGE, ...(await drawPictures(11))]);
  await expect(tiles(app)).toHaveCount(9);
  await expect(page.getByRole('alert')).toContainText('“notes.jpg” is not an image.');
  await expect(page.getByRole('alert')).toContainText('the last 2 were not added');
  // Add photo opens its sheet only once the draft is stored.
  await app.press('Add photo');
  await app.choose('Cancel');

  await app.restart();
  await expect(app.field('Name')).toHaveValue('Teapot');
  await expect(tiles(app)).toHaveCount(9);

  await page.goto('/');
  await expect(app.text('You have an unsaved draft of “Teapot”.')).toBeVisible();
  await app.press('Continue');
  await expect(tiles(app)).toHaveCount(9);
  await app.press('Save');
  await app.expectRows(['Teapot']);
  await expect(app.text('unsaved draft')).toBeHidden();
});

test('reorders photos by mouse, touch, keyboard and menu', async ({ app, page }) => {
  await withoutModel(page);
  await app.newItem();
  await app.press('Add photo');
  await app.pickPhotos(await drawPictures(5));
  await expect(tiles(app).locator('img')).toHaveCount(5);
  const [a, b, c, d, e] = await sources(app);
  const places = [];
  for (const tile of await tiles(app).all()) {
    // Waits until it has glided into place.
    await tile.hover({ trial: true });
    places.push(await pointIn(tile));
  }
  const pull = async (pointer, from: number, to: number) => {
    await pointer.down(places[from]);
    await pointer.moveTo(places[to]);
    await pointer.up();
  };

  await pull(await mouse(page), 0, 2);
  await expect.poll(() => sources(app)).toEqual([b, c, a, d, e]);
  await expect(app.dialog).toBeHidden();

  await pull(await finger(page), 4, 0);
  await expect.poll(() => sources(app)).toEqual([e, b, c, a, d]);

  await app.button('Photo 1 of 5').press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await expect.poll(() => sources(app)).toEqual([b, c, e, a, d]);
  await page.keyboard.press('Enter');
  await app.choose('Move to the front');
  await expect.poll(() => sources(app)).toEqual([e, b, c, a, d]);
  await app.press('Photo 2 of 5');
  await app.choose('Remove photo');
  await expect.poll(() => sources(app)).toEqual([e, c, a, d]);
});

test('saves and adds another in a chosen group, and says where a link is already saved', async ({ app }) => {
  await app.addGroup('Kitchen');
  await app.newItem();
  await app.field('Name').fill('Kettle');
  await app.press('Add link');
  await app.field('Link').fill('https://www.example.com/kettle');
  await app.press('Add tags');
  await app.field('Tags').fill('steel, wanted');
  await app.press(/^Group/);
  await app.choose(/^Kitchen/);
  await app.choose('Choose');
  await app.press('Save and add another');

  await expect(app.field('Name')).toHaveValue('');
  await expect(app.button(/^Group/)).toContainText('Kitchen');
  await app.field('Name').fill('Kettle again');
  await app.press('Add link');
  await app.field('Link').fill('example.com/kettle/');
  await expect(app.text('This link is already saved in Kitchen, as “Kettle”.')).toBeVisible();
  await app.press('Add tags');
  await app.field('Tags').fill('wa');
  await app.press('Add the tag wanted');
  await expect(app.field('Tags')).toHaveValue('wanted, ');
  await app.press('Save');
  await app.expectRows(['Kettle', 'Kettle again']);
});

test('points to an item that looks the same without moving the form, and can give it the photo', async ({ app }) => {
  const picture = await drawPicture(3);
  await app.addItem({ name: 'Poster', photos: [picture] });
  await app.waitUntilIndexed();
  await app.newItem();
  await app.press('Add photo');
  await app.pickPhotos([picture]);
  await expect(app.text('More angles').or(app.text('You may already have this'))).toBeVisible();
  const before = await app.field('Name').boundingBox();
  await expect(app.text('You may already have this')).toBeVisible({ timeout: 60_000 });
  expect(await app.field('Name').boundingBox()).toEqual(before);

  await app.press(/^You may already have this/);
  await app.choose('Add the photo to that item');
  await expect(app.title).toHaveText('Poster');
  await expect(app.button('Photo 2 of 2')).toBeVisible();
  await app.press('Back');
  await app.expectRows(['Poster']);
});

test('keeps the field being typed in above the keyboard', async ({ app, page }) => {
  await app.newItem();
  await app.press('Add tags');
  await expect(app.field('Tags')).toBeFocused();
  await page.setViewportSize({ width: 390, height: 300 });
  await expect(app.field('Tags')).toBeInViewport({ ratio: 1 });
});
