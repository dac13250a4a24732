import fc from 'fast-check';
import { addPlacements, listPlacements, replacePlacements } from '../../../../src/data/placements';
import {
  createShelf,
  deleteShelf,
  renameShelf,
  setShelfBackground,
} from '../../../../src/data/shelves';
import { bringToFront, setPose } from '../../../../src/domain/placement';
import { PRESET_KEYS } from '../../../../src/domain/shelf-presets';
import { runForm } from '../../label-images';
import { queryRows } from '../../tables';
import { anyName, anyPhoto, combineInputs, pickRow } from '../arbitraries';
import { removeRecord } from '../mutations';

const anyPose = fc.record({
  x: fc.constantFrom(0, 0.25, 1),
  y: fc.constantFrom(0, 0.75, 1),
  scale: fc.constantFrom(0.2, 1, 3),
  rotation: fc.constantFrom(-1.5, 0, 3),
});

/** Saves the result of `editRows` on the placements of the shelf that holds `placementId`. */
async function editPlacements(store, placementId, editRows) {
  const statement = `select shelf_id from placements where id = '${placementId}'`;
  const [[shelfId]] = await queryRows(store, statement);
  const rows = await store.read((db) => listPlacements(db, shelfId));
  await replacePlacements(store, shelfId, editRows(rows));
}

export const shelfOperations = {
  createShelf: {
    weight: 8,
    input: combineInputs({ name: anyName }),
    runOnStore: (store, { name }) => createShelf(store, name),
    runOnModel(model, { name, time }) {
      model.shelves.push({ name, preset: PRESET_KEYS[0], photo: null, time });
    },
  },

  renameShelf: {
    weight: 2,
    input: combineInputs({ shelf: pickRow('shelves'), name: anyName }),
    runOnStore: (store, { shelf, name }) => renameShelf(store, shelf, name),
    runOnModel(_model, { shelf, name, time }) {
      Object.assign(shelf, { name, time });
    },
  },

  setPresetBackground: {
    weight: 2,
    input: combineInputs({ shelf: pickRow('shelves'), preset: fc.constantFrom(...PRESET_KEYS) }),
    runOnStore: (store, { shelf, preset }) => setShelfBackground(store, shelf, preset),
    runOnModel(_model, { shelf, preset, time }) {
      Object.assign(shelf, { preset, photo: null, time });
    },
  },

  setPhotoBackground: {
    weight: 4,
    input: combineInputs({ shelf: pickRow('shelves'), photo: anyPhoto }),
    runOnStore: (store, { shelf, photo }) =>
      runForm(store, async (stageLabel) =>
        setShelfBackground(store, shelf, await stageLabel(photo)),
      ),
    runOnModel(_model, { shelf, photo, time }) {
      Object.assign(shelf, { preset: null, photo, time });
    },
  },

  deleteShelf: {
    weight: 2,
    input: combineInputs({ shelf: pickRow('shelves') }),
    runOnStore: (store, { shelf }) => deleteShelf(store, shelf),
    runOnModel(model, { shelf }) {
      model.placements = model.placements.filter((placement) => placement.shelf !== shelf);
      removeRecord(model.shelves, shelf);
    },
  },

  addPlacements: {
    weight: 10,
    input: combineInputs({
      shelf: pickRow('shelves'),
      items: fc.array(pickRow('items'), { minLength: 1, maxLength: 3 }),
    }),
    runOnStore: (store, { shelf, items }) => addPlacements(store, shelf, items),
    runOnModel(model, { shelf, items, time }) {
      // The model does not predict the automatic layout, so `pose` constrains nothing yet.
      for (const item of items) model.placements.push({ shelf, item, pose: {}, raisedTime: time });
      shelf.time = time;
    },
  },

  movePlacement: {
    weight: 6,
    input: combineInputs({ placement: pickRow('placements'), pose: anyPose }),
    runOnStore: (store, { placement, pose }) =>
      editPlacements(store, placement, (rows) =>
        bringToFront(setPose(rows, placement, pose), placement),
      ),
    runOnModel(_model, { placement, pose, time }) {
      Object.assign(placement, { pose, raisedTime: time });
      placement.shelf.time = time;
    },
  },

  removePlacement: {
    weight: 4,
    input: combineInputs({ placement: pickRow('placements') }),
    runOnStore: (store, { placement }) =>
      editPlacements(store, placement, (rows) => rows.filter((row) => row.id !== placement)),
    runOnModel(model, { placement, time }) {
      removeRecord(model.placements, placement);
      placement.shelf.time = time;
    },
  },
};
