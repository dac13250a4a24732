import fc from 'fast-check';
import { updateItem } from '../../../../src/data/item-edits';
import { listItemPhotoPaths } from '../../../../src/data/item-photos';
import { deleteItem, getItemDetail } from '../../../../src/data/items';
import { saveTracedPhoto } from '../../../../src/data/tracing';
import { markSpare, unmarkSpare } from '../../../../src/data/trades';
import { createLabelSource, getRotatedLabel, runForm } from '../../label-images';
import { anyItemName, anyPhoto, anySeriesName, combineInputs, pickRow } from '../arbitraries';
import {
  countAvailableSpares,
  findByName,
  getItemPhotos,
  getItemPulls,
  getSeriesItems,
} from '../model';
import {
  findOrAddSeries,
  mergeItems,
  removeItem,
  replacePhoto,
  selectPhoto,
  setItemName,
} from '../mutations';

/** An absent key leaves that field of the item unchanged. `newPhoto` overrides `photoIndex`. */
const EDIT_INPUTS = {
  name: anyItemName,
  seriesName: anySeriesName,
  rarity: fc.option(pickRow('rarities')),
  photoIndex: fc.nat(9),
  newPhoto: anyPhoto,
  quarterTurns: fc.nat(3),
};

const anySpare = combineInputs({ item: pickRow('items'), mark: fc.constantFrom('kept', 'traded') });

async function editStoredItem(
  store,
  { item: itemId, photoIndex = 0, newPhoto, target = null, ...edit },
) {
  const item = await store.read((db) => getItemDetail(db, itemId));
  const photoPaths = await store.read((db) => listItemPhotoPaths(db, itemId));
  await runForm(store, async (stageLabel) =>
    updateItem(store, itemId, {
      name: edit.name ?? item.name,
      seriesName: edit.seriesName ?? item.series.name,
      rarityId: edit.rarity === undefined ? item.rarityId : edit.rarity,
      photo: newPhoto ? await stageLabel(newPhoto) : photoPaths[photoIndex % photoPaths.length],
      quarterTurns: edit.quarterTurns ?? 0,
      mergeTargetId: target === itemId ? null : target,
    }),
  );
}

function rotatePhoto(model, item, degrees, time) {
  const rotatedPhoto = getRotatedLabel(item.photo, degrees, time);
  for (const pull of getItemPulls(model, item)) {
    if (pull.photo === item.photo) pull.photo = rotatedPhoto;
  }
  replacePhoto(item, rotatedPhoto);
}

function editModelItem(model, { item, photoIndex = 0, newPhoto, quarterTurns, time, ...edit }) {
  const {
    name = item.name,
    seriesName = item.series.name,
    rarity = item.rarity,
    target = item,
  } = edit;
  const siblings = getSeriesItems(model, findByName(model.series, seriesName));
  const namesake = findByName(siblings, name) ?? item;
  if (target === item && namesake !== item) return 'itemNameTaken';

  item.rarity = rarity;
  const photos = getItemPhotos(model, item);
  if (newPhoto) replacePhoto(item, newPhoto);
  else selectPhoto(model, item, photos[photoIndex % photos.length]);
  if (quarterTurns) rotatePhoto(model, item, quarterTurns * 90, time);

  if (target === item) {
    const series = findOrAddSeries(model, { name: seriesName, price: item.series.price, time });
    setItemName(model, item, series, name);
  } else {
    mergeItems(model, item, target);
  }
}

export const itemOperations = {
  updateItem: {
    weight: 16,
    input: combineInputs({ item: pickRow('items') }, EDIT_INPUTS),
    runOnStore: editStoredItem,
    runOnModel: editModelItem,
  },

  mergeItem: {
    weight: 8,
    input: combineInputs({ item: pickRow('items'), target: pickRow('items') }, EDIT_INPUTS),
    runOnStore: editStoredItem,
    runOnModel: editModelItem,
  },

  saveTracedPhoto: {
    weight: 4,
    input: combineInputs({ item: pickRow('items'), cutout: anyPhoto }),
    runOnStore: async (store, { item, cutout }) =>
      saveTracedPhoto(store, item, await createLabelSource(store, cutout, 'png')),
    runOnModel: (model, { item, cutout }) => selectPhoto(model, item, cutout),
  },

  deleteItem: {
    weight: 4,
    input: combineInputs({ item: pickRow('items') }),
    runOnStore: (store, { item }) => deleteItem(store, item),
    runOnModel: (model, { item }) => removeItem(model, item),
  },

  markSpare: {
    weight: 20,
    input: anySpare,
    runOnStore: (store, { item, mark }) => markSpare(store, item, mark),
    runOnModel(model, { item, mark }) {
      if (countAvailableSpares(model, item) > 0) item.marks[mark] += 1;
    },
  },

  unmarkSpare: {
    weight: 6,
    input: anySpare,
    runOnStore: (store, { item, mark }) => unmarkSpare(store, item, mark),
    runOnModel(_model, { item, mark }) {
      if (item.marks[mark] > 0) item.marks[mark] -= 1;
    },
  },
};
