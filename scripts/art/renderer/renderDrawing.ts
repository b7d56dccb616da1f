import type { Random } from '../../../src/random';
import { createContourWash, createFillWash, type Shape } from './createWashes';
import type { Mask } from './mask';
import { paintWash, type Wash } from './paintWash';
import type { Drawing, ViewBox } from './parseDrawing';
import { createRandom } from './random';
import { selectElements, type ElementSelection, type SelectedElement } from './selectElements';
import { createPolygons } from './shapes/createPolygons';
import { convertToRgba, createSurface, type RgbaImage, type Surface } from './surface';
import { parseTransform } from './transform';

export interface RenderOptions extends ElementSelection {
  /** Output pixels per user unit. */
  scale: number;
  /** Replaces the drawing's `viewBox`, to frame a detail such as a head. */
  viewBox?: ViewBox;
}

interface ClipShape {
  /** Undefined when the shape lies outside the surface. */
  mask: Mask | undefined;
  isPainted: boolean;
}

interface RenderState {
  surface: Surface;
  /** SVG transform list from the drawing's coordinates to pixels. */
  viewTransform: string;
  clipShapesById: Map<string, ClipShape>;
  /** A contour waits for the layers that are clipped to its shape, which would erase it. */
  deferredContour?: { wash: Wash; random: Random };
}

function paintDeferredContour(state: RenderState): void {
  const { surface, deferredContour } = state;
  if (deferredContour) paintWash(surface, deferredContour.wash, deferredContour.random);
  state.deferredContour = undefined;
}

/** The seed depends on the element alone, so that editing it leaves the others unchanged. */
function createElementRandom({ pathData, attributes }: SelectedElement): Random {
  return createRandom(
    pathData + (attributes['data-seed'] ?? '') + (attributes['data-mark-size'] ?? ''),
  );
}

function paintUnclipped(state: RenderState, shape: Shape, fill: Wash, random: Random): void {
  paintWash(state.surface, fill, random);
  const contour = createContourWash(shape, fill, state.surface, random);
  state.deferredContour = contour && { wash: contour, random };
}

function paintClipped(
  state: RenderState,
  shape: Shape,
  fill: Wash,
  random: Random,
  clipId: string,
): void {
  const clipShape = state.clipShapesById.get(clipId);
  if (!clipShape) throw new Error(`data-clip="${clipId}" matches no earlier shape.`);
  if (!clipShape.mask) return;
  // Over a shape of another part, the wash has to bring its own paper to be opaque.
  const clipWash = (wash: Wash): Wash => ({
    ...wash,
    clipMask: clipShape.mask,
    addsPaper: wash.addsPaper && !clipShape.isPainted,
  });
  paintWash(state.surface, clipWash(fill), random);
  const contour = createContourWash(shape, fill, state.surface, random);
  if (contour) paintWash(state.surface, clipWash(contour), random);
}

function renderElement(state: RenderState, element: SelectedElement): void {
  const { id, pathData, attributes, isPainted } = element;
  const clipId = attributes['data-clip'];
  const random = createElementRandom(element);
  const shape = {
    polygons: createPolygons(pathData, attributes, random),
    transform: parseTransform(`${state.viewTransform} ${element.transform}`),
    attributes,
  };
  const fill = createFillWash(shape, state.surface);
  if (id) state.clipShapesById.set(id, { mask: fill?.mask, isPainted });
  if (!isPainted) return;

  if (!clipId) paintDeferredContour(state);
  if (!fill) return;
  if (clipId) paintClipped(state, shape, fill, random, clipId);
  else paintUnclipped(state, shape, fill, random);
}

export function renderDrawing(drawing: Drawing, options: RenderOptions): RgbaImage {
  const { scale } = options;
  const [x, y, width, height] = options.viewBox ?? drawing.viewBox;
  const state: RenderState = {
    surface: createSurface(Math.round(width * scale), Math.round(height * scale), scale),
    viewTransform: `scale(${scale}) translate(${-x} ${-y})`,
    clipShapesById: new Map(),
  };

  for (const element of selectElements(drawing.elements, options)) {
    try {
      if (element.isPainted || element.id) renderElement(state, element);
    } catch (error) {
      throw new Error(`Cannot paint the element at ${element.location}.`, { cause: error });
    }
  }
  paintDeferredContour(state);
  return convertToRgba(state.surface);
}
