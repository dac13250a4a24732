import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { SqlConnection, SqlValue } from '../services';

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  // A recreated Android activity opens the database again in the same process. A shared native
  // connection would be destroyed when the first JavaScript handle is garbage-collected.
  const database = await openDatabaseAsync(databaseName, {
    useNewConnection: Platform.OS === 'android',
  });
  // The previous connection locks the file while it closes.
  await database.execAsync('pragma busy_timeout = 5000');
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
