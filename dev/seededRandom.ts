import type { RandomSource } from '../src/utils/random';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator. `seed` must be a positive integer. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
