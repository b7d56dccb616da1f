import { CHORD_ROOTS, CHORDS } from '../../../../src/music/chords';
import { NOTES } from '../../../../src/music/notes';
import { createNoteColourMap } from '../../createNoteColourMap';
import type { SpriteDefinitions } from '../../spriteDefinition';

const SCENERY_QUALITY = { quality: 76, alphaQuality: 50 };
const WEB = { drawing: 'web.svg', scale: 1.55, quality: 60, alphaQuality: 30 };
const DEWDROP = { drawing: 'dewdrop.svg', scale: 1.4 };
const WOOD_SLICE = { drawing: 'woodSlice.svg', scale: 1.65 };

function defineSpiderSprites(name: string): SpriteDefinitions {
  const common = { drawing: `${name}.svg`, scale: 1.1, alphaQuality: 70 };
  return {
    [`${name}Body`]: { ...common, parts: ['base'] },
    [`${name}OddLegs`]: { ...common, parts: ['oddLegs'] },
    [`${name}EvenLegs`]: { ...common, parts: ['evenLegs'] },
    [`${name}Eyelids`]: { ...common, parts: ['eyelids'], pose: 'blink' },
    [`${name}Mouth`]: { ...common, parts: ['mouth'], pose: 'sing' },
  };
}

function defineDewdropSprites(): SpriteDefinitions {
  return Object.fromEntries(
    NOTES.map((note) => [`dewdrop${note}`, { ...DEWDROP, colourMap: createNoteColourMap(note) }]),
  );
}

function defineSelectedWoodSliceSprites(): SpriteDefinitions {
  return Object.fromEntries(
    CHORDS.map((chord) => [
      `selectedWoodSlice${chord}`,
      { ...WOOD_SLICE, parts: ['selected'], colourMap: createNoteColourMap(CHORD_ROOTS[chord]) },
    ]),
  );
}

export const sprites: SpriteDefinitions = {
  mapStop: { drawing: 'mapStop.svg', scale: 1.1, quality: 80, alphaQuality: 40 },
  mapStopBlink: { drawing: 'mapStop.svg', scale: 1.1, parts: ['eyelids'], pose: 'blink' },
  badge: { drawing: 'badge.svg', scale: 1 },

  background: { drawing: 'background.svg', scale: 1, quality: 78 },
  sunlight: { drawing: 'sunlight.svg', scale: 0.4, alphaQuality: 100 },
  birch: { drawing: 'birch.svg', scale: 1.6, ...SCENERY_QUALITY },
  bough: { drawing: 'bough.svg', scale: 1.35, ...SCENERY_QUALITY },
  twig: { drawing: 'twig.svg', scale: 2 },
  canopyLeft: { drawing: 'canopyLeft.svg', scale: 1.4, ...SCENERY_QUALITY },
  canopyRight: { drawing: 'canopyRight.svg', scale: 1.4, ...SCENERY_QUALITY },
  undergrowthLeft: { drawing: 'undergrowthLeft.svg', scale: 1.5, ...SCENERY_QUALITY },
  undergrowthRight: { drawing: 'undergrowthRight.svg', scale: 1.5, ...SCENERY_QUALITY },

  webShade: { drawing: 'webShade.svg', scale: 0.3, alphaQuality: 100 },
  webSpokes: { ...WEB, scale: 1.3, parts: ['spokes'] },
  webOuterRings: { ...WEB, parts: ['outerRings'] },
  webMiddleRings: { ...WEB, parts: ['middleRings'] },
  webInnerRings: { ...WEB, parts: ['innerRings'] },

  ...defineSpiderSprites('gardenSpider'),
  ...defineSpiderSprites('jumpingSpider'),
  ...defineSpiderSprites('waspSpider'),
  ...defineDewdropSprites(),

  woodSlice: { ...WOOD_SLICE, parts: ['plain'] },
  shortTag: { ...WOOD_SLICE, parts: ['shortTag'] },
  longTag: { ...WOOD_SLICE, parts: ['longTag'] },
  selectionHalo: { drawing: 'selectionHalo.svg', scale: 1.4, alphaQuality: 60 },
  ...defineSelectedWoodSliceSprites(),
  poppy: { drawing: 'poppy.svg', scale: 1.7 },
  clover: { drawing: 'clover.svg', scale: 1.7 },
  starflower: { drawing: 'starflower.svg', scale: 1.7 },
  bellflower: { drawing: 'bellflower.svg', scale: 1.7 },

  cuePaper: { drawing: 'cuePaper.svg', scale: 1.7 },
  highCue: { drawing: 'highCue.svg', scale: 1.5, alphaQuality: 60 },
  lowCue: { drawing: 'lowCue.svg', scale: 1.5, alphaQuality: 60 },
  chordCue: { drawing: 'chordCue.svg', scale: 1.3, pose: 'sing' },
  leafCover: { drawing: 'leafCover.svg', scale: 2, ...SCENERY_QUALITY },
  archedStem: { drawing: 'archedStem.svg', scale: 1.8, ...SCENERY_QUALITY },
};
