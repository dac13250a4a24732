import { writeSync } from 'node:fs';
import { openStore } from '../../src/data/store';
import { createLabelServices } from '../support/label-images';
import { runOnStore, sampleCommand } from '../support/model/commands';

const STDOUT_DESCRIPTOR = 1;

/** Runs commands until the process is killed, and writes one byte to stdout after each. */
async function runCommands(directory: string, firstCommandIndex: number) {
  const store = await openStore(createLabelServices(directory));
  await store.sweep();
  for (let commandIndex = firstCommandIndex; ; commandIndex += 1) {
    await runOnStore(store, sampleCommand(commandIndex), commandIndex);
    writeSync(STDOUT_DESCRIPTOR, '.');
  }
}

void runCommands(process.argv[2], Number(process.argv[3]));
