import type { Rect } from '../../layout/geometry';
import type { LaneLayout } from './rhythmLayout';

interface SignLayout {
  sign: Rect;
  note: Rect;
  word: Rect;
  wordFontSize: number;
  rosette: Rect;
  /** The ribbons below the rosette's disc. */
  rosetteTailHeight: number;
  countFontSize: number;
}

/** In user units of `scripts/art/drawings/rhythm/sign.svg`. */
const SIGN = { x: 0, y: 0, width: 300, height: 220 };
const BOARD_HEIGHT = 128;
const NOTE = { x: 24, y: 20, width: 66, height: 91 };
const WORD = { x: 84, y: 16, width: 200, height: 100 };
const WORD_FONT_SIZE = 41;
const ROSETTE = { x: -156, y: -8, width: 150, height: 182 };
const ROSETTE_TAIL_HEIGHT = 32;
const COUNT_FONT_SIZE = 60;

/** Keeps the word at 15 pt or more. */
const MIN_SCALE = 15 / WORD_FONT_SIZE;
const SCALE_PER_TRACK_HEIGHT = 0.007;

/** The sign stands on the verge. Where the verge is shallow, the track hides its legs. */
export function computeSignLayout({ track, vergeHeight, signCentreX }: LaneLayout): SignLayout {
  const scale = Math.max(track.height * SCALE_PER_TRACK_HEIGHT, MIN_SCALE);
  const visibleHeight = Math.max(
    Math.min(SIGN.height * scale * 0.9, vergeHeight),
    BOARD_HEIGHT * scale,
  );
  const scaleRect = ({ x, y, width, height }: Rect): Rect => ({
    x: signCentreX + (x - SIGN.width / 2) * scale,
    y: track.y - visibleHeight + y * scale,
    width: width * scale,
    height: height * scale,
  });
  return {
    sign: scaleRect(SIGN),
    note: scaleRect(NOTE),
    word: scaleRect(WORD),
    wordFontSize: WORD_FONT_SIZE * scale,
    rosette: scaleRect(ROSETTE),
    rosetteTailHeight: ROSETTE_TAIL_HEIGHT * scale,
    countFontSize: COUNT_FONT_SIZE * scale,
  };
}
