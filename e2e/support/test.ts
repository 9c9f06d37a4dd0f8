import { test as base, expect } from '@playwright/test';
import { hasShared, NO_SHARED } from '../../test/shared';
import { App } from './App';

/** `app` is a fresh install at Home. An uncaught error in the page fails the test. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    const app = new App(page);
    await app.start();
    await provide(app);
    expect(errors).toEqual([]);
  },
});

/** A test on the real samples, or a skip whose title says why. */
export function testWithShared(title: string, body: (fixtures: { app: App }) => Promise<void>) {
  if (hasShared) test(title, ({ app }) => body({ app }));
  else test.skip(`${title} (${NO_SHARED})`, () => undefined);
}

export { expect };
