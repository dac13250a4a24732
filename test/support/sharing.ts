import { readFile } from 'node:fs/promises';
import type { AppDriver } from './app';

/** Presses `buttonName` and returns the file that the share sheet's stand-in downloads. */
export async function captureSharedFile(app: AppDriver, buttonName: string) {
  const pendingDownload = app.page.waitForEvent('download');
  await app.pressButtons(buttonName);
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
