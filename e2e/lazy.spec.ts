import { App } from './support/App';
import { previewFile, textFile } from './support/importing';
import { expect, test } from './support/test';

// Messages of the CSV parser, the HTML parser and the ZIP reader, which outlive minifying.
const MARKS = ['UndetectableDelimiter', '.write() after done!', 'invalid zip data'];

test('the importers and backup are not loaded until they are needed', async ({ page }) => {
  const scripts: Promise<string>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script' && response.url().includes('/_expo/')) {
      scripts.push(response.text());
    }
  });
  const loaded = async () => {
    const code = (await Promise.all(scripts)).join();
    return MARKS.filter((mark) => code.includes(mark));
  };

  const app = new App(page);
  await app.start();
  await app.press('Settings');
  await app.press('Back');
  expect(await loaded()).toEqual([]);

  await previewFile(app, textFile('links.csv', 'name,link\nMug,https://example.com/'));
  await expect(app.button(/^Import 1/)).toBeVisible();
  expect(await loaded()).toEqual(MARKS);
});
