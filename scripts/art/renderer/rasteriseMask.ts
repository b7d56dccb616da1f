import { createCanvas } from '@napi-rs/canvas';
import type { Size } from '../../../src/layout/geometry';
import { lerp } from './interpolation';
import type { Mask } from './mask';
import { EDGE_NOISE, FLOW_NOISE, PAPER_NOISE, sampleNearest } from './noise';
import { type Polyline, getBounds, getSignedArea } from './shapes/polyline';

export interface RasterOptions {
  imageSize: Size;
  /** Empty pixels around the polygons, which later blurs spread into. */
  padding: number;
  /** Typical displacement of the edge, in pixels. */
  edgeDisplacement: number;
  /** Applies the even-odd rule. Otherwise the mask is the union of the polygons. */
  hasHoles?: boolean;
}

type Region = Omit<Mask, 'coverage'>;

/** How far a mask may extend beyond the image, so that no dried edge forms on its border. */
const MAX_OVERSCAN = 60;
/** The largest displacement, in multiples of `edgeDisplacement`. */
const DISPLACEMENT_REACH = 4;
const ANTIALIAS_MARGIN = 3;
/** Decorrelates the vertical displacement from the horizontal one. */
const VERTICAL_NOISE_OFFSET = { x: 431, y: 277 };

function computeRegion(
  polygons: Polyline[],
  { imageSize, padding, edgeDisplacement }: RasterOptions,
): Region {
  const bounds = getBounds(polygons);
  const margin = Math.ceil(padding + edgeDisplacement * DISPLACEMENT_REACH + ANTIALIAS_MARGIN);
  const overscan = Math.min(margin, MAX_OVERSCAN);
  const left = Math.max(-overscan, Math.floor(bounds.left) - margin);
  const top = Math.max(-overscan, Math.floor(bounds.top) - margin);
  const right = Math.min(imageSize.width + overscan, Math.ceil(bounds.right) + margin);
  const bottom = Math.min(imageSize.height + overscan, Math.ceil(bounds.bottom) + margin);
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns the RGBA pixels of `region` with the polygons filled. */
function fillPolygons(polygons: Polyline[], region: Region, hasHoles: boolean): Uint8ClampedArray {
  const context = createCanvas(region.width, region.height).getContext('2d');
  const tracePolygon = (polygon: Polyline): void => {
    for (const [x, y] of polygon) context.lineTo(x - region.left, y - region.top);
  };
  if (hasHoles) {
    for (const polygon of polygons) {
      context.moveTo(polygon[0][0] - region.left, polygon[0][1] - region.top);
      tracePolygon(polygon);
      context.closePath();
    }
    context.fill('evenodd');
  } else {
    for (const polygon of polygons) {
      context.beginPath();
      tracePolygon(getSignedArea(polygon) < 0 ? [...polygon].reverse() : polygon);
      context.fill();
    }
  }
  return context.getImageData(0, 0, region.width, region.height).data;
}

function getDisplacement(x: number, y: number): number {
  return (
    0.9 * sampleNearest(FLOW_NOISE, x * 2, y * 2) +
    0.35 * sampleNearest(EDGE_NOISE, x, y) +
    0.17 * sampleNearest(PAPER_NOISE, x, y)
  );
}

/** Returns the bilinear alpha of `pixels`, from 0 to 1. */
function sampleAlpha(
  pixels: Uint8ClampedArray,
  { width, height }: Region,
  x: number,
  y: number,
): number {
  // The limits leave room for the neighbouring column and row.
  const clampedX = Math.min(width - 1.001, Math.max(0, x));
  const clampedY = Math.min(height - 1.001, Math.max(0, y));
  const column = Math.trunc(clampedX);
  const row = Math.trunc(clampedY);
  const topIndex = (row * width + column) * 4 + 3;
  const bottomIndex = topIndex + width * 4;
  const topAlpha = lerp(pixels[topIndex], pixels[topIndex + 4], clampedX - column);
  const bottomAlpha = lerp(pixels[bottomIndex], pixels[bottomIndex + 4], clampedX - column);
  return lerp(topAlpha, bottomAlpha, clampedY - row) / 255;
}

/** Rasterises `polygons` with a noise-displaced edge. Returns undefined outside the image. */
export function rasteriseMask(polygons: Polyline[], options: RasterOptions): Mask | undefined {
  const { edgeDisplacement, hasHoles = false } = options;
  const region = computeRegion(polygons, options);
  const { left, top, width, height } = region;
  if (!(width > 0 && height > 0)) return undefined;

  const pixels = fillPolygons(polygons, region, hasHoles);
  const coverage = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offsetX = getDisplacement(left + x, top + y);
      const offsetY = getDisplacement(
        left + x + VERTICAL_NOISE_OFFSET.x,
        top + y + VERTICAL_NOISE_OFFSET.y,
      );
      coverage[y * width + x] = sampleAlpha(
        pixels,
        region,
        x + edgeDisplacement * offsetX,
        y + edgeDisplacement * offsetY,
      );
    }
  }
  return { left, top, width, height, coverage };
}
