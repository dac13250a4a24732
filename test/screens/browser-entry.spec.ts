import { expect, test } from '../support/app';

test('the sample collection has storage of its own', async ({ app }) => {
  await app.openApp('/?sample');
  await expect(app.getText('Cat Hats')).toBeVisible();
  await app.openApp('/');
  await expect(app.getText(/No pulls yet/)).toBeVisible();
});

test('a second tab says that the collection is open elsewhere', async ({ app }) => {
  const secondPage = await app.page.context().newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the app and its seeded rarities are in Japanese', async ({ app }) => {
    await app.pressButtons('設定');
    await expect(app.getText('シークレット')).toBeVisible();
  });
});
