import { expect } from 'vitest';
import { findDraft } from '../../../../src/data/drafts';
import { listItemPhotoPaths } from '../../../../src/data/item-photos';
import { getItemDetail } from '../../../../src/data/items';
import { listPlacements } from '../../../../src/data/placements';
import { listItemPulls } from '../../../../src/data/pulls';
import { listRarities } from '../../../../src/data/rarities';
import { getSeriesDetail } from '../../../../src/data/series-detail';
import { getSettings } from '../../../../src/data/settings';
import { listShelves } from '../../../../src/data/shelves';
import { isComplete } from '../../../../src/domain/completion';
import { readStoredLabel } from '../../label-images';
import { ALL_ROWS } from '../../tables';
import {
  getItemPhotos,
  getItemPulls,
  getSeriesItems,
  getSeriesKinds,
  getSeriesPulls,
  getShelfPlacements,
  isNewPull,
  isSeriesComplete,
  sortByKeys,
  sumAmounts,
} from '../model';

export async function expectSeries(store, model, series) {
  const items = getSeriesItems(model, series);
  const pulls = getSeriesPulls(model, series);
  const missingKinds = isSeriesComplete(model, series) ? [] : getSeriesKinds(model, series);
  const actual = await store.read((db) => getSeriesDetail(db, series.id));
  expect(actual).toMatchObject({
    name: series.name,
    defaultPrice: series.price,
    totalKinds: series.totalKinds,
    coverItemId: series.cover?.id ?? null,
    ownedKinds: items.length,
    completionRatio: series.totalKinds ? Math.min(1, items.length / series.totalKinds) : -1,
    pullCount: pulls.length,
    spend: sumAmounts(pulls),
    duplicateSpend: sumAmounts(pulls.filter((pull) => !isNewPull(model, pull))),
    items: items.map(({ id }) => ({ id })),
    missingKinds: missingKinds.map(({ name, isOnWishlist }) => ({ name, isOnWishlist })),
  });
  expect(isComplete(actual)).toBe(isSeriesComplete(model, series));
}

export async function expectItem(store, model, item) {
  const pulls = getItemPulls(model, item);
  expect(await store.read((db) => getItemDetail(db, item.id))).toMatchObject({
    name: item.name,
    unnamedNumber: item.unnamedNumber,
    rarity: item.rarity && { label: item.rarity.label },
    keptCount: item.marks.kept,
    tradedCount: item.marks.traded,
    pullCount: pulls.length,
    spend: sumAmounts(pulls),
    placementCount: model.placements.filter((placement) => placement.item === item).length,
  });
  const photoPaths = await store.read((db) => listItemPhotoPaths(db, item.id));
  expect(photoPaths.map((path) => readStoredLabel(store, path))).toEqual(
    getItemPhotos(model, item),
  );
}

export async function expectItemPulls(store, model, item) {
  const rows = await store.read((db) => listItemPulls(db, item.id, ALL_ROWS));
  const actual = rows.map((row) => ({
    ...row,
    photo: row.photoPath && readStoredLabel(store, row.photoPath),
  }));
  const expected = getItemPulls(model, item).map(({ id, date, amount, note, photo }, index) => ({
    id,
    date,
    amount,
    note,
    photo,
    isNew: index === 0,
  }));
  expect(actual).toMatchObject(expected.reverse());
}

export async function expectShelves(store, model) {
  const rows = await store.read((db) => listShelves(db, ALL_ROWS));
  const actual = rows.map(({ background: { kind, ref }, ...row }) => ({
    ...row,
    background: kind === 'photo' ? readStoredLabel(store, ref) : ref,
  }));
  const expected = sortByKeys(model.shelves, (shelf) => [-shelf.time]).map((shelf) => ({
    name: shelf.name,
    background: shelf.photo ?? shelf.preset,
    placementCount: getShelfPlacements(model, shelf).length,
  }));
  expect(actual).toMatchObject(expected);
}

export async function expectPlacements(store, model, shelf) {
  expect(await store.read((db) => listPlacements(db, shelf.id))).toMatchObject(
    getShelfPlacements(model, shelf).map(({ id, item, pose }) => ({
      id,
      itemId: item.id,
      ...pose,
    })),
  );
}

export async function expectSettings(store, model) {
  expect(await store.read(getSettings)).toMatchObject(model.settings);
  const rarities = sortByKeys(model.rarities, (rarity) => [rarity.sortOrder]);
  expect(await store.read(listRarities)).toMatchObject(
    rarities.map(({ label, color }) => ({ label, color })),
  );
}

export async function expectOfferedDraft(store, model) {
  const draft = await store.read(findDraft);
  const actual = draft && {
    id: draft.id,
    note: draft.values.note,
    photos: draft.values.rows.map((row) => readStoredLabel(store, draft.photoPaths[row.photoKey])),
  };
  expect(actual).toEqual(model.drafts[0] ?? null);
}
