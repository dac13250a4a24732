import fc from 'fast-check';
import { addAnotherPull, recordPulls, undoAnotherPull } from '../../../../src/data/recording';
import { runForm } from '../../label-images';
import {
  anyAmount,
  anyDate,
  anyItemName,
  anyNote,
  anyPhoto,
  anySeriesName,
  anyTotalKinds,
  combineInputs,
  pickRow,
  TODAY,
} from '../arbitraries';
import { getItemPulls } from '../model';
import {
  addPull,
  findOrAddItem,
  findOrAddSeries,
  removeDuplicatePull,
  retainPhoto,
} from '../mutations';

export const BATCH_INPUTS = {
  seriesName: anySeriesName,
  totalKinds: anyTotalKinds,
  date: anyDate,
  amount: anyAmount,
  note: anyNote,
};

const anyRow = combineInputs(
  { name: anyItemName, photo: anyPhoto },
  {
    selectedItem: pickRow('items'),
    rarity: fc.option(pickRow('rarities')),
    groupKey: fc.constant('same toy'),
  },
);

export function addBatch(
  model,
  { seriesName, totalKinds, date, amount, note, rows, original, time },
) {
  const price = amount === 0 ? null : amount;
  const series = findOrAddSeries(model, { name: seriesName, price, totalKinds, time });
  const itemsByGroup = new Map();
  for (const row of rows) {
    const item = itemsByGroup.get(row.groupKey) ?? findOrAddItem(model, series, row);
    if (row.groupKey) itemsByGroup.set(row.groupKey, item);
    if (row.rarity !== undefined) item.rarity = row.rarity;
    if (original) retainPhoto(model, item, original);
    addPull(model, { item, date, amount: amount ?? series.price, note, photo: row.photo, time });
  }
}

export const recordingOperations = {
  recordPulls: {
    weight: 40,
    input: combineInputs(
      { ...BATCH_INPUTS, rows: fc.array(anyRow, { minLength: 1, maxLength: 3 }) },
      { original: anyPhoto },
    ),
    runOnStore: (store, { rows, original, draft: formDraftId, ...batch }) =>
      runForm(store, async (stageLabel) => {
        const originalPhoto = original && (await stageLabel(original));
        const drafts = [];
        for (const {
          name,
          groupKey,
          photo,
          selectedItem: itemId = null,
          rarity: rarityId,
        } of rows) {
          drafts.push({ name, groupKey, itemId, rarityId, photo: await stageLabel(photo) });
        }
        await recordPulls(store, { ...batch, drafts, originalPhoto, formDraftId });
      }),
    runOnModel: addBatch,
  },

  addAnotherPull: {
    weight: 12,
    input: combineInputs({ item: pickRow('items') }),
    runOnStore: (store, { item }) => addAnotherPull(store, item),
    runOnModel(model, { item, time }) {
      addPull(model, { item, date: TODAY, amount: getItemPulls(model, item).at(-1).amount, time });
    },
  },

  undoAnotherPull: {
    weight: 4,
    input: combineInputs({ pull: pickRow('pulls') }),
    runOnStore: (store, { pull }) => undoAnotherPull(store, pull),
    runOnModel(model, { pull }) {
      if (getItemPulls(model, pull.item).length > 1) removeDuplicatePull(model, pull);
    },
  },
};
