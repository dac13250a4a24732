import { sql } from 'drizzle-orm';

/** True when the `pulls` row in the enclosing query is its item's earliest pull. */
export const isNewPull = sql`pulls.id = (
  select earliest.id from pulls as earliest where earliest.item_id = pulls.item_id
  order by earliest.date, earliest.created_at, earliest.id limit 1
)`.mapWith(Boolean);
