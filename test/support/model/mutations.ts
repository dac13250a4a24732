import { findByName, getItemPhotos, getItemPulls, getSeriesItems, getSeriesKinds } from './model';

// The changes to the model that several operations share.

export function removeRecord(records, record) {
  records.splice(records.indexOf(record), 1);
}

export function findOrAddSeries(model, { name, price, totalKinds = null, time }) {
  if (!findByName(model.series, name)) {
    model.series.push({
      name,
      price: price ?? model.settings.defaultPrice,
      totalKinds,
      cover: null,
      recordedTime: time,
      lastUnnamedNumber: 0,
    });
  }
  return findByName(model.series, name);
}

export function setItemName(model, item, series, name) {
  if (item.series !== series) {
    if (item.series?.cover === item) item.series.cover = null;
    item.unnamedNumber = null;
  }
  if (name === '' && item.unnamedNumber === null) {
    series.lastUnnamedNumber += 1;
    item.unnamedNumber = series.lastUnnamedNumber;
  }
  Object.assign(item, { series, name });
  const filledKind = findByName(getSeriesKinds(model, series), name);
  if (filledKind) removeRecord(model.missing_kinds, filledKind);
}

export function findOrAddItem(model, series, { selectedItem, name, photo }) {
  if (selectedItem?.series === series) return selectedItem;
  const existingItem = findByName(getSeriesItems(model, series), name);
  if (existingItem) return existingItem;
  const item = { photo, retainedPhotos: new Set(), rarity: null, marks: { kept: 0, traded: 0 } };
  setItemName(model, item, series, name);
  model.items.push(item);
  return item;
}

export function removeItem(model, item) {
  removeRecord(model.items, item);
  model.pulls = model.pulls.filter((pull) => pull.item !== item);
  model.placements = model.placements.filter((placement) => placement.item !== item);
  if (item.series.cover === item) item.series.cover = null;
}

/** Adding, editing or moving `pull` makes its series at least as recent as the pull. */
export function changePull(pull, changes) {
  Object.assign(pull, changes);
  const { series } = pull.item;
  series.recordedTime = Math.max(series.recordedTime, pull.time);
  return pull;
}

export function addPull(model, values) {
  model.pulls.push(changePull({ photo: null, note: '' }, values));
}

export function clampMarks(model, item) {
  const spareCount = getItemPulls(model, item).length - 1;
  item.marks.traded = Math.min(item.marks.traded, spareCount);
  item.marks.kept = Math.min(item.marks.kept, spareCount - item.marks.traded);
}

export function removeDuplicatePull(model, pull) {
  removeRecord(model.pulls, pull);
  clampMarks(model, pull.item);
}

export function retainPhoto(model, item, photo) {
  if (!getItemPhotos(model, item).includes(photo)) item.retainedPhotos.add(photo);
}

export function replacePhoto(item, photo) {
  item.photo = photo;
  item.retainedPhotos.delete(photo);
}

export function selectPhoto(model, item, photo) {
  const previousPhoto = item.photo;
  replacePhoto(item, photo);
  retainPhoto(model, item, previousPhoto);
}

export function mergeItems(model, source, target) {
  const photos = getItemPhotos(model, source);
  for (const pull of getItemPulls(model, source)) changePull(pull, { item: target });
  for (const photo of photos) retainPhoto(model, target, photo);
  for (const placement of model.placements) {
    if (placement.item === source) placement.item = target;
  }
  if (target.series.cover === source) target.series.cover = target;
  target.rarity ??= source.rarity;
  target.marks.kept += source.marks.kept;
  target.marks.traded += source.marks.traded;
  removeItem(model, source);
}
