import type { Random } from '../../../../src/random';
import { pickNoiseOffset, sampleFlow } from '../noise';
import { expandLine } from './marks';
import { getSignedArea, getTangentAngle, type Polyline } from './polyline';

const FIRST_TUFT_VERTEX_COUNT = 8;
// Tufts come in runs, because an even sawtooth reads as aliasing.
const RUN_END_PROBABILITY = 0.35;
const GAP_CONTINUATION_PROBABILITY = 0.6;

/** Returns a pencil line of uneven pressure, thicker on the side that faces away from the light. */
export function createContour(polygon: Polyline, width: number, random: Random): Polyline {
  const noiseOffset = pickNoiseOffset(random);
  const orientation = Math.sign(getSignedArea(polygon));
  return expandLine(polygon, (_position, index) => {
    const angle = getTangentAngle(polygon, index);
    const shadowSide = (Math.sin(angle) * 0.5 - Math.cos(angle) * 0.85) * orientation;
    return width * (1 + 0.3 * shadowSide + 0.33 * sampleFlow(index * 5, noiseOffset));
  });
}

/** Adds sawtooth tufts that point downwards and vanish on horizontal edges. */
export function addTufts(polygon: Polyline, tuftHeight: number, random: Random): Polyline {
  const orientation = Math.sign(getSignedArea(polygon));
  let tuft = { vertexCount: FIRST_TUFT_VERTEX_COUNT, height: 0, isDescending: true };
  let indexInTuft = 0;

  function createNextTuft(angle: number): typeof tuft {
    const vertexCount = Math.round(5 + tuftHeight * (1.2 + random() * 2.4));
    const isGap = random() < (tuft.height > 0 ? RUN_END_PROBABILITY : GAP_CONTINUATION_PROBABILITY);
    const height = isGap
      ? 0
      : tuftHeight * (0.9 + random() * 0.8) * Math.abs(Math.sin(angle)) ** 0.7;
    return { vertexCount, height, isDescending: Math.sin(angle) > 0 };
  }

  return polygon.map(([x, y], index) => {
    const angle = getTangentAngle(polygon, index);
    indexInTuft += 1;
    if (indexInTuft >= tuft.vertexCount) {
      indexInTuft = 0;
      tuft = createNextTuft(angle);
    }
    const position = indexInTuft / tuft.vertexCount;
    const offset = tuft.height * ((tuft.isDescending ? position : 1 - position) ** 1.3 - 0.15);
    const droop = Math.max(0, offset) * 0.6;
    return [
      x + Math.sin(angle) * offset * orientation,
      y - Math.cos(angle) * offset * orientation + droop,
    ];
  });
}
