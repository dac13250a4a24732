import { type SQL, sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import * as limits from '../domain/limits';
import type { PullFormValues } from '../domain/pull-form';

function isBetween(value: AnySQLiteColumn | SQL, min: number, max: number): SQL {
  return sql`${value} between ${sql.raw(`${min} and ${max}`)}`;
}

function isIntegerBetween(column: AnySQLiteColumn, min: number, max: number): SQL {
  return sql`${column} = cast(${column} as integer) and ${isBetween(column, min, max)}`;
}

function hasLength(column: AnySQLiteColumn, min: number, max: number): SQL {
  return isBetween(sql`length(${column})`, min, max);
}

export const series = sqliteTable(
  'series',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    nameKey: text('name_key').notNull().unique(),
    searchKey: text('search_key').notNull(),
    defaultPrice: integer('default_price').notNull(),
    totalKinds: integer('total_kinds'),
    coverItemId: text('cover_item_id').references((): AnySQLiteColumn => items.id, {
      onDelete: 'set null',
    }),
    createdAt: text('created_at').notNull(),
    // Triggers maintain the remaining columns, so that Catalogue can sort by them with an index.
    ownedKinds: integer('owned_kinds').notNull().default(0),
    pullCount: integer('pull_count').notNull().default(0),
    spend: integer('spend').notNull().default(0),
    lastRecordedAt: text('last_recorded_at').notNull(),
    // From 0 to 1, or -1 without a total.
    completionRatio: real('completion_ratio').generatedAlwaysAs(
      sql`coalesce(min(1.0, 1.0 * owned_kinds / total_kinds), -1)`,
    ),
  },
  (table) => [
    index('series_by_cover').on(table.coverItemId),
    index('series_by_recency').on(table.lastRecordedAt, table.id),
    index('series_by_completion').on(table.completionRatio, table.lastRecordedAt, table.id),
    index('series_by_spend').on(table.spend, table.lastRecordedAt, table.id),
    check('series_name', hasLength(table.name, 1, limits.MAX_NAME_LENGTH)),
    check('series_default_price', isIntegerBetween(table.defaultPrice, 0, limits.MAX_AMOUNT)),
    check('series_total_kinds', isIntegerBetween(table.totalKinds, 1, limits.MAX_TOTAL_KINDS)),
  ],
);

export const rarities = sqliteTable(
  'rarities',
  {
    id: text('id').primaryKey(),
    label: text('label').notNull(),
    color: text('color').notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [
    check('rarities_label', hasLength(table.label, 1, limits.MAX_RARITY_LABEL_LENGTH)),
    check('rarities_color', sql`${table.color} glob ${sql.raw(`'#${'[0-9A-Fa-f]'.repeat(6)}'`)}`),
  ],
);

export const items = sqliteTable(
  'items',
  {
    id: text('id').primaryKey(),
    seriesId: text('series_id')
      .notNull()
      .references(() => series.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    // Null for a blank name, so that unnamed items never collide in the unique index.
    nameKey: text('name_key'),
    searchKey: text('search_key').notNull(),
    unnamedNumber: integer('unnamed_number'),
    rarityId: text('rarity_id').references(() => rarities.id, { onDelete: 'set null' }),
    photoPath: text('photo_path').notNull(),
    isCutout: integer('is_cutout', { mode: 'boolean' })
      .notNull()
      .generatedAlwaysAs(sql`photo_path like '%.png'`),
    keptCount: integer('kept_count').notNull().default(0),
    tradedCount: integer('traded_count').notNull().default(0),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('items_by_name').on(table.seriesId, table.nameKey),
    // `searchKey` lets a search reject an item without reading its row.
    index('items_by_creation').on(table.seriesId, table.createdAt, table.searchKey),
    index('items_by_rarity').on(table.rarityId),
    index('items_by_photo').on(table.photoPath),
    check('items_name', hasLength(table.name, 0, limits.MAX_NAME_LENGTH)),
    check('items_unnamed_number', sql`${table.name} <> '' or ${table.unnamedNumber} is not null`),
    check('items_spare_counts', sql`${table.keptCount} >= 0 and ${table.tradedCount} >= 0`),
  ],
);

/** The last `unnamedNumber` issued in each series. A number is never issued twice. */
export const unnamedCounters = sqliteTable('unnamed_counters', {
  seriesId: text('series_id')
    .primaryKey()
    .references(() => series.id, { onDelete: 'cascade' }),
  lastNumber: integer('last_number').notNull(),
});

export const pulls = sqliteTable(
  'pulls',
  {
    id: text('id').primaryKey(),
    itemId: text('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    amount: integer('amount').notNull(),
    photoPath: text('photo_path'),
    note: text('note').notNull().default(''),
    noteSearchKey: text('note_search_key').notNull().default(''),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('pulls_by_item').on(table.itemId, table.date, table.createdAt, table.id),
    index('pulls_by_date').on(table.date, table.createdAt, table.id),
    index('pulls_by_photo').on(table.photoPath),
    index('pulls_by_note')
      .on(table.noteSearchKey, table.itemId)
      .where(sql`note_search_key <> ''`),
    check('pulls_date', sql`${table.date} is date(${table.date}, '+0 days')`),
    check('pulls_amount', isIntegerBetween(table.amount, 0, limits.MAX_AMOUNT)),
    check('pulls_note', hasLength(table.note, 0, limits.MAX_NOTE_LENGTH)),
  ],
);

/** Derived from `pulls` before every commit, for the Year and All periods of Stats. */
export const monthlyTotals = sqliteTable(
  'monthly_totals',
  {
    seriesId: text('series_id')
      .notNull()
      .references(() => series.id, { onDelete: 'cascade' }),
    // The month, as YYYY-MM.
    periodKey: text('period_key').notNull(),
    pullCount: integer('pull_count').notNull(),
    newCount: integer('new_count').notNull(),
    spend: integer('spend').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seriesId, table.periodKey] }),
    index('monthly_totals_by_month').on(
      table.periodKey,
      table.pullCount,
      table.newCount,
      table.spend,
      table.seriesId,
    ),
  ],
);

/** Triggers list here the series whose `monthlyTotals` are out of date. Empty between transactions. */
export const staleSeries = sqliteTable('stale_series', {
  seriesId: text('series_id').primaryKey(),
});

/** An item's former main photos that none of its pulls refers to. */
export const itemPhotos = sqliteTable(
  'item_photos',
  {
    itemId: text('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    photoPath: text('photo_path').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.photoPath] }),
    index('item_photos_by_photo').on(table.photoPath),
  ],
);

/** A kind that the user has named but does not own. A trigger deletes it once an item has its name. */
export const missingKinds = sqliteTable(
  'missing_kinds',
  {
    id: text('id').primaryKey(),
    seriesId: text('series_id')
      .notNull()
      .references(() => series.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    nameKey: text('name_key').notNull(),
    searchKey: text('search_key').notNull(),
    isOnWishlist: integer('is_on_wishlist', { mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('missing_kinds_by_name').on(table.seriesId, table.nameKey),
    check('missing_kinds_name', hasLength(table.name, 1, limits.MAX_NAME_LENGTH)),
  ],
);

export const shelves = sqliteTable(
  'shelves',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    backgroundKind: text('background_kind', { enum: ['preset', 'photo'] }).notNull(),
    backgroundRef: text('background_ref').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('shelves_by_background').on(table.backgroundRef),
    check('shelves_name', hasLength(table.name, 1, limits.MAX_SHELF_NAME_LENGTH)),
    check('shelves_background_kind', sql`${table.backgroundKind} in ('preset', 'photo')`),
  ],
);

export const placements = sqliteTable(
  'placements',
  {
    id: text('id').primaryKey(),
    shelfId: text('shelf_id')
      .notNull()
      .references(() => shelves.id, { onDelete: 'cascade' }),
    itemId: text('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    x: real('x').notNull(),
    y: real('y').notNull(),
    scale: real('scale').notNull(),
    rotation: real('rotation').notNull(),
    z: integer('z').notNull(),
  },
  (table) => [
    index('placements_by_shelf').on(table.shelfId, table.z),
    index('placements_by_item').on(table.itemId),
    check('placements_x', isBetween(table.x, 0, 1)),
    check('placements_y', isBetween(table.y, 0, 1)),
    check(
      'placements_scale',
      isBetween(table.scale, limits.MIN_PLACEMENT_SCALE, limits.MAX_PLACEMENT_SCALE),
    ),
  ],
);

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    defaultPrice: integer('default_price').notNull(),
    currencySymbol: text('currency_symbol').notNull(),
    monthlyBudget: integer('monthly_budget'),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_default_price', isIntegerBetween(table.defaultPrice, 0, limits.MAX_AMOUNT)),
    check('settings_symbol', hasLength(table.currencySymbol, 1, limits.MAX_CURRENCY_SYMBOL_LENGTH)),
    check('settings_budget', isIntegerBetween(table.monthlyBudget, 0, limits.MAX_MONTHLY_BUDGET)),
  ],
);

/** An unsaved Record, Bulk register or Cut-out review form. */
export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  values: text('form_values', { mode: 'json' }).$type<PullFormValues>().notNull(),
});

export const draftPhotos = sqliteTable(
  'draft_photos',
  {
    draftId: text('draft_id')
      .notNull()
      .references(() => drafts.id, { onDelete: 'cascade' }),
    photoKey: text('photo_key').notNull(),
    photoPath: text('photo_path').notNull(),
  },
  (table) => [primaryKey({ columns: [table.draftId, table.photoKey] })],
);

/**
 * The only photos that the sweep may delete. A 'staged' photo belongs to an open form. Triggers
 * mark a photo 'released' whenever a row stops referring to it.
 */
export const sweepCandidates = sqliteTable('sweep_candidates', {
  photoPath: text('photo_path').primaryKey(),
  state: text('state', { enum: ['staged', 'released'] }).notNull(),
});
