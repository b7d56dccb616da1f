import type { Point, Rect } from './geometry';

/** Alignment inside an area, from 0 (left or top) to 1 (right or bottom). */
export const ANCHORS = {
  topLeft: { x: 0, y: 0 },
  top: { x: 0.5, y: 0 },
  centre: { x: 0.5, y: 0.5 },
  bottomLeft: { x: 0, y: 1 },
  bottom: { x: 0.5, y: 1 },
  bottomRight: { x: 1, y: 1 },
} satisfies Record<string, Point>;

function alignRect(area: Rect, width: number, aspectRatio: number, anchor: Point): Rect {
  const height = width / aspectRatio;
  return {
    x: area.x + (area.width - width) * anchor.x,
    y: area.y + (area.height - height) * anchor.y,
    width,
    height,
  };
}

/** Returns the largest rectangle of `aspectRatio` inside `area`. */
export function fitRectInside(
  area: Rect,
  aspectRatio: number,
  anchor: Point = ANCHORS.centre,
): Rect {
  return alignRect(area, Math.min(area.width, area.height * aspectRatio), aspectRatio, anchor);
}

/** Returns the smallest rectangle of `aspectRatio` that covers `area`. */
export function fitRectOver(area: Rect, aspectRatio: number, anchor: Point = ANCHORS.centre): Rect {
  return alignRect(area, Math.max(area.width, area.height * aspectRatio), aspectRatio, anchor);
}
