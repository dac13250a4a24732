import { expect } from 'vitest';
import type { Store } from '../../../../src/data/store';
import { listStoredFiles, queryRows } from '../../store';

/** Expects exactly one photo file and one thumbnail for each path that a row refers to. */
export async function expectFilesMatchRows(store: Store) {
  const rows = await queryRows(
    store,
    `select photo_path from items
    union select photo_path from pulls where photo_path is not null
    union select photo_path from item_photos
    union select photo_path from draft_photos
    union select background_ref from shelves where background_kind = 'photo'`,
  );
  const expectedPaths = rows.flatMap(([path]) => [path, path.replace('photos/', 'thumbnails/')]);
  expect(listStoredFiles(store)).toEqual(expectedPaths.sort());
  expect(await queryRows(store, 'select * from sweep_candidates')).toEqual([]);
}

async function expectEqualRows(store: Store, statement: string, expectedStatement: string) {
  expect(await queryRows(store, statement)).toEqual(await queryRows(store, expectedStatement));
}

export async function expectTotalsMatchRows(store: Store) {
  await expectEqualRows(
    store,
    'select id, owned_kinds, pull_count, spend from series order by id',
    `select series.id, count(distinct items.id), count(pulls.id), total(amount) from series
    left join items on series_id = series.id left join pulls on item_id = items.id
    group by series.id order by series.id`,
  );
  await expectEqualRows(
    store,
    'select series_id, period_key, pull_count, new_count, spend from monthly_totals order by 1, 2',
    `select series_id, strftime('%Y-%m', date), count(*), sum(ordinal = 1), sum(amount)
    from items join (
      select *, row_number() over (partition by item_id order by date, created_at, id) as ordinal
      from pulls
    ) on item_id = items.id
    group by 1, 2 order by 1, 2`,
  );
  expect(await queryRows(store, 'select * from stale_series')).toEqual([]);
}
