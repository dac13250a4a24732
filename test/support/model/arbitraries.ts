import fc from 'fast-check';

/** Refers to the record at `index`, modulo the row count, of `tableName` in insertion order. */
export class RowReference {
  constructor(
    readonly tableName: string,
    readonly index: number,
  ) {}
}

export const TODAY = '2026-03-31';
export const DATES = ['2025-12-31', '2026-01-01', '2026-03-01', TODAY];

// The pools are small and hold several spellings of one name, so that names collide often.
export const anySeriesName = fc.constantFrom(
  ...['Mini Bakery', 'ＭＩＮＩ　Ｂａｋｅｒｙ', 'ガチャ', 'ｶﾞﾁｬ'],
  ...['100%', "O'Neil", 'Cats', 'Toast Club', '深海'],
);
export const anyName = fc.constantFrom('Toast', 'TOAST', 'Café', 'CAFÉ', 'a_b', 'ねこ');
export const anyItemName = fc.oneof(
  { arbitrary: anyName, weight: 4 },
  { arbitrary: fc.constant(''), weight: 1 },
);
export const anyDate = fc.constantFrom(...DATES);
export const anyAmount = fc.constantFrom(null, 0, 300, 500, 100_000);
export const anyNote = fc.constantFrom('', 'Akihabara', 'Swapped for a toast');
export const anyTotalKinds = fc.constantFrom(null, 1, 2, 3, 200);
/** The label of a label image. Shrinking would make two photos equal. */
export const anyPhoto = fc.noShrink(fc.noBias(fc.nat())).map((number) => `photo ${number}`);

export function pickRow(tableName: string) {
  return fc.nat(999).map((index) => new RowReference(tableName, index));
}

/** Generates objects that have every `required` key and any of the `optional` ones. */
export function combineInputs(required, optional = {}) {
  return fc.record({ ...required, ...optional }, { requiredKeys: Object.keys(required) });
}
