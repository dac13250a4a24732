import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import { AppError } from '../domain/errors';
import type { SqlConnection } from '../services';

/** The query builder. It is valid only inside the callback that received it. */
export type Db = SqliteRemoteDatabase;

export type DbOperation<Result> = (db: Db) => Promise<Result>;

export interface Page {
  offset: number;
  limit: number;
}

/**
 * One connection behind one queue, so that no statement interleaves with a transaction.
 * Once damage is detected, every operation rejects with `databaseDamaged`.
 */
export interface Database {
  run<Result>(operation: DbOperation<Result>): Promise<Result>;
  runInTransaction<Result>(operation: DbOperation<Result>): Promise<Result>;
  /** Reads the whole file, and rejects with `databaseDamaged` unless it is intact. */
  verifyIntegrity(): Promise<void>;
  close(): Promise<void>;
}

async function isIntact(connection: SqlConnection): Promise<boolean> {
  try {
    const rows = await connection.query('pragma quick_check(1)', []);
    return rows[0]?.[0] === 'ok';
  } catch (error) {
    // A lock is not damage. The message identifies it, because Android garbles the error code.
    if (String(error).includes('database is locked')) throw error;
    return false;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const runExclusively = pLimit(1);
  const db = drizzle(async (sql, parameters) => ({
    rows: await connection.query(sql, parameters),
  }));

  let damageError: AppError | undefined;

  // The integrity check reads the whole file, so here it runs only after a statement has failed.
  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    return runExclusively(async () => {
      if (damageError) throw damageError;
      try {
        return await task();
      } catch (cause) {
        if (cause instanceof AppError || (await isIntact(connection))) throw cause;
        damageError = new AppError('databaseDamaged', { cause });
        throw damageError;
      }
    });
  }

  async function runTransaction<Result>(operation: DbOperation<Result>): Promise<Result> {
    await connection.execute('begin immediate');
    try {
      const result = await operation(db);
      await connection.execute('commit');
      return result;
    } catch (error) {
      // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails. Keep the first error.
      await connection.execute('rollback').catch(() => undefined);
      throw error;
    }
  }

  async function verifyIntegrity(): Promise<void> {
    if (await isIntact(connection)) return;
    damageError = new AppError('databaseDamaged');
    throw damageError;
  }

  return {
    run: (operation) => enqueue(() => operation(db)),
    runInTransaction: (operation) => enqueue(() => runTransaction(operation)),
    verifyIntegrity: () => enqueue(verifyIntegrity),
    close: () => runExclusively(() => connection.close()),
  };
}

export function requireFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new AppError('recordNotFound');
  return row;
}
