import { expect, test } from '../support/app';
import { BAKERY_LEDGER, createLedger } from '../support/ledger';

test('acceptance 1: a fresh install is empty and asks for no sign-in', async ({ app }) => {
  await expect(app.getText('No pulls yet — tap + to record your first capsule.')).toBeVisible();
  await expect(app.getText(/sign.?in|log.?in/i)).toHaveCount(0);
  await app.pressButtons('Stats');
  await expect(app.getText('No pulls in this period.')).toBeVisible();
});

test('acceptance 2: the first record shows in Catalogue and Stats after a reload', async ({
  app,
}) => {
  await app.recordPull({ Series: 'Mini Bakery', Amount: '300' });
  await app.openApp();
  await expect(app.getButton(/Mini Bakery/)).toContainText('1 kind');
  await app.pressButtons('Stats');
  await app.expectStats({ spend: '¥300', pulls: '1' });
});

test('acceptance 3: two more pulls count as duplicates', async ({ app }) => {
  await app.recordPull({ Series: 'Mini Bakery', Amount: '300' });
  await app.pressButtons(
    /Mini Bakery/,
    /Unnamed #1/,
    'Add another pull',
    'Add another pull',
    'Back',
  );
  await expect(app.getButton(/Unnamed #1/)).toContainText('×3');
  await app.pressButtons('Back', 'Stats');
  await app.expectStats({ spend: '¥900', duplicates: '2' });
});

test('acceptance 4: completion rises to the Complete badge', async ({ app }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.recordPull({ Series: 'Mini Bakery', 'Item name': 'Bagel' });
  await expect(app.getText('New! 3 of 4')).toBeVisible();
  await expect(app.getText('3/4 (75%)')).toBeVisible();
  await expect(app.getText('Complete')).toBeHidden();
  await app.recordPull({ Series: 'Mini Bakery', 'Item name': 'Rusk' });
  await expect(app.getText('Complete')).toBeVisible();
});

test('acceptance 11: a failed write keeps the form and adds no record', async ({ app, page }) => {
  await page.evaluate(() => window.dev.failWrites(true));
  await app.openRecord();
  await app.fillFields({ Series: 'Mini Bakery', 'Item name': 'Toast' });
  await app.pressButtons('Save');
  await expect(
    app.getText("Couldn't save the photo. Free some space and try again."),
  ).toBeVisible();
  await expect(app.getField('Item name')).toHaveValue('Toast');
  expect(await app.queryRows('select * from series')).toEqual([]);

  await page.evaluate(() => window.dev.failWrites(false));
  await app.saveForm();
  expect(await app.queryRows('select name from items')).toEqual([['Toast']]);
});

test('acceptance 12: Discard closes the form and stores nothing', async ({ app }) => {
  await app.openRecord();
  await app.fillFields({ 'Item name': 'Toast' });
  await expect.poll(() => app.listFiles()).toHaveLength(2);
  await app.pressButtons('Close');
  await expect(app.getText('Discard?')).toBeVisible();
  await app.pressDialogButton('Discard');
  await expect(app.getButton('Add pull')).toBeVisible();
  await expect.poll(() => app.listFiles()).toEqual([]);
  expect(await app.queryRows('select * from items')).toEqual([]);
});

test('a duplicate from a recent series takes three taps after the photo', async ({ app }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.openRecord();
  await app.pressButtons('Mini Bakery');
  await app.selectOption('Toast');
  await app.pressButtons('Save');
  await expect(app.getText('Duplicate ×2')).toBeVisible();
});

test('a double tap on Save saves once', async ({ app }) => {
  await app.openRecord();
  await app.fillFields({ Series: 'Mini Bakery' });
  await app.getButton('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.getButton('Save')).toBeHidden();
  expect(await app.queryRows('select count(*) from pulls')).toEqual([[1]]);
});

test('the amount follows the series until one is typed', async ({ app }) => {
  await app.loadLedger(
    createLedger([
      { name: 'Cat Hats', price: 400, pullCounts: { Chef: 1 } },
      { name: 'Deep Sea', price: 500, pullCounts: { Whale: 1 } },
    ]),
  );
  await app.openRecord();
  await app.pressButtons('Cat Hats');
  await expect(app.getField('Amount')).toHaveValue('400');
  await app.fillFields({ Amount: '250' });
  await app.pressButtons('Deep Sea');
  await expect(app.getText('Whale')).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue('250');
});

test('typing key by key keeps the focus and the text', async ({ app, page }) => {
  await app.openRecord();
  await app.getField('Series').pressSequentially('Mini Bakery');
  await app.getField('Amount').click();
  // Focus selects the default amount, so that typing replaces it.
  await expect(app.getField('Amount')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('1200');
  await app.saveForm();
  expect(await app.queryRows('select name, spend from series')).toEqual([['Mini Bakery', 1200]]);
});

test('invalid input gets a message at each field', async ({ app }) => {
  await app.openRecord();
  await app.fillFields({ 'Item name': 'x'.repeat(61), Amount: '3.50' });
  await app.pressButtons('Save');
  await expect(app.getText("This can't be left empty.")).toBeVisible();
  await expect(app.getText('Use 60 characters or fewer.')).toBeVisible();
  await expect(app.getText('Enter a whole amount in digits, such as 300.')).toBeVisible();
});

test('a new series takes its total kinds and its item a rarity', async ({ app }) => {
  await app.openRecord(undefined, 'Photos');
  await app.fillFields({ Series: '<b>{{n}}', 'Total kinds': '5' });
  await app.pressButtons('Rare', 'Save', /<b>{{n}} 1\/5/);
  await expect(app.getButton(/Unnamed #1/)).toContainText('Rare');
});

test('a denied camera is explained, and Photos still works', async ({ app, page }) => {
  await page.evaluate(() => window.dev.denyCamera(true));
  await app.pressButtons('Add pull', 'Camera');
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.pressDialogButton('Cancel');
  await app.openRecord(undefined, 'Photos');
  await expect(app.getField('Series')).toBeVisible();
});

test('with reduced motion, completing a series is celebrated without particles', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openApp();
  await app.openRecord();
  await app.fillFields({ Series: 'Mini Bakery', 'Total kinds': '1' });
  const particles = page.waitForFunction(
    () =>
      document.body.textContent.includes('Full set!') && [
        ...document.querySelectorAll('[data-testid=celebration-particle]'),
      ],
  );
  await app.pressButtons('Save');
  expect(await (await particles).jsonValue()).toEqual([]);
});
