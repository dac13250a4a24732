import type { Db } from './database';
import { rarities, settings } from './schema';

export const DEFAULT_RARITIES = [
  { id: 'common', label: 'Common', color: '#6B7280', sortOrder: 0 },
  { id: 'rare', label: 'Rare', color: '#2563C9', sortOrder: 1 },
  { id: 'secret', label: 'Secret', color: '#9333B8', sortOrder: 2 },
] as const;

export async function insertDefaults(db: Db): Promise<void> {
  await db.insert(settings).values({ id: 1, defaultPrice: 300, currencySymbol: '¥' });
  await db.insert(rarities).values([...DEFAULT_RARITIES]);
}
