import type { SpriteDefinitions } from '../../spriteDefinition';

export const sprites: SpriteDefinitions = {
  hintHand: { drawing: 'hintHand.svg', scale: 1.4 },
  leaf: { drawing: 'leaf.svg', scale: 1.1 },
  musicNote: { drawing: 'musicNote.svg', scale: 1.3 },
  shadow: { drawing: 'shadow.svg', scale: 1.5 },
};
