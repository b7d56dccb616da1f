import { readNumber } from '../attributes';
import { smoothstep } from '../interpolation';
import { pickNoiseOffset, sampleFlow } from '../noise';
import { type ShapeGenerator, createArc, createDab, expandLine, readMarkSize } from './marks';
import {
  type Polyline,
  getSignedArea,
  getTangentAngle,
  getVertexIndex,
  moveVertex,
} from './polyline';

/** The fraction of a stem, from its base, that carries no leaf. */
const BARE_STEM_FRACTION = 0.14;
const PINNA_SEGMENT_COUNT = 36;
const PINNA_LOBE_COUNT = 5;

/** `position` runs from 0 to 1 over the leafy part of `stem`. */
function getLeafVertexIndex(stem: Polyline, position: number): number {
  return getVertexIndex(stem, BARE_STEM_FRACTION + (1 - BARE_STEM_FRACTION) * position);
}

/** A solid mass whose outline is broken by outward-pointing leaves, some of them detached. */
export const generateFoliage: ShapeGenerator = (guides, attributes, random) => {
  const { length, width } = readMarkSize(attributes, { length: 24, width: 12 });
  const tipRoundness = readNumber(attributes, 'data-tip-roundness', 0.4);

  return guides.flatMap((mass) => {
    const orientation = Math.sign(getSignedArea(mass));
    const noiseOffset = pickNoiseOffset(random);
    const polygons = [mass];
    for (let index = 0; index < mass.length; index += Math.ceil(width * 0.2)) {
      const normalAngle = getTangentAngle(mass, index) - (orientation * Math.PI) / 2;
      const scale = 0.55 + random() * 0.6;
      const reach =
        0.3 + 1.5 * smoothstep(-0.4, 1.2, sampleFlow((index * 90) / length, noiseOffset));
      polygons.push(
        createDab({
          origin: moveVertex(mass[index], normalAngle, length * (random() ** 2 * reach - 0.4)),
          angle: normalAngle + (random() - 0.5) * 2.2,
          length: length * scale,
          width: width * scale,
          bend: random() - 0.5,
          tipRoundness,
        }),
      );
    }
    return polygons;
  });
};

/** A stem with alternate leaves and one terminal leaf. */
export const generateSprigs: ShapeGenerator = (guides, attributes, random) => {
  const { length, width } = readMarkSize(attributes, { length: 30, width: 14 });
  const leafCount = readNumber(attributes, 'data-mark-count', 8);
  const tipRoundness = readNumber(attributes, 'data-tip-roundness', 0);

  return guides.flatMap((stem) => {
    const polygons = [expandLine(stem, (position) => length * 0.075 * (1.2 - position * 0.7))];
    for (let leafNumber = 1; leafNumber <= leafCount; leafNumber++) {
      const index = getLeafVertexIndex(stem, leafNumber / leafCount);
      const alternatingSide = leafNumber % 2 === 1 ? 1 : -1;
      const side = leafNumber === leafCount ? 0 : alternatingSide;
      const scale = 0.75 + random() * 0.45;
      polygons.push(
        createDab({
          origin: stem[index],
          angle: getTangentAngle(stem, index) + side * (0.8 + random() * 0.4),
          length: length * scale,
          width: width * scale,
          bend: -side * random() * 0.7,
          tipRoundness,
        }),
      );
    }
    return polygons;
  });
};

function getPinnaProfile(position: number): number {
  const envelope = Math.abs(Math.sin(Math.PI * position ** 0.55)) ** 0.8;
  const lobes = 0.72 + 0.34 * Math.abs(Math.sin(position * Math.PI * PINNA_LOBE_COUNT));
  return envelope * lobes;
}

/** A frond with pairs of lobed leaflets (pinnae) that shorten towards its tip. */
export const generateFerns: ShapeGenerator = (guides, attributes, random) => {
  const { length, width } = readMarkSize(attributes, { length: 44, width: 12 });
  const pairCount = readNumber(attributes, 'data-mark-count', 15);

  function createPinna(stem: Polyline, position: number, side: number): Polyline {
    const index = getLeafVertexIndex(stem, 1 - (1 - position) ** 1.25);
    const scale = Math.sin(Math.PI * (0.28 + 0.68 * position)) * (0.88 + random() * 0.24);
    const angle =
      getTangentAngle(stem, index) + side * (1.35 - position * 0.45 + (random() - 0.5) * 0.16);
    const spine = createArc(
      { origin: stem[index], angle, length: length * scale, bend: -side * 0.55 },
      PINNA_SEGMENT_COUNT,
    );
    return expandLine(
      spine,
      (spinePosition) => width * scale ** 0.6 * getPinnaProfile(spinePosition),
    );
  }

  return guides.flatMap((stem) => {
    const polygons = [expandLine(stem, (position) => length * 0.07 * (1.1 - position * 0.8))];
    for (let pairIndex = 0; pairIndex < pairCount; pairIndex++) {
      polygons.push(createPinna(stem, pairIndex / pairCount, -1));
      polygons.push(createPinna(stem, (pairIndex + 0.4) / pairCount, 1));
    }
    return polygons;
  });
};
