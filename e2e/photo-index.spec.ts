import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sharedPath } from '../test/shared';
import { App } from './support/App';
import { alter, drawPicture } from './support/pictures';
import { expect, test, testWithShared } from './support/test';
import { MODEL_FILES } from './support/withoutModel';

test('starting the app loads neither the model nor its runtime', async ({ app, context }) => {
  await app.addItem({ name: 'Poster', photos: [await drawPicture(1)] });
  await app.waitUntilIndexed();
  const requested: string[] = [];
  context.on('request', (request) => requested.push(request.url()));
  await app.restart();
  await app.waitUntilIndexed();
  expect(requested.filter((url) => /\/(model\/|workers\/(?!urls|chunk))/.test(url))).toEqual([]);
});

test('indexing resumes after the page is killed in the middle of a photo', async ({ app, context }) => {
  // The second photo never reaches the worker, so the kill always falls inside its attempt.
  await app.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    window.described = 0;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message.path?.[0] !== 'describe' || ++window.described === 1) postMessage.call(this, message, ...rest);
    };
  });
  const pictures = await Promise.all([1, 2, 3].map((seed) => drawPicture(seed)));
  await app.addItem({ name: 'Posters', photos: pictures });
  await app.page.waitForFunction(() => window.described === 2, null, { timeout: 90_000 });
  await app.press('Settings');
  await expect(app.text('Indexing photos: 1 of 3')).toBeVisible();

  const devtools = await context.newCDPSession(app.page);
  await Promise.all([app.page.waitForEvent('crash'), void devtools.send('Page.crash').catch(() => {})]);
  await app.page.close();

  const reopened = new App(await context.newPage());
  await reopened.page.goto('/');
  await reopened.waitUntilIndexed();
  for (const picture of pictures) {
    await reopened.searchByPhoto(picture);
    expect(await reopened.percentOf(reopened.results.first())).toBeGreaterThanOrEqual(99);
    await reopened.press('Back');
  }
});

test('without the model, search says so and offers basic matching, and Retry brings it back', async ({
  app,
  context,
}) => {
  await context.route(MODEL_FILES, (route) => route.fulfill({ status: 404 }));
  const picture = await drawPicture(1);
  await app.addItem({ name: 'Poster', photos: [picture] });
  await app.press('Settings');
  await expect(app.text(/^Indexing is paused/)).toBeVisible();
  await app.press('Back');

  await app.press('Search by photo');
  await app.pickPhotos([picture]);
  await expect(app.text('Photo search could not start')).toBeVisible();
  await expect(app.results).toHaveCount(0);
  await app.press('Use basic matching');
  await expect(app.results).toContainText('Poster');
  await expect(app.text(/^These results use basic matching/)).toBeVisible();
  await app.press('Retry full matching');
  await expect(app.text('Photo search could not start')).toBeVisible();

  await context.unroute(MODEL_FILES);
  await app.press('Retry');
  await expect(app.results).toContainText('Poster', { timeout: 90_000 });
  await expect(app.text(/basic matching/)).toHaveCount(0);
  await app.press('Back');
  await app.waitUntilIndexed();
});

/** `photos` maps paths such as `set/item/0.jpg` to files. Each `0.jpg` is saved, and the others are searched for. */
async function expectAgreementWithEval(app: App, photos: Record<string, Buffer>) {
  const folder = test.info().outputPath('photos');
  const rankingsFile = test.info().outputPath('rankings.jsonl');
  for (const [path, bytes] of Object.entries(photos)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), bytes);
    if (path.endsWith('/0.jpg')) await app.addItem({ name: dirname(path), photos: [join(folder, path)] });
  }
  execFileSync('npm', ['run', '-s', 'eval:photos', '--', folder, '--rankings', rankingsFile], { stdio: 'pipe' });
  const rankings = readFileSync(rankingsFile, 'utf8').trim().split('\n');
  await app.waitUntilIndexed();

  const gaps: number[] = [];
  for (const { query, results } of rankings.map((line) => JSON.parse(line)).filter(({ turn }) => turn === 0)) {
    await app.searchByPhoto(join(folder, query));
    await app.page.getByRole('radio', { name: 'Loose' }).click();
    const expected = new Map<string, number>(results.map(([name, score]) => [name, score * 100]));
    for (const [name, percent] of expected) {
      if (percent >= 67) await expect(app.results.filter({ hasText: name })).toBeVisible();
    }
    for (const result of await app.results.all()) {
      const name = await result.getByTestId('result-name').innerText();
      gaps.push(Math.abs((await app.percentOf(result)) - expected.get(name)!));
    }
    await app.press('Back');
  }
  test.info().annotations.push({ type: 'gaps', description: gaps.map((gap) => gap.toFixed(1)).join(' ') });
  expect(gaps.length).toBeGreaterThanOrEqual(2);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(2);
}

test('percentages agree with eval:photos within 2 points, on drawn pictures', async ({ app }) => {
  const photos = {};
  for (const seed of [1, 2]) {
    const picture = await drawPicture(seed);
    const part = await alter(picture, (image) =>
      image.extract({ left: 90, top: 40, width: 450, height: 380 }).rotate(12),
    );
    photos[`drawn/poster-${seed}/0.jpg`] = picture.buffer;
    photos[`drawn/poster-${seed}/1.jpg`] = part.buffer;
  }
  await expectAgreementWithEval(app, photos);
});

testWithShared('percentages agree with eval:photos within 2 points, on real photos', async ({ app }) => {
  const paths = ['colorful_sneaker', 'teapot'].flatMap((item) => [0, 1, 2].map((n) => `objects/${item}/${n}.jpg`));
  const photos = Object.fromEntries(paths.map((path) => [path, readFileSync(sharedPath('photos', path))]));
  // Larger than the matcher's input, so that the browser's and the command's resampling both take part.
  photos['files/sneaker/0.jpg'] = readFileSync(sharedPath('photo-files/grayscale.jpg'));
  photos['files/sneaker/1.jpg'] = readFileSync(sharedPath('photo-files/48-megapixels.jpg'));
  await expectAgreementWithEval(app, photos);
});
