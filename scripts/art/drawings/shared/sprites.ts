import type { SpriteDefinitions } from '../../spriteDefinition';

export const sprites: SpriteDefinitions = {
  answerBadge: { drawing: 'answerBadge.svg', scale: 1.35 },
  cueCard: { drawing: 'cueCard.svg', scale: 1.55 },
  hintHand: { drawing: 'hintHand.svg', scale: 1.4 },
  leaf: { drawing: 'leaf.svg', scale: 1.1 },
  musicNote: { drawing: 'musicNote.svg', scale: 1.3 },
  shadow: { drawing: 'shadow.svg', scale: 1.5 },
};
