import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './script/chromium';

const port = Number(process.env.PORT ?? 4173);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  workers: Number(process.env.WORKERS ?? Math.max(2, Math.min(6, availableParallelism() - 1))),
  forbidOnly: true,
  // A test that needs its second try is listed as flaky. Treat that as a bug to find.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    // The offline tests turn it on. Elsewhere it would only copy the model for each test.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
    },
  },
  webServer: {
    command: `script/serve ${process.env.WEB_BUILD ?? 'dist'}`,
    url: baseURL,
    env: { PORT: String(port) },
    reuseExistingServer: !!process.env.PORT,
  },
});
