import { ANCHORS, fitRectOver } from '../../layout/fitRect';
import type { Point, Rect, Size } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import type { BirdLayout, MemoryLayout } from './memoryLayout';

export interface SceneryItem {
  spriteName:
    | 'canopy'
    | 'birdhouse'
    | 'hawthorn'
    | 'wildRose'
    | 'whiteBough'
    | 'pinkBough'
    | 'lawn';
  bounds: Rect;
  isMirrored?: boolean;
}

/** A drawing that a bird stands on, in the drawing's units. */
interface Perch extends Size {
  feet: Point;
}

/** The size of a bird in the units of a `Perch`. */
const BIRD_SIZE = 240;
const SHRUB: Perch = { width: 480, height: 540, feet: { x: 240, y: 80 } };
const BOUGH: Perch = { width: 560, height: 200, feet: { x: 390, y: 76 } };
/** The middle of the feet, as a fraction of the width of a bird that faces right. */
const FEET_X = 0.59;
const CANOPY_ASPECT_RATIO = 640 / 420;
const LAWN_ASPECT_RATIO = 1600 / 230;

function getFeet({ artBounds, isFacingLeft }: BirdLayout): Point {
  return {
    x: artBounds.x + artBounds.width * (isFacingLeft ? 1 - FEET_X : FEET_X),
    y: artBounds.y + artBounds.height,
  };
}

/** Returns the bounds that put the standing point of `perch` at `feet`. */
function alignPerch(perch: Perch, feet: Point, bird: BirdLayout): Rect {
  const scale = bird.bounds.width / BIRD_SIZE;
  const feetX = bird.isFacingLeft ? perch.width - perch.feet.x : perch.feet.x;
  return {
    x: feet.x - feetX * scale,
    y: feet.y - perch.feet.y * scale,
    width: perch.width * scale,
    height: perch.height * scale,
  };
}

function createShrub(bird: BirdLayout, feet: Point, isHawthorn: boolean): SceneryItem {
  return {
    spriteName: isHawthorn ? 'hawthorn' : 'wildRose',
    bounds: alignPerch(SHRUB, feet, bird),
    isMirrored: bird.isFacingLeft,
  };
}

/** `direction` is -1 for the left end of the row and 1 for the right end. */
function createEndShrub(bird: BirdLayout, direction: number): SceneryItem {
  const { x, y } = getFeet(bird);
  const size = bird.bounds.width;
  return createShrub(bird, { x: x + direction * 1.2 * size, y: y - 0.3 * size }, false);
}

/** A shrub under each bird, and one more beyond each end of the row. */
function computeRowHedge(birds: BirdLayout[]): SceneryItem[] {
  const shrubs = birds.map((bird, index) => createShrub(bird, getFeet(bird), index % 2 === 0));
  return [
    createEndShrub(birds[birds.length - 1], 1),
    createEndShrub(birds[0], -1),
    ...shrubs.reverse(),
  ];
}

/** A wall of shrubs along each side of the window, from which a bough reaches to each bird. */
function computeZigzagHedge(birds: BirdLayout[], windowWidth: number): SceneryItem[] {
  const boughs = birds.map((bird, index): SceneryItem => ({
    spriteName: index % 3 === 1 ? 'whiteBough' : 'pinkBough',
    bounds: alignPerch(BOUGH, getFeet(bird), bird),
    isMirrored: bird.isFacingLeft,
  }));
  const shrubs = birds.map((bird, index) => {
    const size = bird.bounds.width;
    const overhang = size * (0.16 + 0.07 * index);
    const x = bird.isFacingLeft ? windowWidth + overhang : -overhang;
    return createShrub(bird, { x, y: getFeet(bird).y - 0.9 * size }, index % 3 !== 1);
  });
  return [...shrubs.reverse(), ...boughs];
}

/** Blossom hangs from both top corners, and a birdhouse too where the sky is high enough. */
function computeRowCanopies(windowWidth: number, lowestBird: BirdLayout): SceneryItem[] {
  const width = 0.46 * windowWidth;
  const height = width / CANOPY_ASPECT_RATIO;
  const hasRoomForBirdhouse = lowestBird.artBounds.y > 0.9 * height;
  const y = hasRoomForBirdhouse ? 0 : -0.14 * height;
  const bounds = { x: 0, y, width, height };
  const canopies: SceneryItem[] = [
    { spriteName: 'canopy', bounds },
    {
      spriteName: 'canopy',
      bounds: { x: windowWidth - 0.8 * width, y: y - 0.06 * height, width, height },
      isMirrored: true,
    },
  ];
  return hasRoomForBirdhouse ? [{ spriteName: 'birdhouse', bounds }, ...canopies] : canopies;
}

/** Blossom arches over the hedge. The birdhouse hangs over the right column, which is the shorter one. */
function computeZigzagCanopies(windowWidth: number, birdBelow: BirdLayout): SceneryItem[] {
  const height = birdBelow.artBounds.y;
  const width = height * CANOPY_ASPECT_RATIO;
  const bounds = { x: windowWidth - 0.76 * width, y: 0, width, height };
  return [
    { spriteName: 'canopy', bounds: { ...bounds, x: -0.52 * width, y: -0.17 * height } },
    { spriteName: 'birdhouse', bounds, isMirrored: true },
    { spriteName: 'canopy', bounds, isMirrored: true },
  ];
}

/** Returns the hedge, its canopy and the lawn, from back to front. */
export function computeHedge(frame: SceneFrame, { birds, lawnArea }: MemoryLayout): SceneryItem[] {
  const { width, height, isPortrait } = frame;
  const lawnTop = lawnArea.y - 0.2 * lawnArea.height;
  const lawn = { x: 0, y: lawnTop, width, height: height - lawnTop };
  return [
    ...(isPortrait
      ? computeZigzagCanopies(width, birds[birds.length - 2])
      : computeRowCanopies(width, birds[0])),
    ...(isPortrait ? computeZigzagHedge(birds, width) : computeRowHedge(birds)),
    { spriteName: 'lawn', bounds: fitRectOver(lawn, LAWN_ASPECT_RATIO, ANCHORS.top) },
  ];
}
