import type { Random } from '../../../src/random';

const FNV_OFFSET_BASIS = 2166136261;
const FNV_PRIME = 16777619;

/** Returns a mulberry32 generator seeded with the FNV-1a hash of `seed`. */
export function createRandom(seed: string): Random {
  let state = FNV_OFFSET_BASIS;
  for (let index = 0; index < seed.length; index++) {
    state = Math.imul(state ^ seed.charCodeAt(index), FNV_PRIME);
  }
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), 1 | state);
    value = (value + Math.imul(value ^ (value >>> 7), 61 | value)) ^ value;
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  };
}
