import type { Point } from '../layout/geometry';

/**
 * What the hint hand acts out, as strokes in window coordinates. A stroke of one point is a tap;
 * a longer one is a drag through its points.
 */
export type HintGesture = readonly (readonly Point[])[];

export interface HintSource {
  getGesture(): HintGesture;
  setGestureFactory(factory: () => HintGesture): void;
}

export function createHintSource(): HintSource {
  let gestureFactory: (() => HintGesture) | undefined;
  return {
    getGesture: () => gestureFactory?.() ?? [],
    setGestureFactory(factory) {
      gestureFactory = factory;
    },
  };
}

interface HintPose extends Point {
  /** 1 while the finger is on the screen. */
  pressure: number;
  opacity: number;
}

interface HintTimeline {
  keyframes: (HintPose & { timeMs: number })[];
  durationMs: number;
}

const TRAVEL_DURATION_MS = 450;
const PRESS_DURATION_MS = 220;
const DRAG_DURATION_MS = 1800;

export function computeHintTimeline(gesture: HintGesture): HintTimeline {
  const keyframes: HintTimeline['keyframes'] = [];
  let timeMs = 0;
  const addKeyframe = (
    { x, y }: Point,
    durationMs: number,
    pressure: number,
    opacity = 1,
  ): void => {
    timeMs += durationMs;
    keyframes.push({ x, y, pressure, opacity, timeMs });
  };

  const points = gesture.flat();
  const origin = { x: 0, y: 0 };
  addKeyframe(points.at(0) ?? origin, 0, 0, 0);
  for (const [firstPoint, ...draggedPoints] of gesture) {
    addKeyframe(firstPoint, TRAVEL_DURATION_MS, 0);
    addKeyframe(firstPoint, PRESS_DURATION_MS, 1);
    for (const point of draggedPoints)
      addKeyframe(point, DRAG_DURATION_MS / draggedPoints.length, 1);
    addKeyframe(draggedPoints.at(-1) ?? firstPoint, PRESS_DURATION_MS, 0);
  }
  addKeyframe(points.at(-1) ?? origin, TRAVEL_DURATION_MS, 0, 0);
  return { keyframes, durationMs: timeMs };
}

export function computeHintPose({ keyframes }: HintTimeline, elapsedMs: number): HintPose {
  'worklet';
  const nextIndex = keyframes.findIndex(({ timeMs }) => timeMs > elapsedMs);
  if (nextIndex < 1) return keyframes[0];
  const previous = keyframes[nextIndex - 1];
  const next = keyframes[nextIndex];
  const progress = (elapsedMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  const interpolate = (name: keyof HintPose): number =>
    previous[name] + (next[name] - previous[name]) * progress;
  return {
    x: interpolate('x'),
    y: interpolate('y'),
    pressure: interpolate('pressure'),
    opacity: interpolate('opacity'),
  };
}
