// The per-pixel watercolour effects. Their coefficients were tuned by eye and have no physical unit.
import type { Brush } from './brush';
import { clampToUnit, smoothstep } from './interpolation';
import { sampleFlow } from './noise';
import type { Vertex } from './shapes/polyline';

/** The noise values at one pixel, each with mean 0 and standard deviation 1. */
export interface PixelNoise {
  /** The pixel's position in the flow texture. */
  flowX: number;
  flowY: number;
  flow: number;
  /** A second flow sample, independent of the first. */
  pigmentMix: number;
  edge: number;
  paper: number;
}

/** Returns how much of the second pigment replaces the first. */
export function computeMixFraction(noise: PixelNoise): number {
  return smoothstep(-0.7, 1.1, noise.pigmentMix + 0.1 * noise.edge);
}

export function computeGranulation(brush: Brush, noise: PixelNoise): number {
  return 1 + brush.granulation * noise.paper * (1 + 0.45 * noise.pigmentMix);
}

/** Returns 1 where the edge dried hard and 0 where water blurred it. */
export function computeEdgeHardness(brush: Brush, noise: PixelNoise): number {
  if (brush.blurRadius > 0) return 0;
  return brush.edgeBlurRadius > 0 ? smoothstep(-0.5, 0.4, noise.pigmentMix) : 1;
}

/** Makes a blurred edge spread unevenly. */
export function computeFeatheredCoverage(blurredCoverage: number, noise: PixelNoise): number {
  const spread = 0.45 * noise.flow + 0.2 * noise.edge + 0.1 * noise.paper;
  return clampToUnit(blurredCoverage + blurredCoverage * (1 - blurredCoverage) * spread);
}

/** Returns the narrow dark line at an edge. It is attenuated on thin marks, which are all edge. */
export function computeRim(blurredCoverage: number): number {
  return Math.min(1, 2 * (1 - blurredCoverage)) * Math.min(1, blurredCoverage * 1.7);
}

/** Returns the wide band of pigment near an edge. */
export function computePooling(blurredCoverage: number): number {
  return 4 * blurredCoverage * (1 - blurredCoverage);
}

/** Returns the fraction of the paper that a dry brush reaches. */
export function computeDryBrushCoverage(brush: Brush, pooling: number, noise: PixelNoise): number {
  if (brush.dryBrush <= 0) return 1;
  return smoothstep(
    -0.6,
    0.6,
    noise.paper + 2.9 * (1 - brush.dryBrush) + 0.7 * noise.flow - 0.5 * pooling,
  );
}

/** Returns 1 at the line's start and 0 at its end. */
export function computeFade(
  [start, end]: readonly Vertex[],
  x: number,
  y: number,
  noise: PixelNoise,
): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const position =
    ((x - start[0]) * deltaX + (y - start[1]) * deltaY) / (deltaX * deltaX + deltaY * deltaY);
  return smoothstep(1, 0, position + 0.07 * noise.flow + 0.03 * noise.edge);
}

/** A backrun is a pale patch inside a dark, frilled contour of the flow noise. */
function computeBackrunFactor(strength: number, noise: PixelNoise): number {
  const field = sampleFlow(noise.flowX * 0.6 + 700, noise.flowY * 0.6 + 150);
  const distance = field + 0.1 * noise.edge + 0.015 * noise.paper - 0.75;
  const profile =
    distance > 0
      ? 0.9 * Math.exp(-distance * 22) - 0.5 * Math.exp(-distance * 1.2)
      : 0.4 * Math.exp(distance * 6);
  return 1 + strength * profile * smoothstep(-1, 0.8, noise.flow);
}

/** Two overlapping brush passes leave a hard step in density, which decays on its inner side. */
function computeOverlapFactor(strength: number, noise: PixelNoise): number {
  const field = sampleFlow(noise.flowX * 1.25 + 90, noise.flowY * 0.85 + 480);
  const distance = field + 0.05 * noise.edge + 0.012 * noise.paper - 0.3;
  if (distance <= 0) return 1;
  const profile = 0.2 * Math.exp(-distance * 1.5) + 0.2 * Math.exp(-distance * 14);
  return 1 + strength * smoothstep(0, 0.03, distance) * profile;
}

/** Returns the pigment's concentration, where 1 gives the drawing's own colour. */
export function computeDensity(
  brush: Brush,
  rim: number,
  pooling: number,
  noise: PixelNoise,
): number {
  const variation = Math.exp(brush.densityVariation * (noise.flow + 0.12 * noise.edge));
  const edgeDeposit = rim * Math.max(0.1, 0.9 + 0.5 * noise.pigmentMix) + 0.25 * pooling - 0.12;
  const density = variation * (1 + brush.edgeDarkening * edgeDeposit);
  if (brush.backrunStrength <= 0) return density;
  return (
    density *
    computeBackrunFactor(brush.backrunStrength, noise) *
    computeOverlapFactor(brush.backrunStrength, noise)
  );
}

/** A form shadow is a soft gradient plus a second glaze whose edge is hard in some stretches. */
export function computeFormShadow(occlusion: number, noise: PixelNoise): number {
  const edgeWidth = 0.012 + 0.16 * smoothstep(-0.3, 0.9, noise.pigmentMix);
  const distance = occlusion + 0.06 * noise.flow + 0.022 * noise.edge + 0.006 * noise.paper - 0.3;
  const glaze =
    smoothstep(-edgeWidth, edgeWidth, distance) * (1 + 0.45 * Math.exp(-Math.abs(distance) * 16));
  return 0.6 * occlusion + 0.42 * glaze;
}

/** Returns the density factor of the lit side, where the brush also skips the paper's peaks. */
export function computeHighlightFactor(highlight: number, noise: PixelNoise): number {
  const peakHeight = 0.6 * noise.paper + 0.35 * noise.edge - 0.4 * noise.flow + 3.2 * highlight;
  return (1 - 0.75 * smoothstep(2.5, 3.1, peakHeight)) * (1 - highlight);
}

/** A cast shadow is a soft gradient plus a hard-edged glaze. */
export function computeCastShadow(occlusion: number, noise: PixelNoise): number {
  if (occlusion <= 0) return 0;
  return 0.6 * occlusion + 0.4 * smoothstep(0.16, 0.24, occlusion * (1 + 0.25 * noise.edge));
}
