import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { expectStoreMatchesModel } from '../support/model/assertions/collection';
import { runOnModel, sampleCommand } from '../support/model/commands';
import { createModel } from '../support/model/model';
import { copyDirectory, startStore } from '../support/restart';
import { createTemporaryDirectory, queryRows } from '../support/store';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 200);
const TIMEOUT_MS = KILL_COUNT * 60_000;
const MAX_KILL_DELAY_MS = 200;
const WRITER_PATH = 'test/kill/writer-process.ts';

/** Kills a writer `delayMs` after its first command. Returns how many commands it finished. */
async function runWriterUntilKilled(directory: string, firstCommandIndex: number, delayMs: number) {
  const nodeArguments = ['--import', 'tsx', WRITER_PATH, directory, String(firstCommandIndex)];
  const writer = spawn(process.execPath, nodeArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  let finishedCount = 0;
  writer.stdout.on('data', (bytes) => (finishedCount += bytes.length));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return finishedCount;
}

function doesStoreMatchModel(store, model) {
  return expectStoreMatchesModel(store, model).then(
    () => true,
    () => false,
  );
}

test(
  'SIGKILL loses at most the operation in progress',
  { timeout: TIMEOUT_MS },
  async ({ annotate }) => {
    const directory = createTemporaryDirectory();
    const delaysMs = fc.sample(fc.nat(MAX_KILL_DELAY_MS), {
      seed: 1,
      numRuns: KILL_COUNT,
      unbiased: true,
    });
    const model = createModel();
    let commandIndex = 0;
    let committedCount = 0;

    async function advanceModel(commandCount: number) {
      for (
        const endIndex = commandIndex + commandCount;
        commandIndex < endIndex;
        commandIndex += 1
      ) {
        await runOnModel(model, sampleCommand(commandIndex), commandIndex);
      }
    }

    for (const delayMs of delaysMs) {
      await advanceModel(await runWriterUntilKilled(directory, commandIndex, delayMs));
      // Checking a copy leaves the recovery of the original to the next writer.
      const store = await startStore(copyDirectory(directory));
      if (!(await doesStoreMatchModel(store, model))) {
        // The only other valid state is the one after the interrupted command.
        await advanceModel(1);
        await expectStoreMatchesModel(store, model);
        committedCount += 1;
      }
      expect(await queryRows(store, 'pragma integrity_check')).toEqual([['ok']]);
      await store.database.close();
    }
    await annotate(
      `${KILL_COUNT} kills in ${commandIndex} commands, ${committedCount} of them after a commit`,
    );
  },
);
