import { expect, test } from 'vitest';
import { calculateOdds } from '../../src/domain/odds';
import expectedFigures from '../fixtures/ledger/expected.json';

test.each(expectedFigures.odds)('the odds with $ownedKinds of $totalKinds kinds', (expected) => {
  expect(calculateOdds(expected.totalKinds, expected.ownedKinds)).toEqual({
    chanceNextIsNew: expect.closeTo(expected.chanceNextIsNew, 5),
    expectedPulls: expect.closeTo(expected.expectedPulls, 5),
    pullsFor90Percent: expected.pullsFor90Percent,
  });
});
