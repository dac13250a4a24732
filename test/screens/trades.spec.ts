import sharp from 'sharp';
import { expect, test } from '../support/app';
import { createLedger } from '../support/ledger';
import { captureSharedFile } from '../support/sharing';

const LEDGER = createLedger([
  { name: 'Pets', pullCounts: { Cat: 2 } },
  { name: 'Mini Bakery', totalKinds: 3, pullCounts: { 'Melon Pan': 4, Toast: 1 } },
]);

function createSpareLedger(spareCount: number, formatName = (index) => `Toy ${index}`) {
  const pullCounts = Array.from({ length: spareCount }, (_, index) => [formatName(index), 2]);
  return createLedger([{ name: 'Toys', pullCounts: Object.fromEntries(pullCounts) }]);
}

test('Duplicates lists the spares of every series', async ({ app }) => {
  await app.loadLedger(LEDGER);
  await app.pressButtons('Duplicates');
  await expect(app.getButton(/\d to trade/)).toContainText([
    '×4Melon Pan3 to trade',
    '×2Cat1 to trade',
  ]);
  await expect(app.getText('Toast')).toBeHidden();
});

test('spares are marked as kept or traded, reversibly', async ({ app }) => {
  await app.loadLedger(LEDGER);
  await app.pressButtons('Duplicates', /Melon Pan/, 'Keep one', 'Mark one as traded');
  await expect(app.getButton(/Melon Pan/)).toContainText('1 to trade, 1 kept, 1 traded');
  await app.pressButtons('Undo one kept', 'Undo one traded');
  await expect(app.getButton(/Melon Pan/)).toContainText('3 to trade');
});

test('a row at the bottom edge scrolls its controls into view', async ({ app, page }) => {
  await app.loadLedger(createSpareLedger(12));
  await app.pressButtons('Duplicates');
  const list = page.getByTestId('grouped-list');
  await expect(app.getButton(/Toy 6/)).toBeVisible();
  await list.click({ position: { x: 150, y: (await list.boundingBox()).height - 20 } });
  await expect(app.getButton('Mark one as traded')).toBeInViewport();
});

test('the text card holds the selected available spares and wishlist kinds', async ({
  app,
  page,
}) => {
  await app.loadLedger(LEDGER);
  await app.pressButtons(/Mini Bakery/, /^Missing/);
  await app.fillFields({ 'Item name': 'Bagel' });
  await app.saveForm();
  await app.pressButtons('Back');
  await app.pressButtons('Duplicates', /Melon Pan/, 'Keep one', 'Make a trade card');
  await page.getByRole('checkbox', { name: 'Melon Pan' }).click();
  await app.pressButtons('Next: wanted kinds');
  await page.getByRole('checkbox', { name: 'Bagel' }).click();
  await app.pressButtons('Next: preview');
  const { bytes } = await captureSharedFile(app, 'Share as text');
  expect(bytes.toString()).toBe(
    'Looking to trade\n\n【Offer】\nMini Bakery\n• Melon Pan (2 spares)\n\n【Want】\nMini Bakery\n• Bagel',
  );
});

test('a selection beyond the limit keeps 30 spares and says so', async ({ app }) => {
  await app.loadLedger(createSpareLedger(31));
  await app.pressButtons('Duplicates', 'Make a trade card', 'Select all');
  await expect(app.getText(/One card holds up to 30 spares/)).toBeVisible();
  await expect(app.getButton('Offer (30)')).toBeVisible();
});

test('Back returns to the previous step and keeps the selection', async ({ app, page }) => {
  await app.loadLedger(LEDGER);
  await app.pressButtons(
    'Duplicates',
    'Make a trade card',
    'Select all',
    'Next: wanted kinds',
    'Back',
  );
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  async function toggleSpares(page, ...names) {
    for (const name of names) await page.getByRole('checkbox', { name }).click();
  }

  async function shareCardImage(app) {
    await app.pressButtons('プレビュー');
    await expect(app.page.getByRole('img', { name: /カードのプレビュー.*【譲】/ })).toBeVisible();
    const { bytes } = await captureSharedFile(app, '画像でシェア');
    return sharp(bytes).metadata();
  }

  test('the image card grows to fit a name of 60 characters', async ({ app, page }) => {
    const names = ['たま', 'みけ', '猫'.repeat(60)];
    await app.loadLedger(createSpareLedger(names.length, (index) => names[index]));
    await app.pressButtons('ダブり一覧', '交換カードを作る');
    await toggleSpares(page, 'たま', 'みけ');
    const shortCard = await shareCardImage(app);
    await app.pressButtons(/^譲（/);
    await toggleSpares(page, 'みけ', '猫');
    const longCard = await shareCardImage(app);
    // Three more lines of at least 36 pixels.
    expect(longCard.height - shortCard.height).toBeGreaterThanOrEqual(3 * 36);
    expect(longCard).toMatchObject({ format: 'png', width: 1600 });
  });
});
