import { AppError } from '../../src/domain/errors';

// On a reload, the previous page releases the lock a moment after the new page starts.
const LOCK_TIMEOUT_MS = 2000;

let hasLock = false;

/** Only one tab can open expo-sqlite's files. The lock is held until the page closes. */
export async function acquireTabLock(): Promise<void> {
  if (hasLock) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch((cause: unknown) => reject(new AppError('databaseInUse', { cause })));
  });
  hasLock = true;
}
