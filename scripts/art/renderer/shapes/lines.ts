import { readNumber } from '../attributes';
import { pickNoiseOffset, sampleFlow } from '../noise';
import { type ShapeGenerator, expandLine } from './marks';

/** A line that tapers at both ends. */
export const generateStrokes: ShapeGenerator = (guides, attributes, random) => {
  const width = readNumber(attributes, 'stroke-width', 2);
  return guides.map((guide) => {
    const noiseOffset = pickNoiseOffset(random);
    return expandLine(guide, (position, index) => {
      const taper = 0.15 + 0.85 * Math.abs(Math.sin(Math.PI * position)) ** 0.5;
      return width * taper * (1 + 0.14 * sampleFlow(index * 5, noiseOffset));
    });
  });
};

/** A line that narrows from its base to its tip. */
export const generateBranches: ShapeGenerator = (guides, attributes, random) => {
  const width = readNumber(attributes, 'stroke-width', 10);
  const tipWidthRatio = readNumber(attributes, 'data-tip-width-ratio', 0.12);
  const baseFlare = readNumber(attributes, 'data-base-flare', 0);
  return guides.map((guide) => {
    const noiseOffset = pickNoiseOffset(random);
    return expandLine(guide, (position, index) => {
      const taper = 1 + (tipWidthRatio - 1) * position + baseFlare * Math.exp(-position * 16);
      return width * taper * (1 + 0.05 * sampleFlow(index * 2, noiseOffset));
    });
  });
};
