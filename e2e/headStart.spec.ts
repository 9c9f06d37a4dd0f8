import { App } from './support/App';
import { expect, test } from './support/test';

/** Holds the app's own script back until the returned function is called. */
async function holdScript(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\/index-\w+\.js$/, (route) => released.then(() => route.continue()));
  return release;
}

const heldLocks = (page) => page.evaluate(async () => (await navigator.locks.query()).held.map(({ name }) => name));

test("SQLite starts before the app's script has loaded, and the app starts no second one", async ({ app }) => {
  await app.addGroup('Kitchen');
  const { page } = app;
  await page.goto('about:blank');
  const release = await holdScript(page);
  const started = page.waitForEvent('worker');
  await page.goto('/', { waitUntil: 'commit' });
  const worker = await started;

  release();
  await app.expectRows(['Kitchen']);
  expect(page.workers()).toEqual([worker]);
});

test('of two tabs that start together, the later one offers to take over', async ({ page, context }) => {
  const release = await holdScript(page);
  await page.goto('/', { waitUntil: 'commit' });
  await expect.poll(() => heldLocks(page)).toEqual(['collection-database']);
  const second = new App(await context.newPage());
  await second.page.goto('/');

  release();
  await new App(page).press('Ask not to track');
  await second.press('Use it here');
  await second.addGroup('Kitchen');
  await second.expectRows(['Kitchen']);
});
