import { expect } from 'vitest';
import { listCatalogue } from '../../../../src/data/catalogue';
import { getSpareTotals, listDuplicateItems, listWishlistKinds } from '../../../../src/data/trades';
import { readStoredLabel } from '../../label-images';
import { ALL_ROWS } from '../../tables';
import {
  countAvailableSpares,
  getItemPulls,
  getRecentSeries,
  getSeriesItems,
  getSeriesKinds,
  getSeriesPulls,
  isNewPull,
  isSeriesComplete,
  sortByKeys,
  sumAmounts,
  toKey,
} from '../model';

/** Occurs in a series name, an item name and a note. */
const SEARCH_TEXT = 'toast';

function readCatalogue(store, query) {
  const defaults = { searchText: '', sort: 'recent', filter: null };
  return store.read((db) => listCatalogue(db, { ...defaults, ...query }, ALL_ROWS));
}

function getIds(records) {
  return records.map((record) => record.id);
}

export async function expectCatalogueEntries(store, model) {
  const actual = (await readCatalogue(store, {})).map((entry) => ({
    ...entry,
    cover: entry.coverPhotoPath && readStoredLabel(store, entry.coverPhotoPath),
  }));
  const expected = getRecentSeries(model).map((series) => {
    const items = getSeriesItems(model, series);
    const cover = (series.cover ?? items.at(-1))?.photo ?? null;
    return { name: series.name, ownedKinds: items.length, totalKinds: series.totalKinds, cover };
  });
  expect(actual).toMatchObject(expected);
}

export async function expectCatalogueSorts(store, model) {
  const sortKeys = {
    name: (series) => toKey(series.name),
    spend: (series) => -sumAmounts(getSeriesPulls(model, series)),
    completion: (series) =>
      series.totalKinds === null
        ? Infinity
        : -Math.min(1, getSeriesItems(model, series).length / series.totalKinds),
  };
  for (const [sort, getKey] of Object.entries(sortKeys)) {
    const expected = sortByKeys(getRecentSeries(model), (series) => [getKey(series)]);
    expect(getIds(await readCatalogue(store, { sort })), sort).toEqual(getIds(expected));
  }
}

export async function expectCatalogueFilters(store, model) {
  const predicates = {
    complete: (series) => isSeriesComplete(model, series),
    inProgress: (series) => !isSeriesComplete(model, series),
    hasDuplicates: (series) =>
      getSeriesPulls(model, series).some((pull) => !isNewPull(model, pull)),
  };
  for (const [filter, predicate] of Object.entries(predicates)) {
    const expected = getRecentSeries(model).filter(predicate);
    expect(getIds(await readCatalogue(store, { filter })), filter).toEqual(getIds(expected));
  }
}

export async function expectCatalogueSearch(store, model) {
  const isMatch = (text) => toKey(text).includes(SEARCH_TEXT);
  const hasMatchingNote = (item) => getItemPulls(model, item).some((pull) => isMatch(pull.note));
  const expected = [
    ...model.series.filter((series) => isMatch(series.name)),
    ...model.items.filter((item) => isMatch(item.name) || hasMatchingNote(item)),
  ];
  const actual = await readCatalogue(store, { searchText: SEARCH_TEXT });
  expect(getIds(actual).sort()).toEqual(getIds(expected).sort());
}

export async function expectSpares(store, model) {
  const entries = getRecentSeries(model)
    .flatMap((series) => getSeriesItems(model, series))
    .filter((item) => getItemPulls(model, item).length > 1)
    .map((item) => ({
      id: item.id,
      availableCount: countAvailableSpares(model, item),
      keptCount: item.marks.kept,
      tradedCount: item.marks.traded,
    }));
  const readEntries = (filter) =>
    store.read((db) => listDuplicateItems(db, { filter, searchText: '' }, ALL_ROWS));
  expect(await readEntries('all')).toMatchObject(entries);

  const totals = await store.read(getSpareTotals);
  for (const filter of ['available', 'kept', 'traded']) {
    const field = `${filter}Count`;
    expect(await readEntries(filter)).toMatchObject(entries.filter((entry) => entry[field] > 0));
    expect(totals[field]).toBe(entries.reduce((sum, entry) => sum + entry[field], 0));
  }
}

export async function expectWishlist(store, model) {
  const expected = getRecentSeries(model)
    .filter((series) => !isSeriesComplete(model, series))
    .flatMap((series) => getSeriesKinds(model, series))
    .filter((kind) => kind.isOnWishlist);
  const actual = await store.read((db) => listWishlistKinds(db, '', ALL_ROWS));
  expect(getIds(actual)).toEqual(getIds(expected));
}
