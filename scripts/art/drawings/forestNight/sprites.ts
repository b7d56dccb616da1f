import type { SpriteDefinitions } from '../../spriteDefinition';

const NEST = { drawing: 'nest.svg', scale: 1.9, quality: 78, alphaQuality: 70 };

export const sprites: SpriteDefinitions = {
  night: { drawing: 'night.svg', scale: 1.1, quality: 66 },
  moon: { ...NEST, scale: 1.4, parts: ['moon'] },
  nest: { ...NEST, parts: ['base'] },
  nestRim: { ...NEST, parts: ['rim'] },
};
