import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { Library, openMatcher } from '../model/library';
import { sharedPath } from '../test/shared';
import type { App, Photos } from './support/App';
import { alter, drawPicture, upsideDownAndDark, type Picture } from './support/pictures';
import { drag, finger } from './support/pointers';
import { expect, test, testWithShared } from './support/test';

type Photo = Picture | string;
const one = (photo: Photo) => [photo] as Photos;

/** Runs a check on drawn pictures, and again on real photos. */
function withPhotos(title: string, check: (app: App, photo: Photo, other: Photo) => Promise<void>) {
  test(`${title}, drawn`, async ({ app }) => check(app, await drawPicture(1), await drawPicture(2)));
  testWithShared(`${title}, real`, ({ app }) =>
    check(app, sharedPath('photos/objects/colorful_sneaker/0.jpg'), sharedPath('photos/places/1000/0.jpg')),
  );
}

async function expectThumbnail(app: App, name: string) {
  await expect
    .poll(() =>
      app
        .row(name)
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}

test('1. fresh start', async ({ app, page }) => {
  await expect(app.text('Nothing here yet. Add a group or item.')).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toBeVisible();
  await app.restart();
  await expect(page.getByTestId('ad-banner')).toBeVisible();
  await expect(app.dialog).toBeHidden();
});

withPhotos('2. nested groups', async (app, photo) => {
  await app.addGroup('Travel');
  await app.open('Travel');
  await app.addGroup('Kyoto');
  await app.open('Kyoto');
  await app.addItem({ name: 'Tea house', photos: one(photo), source: 'Camera' });
  await expect(app.breadcrumb).toHaveText(/^Travel\s*›\s*Kyoto$/);
  await expectThumbnail(app, 'Tea house');
});

test('3. reorder', async ({ app, page }) => {
  for (const name of ['A', 'B', 'C']) await app.addItem({ name });
  await drag(await finger(page), app.row('C'), app.row('A'), 0.2);
  await expect(app.text('Order changed')).toBeVisible();
  await app.restart();
  await app.expectRows(['C', 'A', 'B']);
});

test('4. blocked move', async ({ app, page }) => {
  await app.addGroup('Travel');
  await app.open('Travel');
  await app.addGroup('Kyoto');
  await drag(await finger(page), app.button('Travel', app.breadcrumb), app.row('Kyoto'));
  await expect(page.getByRole('alert')).toContainText('into itself');
  await app.restart();
  await app.expectRows(['Kyoto']);
  await app.goHome();
  await app.expectRows(['Travel']);
});

test('5. keyword search', async ({ app }) => {
  for (const name of ['House', 'Kitchen']) {
    await app.addGroup(name);
    await app.open(name);
  }
  for (const name of ['Kettle', 'Red Mug']) await app.addItem({ name });
  await app.goHome();
  await app.searchText('mug');
  await expect(app.results).toHaveCount(1);
  expect(await app.openResult(app.results)).toBe('Red Mug');
  await expect(app.title).toHaveText('Kitchen');
  await expect(app.row('Red Mug')).not.toHaveAttribute('aria-current');
});

async function expectFoundUpsideDown(app: App, photo: Photo) {
  await app.waitUntilIndexed(400_000);
  await app.searchByPhoto(await upsideDownAndDark(photo));
  await expect(app.results.first()).toContainText('Shoe');
  expect(await app.percentOf(app.results.first())).toBeGreaterThanOrEqual(80);
}

test('6. upside-down photo, drawn', async ({ app }) => {
  const shoe = await drawPicture(1);
  await app.addItem({ name: 'Shoe', photos: [shoe] });
  await app.addManyPhotos(await Promise.all([2, 3, 5].map((seed) => drawPicture(seed))));
  await expectFoundUpsideDown(
    app,
    await alter(shoe, (image) => image.extract({ left: 40, top: 30, width: 560, height: 420 })),
  );
});

testWithShared('6. upside-down photo, real: another shot, among 100 other items', async ({ app }) => {
  test.setTimeout(600_000);
  const saved = (set: string) =>
    readdirSync(sharedPath('photos', set)).map((item) => sharedPath('photos', set, item, '0.jpg'));
  const shoes = readdirSync(sharedPath('photos/fillers'))
    .filter((file) => file.includes('shoes'))
    .slice(0, 10);
  const others = [
    ...saved('objects').filter((file) => !file.includes('colorful_sneaker')),
    ...shoes.map((file) => sharedPath('photos/fillers', file)),
    ...saved('household'),
  ];
  await app.addItem({ name: 'Shoe', photos: [sharedPath('photos/objects/colorful_sneaker/0.jpg')] });
  await app.addManyPhotos(others.slice(0, 100));
  await expectFoundUpsideDown(app, sharedPath('photos/objects/colorful_sneaker/1.jpg'));
});

/** Covers more or less of a photo with another, until the app's matcher scores it near 72%. */
async function spoilUntilLoose(photo: Photo, other: Photo): Promise<Picture> {
  const file = (it: Photo) => (typeof it === 'string' ? it : it.buffer);
  const library = new Library(await openMatcher(2));
  library.add('saved', await library.describe(file(photo)));
  const cover = async (share: number) => {
    const overlay = await sharp(file(other)).resize(640, 480).ensureAlpha(share).png().toBuffer();
    return alter(photo, (image) => image.resize(640, 480).composite([{ input: overlay }]));
  };
  let [low, high] = [0, 1];
  for (let step = 0; step < 12; step++) {
    const share = (low + high) / 2;
    const spoiled = await cover(share);
    const score = (await library.search(spoiled.buffer))[0]?.[1] ?? 0;
    if (Math.abs(score - 0.72) < 0.035) return spoiled;
    [low, high] = score > 0.72 ? [share, high] : [low, share];
  }
  throw new Error('No blend of the two photos scores near 72%');
}

withPhotos('7. sensitivity change', async (app, photo, other) => {
  await app.addItem({ name: 'Faint match', photos: one(photo) });
  const query = await spoilUntilLoose(photo, other);
  await app.waitUntilIndexed();
  await app.searchByPhoto(query);
  await expect(app.text('No matches')).toBeVisible();
  await app.press('Back');

  await app.press('Settings');
  await app.page.getByRole('radio', { name: 'Loose' }).click();
  await expect(app.page.getByRole('radio', { name: 'Loose' })).toBeChecked();
  await app.press('Back');
  await app.searchByPhoto(query);
  await expect(app.results).toHaveText([/Faint match/]);
  expect(Math.abs((await app.percentOf(app.results)) - 72)).toBeLessThanOrEqual(6);
});

withPhotos('8. add from photo search', async (app, photo, other) => {
  await app.addItem({ name: 'Something else', photos: one(other) });
  await app.waitUntilIndexed();
  await app.addGroup('Wishlist');
  await app.open('Wishlist');
  await app.press('Search');
  await app.searchByPhoto(photo);
  await expect(app.text('No matches')).toBeVisible();
  await app.press('Add as new item');
  await expect(app.page.getByTestId('draft-photo')).toHaveCount(1);
  await app.field('Name').fill('New find');
  await app.press('Save');
  await expect(app.title).toHaveText('Wishlist');
  await expectThumbnail(app, 'New find');
});

test('9. cascade delete', async ({ app }) => {
  await app.addItem({ name: 'Plate stand' });
  await app.addGroup('Dishes');
  await app.open('Dishes');
  for (const number of [1, 2, 3, 4]) await app.addItem({ name: `Plate ${number}` });
  await app.goHome();
  await app.rowAction('Dishes', 'Delete');
  await expect(app.dialog).toContainText('4 items');
  await app.choose('Delete');
  await app.expectRows(['Plate stand']);
  await app.searchText('plate');
  await expect(app.results).toHaveText([/Plate stand/]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  withPhotos('10. offline use', async (app, photo) => {
    const { page } = app;
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.context().setOffline(true);
    await app.restart();
    await app.addItem({ name: 'Offline find', photos: one(photo) });
    await expect(page.getByTestId('ad-banner')).toBeHidden();
    await app.waitUntilIndexed();
    await app.searchByPhoto(photo);
    await expect(app.results).toHaveText([/Offline find/]);
    expect(await app.percentOf(app.results)).toBeGreaterThanOrEqual(99);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

test('11. Japanese interface', async ({ app, page }) => {
  await app.addGroup('Shelf');
  await app.press('Settings');
  await page.getByRole('radio', { name: '日本語' }).click();
  await app.press('戻る');
  await expect(app.row('Shelf')).toContainText('アイテム0件');
  await app.press('設定');
  await expect(app.title).toHaveText('設定');
  await expect(page).toHaveURL('/settings');
  await app.restart();
  await expect(app.text('写真の索引を作り直す')).toBeVisible();
  const labels = await page.getByRole('main').ariaSnapshot();
  const words = [...labels.matchAll(/"([^"]*)"|: (.+)$/gm)].flatMap(
    ([, name, text]) => (name ?? text).match(/[A-Za-z]{2,}/g) ?? [],
  );
  const properNames = ['English', 'KB', 'ZIP', 'CSV', 'HTML', 'iCloud', 'Google', 'Pocket', 'Raindrop', 'Homebox'];
  expect(words.filter((word) => !properNames.includes(word))).toEqual([]);
});

withPhotos('12. denied camera', async (app, photo) => {
  const { page } = app;
  const devtools = await page.context().newCDPSession(page);
  const { browserContextId } = (await devtools.send('Target.getTargetInfo')).targetInfo;
  const browser = await page.context().browser()!.newBrowserCDPSession();
  await browser.send('Browser.setPermission', { browserContextId, permission: { name: 'camera' }, setting: 'denied' });

  await app.newItem();
  await app.press('Add photo');
  await app.choose('Camera');
  await expect(app.dialog).toContainText('Camera access is off');
  await expect(app.button('Open Settings')).toBeVisible();
  await app.choose('Cancel');
  await app.press('Add photo');
  await app.pickPhotos(one(photo));
  await expect(page.getByTestId('draft-photo')).toHaveCount(1);
});
