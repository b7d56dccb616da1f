import { ANCHORS, fitRectInside } from '../../layout/fitRect';
import { createCentredRect, type Point, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { findNearestTarget, MIN_TARGET_SIZE } from '../../layout/touchTargets';
import { NOTE_VALUES, RACE_DURATION_MS, type NoteValue } from '../../music/noteValues';
import { HARE_DRAWING, HARE_SIZE_RATIOS } from './hareDrawing';
import { computeHop } from './hopRules';

export interface LaneLayout {
  noteValue: NoteValue;
  /** The sandy path, which continues past the window's right edge. */
  track: Omit<Rect, 'width'>;
  /** Where the hare's forepaws stand before the race. */
  start: Point;
  /** From the start line to the finish line; the same in every lane. */
  runLength: number;
  /** Points per user unit of the hare's drawing. */
  hareScale: number;
  /** The hare's touch area before the race. */
  hare: Rect;
}

export interface RhythmLayout {
  /** From the far lane to the near one. */
  lanes: LaneLayout[];
  startFlag: Rect;
  companion: Rect;
}

export type RhythmTarget = 'startFlag' | NoteValue;

const MARGIN = 8;
const FLAG_ASPECT_RATIO = 34 / 35;
/** The hare stands on the far half of its track, and its footprints stay visible in front of it. */
const GROUND_DEPTH_RATIO = 0.34;
/** Leaves room for the smallest sign before the start line. */
const MIN_START_MARGIN = 102;

/** Heights and the hare's scale are relative to the height of the three lanes together. */
interface LaneProportions {
  laneHeights: Record<NoteValue, number>;
  trackHeight: number;
  largestHareScale: number;
  /** Relative to the lanes' width, so that a narrow window leaves room to run. */
  maxHareScale: number;
  /** Points to the right per point downwards, of the start and finish lines. */
  lineSlope: number;
}

const PORTRAIT_PROPORTIONS: LaneProportions = {
  laneHeights: { half: 0.365, quarter: 0.34, eighth: 0.295 },
  trackHeight: 0.1,
  largestHareScale: 0.00052,
  maxHareScale: 0.00078,
  lineSlope: 0,
};

/** The hares are taller than their lanes. Slanted lines keep them from covering each other. */
const LANDSCAPE_PROPORTIONS: LaneProportions = {
  laneHeights: { half: 0.52, quarter: 0.25, eighth: 0.23 },
  trackHeight: 0.122,
  largestHareScale: 0.00076,
  maxHareScale: 0.00048,
  lineSlope: 0.5,
};

function computeLanes(area: Rect, trackX: number, proportions: LaneProportions): LaneLayout[] {
  const { forepaws, tailX, noseX } = HARE_DRAWING;
  const largestScale = Math.min(
    area.height * proportions.largestHareScale,
    area.width * proportions.maxHareScale,
  );
  const farLaneBottom = area.y + area.height * proportions.laneHeights.half;
  const getOffsetX = (y: number): number => (y - farLaneBottom) * proportions.lineSlope;
  const startMargin = Math.max((forepaws.x - tailX) * largestScale, MIN_START_MARGIN);
  const finishMargin = (noseX - forepaws.x) * largestScale + getOffsetX(area.y + area.height);
  const runLength = area.width - startMargin - finishMargin;
  const trackHeight = area.height * proportions.trackHeight;

  let laneBottom = area.y;
  return NOTE_VALUES.map((noteValue) => {
    const height = area.height * proportions.laneHeights[noteValue];
    laneBottom += height;
    const trackY = laneBottom - trackHeight;
    const startX = area.x + startMargin + getOffsetX(laneBottom);
    const groundY = trackY + trackHeight * GROUND_DEPTH_RATIO;
    // A touch area reaches up to the feet of the hare behind, so that it includes the face.
    const hareY = Math.max(groundY - height, area.y);
    const hareScale = largestScale * HARE_SIZE_RATIOS[noteValue];
    const hareWidth = Math.max((noseX - tailX) * hareScale, MIN_TARGET_SIZE);
    const hareX = startX + (noseX - forepaws.x) * hareScale - hareWidth;
    return {
      noteValue,
      track: { x: trackX + getOffsetX(laneBottom), y: trackY, height: trackHeight },
      start: { x: startX, y: groundY },
      runLength,
      hareScale,
      hare: { x: hareX, y: hareY, width: hareWidth, height: groundY - hareY },
    };
  });
}

/** The flag and the bird stand side by side, below the lanes. */
function computePortraitLayout(frame: SceneFrame): RhythmLayout {
  const { x, y, width, height } = frame.playArea;
  const footerHeight = height * 0.21;
  const laneArea = { x: x + MARGIN / 2, y, width: width - MARGIN, height: height - footerHeight };
  const footerY = y + laneArea.height;
  const flagArea = { x: x + width * 0.4, y: footerY, width: width * 0.42, height: footerHeight };
  const companionSize = footerHeight * 0.62;
  const companionCentre = { x: x + width * 0.29, y: y + height - companionSize * 0.55 };
  return {
    lanes: computeLanes(laneArea, -width * 0.25, PORTRAIT_PROPORTIONS),
    startFlag: fitRectInside(flagArea, FLAG_ASPECT_RATIO, ANCHORS.bottom),
    companion: createCentredRect(companionCentre, companionSize),
  };
}

/** The flag stands behind the bird, left of the lanes. */
function computeLandscapeLayout(frame: SceneFrame): RhythmLayout {
  const { x, y, width, height } = frame.playArea;
  const columnWidth = Math.min(width * 0.18, height * 0.5);
  const laneX = x + columnWidth + MARGIN;
  // The nearest lane's sign overhangs its track.
  const laneBottom = Math.min(y + height, frame.height - 2 * MARGIN * frame.controlScale);
  const laneArea = { x: laneX, y, width: x + width - MARGIN - laneX, height: laneBottom - y };
  const flagArea = { x: x + MARGIN, y, width: columnWidth, height: height * 0.54 };
  const companionSize = columnWidth * 0.6;
  const companionCentre = { x: x + columnWidth * 0.62, y: y + height * 0.72 };
  return {
    lanes: computeLanes(laneArea, laneX, LANDSCAPE_PROPORTIONS),
    startFlag: fitRectInside(flagArea, FLAG_ASPECT_RATIO, ANCHORS.bottom),
    companion: createCentredRect(companionCentre, companionSize),
  };
}

export function computeRhythmLayout(frame: SceneFrame): RhythmLayout {
  return frame.isPortrait ? computePortraitLayout(frame) : computeLandscapeLayout(frame);
}

/** In landscape, the caption leaves room for the ears of the big hare at the start. */
export function getRhythmCaptionArea(frame: SceneFrame): Rect {
  const { captionArea } = frame;
  if (frame.isPortrait) return captionArea;
  const { hare } = computeLandscapeLayout(frame).lanes[0];
  const x = hare.x + hare.width;
  return { ...captionArea, x, width: captionArea.x + captionArea.width - x };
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
