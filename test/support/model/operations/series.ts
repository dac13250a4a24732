import fc from 'fast-check';
import { getItemDetail } from '../../../../src/data/items';
import { deleteMissingKind, saveMissingKind } from '../../../../src/data/missing-kinds';
import { createSeries, deleteSeries, updateSeries } from '../../../../src/data/series';
import { queryRows } from '../../tables';
import {
  anyAmount,
  anyName,
  anySeriesName,
  anyTotalKinds,
  combineInputs,
  pickRow,
} from '../arbitraries';
import { findByName, getSeriesItems, getSeriesKinds } from '../model';
import { findOrAddSeries, removeItem, removeRecord } from '../mutations';

const SERIES_INPUTS = { name: anySeriesName, defaultPrice: anyAmount, totalKinds: anyTotalKinds };
const KIND_INPUTS = { name: anyName, isOnWishlist: fc.boolean() };

function findKindOrItem(model, series, name) {
  return findByName([...getSeriesKinds(model, series), ...getSeriesItems(model, series)], name);
}

export const seriesOperations = {
  createSeries: {
    weight: 4,
    input: combineInputs(SERIES_INPUTS),
    runOnStore: createSeries,
    runOnModel(model, { name, defaultPrice, totalKinds, time }) {
      if (findByName(model.series, name)) return 'seriesNameTaken';
      findOrAddSeries(model, { name, price: defaultPrice, totalKinds, time });
    },
  },

  updateSeries: {
    weight: 6,
    input: combineInputs({ series: pickRow('series'), ...SERIES_INPUTS }),
    runOnStore: (store, { series, ...values }) =>
      updateSeries(store, series, { ...values, coverItemId: null }),
    runOnModel(model, { series, name, defaultPrice, totalKinds }) {
      if ((findByName(model.series, name) ?? series) !== series) return 'seriesNameTaken';
      const price = defaultPrice ?? model.settings.defaultPrice;
      Object.assign(series, { name, price, totalKinds, cover: null });
    },
  },

  setCover: {
    weight: 6,
    input: combineInputs({ item: pickRow('items') }),
    async runOnStore(store, { item }) {
      const { series } = await store.read((db) => getItemDetail(db, item));
      await updateSeries(store, series.id, { ...series, coverItemId: item });
    },
    runOnModel(_model, { item }) {
      item.series.cover = item;
    },
  },

  deleteSeries: {
    weight: 2,
    input: combineInputs({ series: pickRow('series') }),
    runOnStore: (store, { series }) => deleteSeries(store, series),
    runOnModel(model, { series }) {
      for (const item of getSeriesItems(model, series)) removeItem(model, item);
      for (const kind of getSeriesKinds(model, series)) removeRecord(model.missing_kinds, kind);
      removeRecord(model.series, series);
    },
  },

  addMissingKind: {
    weight: 10,
    input: combineInputs({ series: pickRow('series'), ...KIND_INPUTS }),
    runOnStore: (store, { series, ...values }) =>
      saveMissingKind(store, null, { seriesId: series, ...values }),
    runOnModel(model, { series, name, isOnWishlist }) {
      if (findKindOrItem(model, series, name)) return 'itemNameTaken';
      model.missing_kinds.push({ series, name, isOnWishlist });
    },
  },

  updateMissingKind: {
    weight: 4,
    input: combineInputs({ kind: pickRow('missing_kinds'), ...KIND_INPUTS }),
    async runOnStore(store, { kind, ...values }) {
      const statement = `select series_id from missing_kinds where id = '${kind}'`;
      const [[seriesId]] = await queryRows(store, statement);
      await saveMissingKind(store, kind, { seriesId, ...values });
    },
    runOnModel(model, { kind, name, isOnWishlist }) {
      if ((findKindOrItem(model, kind.series, name) ?? kind) !== kind) return 'itemNameTaken';
      Object.assign(kind, { name, isOnWishlist });
    },
  },

  deleteMissingKind: {
    weight: 2,
    input: combineInputs({ kind: pickRow('missing_kinds') }),
    runOnStore: (store, { kind }) => deleteMissingKind(store, kind),
    runOnModel: (model, { kind }) => removeRecord(model.missing_kinds, kind),
  },
};
