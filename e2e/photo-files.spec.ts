import { readFileSync } from 'node:fs';
import ExifReader from 'exifreader';
import sharp from 'sharp';
import { sharedPath } from '../test/shared';
import type { App, Photos } from './support/App';
import { drawPicture } from './support/pictures';
import { storedFiles } from './support/storedPhotos';
import { expect, test, testWithShared } from './support/test';

const sample = (name: string) => sharedPath('photo-files', name);

async function pick(app: App, photos: Photos) {
  await app.press('Add photo');
  await app.pickPhotos(photos);
}

/** Adds a photo to the open draft, and returns the copy and the thumbnail that the app stored. */
async function store(app: App, photos: Photos) {
  const [before, shown] = [await storedFiles(app.page), await app.page.getByTestId('draft-photo').count()];
  await pick(app, photos);
  await expect(app.page.getByTestId('draft-photo')).toHaveCount(shown + 1);
  const added = [...(await storedFiles(app.page))].filter(([name]) => !before.has(name));
  const file = (isThumbnail: boolean) => added.find(([name]) => name.includes('thumb') === isThumbnail)![1];
  return { photo: file(false), thumbnail: file(true) };
}

async function sizeOf(image: Buffer) {
  const { format, width, height } = await sharp(image).metadata();
  return `${format} ${width} x ${height}`;
}

/** The mean difference of two pictures' colours, out of 255. */
async function difference(a: Buffer | string, b: Buffer | string) {
  async function small(image: Buffer | string) {
    // Decoded whole first, because sharp shrinks each format in its own way while loading it.
    const { data, info } = await sharp(image)
      .toColourspace('srgb')
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return sharp(data, { raw: info }).resize(24, 24, { fit: 'fill' }).raw().toBuffer();
  }
  const [first, second] = await Promise.all([small(a), small(b)]);
  return first.reduce((sum, value, at) => sum + Math.abs(value - second[at]), 0) / first.length;
}

const cornerOf = async (image: Buffer) => [...(await sharp(image).raw().toBuffer()).subarray(0, 3)];
const gpsTagsOf = (image: Buffer) => Object.keys(ExifReader.load(image)).filter((tag) => tag.startsWith('GPS'));

test('a photo is stored upright, shrunk, on white and without its location', async ({ app }) => {
  const upright = await sharp((await drawPicture(1)).buffer)
    .resize(4000, 3000)
    .toBuffer();
  const buffer = await sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 0/1 0/1' } })
    .toBuffer();
  expect(gpsTagsOf(buffer)).toContain('GPSLatitude');

  await app.newItem();
  const { photo, thumbnail } = await store(app, [{ name: 'trip.jpg', mimeType: 'image/jpeg', buffer }]);
  expect([await sizeOf(photo), await sizeOf(thumbnail)]).toEqual(['jpeg 2048 x 1536', 'jpeg 256 x 192']);
  expect(await difference(photo, upright)).toBeLessThan(2);
  expect([...gpsTagsOf(photo), ...gpsTagsOf(thumbnail)]).toEqual([]);

  const clear = sharp({ create: { width: 40, height: 30, channels: 4, background: '#0000' } });
  const flat = await store(app, [{ name: 'clear.png', mimeType: 'image/png', buffer: await clear.png().toBuffer() }]);
  expect(await sizeOf(flat.photo)).toBe('jpeg 40 x 30');
  expect(await cornerOf(flat.photo)).toEqual([255, 255, 255]);
});

test('a file that is no image, or too large, is named, and the draft is kept', async ({ app }) => {
  await app.newItem();
  await app.field('Name').fill('Teapot');
  await store(app, [await drawPicture(1)]);

  await pick(app, [{ name: 'notes <b>.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Milk, eggs and tea') }]);
  await expect(app.text('“notes <b>.jpg” is not an image.')).toBeVisible();

  const buffer = await sharp((await drawPicture(2)).buffer)
    .png()
    .toBuffer();
  buffer.writeUInt32BE(2_000_000, 16);
  await pick(app, [{ name: 'wide.png', mimeType: 'image/png', buffer }]);
  await expect(app.text('“wide.png” is too large.')).toBeVisible();

  await expect(app.page.getByTestId('draft-photo')).toHaveCount(1);
  await app.press('Save');
  await app.expectRows(['Teapot']);
});

testWithShared('all eight orientations are stored upright, and GPS data is gone', async ({ app }) => {
  await app.newItem();
  for (let orientation = 1; orientation <= 8; orientation++) {
    const { photo } = await store(app, [sample(`orientation-${orientation}.jpg`)]);
    expect(await sizeOf(photo)).toBe('jpeg 1800 x 1200');
    expect(await difference(photo, sample('orientation-1.jpg'))).toBeLessThan(2);
  }
  expect(gpsTagsOf(readFileSync(sample('with-gps.jpg')))).toContain('GPSLatitude');
  expect(gpsTagsOf((await store(app, [sample('with-gps.jpg')])).photo)).toEqual([]);
});

testWithShared('HEIC, transparent, huge and broken files each get their result', async ({ app }) => {
  const scripts: string[] = [];
  app.page.context().on('request', (request) => scripts.push(request.url()));
  await app.newItem();
  expect(await cornerOf((await store(app, [sample('transparent.png')])).photo)).toEqual([255, 255, 255]);
  expect(await sizeOf((await store(app, [sample('panorama-progressive.jpg')])).photo)).toBe('jpeg 2048 x 1024');
  expect(await sizeOf((await store(app, [sample('48-megapixels.jpg')])).photo)).toBe('jpeg 2048 x 1536');
  expect(await sizeOf((await store(app, [sample('one-pixel.png')])).photo)).toBe('jpeg 1 x 1');

  const loadedHeicDecoder = () => scripts.some((url) => url.includes('/workers/heic'));
  expect(loadedHeicDecoder()).toBe(false);
  expect(await sizeOf((await store(app, [sample('iphone.heic')])).photo)).toBe('jpeg 1586 x 2048');
  expect(loadedHeicDecoder()).toBe(true);

  await pick(app, [sample('cut-short.jpg')]);
  await expect(app.text('“cut-short.jpg” could not be read.')).toBeVisible();
  await expect(app.page.getByTestId('draft-photo')).toHaveCount(5);
});

testWithShared('one photo in five formats keeps its colours, and each finds the others', async ({ app }) => {
  const formats = ['cmyk.jpg', 'grayscale.jpg', 'sixteen-bit.png', 'photo.webp', 'photo.gif'];
  for (const name of [...formats, 'one-pixel.png']) {
    await app.newItem();
    await app.field('Name').fill(name);
    const { photo } = await store(app, [sample(name)]);
    expect(await difference(photo, sample(name)), name).toBeLessThan(name === 'cmyk.jpg' ? 8 : 2);
    await app.press('Save');
  }
  await app.waitUntilIndexed();

  for (const name of [...formats, 'one-pixel.png']) {
    await app.searchByPhoto(sample(name));
    const expected = formats.includes(name) ? formats : [];
    await expect(app.results).toHaveCount(expected.length);
    for (const other of expected) await expect(app.results.filter({ hasText: other })).toBeVisible();
    await expect(app.text('NaN')).toHaveCount(0);
    await app.press('Back');
  }
});
