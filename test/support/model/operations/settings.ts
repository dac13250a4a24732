import fc from 'fast-check';
import { deleteRarity, moveRarityUp, saveRarity } from '../../../../src/data/rarities';
import { deleteAllData } from '../../../../src/data/reset';
import { updateSettings } from '../../../../src/data/settings';
import { combineInputs, pickRow } from '../arbitraries';
import { createModel, sortByKeys, toKey } from '../model';
import { removeRecord } from '../mutations';

const RARITY_INPUTS = {
  label: fc.constantFrom('Rare', 'RARE', 'Glow', 'ラメ'),
  color: fc.constantFrom('#112233', '#AABBCC'),
};

function findRarity(model, label) {
  return model.rarities.find((rarity) => toKey(rarity.label) === toKey(label));
}

export const settingsOperations = {
  updateSettings: {
    weight: 4,
    input: combineInputs({
      changes: combineInputs(
        { defaultPrice: fc.constantFrom(0, 200, 400) },
        { currencySymbol: fc.constantFrom('$', '円'), monthlyBudget: fc.constantFrom(null, 5000) },
      ),
    }),
    runOnStore: (store, { changes }) => updateSettings(store, changes),
    runOnModel(model, { changes }) {
      Object.assign(model.settings, changes);
    },
  },

  addRarity: {
    weight: 3,
    input: combineInputs(RARITY_INPUTS),
    runOnStore: (store, values) => saveRarity(store, null, values),
    runOnModel(model, { label, color, time }) {
      if (findRarity(model, label)) return 'rarityLabelTaken';
      model.rarities.push({ label, color, sortOrder: time });
    },
  },

  updateRarity: {
    weight: 2,
    input: combineInputs({ rarity: pickRow('rarities'), ...RARITY_INPUTS }),
    runOnStore: (store, { rarity, ...values }) => saveRarity(store, rarity, values),
    runOnModel(model, { rarity, label, color }) {
      if ((findRarity(model, label) ?? rarity) !== rarity) return 'rarityLabelTaken';
      Object.assign(rarity, { label, color });
    },
  },

  moveRarityUp: {
    weight: 2,
    input: combineInputs({ rarity: pickRow('rarities') }),
    runOnStore: (store, { rarity }) => moveRarityUp(store, rarity),
    runOnModel(model, { rarity }) {
      const rarities = sortByKeys(model.rarities, ({ sortOrder }) => [sortOrder]);
      const previous = rarities[rarities.indexOf(rarity) - 1];
      if (previous) [previous.sortOrder, rarity.sortOrder] = [rarity.sortOrder, previous.sortOrder];
    },
  },

  deleteRarity: {
    weight: 2,
    input: combineInputs({ rarity: pickRow('rarities') }),
    runOnStore: (store, { rarity }) => deleteRarity(store, rarity),
    runOnModel(model, { rarity }) {
      removeRecord(model.rarities, rarity);
      for (const item of model.items) {
        if (item.rarity === rarity) item.rarity = null;
      }
    },
  },

  deleteAllData: {
    weight: 1,
    input: fc.constant({}),
    runOnStore: deleteAllData,
    runOnModel(model) {
      Object.assign(model, createModel());
    },
  },
};
