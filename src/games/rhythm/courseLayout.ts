import { createCentredRect, getDistance, type Point, type Rect } from '../../layout/geometry';
import { mapRect } from '../../layout/mapRect';
import type { LaneLayout } from './rhythmLayout';

export interface CourseLine {
  /** Upright, before the rotation about its centre. */
  bounds: Rect;
  /** In radians, clockwise. */
  angle: number;
}

interface SignLayout {
  board: Rect;
  note: Rect;
  fontSize: number;
}

const LINE_ASPECT_RATIO = 1 / 11;

/** Returns one straight line across the three tracks, `distance` past the hares' starting points. */
export function computeCourseLine(lanes: readonly LaneLayout[], distance: number): CourseLine {
  const [farLane, nearLane] = [lanes[0], lanes[lanes.length - 1]];
  const slope = (nearLane.start.x - farLane.start.x) / (nearLane.start.y - farLane.start.y);
  const getPoint = (y: number): Point => ({
    x: farLane.start.x + distance + (y - farLane.start.y) * slope,
    y,
  });
  const farEnd = getPoint(farLane.track.y);
  const nearEnd = getPoint(nearLane.track.y + nearLane.track.height);
  const length = getDistance(farEnd, nearEnd);
  const width = length * LINE_ASPECT_RATIO;
  const centre = getPoint((farEnd.y + nearEnd.y) / 2);
  return { bounds: createCentredRect(centre, width, length), angle: -Math.atan(slope) };
}

/** In user units of `scripts/art/drawings/rhythm/sign.svg`. */
const BOARD_SIZE = { width: 300, height: 100 };
const NOTE_AREA = { x: 18, y: 8, width: 61, height: 84 };
const FONT_SIZE = 47;

/** Keeps the word at 15 pt or more. */
const MIN_SIGN_SCALE = 0.32;
const SIGN_SCALE_PER_TRACK_HEIGHT = 0.0052;
/** Between the sign and the hare's forepaws. */
const SIGN_MARGIN = { x: 6, y: 3 };

/** The sign lies before the start line and in front of the hare, where no hop passes. */
export function computeSignLayout({ track, start }: LaneLayout): SignLayout {
  const scale = Math.max(track.height * SIGN_SCALE_PER_TRACK_HEIGHT, MIN_SIGN_SCALE);
  const width = BOARD_SIZE.width * scale;
  const board = {
    x: start.x - width - SIGN_MARGIN.x,
    y: start.y + SIGN_MARGIN.y,
    width,
    height: BOARD_SIZE.height * scale,
  };
  return { board, note: mapRect(NOTE_AREA, board, BOARD_SIZE), fontSize: FONT_SIZE * scale };
}
