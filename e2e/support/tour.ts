import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { formatter } from '@lingui/format-po';
import { expect } from '@playwright/test';
import type { App, Photos } from './App';
import { textFile } from './importing';

type Locale = 'en' | 'ja';

/** Gives the interface's words for an English message, from the app's own catalog. */
async function wordsIn(locale: Locale) {
  const filename = resolve(__dirname, `../../src/locales/${locale}.po`);
  const catalog = await formatter().parse(readFileSync(filename, 'utf8'), { locale, sourceLocale: 'en', filename });
  const translations = new Map(Object.values(catalog).map(({ message, translation }) => [message, translation]));
  return (message: string, values: Record<string, string | number> = {}) =>
    translations.get(message)!.replace(/\{(\w+)\}/g, (_, name) => String(values[name]));
}

const GROUP = 'Kitchen 台所';
const ITEM = 'Hand-thrown teapot from the Sunday market 常滑焼の急須';

/** Goes through every screen and kind of sheet on a fresh install, and calls `look` at each. */
export async function tour(app: App, locale: Locale, photos: Photos, look: (stop: string) => Promise<void>) {
  const { page } = app;
  const say = await wordsIn(locale);
  const press = (message: string, values = {}) => app.press(say(message, values));
  const choose = (message: string) => app.choose(say(message));
  const pressRow = (message: string) =>
    page
      .getByRole('button')
      .filter({ has: page.getByText(say(message), { exact: true }) })
      .click();
  const at = async (stop: string, sign = app.title) => {
    await expect(sign).toBeVisible({ timeout: 90_000 });
    await look(stop);
  };

  await page.goto('/');
  await at('consent', app.dialog);
  await choose('Ask not to track');
  await at('empty', page.getByTestId('ad-banner'));
  await press('Add');
  await at('menu', app.dialog);
  await choose('New group');
  await app.field(say('Name')).fill(GROUP);
  await at('naming', app.dialog);
  await choose('Create');
  await app.open(GROUP);

  await press('Add');
  await choose('New item');
  await press('Add photo');
  await app.pickFiles(() => choose('Library'), photos);
  await app.field(say('Name')).fill(ITEM);
  await app.field(say('Description')).fill('400 ml. See https://example.com/teapot');
  await press('Add tags');
  await app.field(say('Tags')).fill('tea, 器');
  await at('editor', page.getByTestId('draft-photo').nth(photos.length - 1));
  await press('Save');
  await at('list', app.row(ITEM));
  await app.row(ITEM).click();
  await at('item', app.button(say('Edit')));
  await press('View photo {position} of {count} in full screen', { position: 1, count: photos.length });
  await at('viewer', app.button(say('Zoom in')));
  await press('Close');
  await press('Move');
  await at('picker', app.button(say('Move here')));
  await choose('Cancel');
  await press('Back');

  await press('Search');
  await at('search', page.getByTestId('recent').filter({ visible: true }));
  await page.getByRole('searchbox').fill('tea');
  await at('text results', app.results);
  await press('Search by photo');
  await app.pickFiles(() => choose('Library'), photos.slice(0, 1) as Photos);
  await at('photo results', page.getByTestId('photo-results'));
  await press('Back');
  await press('Back');

  await press('More');
  await choose('Show as grid');
  await press('More');
  await choose('Select');
  await app.row(ITEM).click();
  await at('grid, selecting');
  await press('Delete');
  await at('confirmation', app.dialog);
  await choose('Delete');
  await at('toast', app.button(say('Undo')));

  await page.goto('/settings');
  await at('settings', app.button(say('Recently deleted')));
  const [download] = await Promise.all([page.waitForEvent('download'), pressRow('Back up now')]);
  await app.pickFiles(() => pressRow('Restore from a backup'), await download.path());
  await at('restore', app.text(say('Replace my collection')));
  await page.goto('/trash');
  await at('trash', app.row(ITEM));
  await page.goto('/import');
  await at('import', app.button(say('Choose a file')));
  await app.pickFiles(
    () => press('Choose a file'),
    textFile('list.csv', 'name,link,group\nKettle,https://example.com,Home\n'),
  );
  await at('import preview', page.getByTestId('import-row'));
  await page.goto('/licenses');
  await app.press(/^DINOv2/);
  await at('licenses', app.text('Apache License'));
}
