export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function getCentre(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createCentredRect(centre: Point, width: number, height: number = width): Rect {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

/** Returns the rectangle whose bottom edge is centred on `base`. */
export function createStandingRect(base: Point, width: number, aspectRatio = 1): Rect {
  const height = width / aspectRatio;
  return { x: base.x - width / 2, y: base.y - height, width, height };
}

/** Returns the bounds of a view of this size in its own coordinates. */
export function getLocalRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns 0 when `point` is inside `rect`. */
export function getDistanceToRect(point: Point, rect: Rect): number {
  return getDistance(point, {
    x: clamp(point.x, rect.x, rect.x + rect.width),
    y: clamp(point.y, rect.y, rect.y + rect.height),
  });
}

/** Returns the style that positions a view at `rect` inside its parent. */
export function getRectStyle(
  rect: Rect,
): Size & { position: 'absolute'; left: number; top: number } {
  return {
    position: 'absolute',
    left: rect.x,
    top: rect.y,
    width: rect.width,
    height: rect.height,
  };
}
