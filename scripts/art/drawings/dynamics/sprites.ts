import { NOTES, type Note } from '../../../../src/music/notes';
import { createNoteColourMap } from '../../createNoteColourMap';
import type { SpriteDefinition, SpriteDefinitions } from '../../spriteDefinition';

function defineToadPart(part: string, pose?: string): SpriteDefinition {
  return { drawing: 'toad.svg', scale: 1.6, parts: [part], pose };
}

function defineSingingToad(pose: string): SpriteDefinition {
  return { drawing: 'singingToad.svg', scale: 0.85, pose, quality: 78 };
}

function defineSoundWaves(pose?: string): SpriteDefinition {
  return { drawing: 'soundWaves.svg', scale: 2.4, pose };
}

function defineNoteSprites(note: Note): [string, SpriteDefinition][] {
  const colourMap = createNoteColourMap(note);
  return [
    [
      `bubble${note}`,
      { drawing: 'bubble.svg', scale: 1.8, colourMap, quality: 76, alphaQuality: 60 },
    ],
    [
      `burst${note}`,
      { drawing: 'burst.svg', scale: 1.4, colourMap, quality: 60, alphaQuality: 50 },
    ],
  ];
}

export const sprites: SpriteDefinitions = {
  mapStop: { drawing: 'mapStop.svg', scale: 0.95 },
  mapStopBlink: { drawing: 'mapStop.svg', scale: 0.95, parts: ['eyelids'], pose: 'blink' },
  badge: { drawing: 'toad.svg', scale: 240 / 340, viewBox: [166, -8, 340, 340] },

  pond: { drawing: 'pond.svg', scale: 1.1, quality: 74 },
  willow: { drawing: 'willow.svg', scale: 1.3, quality: 72, alphaQuality: 60 },
  reeds: { drawing: 'reeds.svg', scale: 1.4, quality: 76, alphaQuality: 60 },
  irises: { drawing: 'irises.svg', scale: 1.5, quality: 76, alphaQuality: 60 },
  lilyPad: { drawing: 'lilyPad.svg', scale: 1.6, alphaQuality: 60 },
  ripples: { drawing: 'ripples.svg', scale: 1, alphaQuality: 60 },
  dragonfly: { drawing: 'dragonfly.svg', scale: 1.6 },

  stone: defineToadPart('stone'),
  toad: defineToadPart('base'),
  eyelids: defineToadPart('eyelids', 'blink'),
  smile: defineToadPart('smile'),
  lips: defineToadPart('lips', 'blow'),
  nearCheek: defineToadPart('nearCheek', 'blow'),
  farCheek: defineToadPart('farCheek', 'blow'),
  ...Object.fromEntries(NOTES.flatMap(defineNoteSprites)),
  pianoWaves: defineSoundWaves(),
  mezzoForteWaves: defineSoundWaves('mezzoForte'),
  forteWaves: defineSoundWaves('forte'),

  pianoToad: defineSingingToad('piano'),
  mezzoForteToad: defineSingingToad('mezzoForte'),
  forteToad: defineSingingToad('forte'),
  lilyLeaves: { drawing: 'lilyLeaves.svg', scale: 0.9, quality: 78 },
};
