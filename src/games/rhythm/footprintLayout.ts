import type { Rect } from '../../layout/geometry';
import type { NoteValue } from '../../music/noteValues';
import { getHopCount } from './hopRules';
import type { LaneLayout } from './rhythmLayout';

const ASPECT_RATIO = 7 / 6;
/** Relative to the track's height. A footprint that one row would make narrower takes two rows. */
const MIN_SINGLE_ROW_WIDTH = 0.3;
const MAX_SINGLE_ROW_WIDTHS: Record<NoteValue, number> = {
  half: 0.62,
  quarter: 0.48,
  eighth: 0.38,
};
const MAX_DOUBLE_ROW_WIDTH = 0.36;
const CENTRE_DEPTH = 0.64;
/** The fraction of the distance between two footprints of a row that one may fill. */
const FILL_RATIO = 0.8;

/** Returns one footprint per hop, where the hop lands. */
export function computeFootprints({ noteValue, track, start, runLength }: LaneLayout): Rect[] {
  const hopCount = getHopCount(noteValue);
  const hopLength = runLength / hopCount;
  const rowCount = hopLength * FILL_RATIO < track.height * MIN_SINGLE_ROW_WIDTH ? 2 : 1;
  const maxWidth = rowCount === 1 ? MAX_SINGLE_ROW_WIDTHS[noteValue] : MAX_DOUBLE_ROW_WIDTH;
  const width = Math.min(track.height * maxWidth, hopLength * rowCount * FILL_RATIO);
  const height = width / ASPECT_RATIO;
  const top = track.y + track.height * CENTRE_DEPTH - (rowCount * height) / 2;

  return Array.from({ length: hopCount }, (_, index) => ({
    x: start.x + (index + (rowCount + 1) / 2) * hopLength - width,
    y: top + (index % rowCount) * height,
    width,
    height,
  }));
}
