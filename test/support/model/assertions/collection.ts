import { expect } from 'vitest';
import { getCollectionTotals } from '../../../../src/data/reset';
import { listIds } from '../../tables';
import { sumAmounts } from '../model';
import * as lists from './lists';
import * as records from './records';
import * as stats from './stats';
import { expectFilesMatchRows, expectTotalsMatchRows } from './storage';

/** Ids are random, so each record of `model` takes the id of the row at its index. */
async function assignIds(store, model) {
  for (const [tableName, rows] of Object.entries(model)) {
    if (tableName === 'settings') continue;
    const ids = await listIds(store, tableName);
    expect(ids.length, `Row count of ${tableName}`).toBe(rows.length);
    for (const [index, id] of ids.entries()) rows[index].id = id;
  }
}

/** Compares every record, figure and photo file of `store` with `model`. */
export async function expectStoreMatchesModel(store, model) {
  await assignIds(store, model);
  await expectFilesMatchRows(store);
  await expectTotalsMatchRows(store);
  expect(await store.read(getCollectionTotals)).toEqual({
    seriesCount: model.series.length,
    itemCount: model.items.length,
    pullCount: model.pulls.length,
    shelfCount: model.shelves.length,
    spend: sumAmounts(model.pulls),
  });

  for (const series of model.series) await records.expectSeries(store, model, series);
  for (const item of model.items) await records.expectItem(store, model, item);
  for (const item of model.items) await records.expectItemPulls(store, model, item);
  for (const shelf of model.shelves) await records.expectPlacements(store, model, shelf);
  await records.expectShelves(store, model);
  await records.expectSettings(store, model);
  await records.expectOfferedDraft(store, model);

  for (const period of stats.PERIODS) await stats.expectStats(store, model, period);
  await stats.expectMonthSpend(store, model);
  await stats.expectJournal(store, model);

  await lists.expectCatalogueEntries(store, model);
  await lists.expectCatalogueSorts(store, model);
  await lists.expectCatalogueFilters(store, model);
  await lists.expectCatalogueSearch(store, model);
  await lists.expectSpares(store, model);
  await lists.expectWishlist(store, model);
}
