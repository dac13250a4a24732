// Renders the README's strip of screenshots from the sample collection.
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { AppDriver } from './app-driver';
import { runWithProductionApp } from './production-app';

const WIDTH = 390;
const HEIGHT = 780;
const GAP = 20;
const CORNER_MASK = `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="28"/></svg>`;

/** Captures the page once two consecutive captures are equal. */
async function captureSettledPage(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  let previous: Buffer = Buffer.alloc(0);
  async function isSettled(): Promise<boolean> {
    const current = await page.screenshot();
    const isUnchanged = current.equals(previous);
    previous = current;
    return isUnchanged;
  }
  await expect.poll(isSettled, { intervals: [1000], timeout: 30_000 }).toBe(true);
  return sharp(previous)
    .resize(WIDTH)
    .composite([{ input: Buffer.from(CORNER_MASK), blend: 'dest-in' }])
    .toBuffer();
}

async function captureScreens(app: AppDriver): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];
  for (const buttonNames of [
    [],
    [/^Mini Bakery/],
    ['Shelves', /^Favourites/],
    ['Stats', 'All'],
    ['Duplicates', 'Make a trade card', 'Select all', 'Preview'],
  ]) {
    await app.openApp('/?sample');
    await app.pressButtons(...buttonNames);
    screenshots.push(await captureSettledPage(app.page));
  }
  return screenshots;
}

async function generateStrip(): Promise<void> {
  const screenshots = await runWithProductionApp(captureScreens, {
    viewport: { width: WIDTH, height: HEIGHT },
    deviceScaleFactor: 2,
  });
  const width = screenshots.length * (WIDTH + GAP) + GAP;
  await sharp({ create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: '#ECDCC8' } })
    .composite(
      screenshots.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })),
    )
    .toFile('docs/screenshots.png');
}

void generateStrip();
