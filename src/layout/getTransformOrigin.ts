import type { Point, Size } from './geometry';

/**
 * Returns the `transformOrigin` at `pivot`, for a view that shows `viewBox`. It is an array, because
 * React Native parses only whole percentages in the string form.
 */
export function getTransformOrigin(
  pivot: Point,
  viewBox: Size & Partial<Point>,
): [string, string, number] {
  const { x = 0, y = 0, width, height } = viewBox;
  return [`${(100 * (pivot.x - x)) / width}%`, `${(100 * (pivot.y - y)) / height}%`, 0];
}
