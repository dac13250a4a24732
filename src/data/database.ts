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

/** One connection behind one queue, so that no statement interleaves with a transaction. */
export interface Database {
  run<Result>(operation: DbOperation<Result>): Promise<Result>;
  runInTransaction<Result>(operation: DbOperation<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueue = pLimit(1);
  const db = drizzle(async (sql, parameters) => ({
    rows: await connection.query(sql, parameters),
  }));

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

  return {
    run: (operation) => enqueue(async () => operation(db)),
    runInTransaction: (operation) => enqueue(() => runTransaction(operation)),
    close: () => enqueue(() => connection.close()),
  };
}

export function requireFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new AppError('recordNotFound');
  return row;
}
