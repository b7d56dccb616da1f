import type { SpriteDefinitions } from '../../spriteDefinition';

const NEST = { drawing: 'nest.svg', scale: 1.9, quality: 78, alphaQuality: 70 };

export const sprites: SpriteDefinitions = {
  night: { drawing: 'night.svg', scale: 1.1, quality: 66 },
  cloud: { drawing: 'cloud.svg', scale: 1.3, quality: 78 },
  fox: { drawing: 'fox.svg', scale: 1.7, quality: 78, alphaQuality: 70 },
  moon: { ...NEST, scale: 1.4, parts: ['moon'] },
  nest: { ...NEST, parts: ['base'] },
  nestRim: { ...NEST, parts: ['rim'] },
};
