import { fitRectInside } from '../../layout/fitRect';
import { createCentredRect, type Point, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { findNearestTarget, MIN_TARGET_SIZE } from '../../layout/touchTargets';
import { NOTE_VALUES, RACE_DURATION_MS, type NoteValue } from '../../music/noteValues';
import { HARE_DRAWING, HARE_SIZE_RATIOS } from './hareDrawing';
import { computeHop } from './hopMotion';

export interface LaneLayout {
  noteValue: NoteValue;
  /** The sandy path, which continues past the window's right edge. */
  track: Omit<Rect, 'width'>;
  /** The height of the grass behind the track. */
  vergeHeight: number;
  /** Where the hare's forepaws stand before the race. */
  start: Point;
  /** From the start line to the finish line; the same in every lane. */
  runLength: number;
  /** Points per user unit of the hare's drawing. */
  hareScale: number;
  /** The hare's touch area before the race. */
  hare: Rect;
  signCentreX: number;
}

export interface RhythmLayout {
  /** From the far lane to the near one. */
  lanes: LaneLayout[];
  startFlag: Rect;
  companion: Rect;
}

export type RhythmTarget = 'startFlag' | NoteValue;

const MARGIN = 8;
const FLAG_ASPECT_RATIO = 3 / 4;
const BOTTOM_ANCHOR = { x: 0.5, y: 1 };
/** The hare stands on the far half of its track, and its footprints stay visible in front of it. */
const GROUND_DEPTH_RATIO = 0.34;

/** Heights and the hare's scale are relative to the height of the three lanes together. */
interface LaneProportions {
  laneHeights: Record<NoteValue, number>;
  trackHeight: number;
  largestHareScale: number;
  /** Relative to the lanes' width, so that a narrow window leaves room to run. */
  maxHareScale: number;
  /** How far right each lane is of the one behind, in units of the largest hare's drawing. */
  laneOffset: number;
}

const PORTRAIT_PROPORTIONS: LaneProportions = {
  laneHeights: { half: 0.37, quarter: 0.345, eighth: 0.285 },
  trackHeight: 0.106,
  largestHareScale: 0.00058,
  maxHareScale: 0.00072,
  laneOffset: 0,
};

/** The hares are taller than their lanes. The offset keeps their ears from covering each other. */
const LANDSCAPE_PROPORTIONS: LaneProportions = {
  laneHeights: { half: 0.44, quarter: 0.29, eighth: 0.27 },
  trackHeight: 0.116,
  largestHareScale: 0.00079,
  maxHareScale: 0.00046,
  laneOffset: 150,
};

function computeLanes(area: Rect, trackX: number, proportions: LaneProportions): LaneLayout[] {
  const { forepaws, tailX, noseX } = HARE_DRAWING;
  const largestScale = Math.min(
    area.height * proportions.largestHareScale,
    area.width * proportions.maxHareScale,
  );
  const laneOffset = proportions.laneOffset * largestScale;
  const runLength = area.width - (noseX - tailX) * largestScale - 2 * laneOffset;
  const trackHeight = area.height * proportions.trackHeight;

  let laneBottom = area.y;
  return NOTE_VALUES.map((noteValue, laneIndex) => {
    const height = area.height * proportions.laneHeights[noteValue];
    laneBottom += height;
    const trackY = laneBottom - trackHeight;
    const startX = area.x + (forepaws.x - tailX) * largestScale + laneIndex * laneOffset;
    const hareScale = largestScale * HARE_SIZE_RATIOS[noteValue];
    const hareWidth = Math.max((noseX - tailX) * hareScale, MIN_TARGET_SIZE);
    const hareX = startX + (noseX - forepaws.x) * hareScale - hareWidth;
    return {
      noteValue,
      track: { x: trackX + laneIndex * laneOffset, y: trackY, height: trackHeight },
      vergeHeight: height - trackHeight,
      start: { x: startX, y: trackY + trackHeight * GROUND_DEPTH_RATIO },
      runLength,
      hareScale,
      hare: { x: hareX, y: laneBottom - height, width: hareWidth, height },
      signCentreX: area.x + area.width / 2 + (laneIndex - 1) * laneOffset,
    };
  });
}

/** The flag and the bird stand side by side, below the lanes. */
function computePortraitLayout(frame: SceneFrame): RhythmLayout {
  const { x, y, width, height } = frame.playArea;
  const footerHeight = height * 0.22;
  const laneArea = { x: x + MARGIN / 2, y, width: width - MARGIN, height: height - footerHeight };
  const footerY = y + laneArea.height;
  const flagArea = { x: x + width * 0.42, y: footerY, width: width * 0.34, height: footerHeight };
  const companionSize = footerHeight * 0.62;
  const companionCentre = { x: x + width * 0.33, y: y + height - companionSize * 0.55 };
  return {
    lanes: computeLanes(laneArea, -width * 0.25, PORTRAIT_PROPORTIONS),
    startFlag: fitRectInside(flagArea, FLAG_ASPECT_RATIO, BOTTOM_ANCHOR),
    companion: createCentredRect(companionCentre, companionSize),
  };
}

/** The flag stands behind the bird, left of the lanes. */
function computeLandscapeLayout(frame: SceneFrame): RhythmLayout {
  const { x, y, width, height } = frame.playArea;
  const columnWidth = Math.min(width * 0.15, height * 0.42);
  const laneX = x + columnWidth + 2 * MARGIN;
  const laneArea = { x: laneX, y, width: x + width - MARGIN - laneX, height: height - MARGIN / 2 };
  const flagArea = { x: x + MARGIN, y, width: columnWidth, height: height * 0.56 };
  const companionSize = columnWidth * 0.72;
  const companionCentre = { x: x + columnWidth * 0.68, y: y + height * 0.73 };
  return {
    lanes: computeLanes(laneArea, laneX - 2 * MARGIN, LANDSCAPE_PROPORTIONS),
    startFlag: fitRectInside(flagArea, FLAG_ASPECT_RATIO, BOTTOM_ANCHOR),
    companion: createCentredRect(companionCentre, companionSize),
  };
}

export function computeRhythmLayout(frame: SceneFrame): RhythmLayout {
  return frame.isPortrait ? computePortraitLayout(frame) : computeLandscapeLayout(frame);
}

export function getHareBounds(lane: LaneLayout, raceTimeMs: number): Rect {
  const { runProgress } = computeHop(lane.noteValue, raceTimeMs, RACE_DURATION_MS);
  return { ...lane.hare, x: lane.hare.x + runProgress * lane.runLength };
}

export function findRhythmTarget(
  layout: RhythmLayout,
  point: Point,
  raceTimeMs: number,
): RhythmTarget | undefined {
  const targets: { id: RhythmTarget; bounds: Rect }[] = [
    { id: 'startFlag', bounds: layout.startFlag },
    ...layout.lanes.map((lane) => ({
      id: lane.noteValue,
      bounds: getHareBounds(lane, raceTimeMs),
    })),
  ];
  return findNearestTarget(targets, point)?.id;
}
