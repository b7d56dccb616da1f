import type { Random } from '../../../../src/random';
import { readNumber, type Attributes } from '../attributes';
import { addTufts } from './contour';
import { flattenPath } from './flattenPath';
import { generateBranches, generateStrokes } from './lines';
import type { ShapeGenerator } from './marks';
import { generateFerns, generateFoliage, generateSprigs } from './plants';
import type { Polyline } from './polyline';
import { generateDabs, generateFans } from './scatteredMarks';
import { generateTrees } from './trees';

const GENERATORS: Readonly<Record<string, ShapeGenerator>> = {
  stroke: generateStrokes,
  branch: generateBranches,
  tree: generateTrees,
  foliage: generateFoliage,
  sprig: generateSprigs,
  fern: generateFerns,
  dabs: generateDabs,
  fans: generateFans,
};

function getGenerator(attributes: Attributes): ShapeGenerator | undefined {
  const name = attributes['data-shape'] ?? (attributes.fill === 'none' ? 'stroke' : undefined);
  if (!name) return undefined;
  if (name in GENERATORS) return GENERATORS[name];
  throw new Error(`data-shape="${name}" is not one of ${Object.keys(GENERATORS).join(', ')}.`);
}

/** Returns the polygons that an element paints, in its own coordinates. */
export function createPolygons(
  pathData: string,
  attributes: Attributes,
  random: Random,
): Polyline[] {
  const guides = flattenPath(pathData);
  const polygons = getGenerator(attributes)?.(guides, attributes, random) ?? guides;
  const tuftHeight = readNumber(attributes, 'data-tuft-height', 0);
  return tuftHeight > 0
    ? polygons.map((polygon) => addTufts(polygon, tuftHeight, random))
    : polygons;
}
