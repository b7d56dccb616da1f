import type { Random } from '../../../../src/random';
import { readNumber } from '../attributes';
import { sampleFlow } from '../noise';
import { createRandom } from '../random';
import { createArc, createDab, expandLine, type ShapeGenerator } from './marks';
import { getTangentAngle, getVertexIndex, type Polyline, type Vertex } from './polyline';

interface Limb {
  spine: Polyline;
  baseWidth: number;
}

interface Fork {
  parent: Polyline;
  /** From 0 at the parent's base to 1 at its tip. */
  position: number;
  /** 1 or -1. */
  side: number;
  length: number;
  baseWidth: number;
}

const LIMB_SEGMENT_COUNT = 30;
const FORKS_PER_LIMB = 2;
const LEAVES_PER_LIMB = 16;
/** How much of its width the trunk loses between its root and its top. */
const TRUNK_TAPER = 0.62;
/** The width of a limb's base, relative to its parent. */
const FORK_WIDTH_RATIO = 0.58;

function createLimbSpine({ parent, position, side, length }: Fork, random: Random): Polyline {
  const index = getVertexIndex(parent, position);
  const wavePhase = random() * 6;
  const angle = getTangentAngle(parent, index) + side * (0.65 + random() * 0.4);
  const bend = -side * (0.3 + random() * 0.5);
  const arc = createArc({ origin: parent[index], angle, length, bend }, LIMB_SEGMENT_COUNT);
  return arc.map(([x, y], step): Vertex => {
    const waveAngle = step * 0.3 + wavePhase;
    const waveAmplitude = step * length * 0.001;
    return [x + Math.sin(waveAngle) * waveAmplitude, y + Math.cos(waveAngle) * waveAmplitude];
  });
}

/** Returns the limb that starts at `fork`, followed by its descendants. */
function createLimbs(fork: Fork, remainingForkCount: number, random: Random): Limb[] {
  const limb = { spine: createLimbSpine(fork, random), baseWidth: fork.baseWidth };
  if (remainingForkCount === 0) return [limb];
  const childFork = {
    parent: limb.spine,
    position: 0.35 + random() * 0.2,
    side: random() < 0.6 ? fork.side : -fork.side,
    length: fork.length * 0.55,
    baseWidth: fork.baseWidth * FORK_WIDTH_RATIO,
  };
  return [limb, ...createLimbs(childFork, remainingForkCount - 1, random)];
}

function createCrown(
  trunk: Polyline,
  trunkWidth: number,
  limbCount: number,
  random: Random,
): Limb[] {
  const oddLimbSide = random() < 0.5 ? 1 : -1;
  const limbs: Limb[] = [];
  for (let limbIndex = 0; limbIndex < limbCount; limbIndex++) {
    const position = 0.4 + (0.5 * (limbIndex + random() * 0.7)) / limbCount;
    const fork = {
      parent: trunk,
      position,
      side: limbIndex % 2 === 1 ? oddLimbSide : -oddLimbSide,
      length: trunk.length * (0.62 - 0.4 * position),
      baseWidth: trunkWidth * FORK_WIDTH_RATIO * (1 - TRUNK_TAPER * position),
    };
    limbs.push(...createLimbs(fork, FORKS_PER_LIMB, random));
  }
  return limbs;
}

function createWood(trunk: Polyline, trunkWidth: number, limbs: Limb[]): Polyline[] {
  const trunkPolygon = expandLine(trunk, (position, index) => {
    const rootFlare = 0.8 * Math.exp(-position * 20);
    const unevenness = 1 + 0.05 * sampleFlow(index * 2, trunk[0][0]);
    return trunkWidth * (1 - TRUNK_TAPER * position + rootFlare) * unevenness;
  });
  const limbPolygons = limbs.map(({ spine, baseWidth }) =>
    expandLine(spine, (position) => baseWidth * (1 - 0.85 * position)),
  );
  return [trunkPolygon, ...limbPolygons];
}

/** Returns a leaf near the outer half of `spine`. */
function createLeaf(spine: Polyline, leafLength: number, random: Random): Polyline {
  const [x, y] = spine[Math.round(16 + random() * 14)];
  const angle = random() * Math.PI * 2;
  const distance = random() * leafLength * 1.2;
  const length = leafLength * (0.6 + random() * 0.6);
  const origin: Vertex = [
    x + Math.cos(angle) * distance * 1.4,
    y + Math.sin(angle) * distance * 0.7,
  ];
  return createDab({
    origin,
    angle,
    length,
    width: length * 0.5,
    bend: random() - 0.5,
    tipRoundness: 0.4,
  });
}

/** A trunk with forking limbs or, with `data-leaf-length`, the leaves of that same tree. */
export const generateTrees: ShapeGenerator = (guides, attributes, random) => {
  const meanTrunkWidth = readNumber(attributes, 'stroke-width', 20);
  const limbCount = readNumber(attributes, 'data-mark-count', 4);
  const leafLength = readNumber(attributes, 'data-leaf-length', 0);

  return guides.flatMap((trunk) => {
    const trunkWidth = meanTrunkWidth * (0.75 + random() * 0.5);
    const limbs = createCrown(trunk, trunkWidth, limbCount, random);
    if (leafLength === 0) return createWood(trunk, trunkWidth, limbs);
    // Leaves have a generator of their own, so that the next tree's limbs match its wood.
    const leafRandom = createRandom(String(trunk[0]));
    return limbs.flatMap(({ spine }) =>
      Array.from({ length: LEAVES_PER_LIMB }, () => createLeaf(spine, leafLength, leafRandom)),
    );
  });
};
