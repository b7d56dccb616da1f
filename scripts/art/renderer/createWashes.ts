import { clamp } from '../../../src/layout/geometry';
import type { Random } from '../../../src/random';
import { readNumber, readNumbers, type Attributes } from './attributes';
import { BRUSHES, hasPooling, readBrush, type Brush } from './brush';
import type { Wash } from './paintWash';
import { rasteriseMask } from './rasteriseMask';
import { createContour } from './shapes/contour';
import { getBounds, type Polyline } from './shapes/polyline';
import type { Surface } from './surface';
import type { Transform } from './transform';

/** An element's polygons in its own coordinates, and the transform from those to pixels. */
export interface Shape {
  polygons: Polyline[];
  transform: Transform;
  attributes: Attributes;
}

const DEFAULT_SHADE_DEPTH_RATIO = 0.14;
const DEFAULT_CONTOUR_WIDTH = 1.6;
/** A shape of this size, in user units, shows the flow noise at its native frequency. */
const NOISE_REFERENCE_SIZE = 380;
const MIN_NOISE_FREQUENCY = 0.7;
const MAX_NOISE_FREQUENCY = 2.6;
/** In user units. */
const POOLING_PADDING = 22;
// In pixels.
const MIN_PADDING = 4;
const CONTOUR_PADDING = 2;

function getShortSide(polygons: Polyline[]): number {
  const { left, top, right, bottom } = getBounds(polygons);
  return Math.min(right - left, bottom - top);
}

/** Returns the margin, in pixels, that the wash's blurs spread into. */
function computePadding(brush: Brush, shadeDepth: number, scale: number): number {
  const largestBlurRadius = Math.max(brush.blurRadius, brush.edgeBlurRadius, shadeDepth);
  return Math.max(hasPooling(brush) ? POOLING_PADDING * scale : MIN_PADDING, largestBlurRadius * 2);
}

function readFadeLine({ attributes, transform }: Shape): Polyline | undefined {
  const coordinates = readNumbers(attributes, 'data-fade-line', 4);
  if (!coordinates) return undefined;
  const [startX, startY, endX, endY] = coordinates;
  return transform.apply([
    [startX, startY],
    [endX, endY],
  ]);
}

/** Returns the unclipped wash that fills `shape`, or undefined if it lies outside the surface. */
export function createFillWash(shape: Shape, surface: Surface): Wash | undefined {
  const { attributes, transform } = shape;
  const { scale } = surface;
  const polygons = shape.polygons.map(transform.apply);
  const shortSide = getShortSide(polygons);
  const brush = readBrush(attributes, transform.scale);
  const isLine = attributes.fill === 'none';
  const shadeColour = attributes['data-shade-colour'];
  const defaultShadeDepth = (shortSide * DEFAULT_SHADE_DEPTH_RATIO) / transform.scale;
  const shadeDepth =
    readNumber(attributes, 'data-shade-depth', defaultShadeDepth) * transform.scale;
  const defaultNoiseFrequency = clamp(
    (NOISE_REFERENCE_SIZE * scale) / shortSide,
    MIN_NOISE_FREQUENCY,
    MAX_NOISE_FREQUENCY,
  );

  const mask = rasteriseMask(polygons, {
    imageSize: surface,
    padding: computePadding(brush, shadeColour ? shadeDepth : 0, scale),
    edgeDisplacement: brush.edgeDisplacement,
    hasHoles: attributes['fill-rule'] === 'evenodd' && !isLine && !attributes['data-shape'],
  });
  if (!mask) return undefined;
  return {
    mask,
    brush,
    colour: (isLine ? attributes.stroke : attributes.fill) ?? '',
    mixColour: attributes['data-mix-colour'],
    shadeColour,
    castShadowColour: attributes['data-cast-shadow-colour'],
    shadeDepth,
    opacity: readNumber(attributes, 'opacity', 1),
    noiseFrequency: readNumber(attributes, 'data-noise-frequency', defaultNoiseFrequency) / scale,
    addsPaper: attributes.class !== 'glaze',
    fadeLine: readFadeLine(shape),
  };
}

/** Returns the unclipped pencil line around `fill`, or undefined if `shape` has no contour. */
export function createContourWash(
  shape: Shape,
  fill: Wash,
  surface: Surface,
  random: Random,
): Wash | undefined {
  const { attributes, transform } = shape;
  const colour = attributes.stroke;
  if (attributes.fill === 'none' || !colour || colour === 'none') return undefined;

  const width = readNumber(attributes, 'stroke-width', DEFAULT_CONTOUR_WIDTH);
  const polygons = shape.polygons.map((polygon) =>
    transform.apply(createContour(polygon, width, random)),
  );
  const { edgeDisplacement } = fill.brush;
  const mask = rasteriseMask(polygons, {
    imageSize: surface,
    padding: CONTOUR_PADDING,
    edgeDisplacement,
  });
  if (!mask) return undefined;
  const { opacity, noiseFrequency, fadeLine } = fill;
  return {
    mask,
    brush: BRUSHES.pencil,
    colour,
    shadeDepth: 0,
    opacity,
    noiseFrequency,
    addsPaper: true,
    fadeLine,
  };
}
