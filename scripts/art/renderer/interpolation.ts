export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function lerp(start: number, end: number, fraction: number): number {
  return start * (1 - fraction) + end * fraction;
}

/** Eases from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clampToUnit((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}
