import type { Random } from '../src/random';

/** Returns a Park–Miller generator of numbers in (0, 1). `seed` must be a positive integer. */
export function createSeededRandom(seed: number): Random {
  let state = seed;
  const drawNumber = (): number => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  // The first values grow with the seed, so they are discarded.
  drawNumber();
  drawNumber();
  return drawNumber;
}
