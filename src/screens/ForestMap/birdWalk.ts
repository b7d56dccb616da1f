import { clamp } from '../../layout/geometry';

export const MAX_WALK_DURATION_MS = 1200;
/** Even a bird that is already at the stop takes a few steps before the game opens. */
export const MIN_WALK_DURATION_MS = 400;
/** Drawing units per millisecond. */
const WALK_SPEED = 0.45;
/** In drawing units: the bird is wholly hidden this far outside the window. */
export const OFF_SCREEN_MARGIN = 90;

/** In drawing units: the bird is cut off when she is this close to an edge of the window. */
const EDGE_MARGIN = 70;

/** The edges of the window, in drawing units. */
export interface VisibleRange {
  left: number;
  right: number;
}

interface Walk {
  startX: number;
  durationMs: number;
  direction: 1 | -1;
}

/** A bird that the child has scrolled far away from enters at the window's edge. */
export function computeWalk(birdX: number, targetX: number, visible: VisibleRange): Walk {
  const startX = clamp(
    birdX,
    Math.min(targetX, visible.left - OFF_SCREEN_MARGIN),
    Math.max(targetX, visible.right + OFF_SCREEN_MARGIN),
  );
  const durationMs = clamp(
    Math.abs(targetX - startX) / WALK_SPEED,
    MIN_WALK_DURATION_MS,
    MAX_WALK_DURATION_MS,
  );
  return { startX, durationMs, direction: targetX < startX ? -1 : 1 };
}

export function isBirdInView(birdX: number, visible: VisibleRange): boolean {
  return birdX >= visible.left + EDGE_MARGIN && birdX <= visible.right - EDGE_MARGIN;
}
