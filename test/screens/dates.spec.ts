import { expect, test } from '../support/app';

for (const { timezoneId, time } of [
  { timezoneId: 'Asia/Tokyo', time: '2026-03-01T00:30:00+09:00' },
  { timezoneId: 'America/Los_Angeles', time: '2026-03-01T23:30:00-08:00' },
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a pull keeps its local day through five edits', async ({ app, page }) => {
      await page.clock.setSystemTime(time);
      await app.recordPull({ Series: 'Mini Bakery' });
      await app.pressButtons(/Mini Bakery/, /Unnamed #1/);
      for (let editCount = 0; editCount < 5; editCount += 1) {
        await app.pressButtons(/Mar 1, 2026/);
        await app.saveForm();
      }
      expect(await app.queryRows('select date from pulls')).toEqual([['2026-03-01']]);
    });

    test('the calendar stores the day that was tapped', async ({ app, page }) => {
      await page.clock.setSystemTime(time);
      await app.openRecord();
      await app.fillFields({ Series: 'Mini Bakery' });
      await app.pressButtons('Date: Mar 1, 2026');
      await page.getByTestId('react-native-paper-dates-day-2026-2-10').click();
      await app.saveForm();
      expect(await app.queryRows('select date from pulls')).toEqual([['2026-03-10']]);
    });
  });
}

test('a form opened after midnight offers the new day', async ({ app, page }) => {
  await page.clock.setSystemTime('2026-03-01T23:30:00+09:00');
  await app.recordPull({ Series: 'Mini Bakery' });
  await page.clock.setSystemTime('2026-03-02T00:01:00+09:00');
  await app.openRecord();
  await expect(app.getButton('Date: Mar 2, 2026')).toBeVisible();
});
