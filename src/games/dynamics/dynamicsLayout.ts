import { ANCHORS, fitRectInside } from '../../layout/fitRect';
import { createCentredRect, getLocalRect, type Point, type Rect } from '../../layout/geometry';
import { mapPoint } from '../../layout/mapRect';
import type { SceneFrame } from '../../layout/sceneFrame';
import { MIN_TARGET_SIZE } from '../../layout/touchTargets';
import type { Dynamic } from '../../music/dynamics';

/** The two control points of a cubic Bézier curve, and the x at which it leaves the window. */
export interface Route {
  firstControl: Point;
  secondControl: Point;
  exitX: number;
}

export interface DynamicsLayout {
  toad: Rect;
  mouth: Point;
  ripples: Rect;
  lilyPad: Rect;
  companion: Rect;
  captionArea: Rect;
  bubbleDiameters: Record<Dynamic, number>;
  /** Every bubble's route lies between these two. */
  outerRoutes: [Route, Route];
  /** Bubbles stay between its left and right edges. */
  bubbleArea: Rect;
}

const TOAD_ASPECT_RATIO = 560 / 520;
const RIPPLES_ASPECT_RATIO = 720 / 130;
const LILY_PAD_ASPECT_RATIO = 280 / 100;
/** As fractions of the toad's drawing. */
const MOUTH = { x: 0.775, y: 0.42 };

const BUBBLE_SIZE_RATIOS: Record<Dynamic, number> = { p: 1, mf: 1.38, f: 1.86 };
/** Leaves room for the word under a bubble that pops at the edge of the window. */
const BUBBLE_MARGIN = 16;
const CAPTION_MARGIN = 4;

// As fractions of the window. The routes spread the bubbles over the sky, then converge on the gap
// between the corner buttons, so that a touch aimed at a bubble does not leave the game.
const PORTRAIT_ROUTES: [Route, Route] = [
  { firstControl: { x: 0.57, y: 0.2 }, secondControl: { x: -0.33, y: 0.8 }, exitX: 0.52 },
  { firstControl: { x: 1.27, y: 0 }, secondControl: { x: 0.67, y: 0.46 }, exitX: 0.34 },
];
const LANDSCAPE_ROUTES: [Route, Route] = [
  { firstControl: { x: 0.7, y: 0.04 }, secondControl: { x: -0.1, y: 0.36 }, exitX: 0.35 },
  { firstControl: { x: 1.46, y: 0.84 }, secondControl: { x: 0.56, y: 0.22 }, exitX: 0.68 },
];

function scaleRoute({ firstControl, secondControl, exitX }: Route, frame: SceneFrame): Route {
  const windowBounds = getLocalRect(frame);
  return {
    firstControl: mapPoint(firstControl, windowBounds),
    secondControl: mapPoint(secondControl, windowBounds),
    exitX: exitX * frame.width,
  };
}

/** Returns the part of the play area in which the toad and the bird stand. */
function computeCharacterArea({ playArea, captionArea, isPortrait }: SceneFrame): Rect {
  return isPortrait
    ? { ...playArea, height: playArea.height - captionArea.height - CAPTION_MARGIN }
    : playArea;
}

function computeToadBounds(characterArea: Rect, isPortrait: boolean): Rect {
  const width = characterArea.width * (isPortrait ? 0.68 : 0.38);
  const height = characterArea.height * (isPortrait ? 0.54 : 0.92);
  const { x, y: bottom } = mapPoint({ x: 0.01, y: 0.97 }, characterArea);
  const area = { x, y: bottom - height, width, height };
  return fitRectInside(area, TOAD_ASPECT_RATIO, ANCHORS.bottomLeft);
}

function computeRipplesBounds(toad: Rect): Rect {
  const width = toad.width * 1.28;
  const height = width / RIPPLES_ASPECT_RATIO;
  const x = toad.x + (toad.width - width) / 2;
  return { x, y: toad.y + toad.height - height * 0.66, width, height };
}

function computeCompanionBounds(characterArea: Rect, toad: Rect): Rect {
  const size = toad.width * 0.38;
  const corner = mapPoint({ x: 0.99, y: 1 }, characterArea);
  return { x: corner.x - size * 1.04, y: corner.y - size * 1.22, width: size, height: size };
}

export function computeLilyPadBounds(companion: Rect): Rect {
  const width = companion.width * 1.1;
  const centre = mapPoint({ x: 0.5, y: 1.02 }, companion);
  return createCentredRect(centre, width, width / LILY_PAD_ASPECT_RATIO);
}

/** The caption is at the bottom of the window, where no bubble passes. */
function computeCaptionArea(frame: SceneFrame, toad: Rect, lilyPad: Rect): Rect {
  const bottom = frame.safeArea.y + frame.safeArea.height - CAPTION_MARGIN;
  if (frame.isPortrait) return { ...frame.captionArea, y: bottom - frame.captionArea.height };
  const x = toad.x + toad.width;
  const { height } = frame.captionArea;
  return { x, y: bottom - height, width: lilyPad.x - x, height };
}

export function computeDynamicsLayout(frame: SceneFrame): DynamicsLayout {
  const { playArea, controlScale, isPortrait } = frame;
  const characterArea = computeCharacterArea(frame);
  const toad = computeToadBounds(characterArea, isPortrait);
  const companion = computeCompanionBounds(characterArea, toad);
  const lilyPad = computeLilyPadBounds(companion);
  const [firstRoute, lastRoute] = isPortrait ? PORTRAIT_ROUTES : LANDSCAPE_ROUTES;
  const getDiameter = (size: Dynamic): number =>
    MIN_TARGET_SIZE * controlScale * BUBBLE_SIZE_RATIOS[size];

  return {
    toad,
    mouth: mapPoint(MOUTH, toad),
    ripples: computeRipplesBounds(toad),
    lilyPad,
    companion,
    captionArea: computeCaptionArea(frame, toad, lilyPad),
    bubbleDiameters: { p: getDiameter('p'), mf: getDiameter('mf'), f: getDiameter('f') },
    outerRoutes: [scaleRoute(firstRoute, frame), scaleRoute(lastRoute, frame)],
    bubbleArea: {
      ...playArea,
      x: playArea.x + BUBBLE_MARGIN,
      width: playArea.width - 2 * BUBBLE_MARGIN,
    },
  };
}
