import { desc, eq, sql } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { MAX_SHELF_NAME_LENGTH } from '../domain/limits';
import { parseRequiredText } from '../domain/names';
import type { ShelfBackground } from '../domain/shelf-layout';
import { PRESET_KEYS, type PresetKey } from '../domain/shelf-presets';
import { type Db, type Page, requireFirstRow } from './database';
import { shelves } from './schema';
import type { StagedPhoto } from './staging';
import type { Store } from './store';

export interface Shelf {
  id: string;
  name: string;
  background: ShelfBackground;
  placementCount: number;
}

type ShelfRow = Omit<typeof shelves.$inferSelect, 'updatedAt'>;

const DEFAULT_PRESET = PRESET_KEYS[0];

const SHELF_COLUMNS = {
  id: shelves.id,
  name: shelves.name,
  backgroundKind: shelves.backgroundKind,
  backgroundRef: shelves.backgroundRef,
  placementCount: sql<number>`(select count(*) from placements where shelf_id = shelves.id)`,
};

function toShelf(row: ShelfRow & Pick<Shelf, 'placementCount'>): Shelf {
  const { backgroundKind: kind, backgroundRef: ref, ...columns } = row;
  const presetKey = PRESET_KEYS.find((key) => key === ref) ?? DEFAULT_PRESET;
  return { ...columns, background: kind === 'photo' ? { kind, ref } : { kind, ref: presetKey } };
}

export function parseShelfName(input: string): string {
  return parseRequiredText(input, MAX_SHELF_NAME_LENGTH);
}

/** Lists the most recently changed shelf first. */
export async function listShelves(db: Db, page: Page): Promise<Shelf[]> {
  const rows = await db
    .select(SHELF_COLUMNS)
    .from(shelves)
    .orderBy(desc(shelves.updatedAt), desc(sql`shelves.rowid`))
    .limit(page.limit)
    .offset(page.offset);
  return rows.map(toShelf);
}

export async function getShelf(db: Db, shelfId: string): Promise<Shelf> {
  const rows = await db.select(SHELF_COLUMNS).from(shelves).where(eq(shelves.id, shelfId));
  return toShelf(requireFirstRow(rows));
}

/** Throws `recordNotFound` when the shelf does not exist. */
export async function updateShelfRow(
  db: Db,
  shelfId: string,
  changes: Partial<ShelfRow> & { updatedAt: string },
): Promise<void> {
  requireFirstRow(await db.update(shelves).set(changes).where(eq(shelves.id, shelfId)).returning());
}

/** Returns the id of the new shelf. */
export async function createShelf(store: Store, name: string): Promise<string> {
  const id = nanoid();
  await store.write((db, updatedAt) =>
    db.insert(shelves).values({
      id,
      name: parseShelfName(name),
      backgroundKind: 'preset',
      backgroundRef: DEFAULT_PRESET,
      updatedAt,
    }),
  );
  return id;
}

export function renameShelf(store: Store, shelfId: string, name: string): Promise<void> {
  return store.write((db, updatedAt) =>
    updateShelfRow(db, shelfId, { name: parseShelfName(name), updatedAt }),
  );
}

/** The files of a photo background that this replaces are deleted. */
export async function setShelfBackground(
  store: Store,
  shelfId: string,
  background: PresetKey | StagedPhoto,
): Promise<void> {
  const isPreset = typeof background === 'string';
  const backgroundKind = isPreset ? 'preset' : 'photo';
  const backgroundRef = isPreset ? background : await background.resolvePath();
  await store.write((db, updatedAt) =>
    updateShelfRow(db, shelfId, { backgroundKind, backgroundRef, updatedAt }),
  );
}

export async function deleteShelf(store: Store, shelfId: string): Promise<void> {
  await store.write((db) => db.delete(shelves).where(eq(shelves.id, shelfId)));
}
