import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../../src/data/database';
import { allocateUnnamedNumber } from '../../src/data/items';
import { listRarities } from '../../src/data/rarities';
import { items, placements, pulls, series, shelves } from '../../src/data/schema';
import { toNameColumns, toNoteColumns, toOptionalNameColumns } from '../../src/data/text-columns';

interface LedgerItem {
  id: string;
  seriesId: string;
  name: string;
  /** A rarity label. */
  rarity: string | null;
  createdAt: string;
}

/** A collection as plain data, without photos. */
export interface Ledger {
  series: {
    id: string;
    name: string;
    defaultPrice: number;
    totalKinds: number | null;
    createdAt: string;
  }[];
  items: LedgerItem[];
  pulls: {
    id: string;
    itemId: string;
    date: string;
    amount: number;
    note?: string;
    createdAt: string;
  }[];
  shelves?: (typeof shelves.$inferInsert)[];
  placements?: (typeof placements.$inferInsert)[];
}

// Keeps each statement below SQLite's limit of 32,766 parameters.
const INSERT_BATCH_SIZE = 1000;

async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await db.insert(table).values(rows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
}

export async function insertLedger(
  db: Db,
  ledger: Ledger,
  getPhotoPath: (itemIndex: number) => string,
): Promise<void> {
  const rarityIds = new Map((await listRarities(db)).map((rarity) => [rarity.label, rarity.id]));
  await insertRows(
    db,
    series,
    ledger.series.map((row) => ({
      ...row,
      ...toNameColumns(row.name),
      lastRecordedAt: row.createdAt,
    })),
  );

  const itemRows: (typeof items.$inferInsert)[] = [];
  for (const [index, { rarity, ...row }] of ledger.items.entries()) {
    const nameColumns = toOptionalNameColumns(row.name);
    itemRows.push({
      ...row,
      ...nameColumns,
      unnamedNumber: nameColumns.name === '' ? await allocateUnnamedNumber(db, row.seriesId) : null,
      rarityId: rarityIds.get(rarity ?? '') ?? null,
      photoPath: getPhotoPath(index),
    });
  }
  await insertRows(db, items, itemRows);
  await insertRows(
    db,
    pulls,
    ledger.pulls.map((row) => ({ ...row, ...toNoteColumns(row.note ?? '') })),
  );
  await insertRows(db, shelves, ledger.shelves ?? []);
  await insertRows(db, placements, ledger.placements ?? []);
}
