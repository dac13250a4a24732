import { sql } from 'drizzle-orm';
import { AppError } from '../domain/errors';
import type { Database, Db } from './database';
import { insertDefaults } from './defaults';
import bundledMigrations from './migrations/bundle.json';

async function readSchemaVersion(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(sql`pragma user_version`);
  return Number(row?.[0]);
}

/**
 * Configures the connection and applies pending migrations in one transaction with the new version.
 * `migrations[n]` holds the statements that upgrade version n to n + 1.
 */
export async function migrateDatabase(
  database: Database,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  // The version check precedes every write, so that a refused database stays untouched.
  const version = await database.run(readSchemaVersion);
  if (version > migrations.length) throw new AppError('databaseNewer');
  await database.run((db) => db.run(sql`pragma journal_mode = wal`));
  // In KiB. The default of 2 MB is smaller than the indexes that a search reads at 50,000 pulls.
  await database.run((db) => db.run(sql`pragma cache_size = -16000`));

  if (version < migrations.length) {
    await database.verifyIntegrity();
    // With foreign keys on, a migration that rebuilds a table would cascade its DROP TABLE.
    await database.run((db) => db.run(sql`pragma foreign_keys = off`));
    await database.runInTransaction(async (db) => {
      for (const statement of migrations.slice(version).flat()) await db.run(sql.raw(statement));
      if (version === 0) await insertDefaults(db);
      const violations = await db.values(sql`pragma foreign_key_check`);
      if (violations.length > 0) {
        throw new Error(
          `Migration from version ${version} violates ${violations.length} foreign keys`,
        );
      }
      await db.run(sql.raw(`pragma user_version = ${migrations.length}`));
    });
  }
  await database.run((db) => db.run(sql`pragma foreign_keys = on`));
}
