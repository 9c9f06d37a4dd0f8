import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sirv from 'sirv';
import { App } from './support/App';
import { drawPicture, upsideDownAndDark } from './support/pictures';
import { expect, test as base } from './support/test';

const build = process.env.WEB_BUILD ?? 'dist';

/** A host that sets no headers, can publish a second version, and can vanish. */
async function startPlainHost() {
  const serveFile = sirv(build, { dev: true, single: true });
  const replaced = new Map<string, [string, string]>();
  const server = createServer((request, response) => {
    const [type, body] = replaced.get(request.url!) ?? [];
    if (type) response.writeHead(200, { 'Content-Type': type }).end(body);
    else serveFile(request, response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const read = (file: string) => readFileSync(join(build, file), 'utf8');
  return {
    url: `http://localhost:${server.address().port}`,
    publishUpdate() {
      replaced.set('/index.html', ['text/html', read('index.html').replace('<body>', '<body data-version="2">')]);
      const worker = read('service-worker.js').replace('"/index.html",revision:"', '$&2');
      replaced.set('/service-worker.js', ['text/javascript', worker]);
    },
    vanish: () => server.close().closeAllConnections(),
  };
}

const test = base.extend({
  serviceWorkers: 'allow',
  host: async ({ browserName: _ }, provide) => {
    const host = await startPlainHost();
    await provide(host);
    host.vanish();
  },
  baseURL: ({ host }, provide) => provide(host.url),
});

const untilCached = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

test('it installs from a plain host, then starts and searches by photo with the network off', async ({ app, host }) => {
  const { page } = app;
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Every Playwright context is a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await untilCached(page);
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);

  host.vanish();
  await page.context().setOffline(true);
  await app.restart();
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);

  const picture = await drawPicture(1);
  await app.addItem({ name: 'Poster', photos: [picture] });
  await app.waitUntilIndexed();
  await app.searchByPhoto(await upsideDownAndDark(picture));
  await expect(app.results.first()).toContainText('Poster');
  expect(await app.percentOf(app.results.first())).toBeGreaterThanOrEqual(80);
});

test('an update waits until the app is closed, so it never interrupts a draft', async ({ app, host, context }) => {
  const { page } = app;
  await untilCached(page);
  await app.newItem();
  await app.field('Name').fill('Half a tho');
  await page.evaluate(() => {
    window.undisturbed = true;
    navigator.serviceWorker.oncontrollerchange = () => (window.undisturbed = false);
  });

  host.publishUpdate();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await page.keyboard.type('ught');
  await app.press('Save');
  await app.expectRows(['Half a thought']);
  expect(await page.evaluate(() => window.undisturbed)).toBe(true);
  await page.close();

  const reopened = new App(await context.newPage());
  await expect(async () => {
    await reopened.page.goto('about:blank');
    await reopened.page.goto('/');
    expect(await reopened.page.locator('body').getAttribute('data-version')).toBe('2');
  }).toPass({ timeout: 30_000 });
  await reopened.expectRows(['Half a thought']);
});
