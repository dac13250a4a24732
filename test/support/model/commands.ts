import fc from 'fast-check';
import type { Store } from '../../../src/data/store';
import { AppError } from '../../../src/domain/errors';
import { listIds } from '../tables';
import { RowReference, TODAY } from './arbitraries';
import { draftOperations } from './operations/drafts';
import { itemOperations } from './operations/items';
import { pullOperations } from './operations/pulls';
import { recordingOperations } from './operations/recording';
import { seriesOperations } from './operations/series';
import { settingsOperations } from './operations/settings';
import { shelfOperations } from './operations/shelves';

/** One atomic change to the collection, implemented twice. */
interface Operation {
  /** The relative frequency in random sequences. */
  weight: number;
  input: fc.Arbitrary<object>;
  /** Receives each `RowReference` of the input as an id. */
  runOnStore(store: Store, input): Promise<unknown>;
  /** Receives each `RowReference` as a record, and `time`. Returns the error code of a refusal. */
  runOnModel(model, input): string | void;
}

export interface Command {
  name: string;
  input: object;
}

export const OPERATIONS: Record<string, Operation> = {
  ...recordingOperations,
  ...pullOperations,
  ...itemOperations,
  ...seriesOperations,
  ...shelfOperations,
  ...draftOperations,
  ...settingsOperations,
};

export const anyCommand = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { weight, input }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), input }),
  })),
);

/** Returns the command at `commandIndex` of one fixed, infinite random sequence. */
export function sampleCommand(commandIndex: number): Command {
  return fc.sample(anyCommand, { seed: commandIndex, numRuns: 1, unbiased: true })[0];
}

class EmptyTableError extends Error {}

async function resolveReferences(value, listRows) {
  if (value instanceof RowReference) {
    const rows = await listRows(value.tableName);
    if (rows.length === 0) throw new EmptyTableError(`Table ${value.tableName} is empty`);
    return rows[value.index % rows.length];
  }
  if (value === null || typeof value !== 'object') return value;
  const resolved = Array.isArray(value) ? [] : {};
  for (const key of Object.keys(value)) {
    resolved[key] = await resolveReferences(value[key], listRows);
  }
  return resolved;
}

/** Commands are one millisecond apart, from local noon on `TODAY`. */
function getCommandTime(commandIndex: number) {
  return Date.parse(`${TODAY}T12:00:00`) + commandIndex;
}

// Both functions resolve to 'completed', to the error code of a refusal, or to 'skipped' when the
// command refers to an empty table.

export async function runOnStore(store: Store, { name, input }: Command, commandIndex = 0) {
  store.services.clock.getCurrentTime = () => new Date(getCommandTime(commandIndex));
  try {
    const resolved = await resolveReferences(input, (tableName) => listIds(store, tableName));
    await OPERATIONS[name].runOnStore(store, resolved);
    return 'completed';
  } catch (error) {
    if (error instanceof EmptyTableError) return 'skipped';
    if (error instanceof AppError) return error.code;
    throw error;
  }
}

export async function runOnModel(model, { name, input }: Command, commandIndex: number) {
  try {
    const resolved = await resolveReferences(input, (tableName) => model[tableName]);
    const time = getCommandTime(commandIndex);
    return OPERATIONS[name].runOnModel(model, { ...resolved, time }) ?? 'completed';
  } catch (error) {
    if (error instanceof EmptyTableError) return 'skipped';
    throw error;
  }
}
