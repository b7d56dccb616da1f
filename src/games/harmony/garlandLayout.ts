import {
  clamp,
  createCentredRect,
  getDistance,
  type Point,
  type Rect,
} from '../../layout/geometry';

const STAR_SPACING = 20;
const STAR_SIZE = 27;
const ARC_HEIGHT_RATIO = 0.16;
const MIN_ARC_HEIGHT = 28;
const MAX_ARC_HEIGHT = 32;

/**
 * Returns the stars of an arc between two points, excluding both. The arc bends to the left of
 * the direction from `start` to `end`: towards the sky, when `end` is the higher note.
 */
export function computeGarlandStars(start: Point, end: Point, scale: number): Rect[] {
  const length = getDistance(start, end);
  const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
  const arcHeight = clamp(
    length * ARC_HEIGHT_RATIO,
    MIN_ARC_HEIGHT * scale,
    MAX_ARC_HEIGHT * scale,
  );
  const intervalCount = Math.round((length + arcHeight / 2) / (STAR_SPACING * scale));

  return Array.from({ length: intervalCount - 1 }, (_, index) => {
    const progress = (index + 1) / intervalCount;
    const offset = 4 * progress * (1 - progress) * arcHeight;
    const centre = {
      x: start.x + direction.x * length * progress + direction.y * offset,
      y: start.y + direction.y * length * progress - direction.x * offset,
    };
    return createCentredRect(centre, STAR_SIZE * scale);
  });
}
