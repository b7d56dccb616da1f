import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import { type Attributes, isAttributeName, readNumber, readNumbers } from './attributes';

/** `[x, y, width, height]` in user units. */
export type ViewBox = readonly [number, number, number, number];

/** A `path`, `circle` or `ellipse`, with everything that it inherits resolved. */
export interface DrawingElement {
  id: string | undefined;
  pathData: string;
  attributes: Attributes;
  /** SVG transform list from the element's coordinates to the drawing's. */
  transform: string;
  /** `file:line`, for error messages. */
  location: string;
}

export interface Drawing {
  viewBox: ViewBox;
  /** In paint order. */
  elements: DrawingElement[];
}

interface Context {
  filePath: string;
  attributes: Attributes;
  transform: string;
}

function readRootElement(filePath: string): Element {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const root = parser.parseFromString(
    readFileSync(filePath, 'utf8'),
    'image/svg+xml',
  ).documentElement;
  if (!root) throw new Error(`${filePath} has no root element.`);
  return root;
}

function mergeAttributes(element: Element, inherited: Attributes, location: string): Attributes {
  const attributes = { ...inherited };
  // A second pigment belongs to one fill, and a line has no form to shade.
  if (element.hasAttribute('fill')) delete attributes['data-mix-colour'];
  if (element.getAttribute('fill') === 'none') {
    delete attributes['data-shade-colour'];
    delete attributes['data-cast-shadow-colour'];
    delete attributes['data-tuft-height'];
  }
  for (const { name, value } of Array.from(element.attributes)) {
    if (!isAttributeName(name)) throw new Error(`${location}: unsupported attribute "${name}".`);
    attributes[name] = value;
  }
  return attributes;
}

function createEllipsePathData(attributes: Attributes): string {
  const radius = readNumber(attributes, 'r', 0);
  const radiusX = readNumber(attributes, 'rx', radius);
  const radiusY = readNumber(attributes, 'ry', radius);
  const start = `M${readNumber(attributes, 'cx', 0) - radiusX} ${readNumber(attributes, 'cy', 0)}`;
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `${start}${arc} ${radiusX * 2} 0${arc} ${-radiusX * 2} 0Z`;
}

/** Resolves `href="#id"` or `href="relative/file.svg#id"`. */
function collectReferencedElements(
  use: Element,
  context: Context,
  location: string,
): DrawingElement[] {
  const href = use.getAttribute('href') ?? '';
  const [relativePath, id] = href.split('#');
  const filePath = relativePath
    ? path.resolve(path.dirname(context.filePath), relativePath)
    : context.filePath;
  const document = relativePath ? readRootElement(filePath).ownerDocument : use.ownerDocument;
  const target = document?.getElementById(id);
  if (!target) throw new Error(`${location}: href="${href}" matches no element.`);
  // Each placement gets a seed of its own, so that copies are painted differently.
  const seed = (use.getAttribute('data-seed') ?? '') + (use.getAttribute('transform') ?? '');
  const attributes = { ...context.attributes, 'data-seed': seed };
  return collectElements(target, { ...context, filePath, attributes });
}

function collectElements(element: Element, parent: Context): DrawingElement[] {
  const location = `${path.basename(parent.filePath)}:${element.lineNumber}`;
  const attributes = mergeAttributes(element, parent.attributes, location);
  const transform = `${parent.transform} ${element.getAttribute('transform') ?? ''}`;
  const context = { ...parent, attributes, transform };
  const id = element.getAttribute('id') ?? undefined;

  switch (element.tagName) {
    case 'defs':
      return [];
    case 'svg':
    case 'g':
      return Array.from(element.children).flatMap((child) => collectElements(child, context));
    case 'use':
      return collectReferencedElements(element, context, location);
    case 'path':
      return [{ id, pathData: attributes.d ?? '', attributes, transform, location }];
    case 'circle':
    case 'ellipse':
      return [{ id, pathData: createEllipsePathData(attributes), attributes, transform, location }];
    default:
      throw new Error(`${location}: unsupported element <${element.tagName}>.`);
  }
}

export function parseDrawing(filePath: string): Drawing {
  const root = readRootElement(filePath);
  const viewBox = readNumbers(mergeAttributes(root, {}, filePath), 'viewBox', 4);
  if (!viewBox) throw new Error(`${filePath} has no viewBox.`);
  const [x, y, width, height] = viewBox;
  return {
    viewBox: [x, y, width, height],
    elements: collectElements(root, { filePath, attributes: {}, transform: '' }),
  };
}
