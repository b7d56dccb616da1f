import type { Random } from '../../../src/random';
import { hasPooling, type Brush } from './brush';
import { lerp } from './interpolation';
import { blurMask, sampleMask, type Mask } from './mask';
import {
  EDGE_NOISE,
  PAPER_NOISE,
  pickNoiseOffset,
  sampleBilinear,
  sampleFlow,
  sampleNearest,
} from './noise';
import {
  computeCastShadow,
  computeDensity,
  computeDryBrushCoverage,
  computeEdgeHardness,
  computeFade,
  computeFeatheredCoverage,
  computeFormShadow,
  computeGranulation,
  computeHighlightFactor,
  computeMixFraction,
  computePooling,
  computeRim,
  type PixelNoise,
} from './pigmentEffects';
import type { Vertex } from './shapes/polyline';
import { parseAbsorbance, type Surface } from './surface';

/** One application of paint. Lengths and positions are in pixels. */
export interface Wash {
  mask: Mask;
  brush: Brush;
  colour: string;
  mixColour?: string;
  shadeColour?: string;
  castShadowColour?: string;
  shadeDepth: number;
  opacity: number;
  /** Flow-texture pixels per image pixel. */
  noiseFrequency: number;
  /** Whether the wash makes the sprite opaque where it lands. */
  addsPaper: boolean;
  clipMask?: Mask;
  fadeLine?: readonly Vertex[];
}

type PreparedWash = ReturnType<typeof prepareWash>;

const NO_PIGMENT = '#ffffff';
const MIN_COVERAGE = 0.002;
// In user units.
const RIM_RADIUS = 1.7;
const POOLING_RADIUS = 7;
const CAST_SHADOW_OFFSET = { x: 2, y: 6 };
// In multiples of the shade depth. Light comes from the top left.
const SHADE_OFFSET = { x: 0.6, y: 0.85 };
const HIGHLIGHT_OFFSET = { x: -0.7, y: -1 };

/** Computes what all the pixels of a wash share. */
function prepareWash(wash: Wash, scale: number, random: Random) {
  const { mask, brush } = wash;
  const wetRadius = brush.blurRadius || brush.edgeBlurRadius;
  const poolingMask = hasPooling(brush) ? blurMask(mask, POOLING_RADIUS * scale) : undefined;
  return {
    pigment: parseAbsorbance(wash.colour),
    mixPigment: parseAbsorbance(wash.mixColour ?? wash.colour),
    shadePigment: parseAbsorbance(wash.shadeColour ?? NO_PIGMENT),
    castShadowPigment: parseAbsorbance(wash.castShadowColour ?? NO_PIGMENT),
    rimMask: brush.edgeDarkening > 0 ? blurMask(mask, RIM_RADIUS * scale) : undefined,
    poolingMask,
    wetMask: wetRadius > 0 ? blurMask(mask, wetRadius) : undefined,
    formMask: wash.shadeColour ? blurMask(mask, wash.shadeDepth) : undefined,
    castShadowMask: wash.castShadowColour ? poolingMask : undefined,
    noiseOffsetX: Math.trunc(pickNoiseOffset(random)),
    noiseOffsetY: Math.trunc(pickNoiseOffset(random)),
  };
}

function sampleNoise(
  wash: Wash,
  prepared: PreparedWash,
  scale: number,
  x: number,
  y: number,
): PixelNoise {
  const { noiseOffsetX, noiseOffsetY } = prepared;
  const flowX = x * wash.noiseFrequency + noiseOffsetX;
  const flowY = y * wash.noiseFrequency + noiseOffsetY;
  return {
    flowX,
    flowY,
    flow: sampleFlow(flowX, flowY),
    pigmentMix: sampleFlow(flowX * 0.8 + 350, flowY * 0.8 + 610),
    edge: sampleBilinear(EDGE_NOISE, x / scale + noiseOffsetX, y / scale + noiseOffsetY),
    paper: sampleNearest(PAPER_NOISE, x, y),
  };
}

/** Returns how far the pixel faces `direction`: 0 inside the form, and 1 beyond that side of it. */
function sampleFormSide(
  formMask: Mask,
  depth: number,
  direction: typeof SHADE_OFFSET,
  x: number,
  y: number,
): number {
  return 1 - sampleMask(formMask, x + depth * direction.x, y + depth * direction.y);
}

function paintPixel(
  surface: Surface,
  wash: Wash,
  prepared: PreparedWash,
  x: number,
  y: number,
): void {
  const { absorbance, paperCoverage, scale } = surface;
  const { mask, brush, clipMask, fadeLine, shadeDepth } = wash;
  const { rimMask, poolingMask, wetMask, formMask, castShadowMask } = prepared;
  const pixelIndex = y * surface.width + x;
  const maskIndex = (y - mask.top) * mask.width + x - mask.left;

  const hardCoverage = mask.coverage[maskIndex];
  const wetCoverage = wetMask ? wetMask.coverage[maskIndex] : 0;
  const castOcclusion = castShadowMask
    ? sampleMask(
        castShadowMask,
        x - CAST_SHADOW_OFFSET.x * scale,
        y - CAST_SHADOW_OFFSET.y * scale,
      ) * paperCoverage[pixelIndex]
    : 0;
  if (Math.max(hardCoverage, wetCoverage, castOcclusion) < MIN_COVERAGE) return;
  const clipCoverage = clipMask ? sampleMask(clipMask, x, y) : 1;
  if (clipCoverage === 0) return;

  // How much of the pixel the paint covers.
  const noise = sampleNoise(wash, prepared, scale, x, y);
  const hardness = computeEdgeHardness(brush, noise);
  const rim = rimMask ? computeRim(rimMask.coverage[maskIndex]) * hardness : 0;
  const pooling = poolingMask ? computePooling(poolingMask.coverage[maskIndex]) * hardness : 0;
  const shapeCoverage =
    lerp(computeFeatheredCoverage(wetCoverage, noise), hardCoverage, hardness) *
    computeDryBrushCoverage(brush, pooling, noise);
  const opacity = wash.opacity * clipCoverage * (fadeLine ? computeFade(fadeLine, x, y, noise) : 1);
  const coverage = shapeCoverage * opacity;

  // How much of each pigment it leaves.
  let density = computeDensity(brush, rim, pooling, noise);
  let formShadow = 0;
  if (formMask) {
    const occlusion = sampleFormSide(formMask, shadeDepth, SHADE_OFFSET, x, y);
    const exposure =
      sampleFormSide(formMask, shadeDepth, HIGHLIGHT_OFFSET, x, y) * (1 - rim) * (1 - occlusion);
    formShadow = computeFormShadow(occlusion, noise);
    density *= computeHighlightFactor(brush.highlightStrength * exposure, noise);
  }
  const castShadow = computeCastShadow(castOcclusion, noise) * opacity * (1 - shapeCoverage);
  const mixFraction = computeMixFraction(noise);
  const granulation = computeGranulation(brush, noise);

  for (let channel = 0; channel < 3; channel++) {
    const pigment = lerp(prepared.pigment[channel], prepared.mixPigment[channel], mixFraction);
    const ownDeposit = (pigment * density + prepared.shadePigment[channel] * formShadow) * coverage;
    const deposit = (ownDeposit + prepared.castShadowPigment[channel] * castShadow) * granulation;
    const index = pixelIndex * 3 + channel;
    absorbance[index] = absorbance[index] * (1 - coverage * brush.hidingPower) + deposit;
  }
  if (wash.addsPaper) paperCoverage[pixelIndex] += (1 - paperCoverage[pixelIndex]) * coverage;
}

export function paintWash(surface: Surface, wash: Wash, random: Random): void {
  const { mask } = wash;
  const prepared = prepareWash(wash, surface.scale, random);
  const right = Math.min(surface.width, mask.left + mask.width);
  const bottom = Math.min(surface.height, mask.top + mask.height);
  for (let y = Math.max(0, mask.top); y < bottom; y++) {
    for (let x = Math.max(0, mask.left); x < right; x++) paintPixel(surface, wash, prepared, x, y);
  }
}
