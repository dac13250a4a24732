import sharp from 'sharp';
import { expect, test } from '../support/app';
import { createLedger } from '../support/ledger';
import { captureSharedFile } from '../support/sharing';

const LEDGER = createLedger([
  { name: 'Pets', pullCounts: { Cat: 2 } },
  { name: 'Mini Bakery', totalKinds: 4, pullCounts: { 'Melon Pan': 4, Toast: 1 } },
]);

function createSpareLedger(spareCount: number, formatName = (index) => `Toy ${index}`) {
  const pullCounts = Array.from({ length: spareCount }, (_, index) => [formatName(index), 2]);
  return createLedger([{ name: 'Toys', pullCounts: Object.fromEntries(pullCounts) }]);
}

test('Duplicates lists the spares of every series', async ({ app }) => {
  await app.loadLedger(LEDGER);
  await app.pressButtons('Duplicates');
  await expect(app.getButton(/\d to trade/)).toContainText([
    'Melon Pan3 to trade×4',
    'Cat1 to trade×2',
  ]);
  await expect(app.getText('Toast')).toBeHidden();
});

test('spares are marked as kept or traded, reversibly', async ({ app }) => {
  await app.loadLedger(LEDGER);
  await app.pressButtons('Duplicates', /Melon Pan/, 'Keep one', 'Mark one as traded');
  await expect(app.getButton(/Melon Pan/)).toContainText('1 to trade, 1 kept, 1 traded×4');
  await app.pressButtons('Undo one kept', 'Undo one traded');
  await expect(app.getButton(/Melon Pan/)).toContainText('3 to trade×4');
});

test('the text card holds the selected available spares and wishlist kinds', async ({
  app,
  page,
}) => {
  await app.loadLedger(LEDGER);
  await app.queryRows(
    `insert into missing_kinds (id, series_id, name, name_key, search_key, is_on_wishlist, created_at)
    values ('kind', 's2', 'Bagel', 'bagel', 'bagel', 1, '2026-06-15T00:00:00Z')`,
  );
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

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  async function shareCardImage(app, ledger) {
    await app.loadLedger(ledger);
    await app.pressButtons('交換カードを作る', 'すべて選択', 'プレビュー');
    await expect(app.page.getByRole('img', { name: /カードのプレビュー.*【譲】/ })).toBeVisible();
    const { bytes } = await captureSharedFile(app, '画像でシェア');
    await app.pressButtons('戻る');
    return sharp(bytes).metadata();
  }

  test('the image card grows to fit names of 60 characters', async ({ app }) => {
    await app.loadLedger(LEDGER);
    await app.pressButtons('ダブり一覧');
    const shortCard = await shareCardImage(app, createSpareLedger(6));
    const longCard = await shareCardImage(
      app,
      createSpareLedger(6, (index) => `${'猫'.repeat(59)}${index}`),
    );
    // Two rows of tiles, each with five more lines of at least 48 pixels.
    expect(longCard.height - shortCard.height).toBeGreaterThanOrEqual(2 * 5 * 48);
    expect(longCard).toMatchObject({ format: 'png', width: 1600 });
  });
});
