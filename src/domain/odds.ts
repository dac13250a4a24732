const TARGET_PROBABILITY = 0.9;

/** All figures assume that every kind is equally likely on every pull. */
interface Odds {
  chanceNextIsNew: number;
  /** The mean number of further pulls until the series is complete. */
  expectedPulls: number;
  pullsFor90Percent: number;
}

/** Steps a Markov chain, because the inclusion-exclusion formula loses all precision at 200 kinds. */
function countPullsForTarget(totalKinds: number, missingKinds: number): number {
  // probabilities[n] is the probability that n kinds are still missing.
  const probabilities = new Float64Array(missingKinds + 1);
  probabilities[missingKinds] = 1;
  let pullCount = 0;
  while (probabilities[0]! < TARGET_PROBABILITY) {
    for (let missing = 1; missing <= missingKinds; missing += 1) {
      const transition = (probabilities[missing]! * missing) / totalKinds;
      probabilities[missing]! -= transition;
      probabilities[missing - 1]! += transition;
    }
    pullCount += 1;
  }
  return pullCount;
}

export function calculateOdds(totalKinds: number, ownedKinds: number): Odds {
  const missingKinds = Math.max(0, totalKinds - ownedKinds);
  let expectedPulls = 0;
  for (let missing = 1; missing <= missingKinds; missing += 1)
    expectedPulls += totalKinds / missing;
  return {
    chanceNextIsNew: missingKinds / totalKinds,
    expectedPulls,
    pullsFor90Percent: countPullsForTarget(totalKinds, missingKinds),
  };
}
