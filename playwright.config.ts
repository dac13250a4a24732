import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getChromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.TEST_PORT ?? 8090);

export default defineConfig({
  testDir: 'test/screens',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: `npx sirv dev/dist --quiet --etag --port ${port}`, port },
});
