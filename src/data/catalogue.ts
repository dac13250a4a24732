import { desc, sql } from 'drizzle-orm';
import type { Db, Page } from './database';
import { series } from './schema';
import type { Series } from './series';

export interface CatalogueEntry extends Pick<Series, 'id' | 'name' | 'ownedKinds' | 'totalKinds'> {
  coverPhotoPath: string | null;
}

const coverPhotoPath = sql<string | null>`coalesce(
  (select photo_path from items where items.id = series.cover_item_id),
  (select photo_path from items where items.series_id = series.id
    order by items.created_at desc, items.rowid desc limit 1)
)`;

export function listCatalogue(db: Db, page: Page): Promise<CatalogueEntry[]> {
  return db
    .select({
      id: series.id,
      name: series.name,
      ownedKinds: series.ownedKinds,
      totalKinds: series.totalKinds,
      coverPhotoPath,
    })
    .from(series)
    .orderBy(desc(series.lastRecordedAt), desc(series.id))
    .limit(page.limit)
    .offset(page.offset);
}
