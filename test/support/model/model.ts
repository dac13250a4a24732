// The collection as plain objects that refer to each other. It stores no total and imports nothing
// from src/. Each array is named after its table and is in insertion order, so that an index
// identifies the same record in the model and in the database.

export function createModel() {
  return {
    settings: { defaultPrice: 300, currencySymbol: '¥', monthlyBudget: null },
    rarities: [
      { label: 'Common', color: '#6B7280', sortOrder: 0 },
      { label: 'Rare', color: '#2563C9', sortOrder: 1 },
      { label: 'Secret', color: '#9333B8', sortOrder: 2 },
    ],
    series: [],
    items: [],
    pulls: [],
    missing_kinds: [],
    shelves: [],
    placements: [],
    drafts: [],
  };
}

export function toKey(name: string) {
  return name.normalize('NFKC').toLowerCase();
}

/** Sorts ascending by the first of `getKeys`' values that differs. Stable. */
export function sortByKeys(records, getKeys) {
  return records.toSorted((a, b) => {
    const [keysA, keysB] = [getKeys(a), getKeys(b)];
    const index = keysA.findIndex((key, keyIndex) => key !== keysB[keyIndex]);
    if (index === -1) return 0;
    return keysA[index] < keysB[index] ? -1 : 1;
  });
}

export function findByName(records, name: string) {
  return records.find((record) => name !== '' && toKey(record.name) === toKey(name));
}

export function sumAmounts(pulls) {
  return pulls.reduce((sum, pull) => sum + pull.amount, 0);
}

export function getSeriesItems(model, series) {
  return model.items.filter((item) => item.series === series);
}

export function getSeriesPulls(model, series) {
  return model.pulls.filter((pull) => pull.item.series === series);
}

export function getSeriesKinds(model, series) {
  return model.missing_kinds.filter((kind) => kind.series === series);
}

export function isSeriesComplete(model, series) {
  return series.totalKinds !== null && getSeriesItems(model, series).length >= series.totalKinds;
}

/** The most recently recorded first. */
export function getRecentSeries(model) {
  return sortByKeys(model.series, (series) => [series.recordedTime, series.id]).reverse();
}

/** The earliest first. */
export function getItemPulls(model, item) {
  const pulls = model.pulls.filter((pull) => pull.item === item);
  return sortByKeys(pulls, (pull) => [pull.date]);
}

export function isNewPull(model, pull) {
  return getItemPulls(model, pull.item)[0] === pull;
}

export function countAvailableSpares(model, item) {
  return getItemPulls(model, item).length - 1 - item.marks.kept - item.marks.traded;
}

export function getItemPhotos(model, item) {
  const pullPhotos = getItemPulls(model, item).flatMap((pull) => pull.photo ?? []);
  return [...new Set([item.photo, ...item.retainedPhotos, ...pullPhotos])];
}

/** From back to front. */
export function getShelfPlacements(model, shelf) {
  const placements = model.placements.filter((placement) => placement.shelf === shelf);
  return sortByKeys(placements, (placement) => [placement.raisedTime]);
}
