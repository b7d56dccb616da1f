import type { SpriteDefinitions } from '../../spriteDefinition';

const CORNER = { scale: 1.6, quality: 76, alphaQuality: 60 };
const WREATH = { drawing: 'wreath.svg', scale: 1.8, quality: 80, alphaQuality: 60 };

export const sprites: SpriteDefinitions = {
  glade: { drawing: 'glade.svg', scale: 1.2, quality: 72 },
  leafyCorner: { ...CORNER, drawing: 'leafyCorner.svg' },
  blossomCorner: { ...CORNER, drawing: 'blossomCorner.svg' },
  fernCorner: { ...CORNER, drawing: 'fernCorner.svg' },
  flowerCorner: { ...CORNER, drawing: 'flowerCorner.svg' },
  stump: { drawing: 'stump.svg', scale: 2, quality: 80, alphaQuality: 60 },
  title: { drawing: 'title.svg', scale: 1.7, alphaQuality: 70 },
  ribbon: { drawing: 'ribbon.svg', scale: 2 },
  playButton: { drawing: 'playButton.svg', scale: 2.4 },
  lostBird: { drawing: 'lostBird.svg', scale: 1.7, quality: 78, alphaQuality: 60 },
  wreath: WREATH,
  markedWreath: { ...WREATH, pose: 'marked' },
  guestWreath: { ...WREATH, pose: 'guest' },
};
