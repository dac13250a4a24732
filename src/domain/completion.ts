import { AppError } from './errors';
import { MAX_TOTAL_KINDS } from './limits';
import { toNameKey } from './names';

export interface KindCounts {
  ownedKinds: number;
  totalKinds: number | null;
}

/** Rounds down, so that only a complete series reads 100. Null without `totalKinds`. */
export function getCompletionPercent({ ownedKinds, totalKinds }: KindCounts): number | null {
  if (totalKinds === null) return null;
  return Math.min(100, Math.floor((ownedKinds * 100) / totalKinds));
}

export function isComplete(counts: KindCounts): boolean {
  return getCompletionPercent(counts) === 100;
}

/** Also accepts the form printed on machines, such as 全5種. Returns null for empty input. */
export function parseTotalKinds(input: string): number | null {
  const text = toNameKey(input);
  if (text === '') return null;
  const digits = /^全? ?(\d+) ?(種類?|kinds?)?$/.exec(text)?.[1];
  const totalKinds = Number(digits ?? 0);
  if (totalKinds < 1 || totalKinds > MAX_TOTAL_KINDS) {
    throw new AppError('totalKindsInvalid', { parameters: { maxKinds: MAX_TOTAL_KINDS } });
  }
  return totalKinds;
}
