import svgpath from 'svgpath';
import { readNumber, readNumbers } from './attributes';
import { type Mask, rasteriseMask } from './mask';
import { createRandom } from './noise';
import type { Drawing, ViewBox } from './parseDrawing';
import { BRUSHES, type Brush, convertToRgba, createSurface, paintMask } from './pigment';
import { type ElementSelection, type SelectedElement, selectElements } from './selectElements';
import {
  type Point,
  type Polyline,
  SHAPE_GENERATORS,
  addFurTufts,
  createOutline,
  flattenPath,
  getBounds,
} from './shapes';

export interface RenderOptions extends ElementSelection {
  /** Output pixels per user unit. */
  scale: number;
  /** Replaces the drawing's `viewBox`, to frame a detail such as a head. */
  viewBox?: ViewBox;
}

export interface RgbaImage {
  width: number;
  height: number;
  pixels: Buffer;
}

const BRUSH_ATTRIBUTES = {
  cover: 'data-hiding-power',
  edge: 'data-edge-darkening',
  variation: 'data-density-variation',
  bloom: 'data-backrun-strength',
  grain: 'data-granulation',
  dry: 'data-dry-brush',
  blur: 'data-blur-radius',
  soften: 'data-edge-blur-radius',
  wobble: 'data-edge-displacement',
  light: 'data-highlight-strength',
} as const;

function parseTransform(transform: string): number[] {
  const points: number[][] = [];
  svgpath('M0 0L1 0L0 1')
    .transform(transform)
    .iterate((segment) => void points.push(segment.slice(1) as number[]));
  const [[e, f], [a, b], [c, d]] = points;
  return [a - e, b - f, c - e, d - f, e, f];
}

export function renderDrawing(drawing: Drawing, options: RenderOptions): RgbaImage {
  const { scale } = options;
  const [originX, originY, viewWidth, viewHeight] = options.viewBox ?? drawing.viewBox;
  const surface = createSurface(Math.round(viewWidth * scale), Math.round(viewHeight * scale));
  const clipsById = new Map<string, { mask: Mask | undefined; isPainted: boolean }>();
  let paintDeferredOutline: (() => void) | undefined;

  function paintElement({ id, pathData, attributes, transform, isPainted }: SelectedElement): void {
    if (!isPainted && !id) return;
    const clipId = attributes['data-clip'];
    if (isPainted && !clipId) {
      paintDeferredOutline?.();
      paintDeferredOutline = undefined;
    }
    const random = createRandom(
      pathData + (attributes['data-seed'] ?? '') + (attributes['data-mark-size'] ?? ''),
    );
    const [a, b, c, d, e, f] = parseTransform(
      `scale(${scale}) translate(${-originX} ${-originY}) ${transform}`,
    );
    const unitSize = Math.sqrt(Math.abs(a * d - b * c));
    const transformPoint = ([x, y]: Point): Point => [a * x + c * y + e, b * x + d * y + f];
    const transformPolygons = (polygons: Polyline[]) =>
      polygons.map((polygon) => polygon.map(transformPoint));
    const isStroked = attributes.fill === 'none';
    const brushName = attributes.class ?? (isStroked ? 'pencil' : 'wash');
    if (!BRUSHES[brushName]) throw new Error(`Unknown brush class "${brushName}".`);
    const brush = { ...BRUSHES[brushName] };
    for (const name of Object.keys(brush) as (keyof Brush)[])
      brush[name] = readNumber(attributes, BRUSH_ATTRIBUTES[name], brush[name]);
    brush.blur *= unitSize;
    brush.soften *= unitSize;

    const guides = flattenPath(pathData);
    const shapeName = attributes['data-shape'] ?? (isStroked ? 'stroke' : undefined);
    const furHeight = readNumber(attributes, 'data-tuft-height', 0);
    if (shapeName && !SHAPE_GENERATORS[shapeName])
      throw new Error(`Unknown data-shape "${shapeName}".`);
    let polygons = shapeName ? SHAPE_GENERATORS[shapeName](guides, attributes, random) : guides;
    if (furHeight > 0)
      polygons = polygons.map((polygon) => addFurTufts(polygon, furHeight, random));

    const imagePolygons = transformPolygons(polygons);
    const bounds = getBounds(imagePolygons);
    const extent = Math.min(bounds.right - bounds.left, bounds.bottom - bounds.top);
    const depth = readNumber(attributes, 'data-shade-depth', (extent * 0.14) / unitSize) * unitSize;
    const padding = Math.max(
      brush.edge > 0.2 ? 22 * scale : 4,
      brush.blur * 2,
      brush.soften * 2,
      attributes['data-shade-colour'] ? depth * 2 : 0,
    );
    const mask = rasteriseMask(
      imagePolygons,
      padding,
      brush.wobble,
      surface.width,
      surface.height,
      !shapeName && attributes['fill-rule'] === 'evenodd',
    );
    if (id) clipsById.set(id, { mask, isPainted });
    if (!mask || !isPainted) return;
    const clip = clipId ? clipsById.get(clipId) : undefined;
    if (clipId && !clip) throw new Error(`data-clip="${clipId}" matches no earlier shape.`);
    if (clip && !clip.mask) return;
    const fadeLine = readNumbers(attributes, 'data-fade-line', 4);
    const sharedOptions = {
      clip: clip?.mask,
      depth,
      scale,
      opacity: readNumber(attributes, 'opacity', 1),
      noiseScale:
        readNumber(
          attributes,
          'data-noise-frequency',
          Math.min(2.6, Math.max(0.7, (380 * scale) / extent)),
        ) / scale,
      fade: fadeLine && [
        ...transformPoint([fadeLine[0], fadeLine[1]]),
        ...transformPoint([fadeLine[2], fadeLine[3]]),
      ],
    };
    paintMask(
      surface,
      mask,
      {
        ...brush,
        ...sharedOptions,
        colour: (isStroked ? attributes.stroke : attributes.fill) ?? '',
        mixColour: attributes['data-mix-colour'],
        shadeColour: attributes['data-shade-colour'],
        castColour: attributes['data-cast-shadow-colour'],
        addsPaper: brushName !== 'glaze' && !clip?.isPainted,
      },
      random,
    );

    if (isStroked || !attributes.stroke || attributes.stroke === 'none') return;
    const outlines = transformPolygons(
      polygons.map((polygon) =>
        createOutline(polygon, readNumber(attributes, 'stroke-width', 1.6), random),
      ),
    );
    const outlineMask = rasteriseMask(outlines, 2, brush.wobble, surface.width, surface.height);
    if (!outlineMask) return;
    const colour = attributes.stroke;
    const paintOutline = () =>
      paintMask(
        surface,
        outlineMask,
        { ...BRUSHES.pencil, ...sharedOptions, colour, addsPaper: !clip?.isPainted },
        random,
      );
    if (clip) paintOutline();
    else paintDeferredOutline = paintOutline;
  }

  for (const element of selectElements(drawing.elements, options)) {
    try {
      paintElement(element);
    } catch (error) {
      throw new Error(`Cannot paint the element at ${element.location}.`, { cause: error });
    }
  }
  paintDeferredOutline?.();
  return { width: surface.width, height: surface.height, pixels: convertToRgba(surface) };
}
