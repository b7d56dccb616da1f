import { NOTE_COLOURS } from '../../../../src/music/noteColours';
import { PENTATONIC_NOTES, type PentatonicNote } from '../../../../src/music/notes';
import type { SpriteDefinition, SpriteDefinitions } from '../../spriteDefinition';

const FOLIAGE_ENCODING = { quality: 76, alphaQuality: 60 };
const FLOWER = { drawing: 'flower.svg', scale: 1.7 };

function defineNoteSprites(note: PentatonicNote): [string, SpriteDefinition][] {
  const { pigment, ink } = NOTE_COLOURS[note];
  const colourMap = { '#fffcf6': pigment, '#b0788c': ink };
  return [
    [`bloom${note}`, { ...FLOWER, parts: ['bloom'], colourMap }],
    [`glow${note}`, { drawing: 'glow.svg', scale: 1.1, quality: 70, alphaQuality: 70, colourMap }],
  ];
}

export const sprites: SpriteDefinitions = {
  orchard: { drawing: 'orchard.svg', scale: 1.05, quality: 84 },
  lawn: { drawing: 'lawn.svg', scale: 1.25, ...FOLIAGE_ENCODING },
  birdhouse: { drawing: 'canopy.svg', scale: 1.9, parts: ['birdhouse'] },
  canopy: { drawing: 'canopy.svg', scale: 1.9, parts: ['base'], ...FOLIAGE_ENCODING },
  hawthorn: { drawing: 'hawthorn.svg', scale: 1.7, ...FOLIAGE_ENCODING },
  wildRose: { drawing: 'wildRose.svg', scale: 1.7, ...FOLIAGE_ENCODING },
  whiteBough: { drawing: 'whiteBough.svg', scale: 2.1, ...FOLIAGE_ENCODING },
  pinkBough: { drawing: 'pinkBough.svg', scale: 2.1, ...FOLIAGE_ENCODING },
  sprout: { ...FLOWER, parts: ['sprout'] },
  bud: { ...FLOWER, parts: ['bud'] },
  whiteBloom: { ...FLOWER, parts: ['bloom'] },
  ...Object.fromEntries(PENTATONIC_NOTES.flatMap(defineNoteSprites)),
  speechBubble: { drawing: 'speechBubble.svg', scale: 1.6 },
  rainbow: { drawing: 'rainbow.svg', scale: 1.3, quality: 76, alphaQuality: 80 },
  petal: { drawing: 'petal.svg', scale: 2 },
  mapStop: { drawing: 'mapStop.svg', scale: 1.1, alphaQuality: 70 },
  mapStopBlink: { drawing: 'mapStop.svg', scale: 1.1, pose: 'blink', parts: ['eyelids'] },
  badge: { drawing: '../bird/yellow.svg', scale: 1, viewBox: [132, 8, 240, 240] },
};
