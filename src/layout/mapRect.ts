import type { Rect, Size } from './geometry';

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
