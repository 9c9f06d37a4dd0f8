// Takes the README's screenshots from a web build: npm run screenshots [-- FOLDER]
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';
import { App } from '../../e2e/support/App';
import { chromiumPath } from '../chromium';
import { site } from '../web/site';
import { draw } from './drawings';

async function fill(app: App): Promise<void> {
  for (const name of ['Travel 旅行', 'Wishlist']) await app.addGroup(name);
  await app.open('Travel 旅行');
  await app.addItem({ name: '厳島神社', description: '満潮の時間に行く', photos: [await draw('gate')] });
  await app.goHome();
  await app.open('Wishlist');
  await app.addItem({ name: 'Linen apron' });
  await app.addItem({ name: 'Cast iron pan' });
  await app.goHome();
  await app.addItem({
    name: 'Red mug',
    description: 'From the Sunday market. Hand wash.',
    photos: [await draw('mug')],
  });
  await app.addItem({ name: '青海波の土瓶', description: '600 ml', photos: [await draw('teapot')] });
  await app.addItem({ name: 'Peace lily', description: 'Water on Sundays', photos: [await draw('plant')] });
  await app.addItem({ name: 'Brass lamp', description: 'Takes an E14 bulb', photos: [await draw('lamp')] });
  await app.addItem({ name: 'Film camera', description: 'Loaded with ISO 400', photos: [await draw('camera')] });
  await app.addItem({ name: 'Gift ideas', description: 'Tea, a good notebook, seeds' });
  await app.waitUntilIndexed();
  await app.restart();
}

async function photograph(app: App): Promise<void> {
  const { page } = app;
  const take = async (name: string): Promise<void> => {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1000);
    await sharp(await page.screenshot())
      .webp({ quality: 90 })
      .toFile(`docs/screenshots/${name}.webp`);
  };
  await take('home');
  await app.open('Red mug');
  await take('item');
  await app.press('Back');
  await app.searchByPhoto(await draw('mug', true));
  await expect(app.results.first()).toContainText('Red mug');
  await take('photo-search');
  await app.press('Back');
  await app.press('More');
  await app.choose('Show as grid');
  await app.press('Settings');
  await page.getByRole('radio', { name: '日本語' }).click();
  await app.press('戻る');
  await page.emulateMedia({ colorScheme: 'dark' });
  await take('grid-japanese');
}

async function main(): Promise<void> {
  const server = createServer(site(process.argv[2] ?? 'dist')).listen(0, 'localhost');
  await once(server, 'listening');
  const browser = await chromium.launch({ executablePath: chromiumPath });
  try {
    const page = await browser.newPage({
      baseURL: `http://localhost:${(server.address() as AddressInfo).port}`,
      viewport: { width: 390, height: 780 },
      deviceScaleFactor: 2,
      locale: 'en-US',
      serviceWorkers: 'block',
    });
    const app = new App(page);
    await app.start();
    await fill(app);
    await photograph(app);
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
