import type { SpriteDefinition, SpriteDefinitions } from '../../spriteDefinition';

const ORGAN_GRINDER_SCALE = 1.45;
const MAP_STOP_SCALE = 0.64;
const COMPRESSION = { quality: 78, alphaQuality: 70 };
const BEAR_PARTS = ['upperArm', 'forearm', 'sleeve', 'legs', 'torso', 'head'];
const ORGAN_PARTS = [
  'outerPipes',
  'middlePipes',
  'innerPipes',
  'centrePipe',
  'cabinet',
  'flywheel',
];

/** The parts share one drawing, whose coordinates `src/games/tempo/artGeometry.ts` repeats. */
function defineOrganGrinderPart(part: string, pose?: string): SpriteDefinition {
  return {
    drawing: 'organGrinder.svg',
    scale: ORGAN_GRINDER_SCALE,
    parts: [part],
    pose,
    ...COMPRESSION,
  };
}

export const sprites: SpriteDefinitions = {
  clearing: { drawing: 'clearing.svg', scale: 0.85, quality: 74 },
  canopy: { drawing: 'canopy.svg', scale: 1.2, ...COMPRESSION },
  tallFlowers: { drawing: 'wildflowers.svg', scale: 1.3, parts: ['tall'], ...COMPRESSION },
  lowFlowers: { drawing: 'wildflowers.svg', scale: 1.3, parts: ['low'], ...COMPRESSION },
  beehive: { drawing: 'beehive.svg', scale: 1.1, alphaQuality: 70 },

  groundShadow: { drawing: 'organGrinder.svg', scale: 0.6, parts: ['groundShadow'] },
  outerPipes: defineOrganGrinderPart('outerPipes'),
  middlePipes: defineOrganGrinderPart('middlePipes'),
  innerPipes: defineOrganGrinderPart('innerPipes'),
  centrePipe: defineOrganGrinderPart('centrePipe'),
  cabinet: defineOrganGrinderPart('cabinet'),
  crankHalo: { ...defineOrganGrinderPart('crankHalo', 'pressed'), scale: 0.5 },
  flywheel: defineOrganGrinderPart('flywheel'),
  upperArm: defineOrganGrinderPart('upperArm'),
  forearm: defineOrganGrinderPart('forearm'),
  sleeve: defineOrganGrinderPart('sleeve'),
  legs: defineOrganGrinderPart('legs'),
  torso: defineOrganGrinderPart('torso'),
  head: defineOrganGrinderPart('head'),
  singingMouth: defineOrganGrinderPart('singingMouth', 'singing'),
  eyelids: defineOrganGrinderPart('eyelids', 'blink'),

  redNote: { drawing: 'notes.svg', scale: 1.6, parts: ['redNote'] },
  blueNotes: { drawing: 'notes.svg', scale: 1.6, parts: ['blueNotes'] },
  violetNote: { drawing: 'notes.svg', scale: 1.6, parts: ['violetNote'] },

  rope: { drawing: 'rope.svg', scale: 1.3, ...COMPRESSION },
  dial: { drawing: 'speedDial.svg', scale: 1.4, parts: ['dial'], ...COMPRESSION },
  needle: { drawing: 'speedDial.svg', scale: 1.4, parts: ['needle'], ...COMPRESSION },
  snail: { drawing: 'snail.svg', scale: 1.4, ...COMPRESSION },
  swallow: { drawing: 'swallow.svg', scale: 1.4, ...COMPRESSION },
  snailEyelids: { drawing: 'snail.svg', scale: 1.4, parts: ['eyelids'], pose: 'blink' },
  swallowEyelids: { drawing: 'swallow.svg', scale: 1.4, parts: ['eyelids'], pose: 'blink' },
  glow: { drawing: 'glow.svg', scale: 1, ...COMPRESSION },
  musicBox: { drawing: 'musicBox.svg', scale: 1.5, ...COMPRESSION },
  openMusicBox: { drawing: 'musicBox.svg', scale: 1.5, pose: 'open', ...COMPRESSION },

  mapStop: {
    drawing: 'organGrinder.svg',
    scale: MAP_STOP_SCALE,
    viewBox: [20, 10, 980, 882],
    parts: [...ORGAN_PARTS, ...BEAR_PARTS],
  },
  mapStopBlink: {
    drawing: 'organGrinder.svg',
    scale: MAP_STOP_SCALE,
    viewBox: [20, 10, 980, 882],
    parts: ['eyelids'],
    pose: 'blink',
  },
  badge: { drawing: 'organGrinder.svg', scale: 0.6, viewBox: [68, 2, 400, 400], parts: ['head'] },
};
