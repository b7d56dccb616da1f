import type { Pointer } from '../../touch/pointerTracker';

/** A finger that moves sideways by more than this, in points, scrolls instead of tapping. */
export const DRAG_THRESHOLD = 16;
/** The release velocity is measured over this last part of a drag. */
export const VELOCITY_WINDOW_MS = 100;

export interface DragListener {
  onDragStart(): void;
  /** `distance` is the finger's horizontal travel since `onDragStart`. */
  onDrag(distance: number): void;
  /** `velocity` is in points per millisecond. */
  onDragEnd(velocity: number): void;
  /** `pointer` holds the position at which the finger touched down. */
  onTap(pointer: Pointer): void;
}

export interface DragTracker {
  setListener(listener: DragListener): void;
  addPointer(pointer: Pointer): void;
  movePointer(pointer: Pointer, timeMs: number): void;
  endPointer(pointer: Pointer, timeMs: number, isCancelled: boolean): void;
}

interface Sample {
  x: number;
  timeMs: number;
}

interface Touch {
  start: Pointer;
  /** False once any finger has scrolled the content under this one. */
  canTap: boolean;
}

interface Drag {
  pointerId: number;
  startX: number;
  samples: Sample[];
}

function appendSample(samples: Sample[], sample: Sample): Sample[] {
  return [...samples.filter(({ timeMs }) => sample.timeMs - timeMs <= VELOCITY_WINDOW_MS), sample];
}

function computeVelocity(samples: Sample[]): number {
  const first = samples[0];
  const last = samples[samples.length - 1];
  return last.timeMs > first.timeMs ? (last.x - first.x) / (last.timeMs - first.timeMs) : 0;
}

/**
 * Tells taps from horizontal drags, for each finger by itself. The finger that crossed
 * `DRAG_THRESHOLD` last is the one that scrolls, so a resting finger blocks nothing.
 */
export function createDragTracker(initialListener: DragListener): DragTracker {
  let listener = initialListener;
  const undraggedTouches = new Map<number, Touch>();
  let drag: Drag | undefined;

  function startDrag({ id, x }: Pointer): void {
    undraggedTouches.delete(id);
    for (const touch of undraggedTouches.values()) touch.canTap = false;
    drag = { pointerId: id, startX: x, samples: [] };
    listener.onDragStart();
  }

  return {
    setListener(value) {
      listener = value;
    },
    addPointer(pointer) {
      undraggedTouches.set(pointer.id, { start: pointer, canTap: true });
    },
    movePointer({ id, x }, timeMs) {
      const start = undraggedTouches.get(id)?.start;
      if (start && Math.abs(x - start.x) > DRAG_THRESHOLD) startDrag(start);
      if (drag?.pointerId !== id) return;
      drag.samples = appendSample(drag.samples, { x, timeMs });
      listener.onDrag(x - drag.startX);
    },
    endPointer({ id, x }, timeMs, isCancelled) {
      const touch = undraggedTouches.get(id);
      undraggedTouches.delete(id);
      if (touch?.canTap && !isCancelled) listener.onTap(touch.start);
      if (drag?.pointerId !== id) return;
      const velocity = computeVelocity(appendSample(drag.samples, { x, timeMs }));
      drag = undefined;
      listener.onDragEnd(isCancelled ? 0 : velocity);
    },
  };
}
