import { eq, inArray, sql } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { AppError } from '../domain/errors';
import { MAX_PLACEMENTS_PER_SHELF } from '../domain/limits';
import { clampPose, isSamePlacement, type Placement } from '../domain/placement';
import {
  findFreeSlots,
  getBoards,
  getStandingPose,
  type ShelfBackground,
} from '../domain/shelf-layout';
import { DEFAULT_SHAPE, type ToyShape } from '../domain/toy-shape';
import type { Db } from './database';
import type { Item } from './items';
import { items, placements } from './schema';
import { getShelf, updateShelfRow } from './shelves';
import type { Store } from './store';

export type PlacedItem = Placement & Pick<Item, 'name' | 'unnamedNumber' | 'photoPath'>;

/** Everything that determines a shelf's image. */
export interface ShelfScene {
  background: ShelfBackground;
  placements: PlacedItem[];
}

function assertWithinLimit(placementCount: number): void {
  if (placementCount > MAX_PLACEMENTS_PER_SHELF) {
    throw new AppError('shelfFull', { parameters: { maxPlacements: MAX_PLACEMENTS_PER_SHELF } });
  }
}

/** Lists a shelf's placements from back to front. */
export function listPlacements(db: Db, shelfId: string): Promise<PlacedItem[]> {
  const { id, itemId, x, y, scale, rotation, z } = placements;
  const { name, unnamedNumber, photoPath } = items;
  return db
    .select({ id, itemId, x, y, scale, rotation, z, name, unnamedNumber, photoPath })
    .from(placements)
    .innerJoin(items, eq(items.id, itemId))
    .where(eq(placements.shelfId, shelfId))
    .orderBy(z, id);
}

export async function getShelfScene(db: Db, shelfId: string): Promise<ShelfScene> {
  const { background } = await getShelf(db, shelfId);
  return { background, placements: await listPlacements(db, shelfId) };
}

/**
 * Places each of `itemIds` in a free slot, in front of the existing placements. An item that has no
 * entry in `shapesByItemId` is positioned as a square.
 */
export function addPlacements(
  store: Store,
  shelfId: string,
  itemIds: string[],
  shapesByItemId = new Map<string, ToyShape>(),
): Promise<void> {
  return store.write(async (db, updatedAt) => {
    const { background } = await getShelf(db, shelfId);
    if (itemIds.length === 0) return;
    const existing = await listPlacements(db, shelfId);
    assertWithinLimit(existing.length + itemIds.length);

    const slots = findFreeSlots(getBoards(background), existing, itemIds.length);
    const firstZ = (existing.at(-1)?.z ?? -1) + 1;
    const rows = itemIds.map((itemId, index) => ({
      id: nanoid(),
      shelfId,
      itemId,
      z: firstZ + index,
      ...getStandingPose(slots[index]!, shapesByItemId.get(itemId) ?? DEFAULT_SHAPE),
    }));
    await db.insert(placements).values(rows);
    await updateShelfRow(db, shelfId, { updatedAt });
  });
}

/** Inserts or updates each of `rows` whose item exists. */
async function upsertPlacements(db: Db, shelfId: string, rows: Placement[]): Promise<void> {
  const itemIds = rows.map((row) => row.itemId);
  const itemRows = await db.select({ id: items.id }).from(items).where(inArray(items.id, itemIds));
  const existingItemIds = new Set(itemRows.map((item) => item.id));
  const values = rows
    .filter((row) => existingItemIds.has(row.itemId))
    .map((row) => ({ id: row.id, shelfId, itemId: row.itemId, z: row.z, ...clampPose(row) }));
  if (values.length === 0) return;
  await db
    .insert(placements)
    .values(values)
    .onConflictDoUpdate({
      target: placements.id,
      set: {
        x: sql`excluded.x`,
        y: sql`excluded.y`,
        scale: sql`excluded.scale`,
        rotation: sql`excluded.rotation`,
        z: sql`excluded.z`,
      },
    });
}

/**
 * Makes `snapshot` the shelf's placements, writing only the rows that differ. An outdated snapshot
 * neither restores the placement of a deleted item nor reverts a merge.
 */
export function replacePlacements(
  store: Store,
  shelfId: string,
  snapshot: Placement[],
): Promise<void> {
  return store.write(async (db, updatedAt) => {
    assertWithinLimit(snapshot.length);
    await updateShelfRow(db, shelfId, { updatedAt });
    const storedById = new Map((await listPlacements(db, shelfId)).map((row) => [row.id, row]));

    const retainedIds = new Set(snapshot.map((row) => row.id));
    const removedIds = [...storedById.keys()].filter((id) => !retainedIds.has(id));
    await db.delete(placements).where(inArray(placements.id, removedIds));

    const changedRows = snapshot
      .filter((row) => !isSamePlacement(row, storedById.get(row.id)))
      .map((row) => ({ ...row, itemId: storedById.get(row.id)?.itemId ?? row.itemId }));
    await upsertPlacements(db, shelfId, changedRows);
  });
}
