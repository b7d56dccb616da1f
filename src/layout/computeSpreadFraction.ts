const GOLDEN_RATIO_FRACTION = 0.618;

/** Returns a number in [0, 1). Consecutive values of `index` are far apart and cover it evenly. */
export function computeSpreadFraction(index: number): number {
  return (index * GOLDEN_RATIO_FRACTION) % 1;
}
