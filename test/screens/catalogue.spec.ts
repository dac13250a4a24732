import { expect, test } from '../support/app';
import { createLedger } from '../support/ledger';

test('a covered Catalogue stays virtualised and keeps its scroll position', async ({
  app,
  page,
}) => {
  const seeds = Array.from({ length: 60 }, (_, index) => ({
    name: `Series ${index}`,
    pullCounts: { Toast: 1 },
  }));
  await app.loadLedger(createLedger(seeds));
  const grid = page.getByTestId('grid').first();
  await expect(async () => {
    await grid.evaluate((element) => (element.scrollTop = element.scrollHeight));
    expect(await app.getText('Series 0').count()).toBe(1);
  }).toPass();

  await app.pressButtons(/Series 0/);
  await expect(app.getButton('Edit series')).toBeVisible();
  expect(await grid.locator('img').count()).toBeLessThan(30);
  await app.pressButtons('Back');
  await expect(app.getText('Series 0')).toBeInViewport();
});
