import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { build } from 'esbuild';
import sharp from 'sharp';
import { picturesWith } from '../test/contracts/pictures';
import type { SomeFile } from '../test/contracts/types';

/** The contracts and the web's platform code, as files by name. The workers and the model come from the real build. */
async function bundle() {
  const { outputFiles } = await build({
    // expo-sqlite looks for its worker beside the page.
    entryPoints: { page: 'test/contracts/inBrowser.tsx', worker: 'node_modules/expo-sqlite/web/worker.ts' },
    bundle: true,
    write: false,
    outdir: 'contracts',
    publicPath: '/contracts',
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.wasm': 'file' },
    define: { __DEV__: 'false', global: 'globalThis' },
    banner: { js: 'var process = { env: { EXPO_OS: "web" } };' },
    // These files of Expo's hold only types, and import names that do not exist at run time.
    plugins: [
      { name: 'types', setup: ({ onLoad }) => onLoad({ filter: /ts-declarations/ }, () => ({ contents: '' })) },
    ],
    logLevel: 'silent',
  });
  return new Map(outputFiles.map(({ path, contents }) => [basename(path, '.js'), Buffer.from(contents)]));
}

async function playTheUser(page: Page) {
  let chosen: SomeFile[] = [];
  page.on('filechooser', (chooser) =>
    chosen.length > 0
      ? chooser.setFiles(
          chosen.map(({ name, bytes }) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) })),
        )
      : chooser.element().dispatchEvent('cancel'),
  );
  const download = page.waitForEvent('download', { timeout: 0 }).catch(() => null);
  const actions = {
    ...picturesWith(sharp),
    async willChoose(files: SomeFile[] | null) {
      chosen = files ?? [];
      // A browser opens a chooser only just after a gesture.
      await page.mouse.click(1, 1);
    },
    // Granting some permissions denies the rest.
    denyCamera: () => page.context().grantPermissions([]),
    async downloaded() {
      const file = (await download)!;
      return { name: file.suggestedFilename(), bytes: new Uint8Array(readFileSync(await file.path())) };
    },
  };
  await page.exposeFunction('askRunner', (name, ...args) => actions[name](...args));
}

test('the web’s platform code keeps the contracts that the phones’ does', async ({ browser }) => {
  test.slow();
  const files = await bundle();
  for (let index = 0, count = 1; index < count; index++) {
    const context = await browser.newContext({ permissions: ['clipboard-read', 'clipboard-write'] });
    await context.route('**/contracts/*', (route) => {
      const name = basename(route.request().url());
      if (name === 'index')
        return route.fulfill({
          contentType: 'text/html',
          body: '<meta charset="utf-8"><body><script src="page"></script>',
        });
      return route.fulfill({
        contentType: name.endsWith('.wasm') ? 'application/wasm' : 'text/javascript',
        body: files.get(name),
      });
    });
    const page = await context.newPage();
    page.on('pageerror', (error) => expect.soft(error.stack).toBeUndefined());
    await playTheUser(page);
    await page.goto('/contracts/index');

    count = await page.evaluate('contracts.length');
    const { title, expected } = await page.evaluate(`({ ...contracts[${index}], observe: null })`);
    await test.step(title, async () =>
      expect.soft(await page.evaluate(`contracts[${index}].observe()`), title).toEqual(expected),
    );
    await context.close();
  }
});
