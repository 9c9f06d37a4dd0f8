import type { Page } from '@playwright/test';

/** The app's photo files as they lie in the browser's storage, by name. */
export async function storedFiles(page: Page): Promise<Map<string, Buffer>> {
  const files = await page.evaluate(async () => {
    // Opening it before the app does would create it without its store.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'photos')) return [];
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('photos'));
    const store = database.transaction('files').objectStore('files');
    const [names, contents] = await Promise.all([answer(store.getAllKeys()), answer(store.getAll())]);
    database.close();
    return names.map((name, at) => [name, contents[at].toBase64()]);
  });
  return new Map(files.map(([name, base64]) => [name, Buffer.from(base64, 'base64')]));
}
