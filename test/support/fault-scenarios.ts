import { RowReference } from './model/arbitraries';

// Rows of the fixture.
const BAKERY = new RowReference('series', 0);
const MELON_PAN = new RowReference('items', 0);
const TOAST = new RowReference('items', 1);
const CUTOUT = new RowReference('items', 2);
const FIRST_MELON_PAN_PULL = new RowReference('pulls', 0);
const ONLY_TOAST_PULL = new RowReference('pulls', 1);
const DUPLICATE_PULL = new RowReference('pulls', 2);
const ANOTHER_PULL = new RowReference('pulls', 4);
const RARE = new RowReference('rarities', 1);
const CROISSANT = new RowReference('missing_kinds', 0);
const DESK = new RowReference('shelves', 0);
const PLACEMENT = new RowReference('placements', 0);
const DRAFT = new RowReference('drafts', 0);

const PULL_VALUES = { date: '2026-03-01', amount: 200, note: 'Nakano' };
const BATCH = { ...PULL_VALUES, seriesName: 'Mini Bakery', totalKinds: null };
const ROWS = [
  { name: 'Croissant', photo: 'first' },
  { name: '', photo: 'second' },
];
const SERIES_VALUES = { name: 'Cats', defaultPrice: null, totalKinds: 5 };
const KIND_VALUES = { name: 'Bagel', isOnWishlist: false };
const RARITY_VALUES = { label: 'Gold', color: '#CCAA00' };
const POSE = { x: 1, y: 0, scale: 2, rotation: 1 };

/** Each is a title, an operation name and an input that changes the fixture. */
export const FAULT_SCENARIOS: [string, string, object][] = [
  ['recording a pull', 'recordPulls', { ...BATCH, rows: [{ ...ROWS[0], rarity: RARE }] }],
  [
    'recording cut-outs in a new series',
    'recordPulls',
    { ...BATCH, seriesName: 'Cats', rows: ROWS, original: 'group', draft: DRAFT },
  ],
  ['recording a resumed draft', 'recordDraft', { ...BATCH, draft: DRAFT }],
  ['adding another pull', 'addAnotherPull', { item: TOAST }],
  ['undoing another pull', 'undoAnotherPull', { pull: ANOTHER_PULL }],

  ['editing a pull', 'updatePull', { pull: DUPLICATE_PULL, ...PULL_VALUES }],
  ['moving a pull', 'movePull', { pull: FIRST_MELON_PAN_PULL, seriesName: 'Cats', name: '' }],
  ['moving a last pull', 'movePull', { pull: ONLY_TOAST_PULL, seriesName: 'Cats', name: 'Tama' }],
  ['deleting a pull', 'deletePull', { pull: DUPLICATE_PULL }],
  ['deleting a last pull', 'deletePull', { pull: ONLY_TOAST_PULL }],

  ['renaming and moving an item', 'updateItem', { item: MELON_PAN, name: '', seriesName: 'Cats' }],
  ['selecting a photo', 'updateItem', { item: CUTOUT, photoIndex: 1 }],
  ['rotating a photo', 'updateItem', { item: MELON_PAN, quarterTurns: 1 }],
  ['replacing a photo', 'updateItem', { item: TOAST, newPhoto: 'replacement' }],
  ['tracing a photo', 'saveTracedPhoto', { item: TOAST, cutout: 'traced' }],
  ['merging items', 'mergeItem', { item: CUTOUT, target: MELON_PAN }],
  ['deleting an item', 'deleteItem', { item: MELON_PAN }],
  ['marking a spare', 'markSpare', { item: MELON_PAN, mark: 'kept' }],
  ['unmarking a spare', 'unmarkSpare', { item: MELON_PAN, mark: 'traded' }],

  ['creating a series', 'createSeries', SERIES_VALUES],
  ['editing a series', 'updateSeries', { series: BAKERY, ...SERIES_VALUES }],
  ['setting a cover', 'setCover', { item: TOAST }],
  ['deleting a series', 'deleteSeries', { series: BAKERY }],
  ['adding a missing kind', 'addMissingKind', { series: BAKERY, ...KIND_VALUES }],
  ['editing a missing kind', 'updateMissingKind', { kind: CROISSANT, ...KIND_VALUES }],
  ['deleting a missing kind', 'deleteMissingKind', { kind: CROISSANT }],

  ['creating a shelf', 'createShelf', { name: 'Hall' }],
  ['renaming a shelf', 'renameShelf', { shelf: DESK, name: 'Hall' }],
  ['setting a preset background', 'setPresetBackground', { shelf: DESK, preset: 'night' }],
  ['setting a photo background', 'setPhotoBackground', { shelf: DESK, photo: 'wall' }],
  ['deleting a shelf', 'deleteShelf', { shelf: DESK }],
  ['adding placements', 'addPlacements', { shelf: DESK, items: [TOAST, CUTOUT] }],
  ['moving a placement', 'movePlacement', { placement: PLACEMENT, pose: POSE }],
  ['removing a placement', 'removePlacement', { placement: PLACEMENT }],

  ['creating a draft', 'createDraft', { photos: ['unsaved'], note: '' }],
  ['updating a draft', 'updateDraft', { draft: DRAFT, photo: 'retaken', note: 'Nakano' }],
  ['discarding a draft', 'deleteDraft', { draft: DRAFT }],

  ['changing a setting', 'updateSettings', { changes: { defaultPrice: 100 } }],
  ['adding a rarity', 'addRarity', RARITY_VALUES],
  ['editing a rarity', 'updateRarity', { rarity: RARE, ...RARITY_VALUES }],
  ['reordering rarities', 'moveRarityUp', { rarity: RARE }],
  ['deleting a rarity', 'deleteRarity', { rarity: RARE }],
  ['deleting all data', 'deleteAllData', {}],
];
