import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import type { App, Photos, Upload } from './App';

export const textFile = (name: string, text: string) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

/** Presses a button that opens the file chooser, and answers it. */
export function pickWith(app: App, button: string | RegExp, files: Upload | Photos) {
  return app.pickFiles(() => app.press(button), files);
}

/** From Home to a file's preview. */
export async function previewFile(app: App, file: Upload) {
  await app.press('Settings');
  await app.press(/^Import/);
  await pickWith(app, 'Choose a file', file);
}

/** From Home, and back there. */
export async function importFile(app: App, file: Upload) {
  await previewFile(app, file);
  await app.press(/^Import \d/);
  await expect(app.text(/^Imported \d/)).toBeVisible({ timeout: 120_000 });
}

/** From Home: "Link 1" to "Link N" in one group, which is left open. */
export async function importLinks(app: App, groupName: string, count: number) {
  const rows = Array.from({ length: count }, (_, at) => `Link ${at + 1},https://example.com/${at + 1},${groupName}`);
  await importFile(app, textFile('links.csv', ['name,link,group', ...rows].join('\n')));
  await app.open(groupName);
}

/** The file that an action downloads, ready to be picked again. */
export async function download(app: App, action: () => Promise<void>) {
  const [file] = await Promise.all([app.page.waitForEvent('download'), action()]);
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: readFileSync(await file.path()),
  };
}
