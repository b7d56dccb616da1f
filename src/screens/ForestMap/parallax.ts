import type { Rect } from '../../layout/geometry';

/** The part of the content that is mounted: the window, plus a margin on both sides. */
export interface MountedRange {
  offset: number;
  windowWidth: number;
  margin: number;
}

/** Returns the translation of a layer that moves at `speed` times the path's, about the window's centre. */
export function computeLayerShift(offset: number, speed: number, windowWidth: number): number {
  'worklet';
  return windowWidth / 2 - speed * (offset + windowWidth / 2);
}

export function isInRange({ x, width }: Rect, range: MountedRange, speed = 1): boolean {
  const left = x + computeLayerShift(range.offset, speed, range.windowWidth);
  const margin = range.margin * speed;
  return left + width > -margin && left < range.windowWidth + margin;
}
