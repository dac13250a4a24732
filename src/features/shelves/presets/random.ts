const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export type RandomSource = (min: number, max: number) => number;

/** A seeded Lehmer generator, so that a texture is identical in every rendering. */
export function createRandomSource(seed: number): RandomSource {
  // Squaring decorrelates the sequences of neighbouring seeds.
  let state = ((Math.round(seed) + MULTIPLIER) ** 2 * MULTIPLIER) % MODULUS;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
