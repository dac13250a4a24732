import fc from 'fast-check';
import { rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { openStore } from '../../../src/data/store';
import { createLabelServices } from '../../support/label-images';
import { expectStoreMatchesModel } from '../../support/model/assertions/collection';
import {
  expectFilesMatchRows,
  expectTotalsMatchRows,
} from '../../support/model/assertions/storage';
import { anyCommand, type Command, runOnModel, runOnStore } from '../../support/model/commands';
import { createModel } from '../../support/model/model';
import { createTemporaryDirectory } from '../../support/store';

const OPERATION_COUNT = Number(process.env.OPERATION_COUNT ?? 300);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const FULL_COMPARISON_INTERVAL = 25;
const TIMEOUT_MS = 60_000 + OPERATION_COUNT * 200;

const anySequence = fc.array(anyCommand, { maxLength: 150, size: 'max' });

/** Returns the outcome of each command that was not skipped. */
async function runSequence(commands: Command[]) {
  const directory = createTemporaryDirectory();
  const store = await openStore(createLabelServices(directory));
  const model = createModel();
  const outcomes = [];
  for (const [index, command] of commands.entries()) {
    const outcome = await runOnStore(store, command, index);
    expect(outcome).toBe(await runOnModel(model, command, index));
    if (outcome === 'skipped') continue;
    outcomes.push(outcome);
    await expectTotalsMatchRows(store);
    await expectFilesMatchRows(store);
    if (outcomes.length % FULL_COMPARISON_INTERVAL === 0)
      await expectStoreMatchesModel(store, model);
  }
  await expectStoreMatchesModel(store, model);
  await store.database.close();
  await rm(directory, { recursive: true });
  return outcomes;
}

test(
  'random operations give the same figures as the model',
  { timeout: TIMEOUT_MS },
  async ({ annotate }) => {
    const outcomes = [];
    const property = fc.asyncProperty(anySequence, async (commands) => {
      outcomes.push(...(await runSequence(commands)));
    });
    for (let seed = FIRST_SEED; outcomes.length < OPERATION_COUNT; seed += 1) {
      await fc.assert(property, { seed, numRuns: 1, unbiased: true });
    }
    const refusalCount = outcomes.filter((outcome) => outcome !== 'completed').length;
    await annotate(`${outcomes.length} operations, of which ${refusalCount} were refused`);
  },
);
