import { type BrowserContextOptions, chromium } from '@playwright/test';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { AppDriver } from './app-driver';
import { getChromiumLaunchOptions } from './chromium';

const ACTION_TIMEOUT_MS = 120_000;

/** Serves dev/dist and runs `task` in a phone-sized Chromium whose storage is empty and on disk. */
export async function runWithProductionApp<Result>(
  task: (app: AppDriver) => Promise<Result>,
  options: BrowserContextOptions = {},
): Promise<Result> {
  const server = createServer(sirv('dev/dist', { maxAge: 3600 })).listen(0, 'localhost');
  await once(server, 'listening');
  const profileDirectory = mkdtempSync(join(tmpdir(), 'gacha-profile-'));
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getChromiumLaunchOptions(),
    baseURL: `http://localhost:${(server.address() as AddressInfo).port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    ...options,
  });
  try {
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    return await task(new AppDriver(await context.newPage()));
  } finally {
    await context.close();
    server.close();
    rmSync(profileDirectory, { recursive: true });
  }
}
