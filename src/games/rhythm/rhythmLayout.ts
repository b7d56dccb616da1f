import { fitRectInside } from '../../layout/fitRect';
import { clamp, createCentredRect, type Point, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { findNearestTarget, MIN_TARGET_SIZE } from '../../layout/touchTargets';
import { NOTE_VALUES, RACE_DURATION_MS, type NoteValue } from '../../music/noteValues';
import { HARE_DRAWING, HARE_SIZE_RATIOS } from './hareDrawing';
import { computeHop } from './hopMotion';

export interface LaneLayout {
  noteValue: NoteValue;
  /** The sandy path, which continues past the window's right edge. */
  track: Rect;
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
const LANE_HEIGHT_RATIOS: Record<NoteValue, number> = { half: 0.41, quarter: 0.31, eighth: 0.28 };
const TRACK_HEIGHT_RATIO = 0.112;
/** The hare stands on the far half of its track, and its footprints stay visible in front of it. */
const GROUND_DEPTH_RATIO = 0.36;
/** Limits of the largest hare's scale, per point of the lanes' height and width. */
const HARE_SCALE_PER_HEIGHT = { portrait: 0.00062, landscape: 0.00077 };
const HARE_SCALE_PER_WIDTH = 0.00072;

function computeLanes(frame: SceneFrame, area: Rect, trackX: number): LaneLayout[] {
  const largestScale = Math.min(
    area.height * HARE_SCALE_PER_HEIGHT[frame.isPortrait ? 'portrait' : 'landscape'],
    area.width * HARE_SCALE_PER_WIDTH,
  );
  const { forepaws, tailX, noseX } = HARE_DRAWING;
  const startX = area.x + (forepaws.x - tailX) * largestScale;
  const finishX = area.x + area.width - (noseX - forepaws.x) * largestScale;
  const trackHeight = area.height * TRACK_HEIGHT_RATIO;

  let laneY = area.y;
  return NOTE_VALUES.map((noteValue) => {
    const y = laneY;
    const height = area.height * LANE_HEIGHT_RATIOS[noteValue];
    laneY += height;
    const trackY = laneY - trackHeight;
    const hareScale = largestScale * HARE_SIZE_RATIOS[noteValue];
    const hareWidth = Math.max((noseX - tailX) * hareScale, MIN_TARGET_SIZE);
    const hareX = startX + (noseX - forepaws.x) * hareScale - hareWidth;
    return {
      noteValue,
      track: { x: trackX, y: trackY, width: frame.width - trackX, height: trackHeight },
      vergeHeight: height - trackHeight,
      start: { x: startX, y: trackY + trackHeight * GROUND_DEPTH_RATIO },
      runLength: finishX - startX,
      hareScale,
      hare: { x: hareX, y, width: hareWidth, height },
      signCentreX: area.x + area.width / 2,
    };
  });
}

/** The flag and the bird stand side by side, below the lanes. */
function computePortraitLayout(frame: SceneFrame): RhythmLayout {
  const { x, y, width, height } = frame.playArea;
  const footerHeight = height * 0.23;
  const laneArea = { x: x + MARGIN / 2, y, width: width - MARGIN, height: height - footerHeight };
  const footerY = y + laneArea.height;
  const flagArea = { x: x + width * 0.42, y: footerY, width: width * 0.34, height: footerHeight };
  const companionSize = footerHeight * 0.62;
  const companionCentre = { x: x + width * 0.33, y: y + height - companionSize * 0.55 };
  return {
    lanes: computeLanes(frame, laneArea, -width * 0.25),
    startFlag: fitRectInside(flagArea, FLAG_ASPECT_RATIO, BOTTOM_ANCHOR),
    companion: createCentredRect(companionCentre, companionSize),
  };
}

/** The flag stands behind the bird, left of the lanes. */
function computeLandscapeLayout(frame: SceneFrame): RhythmLayout {
  const { x, y, width, height } = frame.playArea;
  const columnWidth = clamp(width * 0.16, MIN_TARGET_SIZE, height * 0.42);
  const laneX = x + columnWidth + 2 * MARGIN;
  const laneArea = { x: laneX, y, width: x + width - MARGIN - laneX, height: height - MARGIN };
  const flagArea = { x: x + MARGIN / 2, y, width: columnWidth, height: height * 0.62 };
  const companionSize = columnWidth * 0.72;
  const companionCentre = { x: x + columnWidth * 0.56, y: y + height * 0.8 };
  return {
    lanes: computeLanes(frame, laneArea, laneX - 2 * MARGIN),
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
