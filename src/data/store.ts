import type { Services } from '../services';
import { createDatabase, type Database, type Db, type DbOperation } from './database';
import { migrateDatabase } from './migrate';
import { refreshMonthlyTotals } from './monthly-totals';
import { hasSweepCandidates, releaseStagedPhotos, sweepPhotos } from './sweep';

export type StoreServices = Pick<Services, 'openDatabase' | 'files' | 'images' | 'clock'>;

type WriteOperation<Result> = (db: Db, timestamp: string) => Promise<Result>;

/** The open collection: its database and its photo files. */
export interface Store {
  services: StoreServices;
  /** Direct access for bookkeeping that no screen displays. It notifies no listener. */
  database: Database;
  read<Result>(operation: DbOperation<Result>): Promise<Result>;
  /** Commits `operation` atomically and notifies listeners. */
  commit<Result>(operation: WriteOperation<Result>): Promise<Result>;
  /** Runs `commit`, then deletes the photos that `operation` released. */
  write<Result>(operation: WriteOperation<Result>): Promise<Result>;
  /** Calls `listener` after each commit. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Never rejects: a photo that cannot be deleted stays a candidate for the next sweep. */
  sweep(): Promise<void>;
}

export async function openStore(services: StoreServices): Promise<Store> {
  const database = createDatabase(await services.openDatabase());
  try {
    await migrateDatabase(database);
    // Only an interrupted process leaves candidates. Its clean-up must not touch a damaged database.
    if (await database.run(hasSweepCandidates)) {
      await database.verifyIntegrity();
      await database.run(releaseStagedPhotos);
    }
  } catch (error) {
    await database.close();
    throw error;
  }

  const listeners = new Set<() => void>();
  const sweep = (): Promise<void> => sweepPhotos(database, services.files).catch(() => undefined);

  async function commit<Result>(operation: WriteOperation<Result>): Promise<Result> {
    const result = await database.runInTransaction(async (db) => {
      const value = await operation(db, services.clock.getCurrentTime().toISOString());
      await refreshMonthlyTotals(db);
      return value;
    });
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    services,
    database,
    sweep,
    read: database.run,
    commit,
    async write(operation) {
      const result = await commit(operation);
      await sweep();
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
