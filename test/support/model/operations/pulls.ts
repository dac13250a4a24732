import { deletePull, movePull, updatePull } from '../../../../src/data/pulls';
import {
  anyAmount,
  anyDate,
  anyItemName,
  anyNote,
  anySeriesName,
  combineInputs,
  pickRow,
} from '../arbitraries';
import { getItemPhotos, getItemPulls } from '../model';
import {
  changePull,
  clampMarks,
  findOrAddItem,
  findOrAddSeries,
  mergeItems,
  removeDuplicatePull,
  removeItem,
  replacePhoto,
} from '../mutations';

export const pullOperations = {
  updatePull: {
    weight: 10,
    input: combineInputs({
      pull: pickRow('pulls'),
      date: anyDate,
      amount: anyAmount,
      note: anyNote,
    }),
    runOnStore: (store, { pull, ...values }) => updatePull(store, pull, values),
    runOnModel(_model, { pull, date, amount, note }) {
      changePull(pull, { date, note, amount: amount ?? pull.item.series.price });
    },
  },

  movePull: {
    weight: 12,
    input: combineInputs(
      { pull: pickRow('pulls'), seriesName: anySeriesName, name: anyItemName },
      { selectedItem: pickRow('items') },
    ),
    runOnStore: (store, { pull, selectedItem = null, ...target }) =>
      movePull(store, pull, { ...target, itemId: selectedItem }),
    runOnModel(model, { pull, seriesName, name, selectedItem, time }) {
      const source = pull.item;
      const price = pull.amount === 0 ? null : pull.amount;
      const series = findOrAddSeries(model, { name: seriesName, price, time });
      const photo = pull.photo ?? source.photo;
      const target = findOrAddItem(model, series, { selectedItem, name, photo });
      if (target === source) return;
      if (getItemPulls(model, source).length === 1) {
        mergeItems(model, source, target);
        return;
      }
      changePull(pull, { item: target });
      clampMarks(model, source);
      const [, otherPhoto] = getItemPhotos(model, source);
      if (pull.photo === source.photo && otherPhoto) replacePhoto(source, otherPhoto);
    },
  },

  deletePull: {
    weight: 6,
    input: combineInputs({ pull: pickRow('pulls') }),
    runOnStore: (store, { pull }) => deletePull(store, pull),
    runOnModel(model, { pull }) {
      if (getItemPulls(model, pull.item).length === 1) removeItem(model, pull.item);
      else removeDuplicatePull(model, pull);
    },
  },
};
