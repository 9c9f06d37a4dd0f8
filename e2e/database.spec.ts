import { tryBrowserKills } from '../test/faults/browserKills';
import { App } from './support/App';
import { expect, test } from './support/test';

test('a killed browser keeps what was saved, and shows an import whole or not at all', async ({
  baseURL,
  launchOptions,
}) => {
  expect(await tryBrowserKills(1, baseURL, launchOptions)).toMatchObject({ tried: 1, losses: [] });
});

test('a second tab offers to take over, and a reload never does', async ({ app, context }) => {
  await app.addGroup('From the first tab');
  for (let reload = 0; reload < 3; reload++) await app.page.reload();
  await app.expectRows(['From the first tab']);

  const second = new App(await context.newPage());
  await second.page.goto('/');
  await second.press('Use it here');
  await second.addGroup('From the second tab');
  await expect(app.text('Your collection is open in another tab')).toBeVisible();

  await app.press('Use it here');
  await app.expectRows(['From the first tab', 'From the second tab']);
  await expect(second.button('Use it here')).toBeVisible();
});

test("the browser's quota gets a message, and the draft can be saved once there is room", async ({ app, baseURL }) => {
  await app.newItem();
  await app.field('Name').fill('Mug');
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  // An open file has room set aside for it, which a reload gives back.
  await app.page.reload();
  await app.field('Name').fill('Red mug');
  await app.press('Save');
  await expect(app.text(/not enough storage space/).first()).toBeVisible();

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await app.press('Save');
  await app.expectRows(['Red mug']);
});
