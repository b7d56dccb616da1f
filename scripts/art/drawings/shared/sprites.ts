import type { SpriteDefinitions } from '../../spriteDefinition';

export const sprites: SpriteDefinitions = {
  shadow: { drawing: 'shadow.svg', scale: 1.5 },
};
