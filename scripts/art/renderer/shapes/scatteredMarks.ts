import { RADIANS_PER_DEGREE } from '../../../../src/layout/geometry';
import type { Random } from '../../../../src/random';
import { readNumber, readNumbers, type AttributeName, type Attributes } from '../attributes';
import { smoothstep } from '../interpolation';
import { pickNoiseOffset, sampleFlow } from '../noise';
import { createDab, readMarkSize, type ShapeGenerator } from './marks';
import { containsVertex, getBounds, type Polyline, type Vertex } from './polyline';

const DEFAULT_JITTER_DEGREES = 14;
const MAX_ATTEMPTS_PER_MARK = 60;
/** A longer outline is decimated, to speed up the containment test. */
const MAX_EXACT_VERTEX_COUNT = 200;
const DECIMATION_FACTOR = 6;
/** A fan that spreads over more radians than this is a flower, with equal petals. */
const MIN_FLOWER_SPREAD = 6;

function readAngle(attributes: Attributes, name: AttributeName, fallbackDegrees: number): number {
  return readNumber(attributes, name, fallbackDegrees) * RADIANS_PER_DEGREE;
}

/** Returns up to `data-mark-count` random points inside each area, by rejection sampling. */
function scatterPoints(areas: Polyline[], attributes: Attributes, random: Random): Vertex[] {
  const count = readNumber(attributes, 'data-mark-count', 40);
  const clustering = readNumber(attributes, 'data-clustering', 0);
  const minSpacing = readNumber(attributes, 'data-min-spacing', 0);
  const noiseOffset = pickNoiseOffset(random);

  return areas.flatMap((area) => {
    const { left, top, right, bottom } = getBounds([area]);
    const outline =
      area.length > MAX_EXACT_VERTEX_COUNT
        ? area.filter((_, index) => index % DECIMATION_FACTOR === 0)
        : area;
    const points: Vertex[] = [];
    for (
      let attempt = 0;
      attempt < count * MAX_ATTEMPTS_PER_MARK && points.length < count;
      attempt++
    ) {
      const x = left + random() * (right - left);
      const y = top + random() * (bottom - top);
      const sparseness = smoothstep(0.7, 0.1, sampleFlow(x * 1.8 + noiseOffset, y * 2.6));
      if (random() < clustering * sparseness) continue;
      if (
        minSpacing > 0 &&
        points.some(([otherX, otherY]) => Math.hypot(otherX - x, otherY - y) < minSpacing)
      )
        continue;
      if (containsVertex(outline, [x, y])) points.push([x, y]);
    }
    return points;
  });
}

/** Single brush marks: fur, leaves or pebbles. */
export const generateDabs: ShapeGenerator = (guides, attributes, random) => {
  const { length, width } = readMarkSize(attributes, { length: 14, width: 3 });
  const radialOrigin = readNumbers(attributes, 'data-radial-origin', 2);
  const markAngle = readAngle(attributes, 'data-mark-angle', 90);
  const jitter = readAngle(attributes, 'data-angle-jitter', DEFAULT_JITTER_DEGREES);
  const tipRoundness = readNumber(attributes, 'data-tip-roundness', 0);

  return scatterPoints(guides, attributes, random).map(([x, y]) => {
    const angle = radialOrigin ? Math.atan2(y - radialOrigin[1], x - radialOrigin[0]) : markAngle;
    const scale = 0.55 + random() * 0.8;
    return createDab({
      origin: [x, y],
      angle: angle + (random() * 2 - 1) * jitter,
      length: length * scale,
      width: width * scale * (0.7 + random() * 0.6),
      bend: (random() - 0.5) * 0.9,
      tipRoundness,
    });
  });
};

/** Groups of marks that share a base: grass tufts, leaf clusters or flowers. */
export const generateFans: ShapeGenerator = (guides, attributes, random) => {
  const { length, width } = readMarkSize(attributes, { length: 20, width: 3 });
  const bladeCount = readNumber(attributes, 'data-blade-count', 4);
  const spread = readAngle(attributes, 'data-spread-angle', 70);
  const markAngle = readAngle(attributes, 'data-mark-angle', -90);
  const jitter = readAngle(attributes, 'data-angle-jitter', DEFAULT_JITTER_DEGREES);
  const tipRoundness = readNumber(attributes, 'data-tip-roundness', 0);

  return scatterPoints(guides, attributes, random).flatMap(([x, y]) => {
    const direction = markAngle + (random() * 2 - 1) * jitter;
    const scale = 0.6 + random() * 0.7;
    return Array.from({ length: bladeCount }, (_, bladeIndex) => {
      // From -0.5 at one side of the fan to 0.5 at the other.
      const offset = (bladeIndex + 0.35 + random() * 0.3) / bladeCount - 0.5;
      const blade = { angle: direction + offset * spread, width: width * scale, tipRoundness };
      if (spread > MIN_FLOWER_SPREAD)
        return createDab({ ...blade, origin: [x, y], length: length * scale, bend: 0.15 });
      return createDab({
        ...blade,
        origin: [x + offset * width * 2, y],
        length: length * scale * (0.6 + random() * 0.6),
        bend: offset * 1.3 + (random() - 0.5) * 0.5,
      });
    });
  });
};
