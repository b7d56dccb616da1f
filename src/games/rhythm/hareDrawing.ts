import type { Point, Rect } from '../../layout/geometry';
import type { NoteValue } from '../../music/noteValues';
import { computeLift, type Hop } from './hopRules';

/** Positions in the user units of `scripts/art/drawings/rhythm/*Hare.svg`. */
export const HARE_DRAWING = {
  viewBox: { x: -80, y: -80, width: 720, height: 650 },
  /** The point of the ground under the forepaws, which a lane positions. */
  forepaws: { x: 440, y: 562 },
  neck: { x: 400, y: 300 },
  earBase: { x: 400, y: 182 },
  tailX: 130,
  noseX: 560,
} as const;

export const HARE_SIZE_RATIOS: Record<NoteValue, number> = { half: 1, quarter: 0.83, eighth: 0.68 };

/** The head stays in place from pose to pose, so each pose lowers the whole drawing to the ground. */
interface Posture {
  /** In user units, downwards. */
  offsetY: number;
  /** In degrees, clockwise. */
  bodyAngle: number;
  earAngle: number;
}

const SITTING: Posture = { offsetY: 0, bodyAngle: 0, earAngle: 0 };
const CROUCHING: Posture = { offsetY: 91, bodyAngle: 0, earAngle: -16 };
const TAKE_OFF: Posture = { offsetY: -10, bodyAngle: -14, earAngle: -44 };
const LANDING: Posture = { offsetY: 56, bodyAngle: 8, earAngle: -14 };

const HOP_HEIGHTS: Record<NoteValue, number> = { half: 170, quarter: 115, eighth: 75 };

export function computePosture(noteValue: NoteValue, hop: Hop): Posture {
  'worklet';
  if (hop.pose === 'sit') return SITTING;
  if (hop.pose === 'crouch') return CROUCHING;
  const interpolateField = (name: keyof Posture): number =>
    TAKE_OFF[name] + (LANDING[name] - TAKE_OFF[name]) * hop.flightProgress;
  return {
    offsetY: interpolateField('offsetY') - HOP_HEIGHTS[noteValue] * computeLift(hop),
    bodyAngle: interpolateField('bodyAngle'),
    earAngle: interpolateField('earAngle'),
  };
}

/** Returns the bounds of the drawing with its forepaws at `forepaws`. `scale` is in points per unit. */
export function getHareDrawingBounds(forepaws: Point, scale: number): Rect {
  const { viewBox } = HARE_DRAWING;
  return {
    x: forepaws.x - (HARE_DRAWING.forepaws.x - viewBox.x) * scale,
    y: forepaws.y - (HARE_DRAWING.forepaws.y - viewBox.y) * scale,
    width: viewBox.width * scale,
    height: viewBox.height * scale,
  };
}
