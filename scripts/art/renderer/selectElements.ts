import { type Attributes, readList } from './attributes';
import type { DrawingElement } from './parseDrawing';

export interface ElementSelection {
  /** Elements whose `data-pose` does not list this pose are left out. Defaults to "idle". */
  pose?: string;
  /** Only elements with one of these `data-part` values are painted. Defaults to every part. */
  parts?: readonly string[];
  /** Maps lower-case `#rrggbb` colours of the drawing to their replacements. */
  colourMap?: Readonly<Record<string, string>>;
}

export interface SelectedElement extends DrawingElement {
  /** False for an element of another part, which still serves as a clip shape. */
  isPainted: boolean;
}

const DEFAULT_POSE = 'idle';
const DEFAULT_PART = 'base';
const COLOUR_ATTRIBUTE_NAMES = [
  'fill',
  'stroke',
  'data-mix-colour',
  'data-shade-colour',
  'data-cast-shadow-colour',
] as const;

function getPart({ attributes }: DrawingElement): string {
  return attributes['data-part'] ?? DEFAULT_PART;
}

function getPoses({ attributes }: DrawingElement): string[] | undefined {
  return readList(attributes, 'data-pose');
}

function replaceColours(
  attributes: Attributes,
  colourMap: Readonly<Record<string, string>>,
): Attributes {
  const replaced = { ...attributes };
  for (const name of COLOUR_ATTRIBUTE_NAMES) {
    const colour = attributes[name];
    if (colour) replaced[name] = colourMap[colour.toLowerCase()] ?? colour;
  }
  return replaced;
}

export function selectElements(
  elements: readonly DrawingElement[],
  { pose = DEFAULT_POSE, parts, colourMap = {} }: ElementSelection,
): SelectedElement[] {
  if (pose !== DEFAULT_POSE && !elements.some((element) => getPoses(element)?.includes(pose))) {
    throw new Error(`No element has data-pose="${pose}".`);
  }
  const posedElements = elements.filter((element) => getPoses(element)?.includes(pose) ?? true);
  const missingPart = parts?.find((part) => !posedElements.map(getPart).includes(part));
  if (missingPart) throw new Error(`No element has data-part="${missingPart}" in pose "${pose}".`);

  return posedElements.map((element) => ({
    ...element,
    attributes: replaceColours(element.attributes, colourMap),
    isPainted: parts?.includes(getPart(element)) ?? true,
  }));
}
