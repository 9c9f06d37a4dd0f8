import assert from 'node:assert';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, expect, type LaunchOptions, type Page } from '@playwright/test';

import { walkTree } from '@/data/queries';
import { getSettings } from '@/data/settings';

import { App } from '../../e2e/support/App';
import { previewFile, textFile } from '../../e2e/support/importing';
import { drawPicture } from '../../e2e/support/pictures';
import { storedFiles } from '../../e2e/support/storedPhotos';
import { memoryFiles } from '../store';
import { inScratchFolder, seededRandom, withStore, type Outcome } from './harness';
import { checkInvariants } from './invariants';

const LINKS = 3000;
/** expo-sqlite keeps each file's name in a header of this size. */
const POOL_HEADER = 4096;

/** A browser of our own on a profile that outlasts it. */
async function launch(profile: string, baseURL: string, launchOptions: LaunchOptions) {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    serviceWorkers: 'block',
  });
  // tsx wraps named functions in this helper, also those that are sent to the page.
  await context.addInitScript('globalThis.__name = (value) => value');
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find((process) => process.type === 'browser');
  const closed = new Promise((resolve) => context.on('close', resolve));
  async function kill() {
    // Playwright starts the browser as the leader of a process group, so this takes its renderers too.
    process.kill(-id, 'SIGKILL');
    await closed;
  }
  return { app: new App(context.pages()[0]), kill, close: () => context.close() };
}

/** A file of the app's SQLite, read from a page of the same origin that does not run the app. */
async function readDatabaseFile(page: Page, name: string): Promise<Buffer> {
  await page.goto('/manifest.webmanifest');
  const base64 = await page.evaluate(
    async ([name, headerSize]) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of pool.values()) {
        const file = await handle.getFile();
        if ((await file.slice(0, 512).text()).includes(`/${name}\0`))
          return (await file.slice(headerSize).bytes()).toBase64();
      }
      return '';
    },
    [name, POOL_HEADER] as const,
  );
  return Buffer.from(base64, 'base64');
}

/** Checks, with Node's SQLite, the database that the app has recovered in the browser. */
async function checkCollection(page: Page, path: string, rounds: { importConfirmed: boolean }[]) {
  writeFileSync(path, await readDatabaseFile(page, 'collection-0.db'));
  writeFileSync(`${path}-journal`, await readDatabaseFile(page, 'collection-0.db-journal'));
  await withStore({ path, files: memoryFiles(await storedFiles(page)) }, async (store) => {
    await checkInvariants(store);
    const entries = await Array.fromAsync(walkTree(store, (await getSettings(store)).rootId));
    for (const [round, { importConfirmed }] of rounds.entries()) {
      const saved = entries.filter(({ node }) => node.name === `Saved ${round}`);
      assert.deepEqual(
        saved.map(({ images }) => images.length),
        [1],
        `the item of round ${round} is not whole`,
      );
      const links = entries.filter(({ node }) => node.name.startsWith(`Link ${round}-`)).length;
      assert(links === LINKS || (links === 0 && !importConfirmed), `${links} links of round ${round} are there`);
    }
  });
}

/** Resolves once a transaction has written to the journal, which is when a kill is hardest to recover from. */
function journalInUse(page: Page): Promise<void> {
  return page.evaluate(async (headerSize) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for (const deadline = Date.now() + 5000; Date.now() < deadline;) {
      for await (const handle of pool.values()) {
        const file = await handle.getFile();
        const header =
          file.size > headerSize
            ? await file
                .slice(0, 512)
                .text()
                .catch(() => '')
            : '';
        if (header.includes('-journal')) return;
      }
    }
  }, POOL_HEADER);
}

/** Each round saves an item with a photo through the screens, starts an import, and kills the whole browser. */
export function tryBrowserKills(kills: number, baseURL: string, launchOptions: LaunchOptions) {
  const random = seededRandom(1);
  const outcome: Outcome & { midTransaction: number } = { tried: 0, midTransaction: 0, losses: [] };
  return inScratchFolder(async (folder) => {
    const rounds = [];
    const start = () => launch(join(folder, 'profile'), baseURL, launchOptions);
    let browser = await start();
    try {
      await browser.app.start();
      for (let round = 0; round < kills; round++) {
        let { app } = browser;
        await app.addItem({ name: `Saved ${round}`, photos: [await drawPicture(round)] });
        const rows = Array.from({ length: LINKS }, (_, i) => `Link ${round}-${i},https://example.com/${round}/${i}`);
        await previewFile(app, textFile(`links-${round}.csv`, ['name,link', ...rows].join('\n')));
        await app.press(/^Import \d/);
        await app.page.waitForTimeout(round === 0 ? 0 : random.below(1500));
        if (round % 4 !== 3) await journalInUse(app.page);
        rounds.push({ importConfirmed: round % 4 === 3 && (await app.text(/^Imported \d/).isVisible()) });
        await browser.kill();
        outcome.tried++;

        browser = await start();
        ({ app } = browser);
        if ((await readDatabaseFile(app.page, 'collection-0.db-journal')).length > 0) outcome.midTransaction++;
        await app.page.goto('/');
        await expect(app.button('Add')).toBeVisible({ timeout: 30_000 });
        await checkCollection(app.page, join(folder, 'copy.db'), rounds);
        await app.page.goto('/');
      }
    } catch (error) {
      outcome.losses.push(`browser kill ${outcome.tried}: ${error.message}`);
    } finally {
      await browser.close();
    }
    return outcome;
  });
}
