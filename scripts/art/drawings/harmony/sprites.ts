import { NOTE_COLOURS } from '../../../../src/music/noteColours';
import { NOTES, type Note } from '../../../../src/music/notes';
import type { SpriteDefinition, SpriteDefinitions } from '../../spriteDefinition';

/** Output pixels per drawing unit. The owls are drawn at one size and shown at graded sizes. */
const OWL_SCALES = {
  eagleOwl: 1.15,
  greyOwl: 1.1,
  tawnyOwl: 1.05,
  snowyOwl: 1,
  barnOwl: 0.95,
  longEaredOwl: 0.9,
  littleOwl: 0.8,
  owlet: 0.75,
};

const OWL_QUALITY = { quality: 78, alphaQuality: 70 };
const SCENERY_QUALITY = { quality: 74, alphaQuality: 50 };

function defineOwlSprites([name, scale]: [string, number]): [string, SpriteDefinition][] {
  const owl = { ...OWL_QUALITY, drawing: `${name}.svg`, scale };
  return [
    [`${name}Body`, { ...owl, parts: ['body'] }],
    [`${name}FoldedWings`, { ...owl, parts: ['foldedWings'] }],
    [`${name}Head`, { ...owl, parts: ['head'] }],
    [`${name}OpenWing`, { ...owl, parts: ['leftWing'], pose: 'singing' }],
    [`${name}Eyelids`, { ...owl, parts: ['eyelids'], pose: 'singing' }],
    [`${name}OpenBeak`, { ...owl, parts: ['openBeak'], pose: 'singing' }],
  ];
}

/** The star is drawn in the colour of E4. */
function defineStarSprite(note: Note): [string, SpriteDefinition] {
  const colourMap = { [NOTE_COLOURS.E4.pigment]: NOTE_COLOURS[note].pigment };
  return [`star${note}`, { drawing: 'star.svg', scale: 0.9, alphaQuality: 70, colourMap }];
}

export const sprites: SpriteDefinitions = {
  ...Object.fromEntries(Object.entries(OWL_SCALES).flatMap(defineOwlSprites)),
  ...Object.fromEntries(NOTES.map(defineStarSprite)),

  sky: { drawing: 'sky.svg', scale: 0.75, quality: 84 },
  meadow: { ...SCENERY_QUALITY, drawing: 'meadow.svg', scale: 0.85, parts: ['base'] },
  grass: { ...SCENERY_QUALITY, drawing: 'meadow.svg', scale: 0.9, parts: ['foreground'] },
  trunk: { ...SCENERY_QUALITY, drawing: 'trunk.svg', scale: 0.85 },
  canopy: { ...SCENERY_QUALITY, drawing: 'canopy.svg', scale: 0.85 },
  levelBranch: { ...SCENERY_QUALITY, drawing: 'levelBranch.svg', scale: 0.9 },
  climbingBranch: { ...SCENERY_QUALITY, drawing: 'climbingBranch.svg', scale: 0.72 },
  moon: { drawing: 'moon.svg', scale: 1.25, parts: ['base'] },
  moonHalo: { drawing: 'moon.svg', scale: 0.4, parts: ['halo'], alphaQuality: 100 },
  moonSleepingFace: { drawing: 'moon.svg', scale: 1.25, parts: ['sleepingFace'] },
  moonSmilingFace: { drawing: 'moon.svg', scale: 1.25, parts: ['smilingFace'] },
  cloud: { drawing: 'cloud.svg', scale: 0.9, quality: 74 },
  glow: { drawing: 'glow.svg', scale: 0.8, alphaQuality: 100 },

  cuePaper: { drawing: 'cuePaper.svg', scale: 0.8, quality: 74 },
  bush: { ...SCENERY_QUALITY, drawing: 'bush.svg', scale: 1 },
  solo: { ...OWL_QUALITY, drawing: 'solo.svg', scale: 0.85 },
  duet: { ...OWL_QUALITY, drawing: 'duet.svg', scale: 0.85 },
  trio: { ...OWL_QUALITY, drawing: 'trio.svg', scale: 0.85 },

  mapStop: { ...OWL_QUALITY, drawing: 'mapStop.svg', scale: 0.8 },
  mapStopBlink: { drawing: 'mapStop.svg', scale: 0.8, parts: ['eyelids'], pose: 'blinking' },
  badge: { drawing: 'eagleOwl.svg', scale: 0.75, viewBox: [42, 0, 320, 320] },
};
