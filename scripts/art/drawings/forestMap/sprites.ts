import type { SpriteDefinitions } from '../../spriteDefinition';

const SCENERY = { scale: 1.4, quality: 72, alphaQuality: 50 };

export const sprites: SpriteDefinitions = {
  distance: { drawing: 'distance.svg', scale: 0.9, quality: 84, sliceCount: 14 },
  distancePlaceholder: { drawing: 'distance.svg', scale: 0.12 },
  path: { ...SCENERY, drawing: 'path.svg', sliceCount: 16 },
  pathPlaceholder: { ...SCENERY, drawing: 'path.svg', scale: 0.15 },
  canopy: { ...SCENERY, drawing: 'canopy.svg', sliceCount: 12 },
  foreground: { ...SCENERY, drawing: 'foreground.svg', sliceCount: 12 },
  sign: { drawing: 'sign.svg', scale: 2.2 },
};
