import { computeSpreadFraction } from '../../layout/computeSpreadFraction';
import { clamp, createCentredRect, type Point } from '../../layout/geometry';
import { findNearestTarget } from '../../layout/touchTargets';
import type { Dynamic } from '../../music/dynamics';
import { BUBBLE_LIFETIME_MS, isFloating, type Bubble } from './bubbleRules';
import type { DynamicsLayout } from './dynamicsLayout';

/** The path of one bubble's centre: a cubic Bézier curve, limited to a range of x. */
export interface BubblePath {
  points: [Point, Point, Point, Point];
  minX: number;
  maxX: number;
}

/** A new bubble stays on the toad's lips for this long. */
export const INFLATION_DURATION_MS = 600;

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the centre of a bubble whose left edge touches the toad's mouth. */
export function getInflationCentre(layout: DynamicsLayout, size: Dynamic): Point {
  return { x: layout.mouth.x + layout.bubbleDiameters[size] / 2, y: layout.mouth.y };
}

export function computeBubblePath(layout: DynamicsLayout, { id, size }: Bubble): BubblePath {
  const radius = layout.bubbleDiameters[size] / 2;
  const [first, last] = layout.outerRoutes;
  const fraction = computeSpreadFraction(id);
  return {
    points: [
      getInflationCentre(layout, size),
      interpolatePoint(first.firstControl, last.firstControl, fraction),
      interpolatePoint(first.secondControl, last.secondControl, fraction),
      interpolatePoint({ x: first.exitX, y: -radius }, { x: last.exitX, y: -radius }, fraction),
    ],
    minX: layout.bubbleArea.x + radius,
    maxX: layout.bubbleArea.x + layout.bubbleArea.width - radius,
  };
}

/** The animation and the hit test both take a bubble's position from this function. */
export function computeBubbleCentre({ points, minX, maxX }: BubblePath, ageMs: number): Point {
  'worklet';
  const flightDurationMs = BUBBLE_LIFETIME_MS - INFLATION_DURATION_MS;
  const progress = clamp((ageMs - INFLATION_DURATION_MS) / flightDurationMs, 0, 1);
  // De Casteljau's algorithm.
  const first = interpolatePoint(points[0], points[1], progress);
  const second = interpolatePoint(points[1], points[2], progress);
  const third = interpolatePoint(points[2], points[3], progress);
  const { x, y } = interpolatePoint(
    interpolatePoint(first, second, progress),
    interpolatePoint(second, third, progress),
    progress,
  );
  return { x: clamp(x, minX, maxX), y };
}

export function findTouchedBubble(
  layout: DynamicsLayout,
  bubbles: readonly Bubble[],
  point: Point,
  nowMs: number,
): Bubble | undefined {
  const targets = bubbles
    .filter((bubble) => isFloating(bubble, nowMs))
    .map((bubble) => {
      const path = computeBubblePath(layout, bubble);
      const centre = computeBubbleCentre(path, nowMs - bubble.spawnTimeMs);
      return { bubble, bounds: createCentredRect(centre, layout.bubbleDiameters[bubble.size]) };
    });
  return findNearestTarget(targets, point)?.bubble;
}
