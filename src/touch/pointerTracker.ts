import type { Point } from '../layout/geometry';

/** One finger, in the coordinates of the view that it touched. Ids are reused after a release. */
export interface Pointer extends Point {
  id: number;
}

/** Every `onPointerDown` is followed by exactly one `onPointerEnd` for the same id. */
export interface PointerHandlers {
  onPointerDown(pointer: Pointer): void;
  onPointerMove?(pointer: Pointer): void;
  onPointerEnd?(pointer: Pointer, isCancelled: boolean): void;
}

export interface PointerTracker {
  setHandlers(handlers: PointerHandlers): void;
  addPointer(pointer: Pointer): void;
  movePointer(pointer: Pointer): void;
  liftPointer(pointer: Pointer): void;
  cancelPointer(pointer: Pointer): void;
}

/** Turns raw touch events, which can repeat or omit an end, into balanced handler calls. */
export function createPointerTracker(): PointerTracker {
  const activePointers = new Map<number, Pointer>();
  let handlers: PointerHandlers | undefined;

  function endPointer(pointer: Pointer, isCancelled: boolean): void {
    if (activePointers.delete(pointer.id)) handlers?.onPointerEnd?.(pointer, isCancelled);
  }

  return {
    setHandlers(value) {
      handlers = value;
    },
    addPointer(pointer) {
      endPointer(pointer, true);
      activePointers.set(pointer.id, pointer);
      handlers?.onPointerDown(pointer);
    },
    movePointer(pointer) {
      const previous = activePointers.get(pointer.id);
      // A change of pressure alone is also reported as a move.
      if (!previous || (previous.x === pointer.x && previous.y === pointer.y)) return;
      activePointers.set(pointer.id, pointer);
      handlers?.onPointerMove?.(pointer);
    },
    liftPointer: (pointer) => endPointer(pointer, false),
    cancelPointer: (pointer) => endPointer(pointer, true),
  };
}
