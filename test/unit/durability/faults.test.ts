import { describe, expect, test } from 'vitest';
import { openStore } from '../../../src/data/store';
import { releaseStagedPhotos } from '../../../src/data/sweep';
import { FAULT_SCENARIOS } from '../../support/fault-scenarios';
import { copyFixture } from '../../support/fixture';
import { createLabelServices } from '../../support/label-images';
import { expectFilesMatchRows } from '../../support/model/assertions/storage';
import { type Command, OPERATIONS, runOnStore } from '../../support/model/commands';
import { copyDirectory, startStore } from '../../support/restart';
import { hashDirectory, readSnapshot } from '../../support/snapshot';
import { interceptSteps } from '../../support/steps';

async function openCollection() {
  const directory = copyFixture();
  let stepListener = null;
  const services = interceptSteps(createLabelServices(directory), (step) => stepListener?.(step));
  const store = await openStore(services);
  await store.sweep();

  /** Returns whether `command` resolved. */
  async function runCommand(command: Command, beforeStep: (step: string) => void) {
    stepListener = beforeStep;
    const outcome = await runOnStore(store, command).catch(() => 'failed');
    stepListener = null;
    return outcome === 'completed';
  }
  return { directory, store, runCommand };
}

/** The step keeps failing, as on a full disk, so that no retry hides the error. */
async function runWithError(collection, command: Command, failingIndex: number) {
  const steps = [];
  const didResolve = await collection.runCommand(command, (step) => {
    steps.push(step);
    if (step === steps[failingIndex]) throw new Error(`Injected failure of ${step}`);
  });
  return { didResolve, failedStep: steps[failingIndex] };
}

async function readSnapshotAfterSweep(store) {
  await store.database.run(releaseStagedPhotos);
  await store.sweep();
  await expectFilesMatchRows(store);
  return readSnapshot(store);
}

/** Fails each step in turn. The last trial's index is past the last step, so nothing fails in it. */
async function runErrorTrials(command: Command) {
  let collection = await openCollection();
  const before = await readSnapshot(collection.store);
  const trials = [];
  for (;;) {
    const { didResolve, failedStep } = await runWithError(collection, command, trials.length);
    const snapshot = await readSnapshotAfterSweep(collection.store);
    if (failedStep === undefined) return { before, after: snapshot, trials };
    trials.push({ didResolve, failedStep, snapshot });
    // After a rejection the same store is reused, as when the user tries again.
    if (didResolve) collection = await openCollection();
  }
}

/** Copies the open collection before each step. Steps with identical files share one restart. */
async function runStopTrials(command: Command) {
  const { directory, store, runCommand } = await openCollection();
  const before = await readSnapshot(store);
  const stopsByContent = new Map();
  await runCommand(command, (nextStep) => {
    const content = JSON.stringify(hashDirectory(directory));
    if (stopsByContent.has(content)) return;
    stopsByContent.set(content, { nextStep, copy: copyDirectory(directory) });
  });

  const trials = [];
  for (const { nextStep, copy } of stopsByContent.values()) {
    const restartedStore = await startStore(copy);
    await expectFilesMatchRows(restartedStore);
    trials.push({ nextStep, snapshot: await readSnapshot(restartedStore) });
  }
  return { before, after: await readSnapshot(store), trials };
}

test('every operation has a scenario', () => {
  const names = FAULT_SCENARIOS.map(([, name]) => name);
  expect(new Set(names)).toEqual(new Set(Object.keys(OPERATIONS)));
});

describe.each(FAULT_SCENARIOS)('%s', (_title, name, input) => {
  test('with an error in any step, it resolves with all changes or rejects with none', async () => {
    const { before, after, trials } = await runErrorTrials({ name, input });
    expect(after).not.toEqual(before);
    for (const { failedStep, didResolve, snapshot } of trials) {
      expect(snapshot, failedStep).toEqual(didResolve ? after : before);
    }
  });

  test('after a sudden stop at any step, a restart finds all changes or none', async () => {
    const { before, after, trials } = await runStopTrials({ name, input });
    expect(after).not.toEqual(before);
    for (const { nextStep, snapshot } of trials) {
      expect([before, after], nextStep).toContainEqual(snapshot);
    }
  });
});
