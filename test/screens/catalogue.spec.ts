import { expect, test } from '../support/app';
import { BAKERY_LEDGER, createLedger } from '../support/ledger';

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

test('whether a toy is owned takes one tap and its name', async ({ app, page }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.getField('Search').click();
  await page.keyboard.type('MELON');
  await expect(app.getButton(/Melon Pan/)).toContainText('×2');
  await expect(app.getButton(/Melon Pan/).locator('img')).toBeVisible();
  await page.keyboard.type(' soda');
  await expect(app.getText('Nothing in your collection matches.')).toBeVisible();
});

test('the series can be sorted and filtered', async ({ app, page }) => {
  await app.loadLedger(
    createLedger([
      { name: 'Bakery', pullCounts: { Toast: 2 } },
      { name: 'Cat Hats', pullCounts: { Chef: 1 } },
    ]),
  );
  const getLeftEdge = async (name) => (await app.getText(name).boundingBox()).x;
  await app.pressButtons('Sort: Recent', 'Name');
  await expect
    .poll(async () => (await getLeftEdge('Bakery')) < (await getLeftEdge('Cat Hats')))
    .toBe(true);
  await app.pressButtons('Has duplicates');
  await expect(page.getByTestId('grid').getByRole('button')).toHaveText([/Bakery/]);
});
