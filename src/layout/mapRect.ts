import { fitRectInside } from './fitRect';
import type { Point, Rect, Size } from './geometry';

const UNIT_SIZE: Size = { width: 1, height: 1 };

/** Converts `rect` from the coordinates of a drawing of `sourceSize` to those of the drawing's `bounds`. */
export function mapRect(rect: Rect, bounds: Rect, sourceSize: Size = UNIT_SIZE): Rect {
  const scaleX = bounds.width / sourceSize.width;
  const scaleY = bounds.height / sourceSize.height;
  return {
    x: bounds.x + rect.x * scaleX,
    y: bounds.y + rect.y * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}

/** Converts `point` as `mapRect` converts a rectangle. */
export function mapPoint(point: Point, bounds: Rect, sourceSize: Size = UNIT_SIZE): Point {
  const { x, y } = mapRect({ ...point, width: 0, height: 0 }, bounds, sourceSize);
  return { x, y };
}

/** Converts `rect` from a drawing of `sourceSize` that is scaled uniformly to fit inside `area`. */
export function mapRectInside(rect: Rect, area: Rect, sourceSize: Size): Rect {
  return mapRect(rect, fitRectInside(area, sourceSize.width / sourceSize.height), sourceSize);
}
