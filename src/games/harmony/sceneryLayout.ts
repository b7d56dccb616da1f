import { harmonySprites } from '../../assets/images/harmony';
import { fitRectOver } from '../../layout/fitRect';
import { createCentredRect, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { computeHarmonyLayout, type HarmonyLayout } from './harmonyLayout';

type SceneryLayout = Record<'sky' | 'moon' | 'meadow' | 'trunk' | 'canopy', Rect>;

/** Ratios of the window's size. */
const PORTRAIT_RATIOS = { meadowHeight: 0.48, skyHeight: 0.7, canopyWidth: 0.85 };
const LANDSCAPE_RATIOS = { meadowHeight: 0.46, skyHeight: 0.74, canopyWidth: 0.42 };

/** The right edge of the bark, as a ratio of the width of the trunk's drawing. */
const TRUNK_EDGE_RATIO = 0.62;
/** The moon's drawing includes its halo, and is this many times as wide as its disc. */
const MOON_HALO_RATIO = 2;

/** Centres the moon in the sky that the owls leave: on their left in portrait, else above them. */
function computeMoonBounds(frame: SceneFrame, { owls, branchRootX }: HarmonyLayout): Rect {
  const { width, height, isPortrait } = frame;
  const { label } = owls[owls.length - 3];
  if (isPortrait) {
    const centre = { x: branchRootX + (label.x - branchRootX) * 0.47, y: label.y + height * 0.03 };
    return createCentredRect(centre, (label.x - branchRootX) * 0.74 * MOON_HALO_RATIO);
  }
  return createCentredRect({ x: width * 0.6, y: label.y * 0.62 }, label.y * 0.84 * MOON_HALO_RATIO);
}

export function computeSceneryLayout(frame: SceneFrame): SceneryLayout {
  const { width, height, isPortrait } = frame;
  const { sky, meadow, trunk, canopy } = harmonySprites;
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
    moon: computeMoonBounds(frame, layout),
    meadow: fitRectOver(meadowArea, meadow.aspectRatio, { x: 0.5, y: 1 }),
    trunk: { x: trunkX, y: 0, width: trunkWidth, height },
    canopy: { x: 0, y: 0, width: canopyWidth, height: canopyWidth / canopy.aspectRatio },
  };
}
