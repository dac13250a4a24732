import { expect, test } from 'vitest';
import { getMonthSpend } from '../../src/data/budget';
import { openTestStore, recordNames } from '../support/store';

test("a month's spend includes its first and last day and no adjacent day", async () => {
  const store = await openTestStore();
  await recordNames(store, ['Toast'], { date: '2024-01-31', amount: 1 });
  await recordNames(store, ['Toast'], { date: '2024-02-01', amount: 20 });
  await recordNames(store, ['Toast'], { date: '2024-02-29', amount: 300 });
  await recordNames(store, ['Toast'], { date: '2024-03-01', amount: 4000 });
  expect(await store.read((db) => getMonthSpend(db, '2024-02-10'))).toBe(320);
});

test('a month without pulls has a spend of 0', async () => {
  const store = await openTestStore();
  expect(await store.read((db) => getMonthSpend(db, '2027-01-08'))).toBe(0);
});
