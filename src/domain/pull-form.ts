import type { Rect } from '../services';
import type { CalendarDate } from './dates';
import { toNameKey } from './names';

/** One photo of the form, which becomes one pull. */
export interface PullRow {
  photoKey: string;
  /** Rows with equal `groupKey` show the same toy and become one item. */
  groupKey: string;
  name: string;
  itemId: string | null;
  /** Undefined leaves the rarity of an existing item unchanged. */
  rarityId?: string | null;
  isIncluded: boolean;
  /** Where a cut-out lies in the original photo. */
  bounds: Rect | null;
}

/** The input of Record, Bulk register and Cut-out review. Drafts store it as JSON. */
export interface PullFormValues {
  mode: 'single' | 'bulk' | 'cutout';
  /** The photo that the rows were cut out of. */
  originalPhotoKey: string | null;
  rows: PullRow[];
  seriesName: string;
  totalKinds: string;
  amount: string;
  date: CalendarDate;
  note: string;
}

/** An unsaved form that survives the process. */
export interface FormDraft {
  id: string;
  values: PullFormValues;
  /** The stored path for each photo key. */
  photoPaths: Record<string, string>;
}

export function createPullRow(photoKey: string, bounds: Rect | null = null): PullRow {
  return { photoKey, groupKey: photoKey, name: '', itemId: null, isIncluded: true, bounds };
}

/** Returns the row that names `row`'s group: the one that the others joined, or else the first. */
export function findGroupLeader(rows: PullRow[], row: PullRow): PullRow {
  const members = rows.filter((other) => other.isIncluded && other.groupKey === row.groupKey);
  return members.find((member) => member.photoKey === row.groupKey) ?? members[0] ?? row;
}

export function listGroupLeaders(rows: PullRow[]): PullRow[] {
  return rows.filter((row) => row.isIncluded && findGroupLeader(rows, row) === row);
}

/** Moves the group of the leader `source` into that of `target`, which inherits what it lacks. */
export function joinGroups(rows: PullRow[], source: PullRow, target: PullRow): PullRow[] {
  const { name, itemId } = isUnnamed(target) ? source : target;
  return rows.map((row) => {
    if (row.photoKey === target.photoKey)
      return { ...row, name, itemId, rarityId: row.rarityId ?? source.rarityId };
    if (row.groupKey !== source.groupKey) return row;
    return { ...row, groupKey: target.groupKey, name: '', itemId: null };
  });
}

function isUnnamed(row: PullRow): boolean {
  return row.itemId === null && toNameKey(row.name) === '';
}

interface OwnedItem {
  id: string;
  nameKey: string | null;
}

/** Returns the item that `target` identifies by `itemId`, or else by `name`. */
export function findOwnedItem<Item extends OwnedItem>(
  items: Item[],
  target: Pick<PullRow, 'itemId' | 'name'>,
): Item | undefined {
  const nameKey = toNameKey(target.name);
  return (
    items.find((item) => item.id === target.itemId) ??
    items.find((item) => item.nameKey === nameKey)
  );
}

/** Returns one row for each item that saving `rows` would create. */
export function listNewKindRows(rows: PullRow[], ownedItems: OwnedItem[]): PullRow[] {
  const newRows = listGroupLeaders(rows).filter((row) => !findOwnedItem(ownedItems, row));
  return [...new Map(newRows.map((row) => [toNameKey(row.name) || row.photoKey, row])).values()];
}
