import type { Rect } from '../../src/layout/geometry';
import type { RgbaImage } from './renderer/surface';

const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
/** Transparent pixels kept around the paint, so that a scaled or rotated edge stays smooth. */
const TRIM_MARGIN = 2;
/** Pixels shared by neighbouring slices, so that layout rounding opens no gap between them. */
const SLICE_OVERLAP = 2;

/** Returns the painted bounds of `image`, or undefined when every pixel is transparent. */
export function findPaintedBounds({ width, height, pixels }: RgbaImage): Rect | undefined {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[(y * width + x) * CHANNEL_COUNT + ALPHA_OFFSET] === 0) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
    }
  }
  if (right === 0) return undefined;
  const x = Math.max(0, left - TRIM_MARGIN);
  const y = Math.max(0, top - TRIM_MARGIN);
  return {
    x,
    y,
    width: Math.min(width, right + TRIM_MARGIN) - x,
    height: Math.min(height, bottom + TRIM_MARGIN) - y,
  };
}

export function sliceIntoColumns(bounds: Rect, sliceCount: number): Rect[] {
  return Array.from({ length: sliceCount }, (_, index) => {
    const start = Math.round((index * bounds.width) / sliceCount);
    const end = Math.round(((index + 1) * bounds.width) / sliceCount);
    const width = Math.min(bounds.width, end + SLICE_OVERLAP) - start;
    return { ...bounds, x: bounds.x + start, width };
  });
}
