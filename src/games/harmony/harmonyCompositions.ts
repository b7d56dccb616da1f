import type { Point, Rect, Size } from '../../layout/geometry';
import type { Note } from '../../music/notes';

interface Perch {
  /** The centre of the touch area. */
  target: Point;
  /** Where the feet grip the painted branch, below `target`. */
  feetY: number;
  /** Composition units per unit of the owl's drawing. */
  owlScale: number;
  /** The centre of the note's name. */
  label: Point;
}

/** A branch and its owls. The layout scales it uniformly, and never below 1 pt per unit. */
export interface Composition {
  /** What must stay inside the safe area. */
  bounds: Rect;
  /** Shares out the room that `bounds` leaves, as in `fitRectInside`. */
  anchor: Point;
  /** The `viewBox` of the branch's drawing, divided by 3. */
  branch: Rect;
  targetSize: Size;
  perches: Record<Note, Perch>;
}

export const LANDSCAPE_COMPOSITION: Composition = {
  bounds: { x: -70, y: -200, width: 667, height: 280 },
  anchor: { x: 0.5, y: 0.6 },
  branch: { x: -64, y: -136, width: 714, height: 220 },
  targetSize: { width: 66, height: 124 },
  perches: {
    C4: { target: { x: 0, y: -64 }, feetY: 0, owlScale: 0.38, label: { x: 2, y: -160 } },
    D4: { target: { x: 94, y: -62 }, feetY: -2, owlScale: 0.35, label: { x: 96, y: -154 } },
    E4: { target: { x: 182, y: -64 }, feetY: -8, owlScale: 0.33, label: { x: 180, y: -148 } },
    F4: { target: { x: 266, y: -72 }, feetY: -18, owlScale: 0.315, label: { x: 268, y: -164 } },
    G4: { target: { x: 344, y: -82 }, feetY: -30, owlScale: 0.305, label: { x: 348, y: -162 } },
    A4: { target: { x: 416, y: -94 }, feetY: -44, owlScale: 0.29, label: { x: 414, y: -178 } },
    B4: { target: { x: 489, y: -104 }, feetY: -60, owlScale: 0.26, label: { x: 488, y: -176 } },
    C5: { target: { x: 558, y: -114 }, feetY: -75, owlScale: 0.225, label: { x: 560, y: -178 } },
  },
};

export const PORTRAIT_COMPOSITION: Composition = {
  bounds: { x: -60, y: -464, width: 348, height: 520 },
  anchor: { x: 0.5, y: 0.3 },
  branch: { x: -64, y: -470, width: 384, height: 590 },
  targetSize: { width: 66, height: 64 },
  perches: {
    C4: { target: { x: -4, y: 4 }, feetY: 55, owlScale: 0.28, label: { x: -10, y: -68 } },
    D4: { target: { x: 66, y: -40 }, feetY: 10, owlScale: 0.255, label: { x: 34, y: -102 } },
    E4: { target: { x: 108, y: -104 }, feetY: -57, owlScale: 0.245, label: { x: 62, y: -158 } },
    F4: { target: { x: 144, y: -168 }, feetY: -124, owlScale: 0.24, label: { x: 94, y: -212 } },
    G4: { target: { x: 175, y: -232 }, feetY: -191, owlScale: 0.235, label: { x: 124, y: -264 } },
    A4: { target: { x: 202, y: -296 }, feetY: -258, owlScale: 0.225, label: { x: 150, y: -320 } },
    B4: { target: { x: 226, y: -360 }, feetY: -325, owlScale: 0.205, label: { x: 172, y: -376 } },
    C5: { target: { x: 248, y: -424 }, feetY: -392, owlScale: 0.18, label: { x: 194, y: -430 } },
  },
};
