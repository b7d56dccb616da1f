import type { Rect } from '../../layout/geometry';
import type { NoteValue } from '../../music/noteValues';
import { getHopCount } from './hopMotion';
import type { LaneLayout } from './rhythmLayout';

const FOOTPRINT_ASPECT_RATIO = 7 / 6;
/** Relative to the track's height. */
const FOOTPRINT_WIDTH_RATIOS: Record<NoteValue, number> = {
  half: 0.7,
  quarter: 0.54,
  eighth: 0.44,
};
const FOOTPRINT_DEPTH_RATIO = 0.64;
/** Relative to the preferred width. Footprints that one row would shrink further take two rows. */
const MIN_WIDTH_RATIO = 0.75;
/** Relative to one hop, for footprints in one row and in two. */
const MAX_SINGLE_ROW_WIDTH_RATIO = 0.82;
const MAX_DOUBLE_ROW_WIDTH_RATIO = 1.55;

/** Returns one footprint per hop, ending where the hop lands. */
export function computeFootprints({ noteValue, track, start, runLength }: LaneLayout): Rect[] {
  const hopCount = getHopCount(noteValue);
  const hopLength = runLength / hopCount;
  const preferredWidth = track.height * FOOTPRINT_WIDTH_RATIOS[noteValue];
  const singleRowWidth = Math.min(preferredWidth, hopLength * MAX_SINGLE_ROW_WIDTH_RATIO);
  const isStaggered = singleRowWidth < preferredWidth * MIN_WIDTH_RATIO;
  const width = isStaggered
    ? Math.min(preferredWidth * MIN_WIDTH_RATIO, hopLength * MAX_DOUBLE_ROW_WIDTH_RATIO)
    : singleRowWidth;
  const height = width / FOOTPRINT_ASPECT_RATIO;
  const centreY = track.y + track.height * FOOTPRINT_DEPTH_RATIO;

  return Array.from({ length: hopCount }, (_, index) => ({
    x: start.x + (index + 1) * hopLength - width,
    y: centreY - height * (isStaggered ? index % 2 : 0.5),
    width,
    height,
  }));
}
