import type { SpriteDefinitions } from '../../spriteDefinition';

export const sprites: SpriteDefinitions = {
  clearing: { drawing: 'clearing.svg', scale: 1.4, quality: 76 },
  cornerBranch: { drawing: 'cornerBranch.svg', scale: 2, alphaQuality: 70 },
  flowerBorder: { drawing: 'flowerBorder.svg', scale: 1.6, alphaQuality: 70 },
  gardenGate: { drawing: 'gardenGate.svg', scale: 1.7, alphaQuality: 70 },
  nest: { drawing: 'nest.svg', scale: 1.7, alphaQuality: 70 },
};
