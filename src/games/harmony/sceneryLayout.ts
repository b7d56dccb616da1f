import { harmonySprites } from '../../assets/images/harmony';
import { ANCHORS, fitRectOver } from '../../layout/fitRect';
import { createCentredRect, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { NOTES } from '../../music/notes';
import { computeHarmonyLayout, type HarmonyLayout } from './harmonyLayout';

interface SceneryLayout extends Record<
  'sky' | 'moon' | 'meadow' | 'grass' | 'trunk' | 'canopy',
  Rect
> {
  clouds: Rect[];
}

/** Ratios of the window's size. */
const PORTRAIT_RATIOS = {
  meadowHeight: 0.56,
  skyHeight: 0.63,
  canopyWidth: 0.85,
  clouds: [
    { x: 0.2, y: 0.44, width: 0.46 },
    { x: 0.96, y: 0.36, width: 0.36 },
  ],
};
const LANDSCAPE_RATIOS = {
  meadowHeight: 0.56,
  skyHeight: 0.72,
  canopyWidth: 0.42,
  clouds: [
    { x: 0.42, y: 0.17, width: 0.2 },
    { x: 0.84, y: 0.24, width: 0.16 },
  ],
};

/** The right edge of the bark, as a ratio of the width of the trunk's drawing. */
const TRUNK_EDGE_RATIO = 0.62;
/** The moon's drawing includes its halo, and is this many times as wide as its disc. */
const MOON_HALO_RATIO = 2;

/** The diameter of the moon's disc, as a ratio of the sky that the owls leave free. */
const MOON_SIZE_RATIO = 0.72;

/** The moon is left of the garlands in portrait, and above them in landscape. */
function computeMoonBounds(frame: SceneFrame, { owls, branchRootX }: HarmonyLayout): Rect {
  const { label } = owls[NOTES.indexOf('A4')];
  const freeLength = frame.isPortrait ? label.x - branchRootX : label.y;
  const centre = frame.isPortrait
    ? { x: branchRootX + freeLength * 0.42, y: label.y - freeLength * 0.1 }
    : { x: frame.width * 0.6, y: freeLength * 0.48 };
  return createCentredRect(centre, freeLength * MOON_SIZE_RATIO * MOON_HALO_RATIO);
}

export function computeSceneryLayout(frame: SceneFrame): SceneryLayout {
  const { width, height, isPortrait } = frame;
  const { sky, cloud, meadow, trunk, canopy } = harmonySprites;
  const layout = computeHarmonyLayout(frame);
  const ratios = isPortrait ? PORTRAIT_RATIOS : LANDSCAPE_RATIOS;
  const skyArea = { x: 0, y: 0, width, height: height * ratios.skyHeight };
  const meadowHeight = height * ratios.meadowHeight;
  const meadowArea = { x: 0, y: height - meadowHeight, width, height: meadowHeight };
  const trunkWidth = height * trunk.aspectRatio;
  const trunkX = Math.min(0, layout.branchRootX - trunkWidth * TRUNK_EDGE_RATIO);
  const canopyWidth = width * ratios.canopyWidth;
  return {
    sky: fitRectOver(skyArea, sky.aspectRatio, { x: 0.5, y: 0.6 }),
    clouds: ratios.clouds.map((ratio) => {
      const centre = { x: width * ratio.x, y: height * ratio.y };
      return createCentredRect(
        centre,
        width * ratio.width,
        (width * ratio.width) / cloud.aspectRatio,
      );
    }),
    moon: computeMoonBounds(frame, layout),
    // One drawing: where it is too tall, the horizon stays up and the grass stays at the bottom edge.
    meadow: fitRectOver(meadowArea, meadow.aspectRatio, ANCHORS.top),
    grass: fitRectOver(meadowArea, meadow.aspectRatio, ANCHORS.bottom),
    trunk: { x: trunkX, y: 0, width: trunkWidth, height },
    canopy: { x: 0, y: 0, width: canopyWidth, height: canopyWidth / canopy.aspectRatio },
  };
}
