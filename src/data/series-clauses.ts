import { type Column, desc, or, type SQL } from 'drizzle-orm';
import { series } from './schema';
import { containsText } from './text-columns';

/** Matches the index series_by_recency. */
export const RECENT_SERIES_FIRST = [desc(series.lastRecordedAt), desc(series.id)];

/** True when `searchKeyColumn` or the name of the joined series contains `searchText`. */
export function matchNameOrSeries(searchKeyColumn: Column, searchText: string): SQL | undefined {
  return or(containsText(series.searchKey, searchText), containsText(searchKeyColumn, searchText));
}
