const SVG_ATTRIBUTE_NAMES = [
  'xmlns',
  'viewBox',
  'id',
  'href',
  'class',
  'transform',
  'd',
  'cx',
  'cy',
  'r',
  'rx',
  'ry',
  'fill',
  'fill-rule',
  'stroke',
  'stroke-width',
  'opacity',
] as const;

const DATA_ATTRIBUTE_NAMES = [
  'data-part',
  'data-pose',
  'data-seed',
  'data-clip',
  'data-fade-line',
  'data-mix-colour',
  'data-shade-colour',
  'data-shade-depth',
  'data-cast-shadow-colour',
  'data-hiding-power',
  'data-edge-darkening',
  'data-density-variation',
  'data-backrun-strength',
  'data-granulation',
  'data-dry-brush',
  'data-blur-radius',
  'data-edge-blur-radius',
  'data-edge-displacement',
  'data-highlight-strength',
  'data-noise-frequency',
  'data-tuft-height',
  'data-shape',
  'data-mark-count',
  'data-mark-size',
  'data-mark-angle',
  'data-radial-origin',
  'data-angle-jitter',
  'data-tip-roundness',
  'data-clustering',
  'data-min-spacing',
  'data-blade-count',
  'data-spread-angle',
  'data-tip-width-ratio',
  'data-base-flare',
  'data-leaf-length',
] as const;

const ATTRIBUTE_NAMES = [...SVG_ATTRIBUTE_NAMES, ...DATA_ATTRIBUTE_NAMES];

export type AttributeName = (typeof ATTRIBUTE_NAMES)[number];

/** The attributes of one element, merged with those that it inherits. */
export type Attributes = Partial<Record<AttributeName, string>>;

export function isAttributeName(name: string): name is AttributeName {
  return ATTRIBUTE_NAMES.some((attributeName) => attributeName === name);
}

/** Returns the items of a list that is separated by spaces or commas. */
export function readList(attributes: Attributes, name: AttributeName): string[] | undefined {
  return attributes[name]?.trim().split(/[\s,]+/);
}

export function readNumbers(
  attributes: Attributes,
  name: AttributeName,
  count: number,
): number[] | undefined {
  const values = readList(attributes, name)?.map(Number);
  if (values && (values.length !== count || !values.every(Number.isFinite))) {
    throw new Error(`${name} must hold ${count} finite number(s), received "${attributes[name]}".`);
  }
  return values;
}

export function readNumber(attributes: Attributes, name: AttributeName, fallback: number): number {
  return readNumbers(attributes, name, 1)?.[0] ?? fallback;
}
