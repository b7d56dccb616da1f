import { NOTE_COLOURS } from '../../../../src/music/noteColours';
import { NOTES } from '../../../../src/music/notes';
import type { SpriteDefinitions } from '../../spriteDefinition';

const SCENERY_QUALITY = { quality: 76, alphaQuality: 50 };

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
  const drawnColour = NOTE_COLOURS.C4;
  return Object.fromEntries(
    NOTES.map((note) => {
      const { pigment, tint } = NOTE_COLOURS[note];
      const colourMap = { [drawnColour.pigment]: pigment, [drawnColour.tint]: tint };
      return [`dewdrop${note}`, { drawing: 'dewdrop.svg', scale: 1.4, colourMap }];
    }),
  );
}

const WEB = { drawing: 'web.svg', scale: 1.6, quality: 60, alphaQuality: 30 };

export const sprites: SpriteDefinitions = {
  mapStop: { drawing: 'mapStop.svg', scale: 1.1, quality: 80, alphaQuality: 40 },
  mapStopBlink: { drawing: 'mapStop.svg', scale: 1.1, parts: ['eyelids'], pose: 'blink' },
  badge: { drawing: 'badge.svg', scale: 1 },

  background: { drawing: 'background.svg', scale: 1, quality: 78 },
  birch: { drawing: 'birch.svg', scale: 1.6, ...SCENERY_QUALITY },
  bough: { drawing: 'bough.svg', scale: 1.7, ...SCENERY_QUALITY },
  twig: { drawing: 'twig.svg', scale: 2 },
  canopyLeft: { drawing: 'canopyLeft.svg', scale: 1.5, ...SCENERY_QUALITY },
  canopyRight: { drawing: 'canopyRight.svg', scale: 1.5, ...SCENERY_QUALITY },
  undergrowthLeft: { drawing: 'undergrowthLeft.svg', scale: 1.5, ...SCENERY_QUALITY },
  undergrowthRight: { drawing: 'undergrowthRight.svg', scale: 1.5, ...SCENERY_QUALITY },

  webSpokes: { ...WEB, parts: ['spokes'] },
  webOuterRings: { ...WEB, parts: ['outerRings'] },
  webMiddleRings: { ...WEB, parts: ['middleRings'] },
  webInnerRings: { ...WEB, parts: ['innerRings'] },

  ...defineSpiderSprites('gardenSpider'),
  ...defineSpiderSprites('jumpingSpider'),
  ...defineSpiderSprites('waspSpider'),
  ...defineDewdropSprites(),

  poppy: { drawing: 'poppy.svg', scale: 1.7 },
  clover: { drawing: 'clover.svg', scale: 1.7 },
  starflower: { drawing: 'starflower.svg', scale: 1.7 },
  bellflower: { drawing: 'bellflower.svg', scale: 1.7 },

  highCue: { drawing: 'highCue.svg', scale: 1.5, alphaQuality: 60 },
  lowCue: { drawing: 'lowCue.svg', scale: 1.5, alphaQuality: 60 },
  chordCue: { drawing: 'chordCue.svg', scale: 1.3, pose: 'sing' },
  leafCover: { drawing: 'leafCover.svg', scale: 2, ...SCENERY_QUALITY },
  archedStem: { drawing: 'archedStem.svg', scale: 1.8, ...SCENERY_QUALITY },
};
