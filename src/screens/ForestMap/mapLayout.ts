import { GAME_IDS, type GameId } from '../../games/gameIds';
import { clamp, type Rect } from '../../layout/geometry';
import { mapRect } from '../../layout/mapRect';
import type { SceneFrame } from '../../layout/sceneFrame';

export interface StopLayout {
  gameId: GameId;
  /** The touch area, in content coordinates. */
  bounds: Rect;
  /** `animalArea`, `sign` and `leaf` are relative to `bounds`. */
  animalArea: Rect;
  sign: Rect;
  leaf: Rect;
}

export interface MapLayout {
  /** Points per drawing unit. */
  scale: number;
  /** The path layer in content coordinates. Its top is above the window unless all of it shows. */
  panorama: Rect;
  /** The window's y at which the foreground layer begins, or null if it is not shown. */
  foregroundTop: number | null;
  stops: StopLayout[];
  /** The scroll offset that presents each stop. */
  snapOffsets: number[];
  /** The bird at x = 0 of the drawing, in content coordinates. */
  bird: Rect;
}

// All lengths are in the units of scripts/art/drawings/forestMap/path.svg.
const PANORAMA_SIZE = { width: 3072, height: 1280 };
const FIRST_STOP_X = 340;
const STOP_SPACING = 480;
const STOP_WIDTH = 400;
const MAX_ANIMAL_HEIGHT = 362;
/** `baseY` is the ground, swing or water on which the animals stand. */
const ANIMAL_PLACEMENTS: Record<GameId, { width: number; baseY: number }> = {
  tempo: { width: 400, baseY: 850 },
  pitch: { width: 400, baseY: 846 },
  harmony: { width: 372, baseY: 816 },
  dynamics: { width: 376, baseY: 858 },
  rhythm: { width: 400, baseY: 852 },
  memory: { width: 400, baseY: 846 },
};
/** Relative to the stop's x. */
const SIGN = { x: 0, y: 858, width: 180, height: 84 };
const LEAF = { x: 150, y: 798, width: 84, height: 84 };
const BIRD = { x: -80, y: 822, width: 160, height: 160 };
const BIRD_DISTANCE_TO_STOP = 92;
const BIRD_WAITING_DISTANCE_TO_STOP = 118;

const FOREGROUND_HEIGHT = 200;
/** A window that ends above this has no room for the foreground and the small animals below the path. */
const FOREGROUND_MIN_WINDOW_BOTTOM = 1150;
/** Where such a window ends at the lowest, so that it cuts none of those animals. */
const PATH_BOTTOM = 1022;

/** One stop and the edge of the next. */
const PORTRAIT_VISIBLE_WIDTH = 590;
const PORTRAIT_STOP_LEFT = 206;
const LANDSCAPE_VISIBLE_HEIGHT = 560;
// Added to the visible size for each unit of `controlScale` above 1.
const TABLET_EXTRA_WIDTH = 260;
const TABLET_EXTRA_HEIGHT = 400;
/** A wider window would show the ends of the distant layer. */
const MAX_VISIBLE_WIDTH = 1700;
/** The share of the hidden height that is cropped from the top. */
const TOP_CROP_RATIO = 0.61;
/** In landscape a stop is presented at this fraction of the window's width. */
const LANDSCAPE_STOP_POSITION = 0.5;

function getStopX(stopIndex: number): number {
  return FIRST_STOP_X + stopIndex * STOP_SPACING;
}

/** Returns the x, in drawing units, at which the bird stands when it visits a stop. */
export function getBirdX(stopIndex: number): number {
  return getStopX(stopIndex) - BIRD_DISTANCE_TO_STOP;
}

/** Returns the x, in drawing units, at which the bird waits before a stop is chosen. */
export function getBirdWaitingX(stopIndex: number): number {
  return getStopX(stopIndex) - BIRD_WAITING_DISTANCE_TO_STOP;
}

function computeScale({ width, height, isPortrait, controlScale }: SceneFrame): number {
  const tabletAmount = controlScale - 1;
  if (isPortrait) {
    const visibleWidth = PORTRAIT_VISIBLE_WIDTH + TABLET_EXTRA_WIDTH * tabletAmount;
    return Math.max(width / visibleWidth, height / PANORAMA_SIZE.height);
  }
  const visibleHeight = LANDSCAPE_VISIBLE_HEIGHT + TABLET_EXTRA_HEIGHT * tabletAmount;
  return Math.max(height / visibleHeight, width / MAX_VISIBLE_WIDTH);
}

function computeStopLayout(stopIndex: number, panorama: Rect, minY: number): StopLayout {
  const gameId = GAME_IDS[stopIndex];
  const { width, baseY } = ANIMAL_PLACEMENTS[gameId];
  const scale = panorama.width / PANORAMA_SIZE.width;
  const top = Math.max(baseY - MAX_ANIMAL_HEIGHT, (minY - panorama.y) / scale);
  const x = getStopX(stopIndex) - STOP_WIDTH / 2;
  const area = { x, y: top, width: STOP_WIDTH, height: SIGN.y + SIGN.height - top };
  const stopOrigin = { x: (STOP_WIDTH / 2) * scale, y: -top * scale, width: scale, height: scale };
  return {
    gameId,
    bounds: mapRect(area, panorama, PANORAMA_SIZE),
    animalArea: mapRect({ x: -width / 2, y: top, width, height: baseY - top }, stopOrigin),
    sign: mapRect(SIGN, stopOrigin),
    leaf: mapRect(LEAF, stopOrigin),
  };
}

/** Returns the y, in drawing units, of the window's bottom edge. */
function computeWindowBottom(visibleHeight: number): number {
  const bottom = visibleHeight + (PANORAMA_SIZE.height - visibleHeight) * TOP_CROP_RATIO;
  return bottom < FOREGROUND_MIN_WINDOW_BOTTOM ? Math.min(bottom, PATH_BOTTOM) : bottom;
}

export function computeMapLayout(frame: SceneFrame): MapLayout {
  const scale = computeScale(frame);
  const width = PANORAMA_SIZE.width * scale;
  const height = PANORAMA_SIZE.height * scale;
  const windowBottom = computeWindowBottom(frame.height / scale);
  const hasForeground = windowBottom >= FOREGROUND_MIN_WINDOW_BOTTOM;
  const panorama = { x: 0, y: frame.height - windowBottom * scale, width, height };
  const stopLeft = frame.isPortrait
    ? PORTRAIT_STOP_LEFT * scale
    : frame.width * LANDSCAPE_STOP_POSITION;

  return {
    scale,
    panorama,
    foregroundTop: hasForeground ? frame.height - FOREGROUND_HEIGHT * scale : null,
    stops: GAME_IDS.map((_, index) => computeStopLayout(index, panorama, frame.playArea.y)),
    snapOffsets: GAME_IDS.map((_, index) =>
      clamp(getStopX(index) * scale - stopLeft, 0, width - frame.width),
    ),
    bird: mapRect(BIRD, panorama, PANORAMA_SIZE),
  };
}
