import type { SpriteDefinitions } from '../../spriteDefinition';

const NAVY = '#5a7cb0';
const NAVY_CONTOUR = '#2e4068';
const VERMILION_COLOUR_MAP = { [NAVY]: '#dc5848', [NAVY_CONTOUR]: '#70322a' };
const TEAL_COLOUR_MAP = { [NAVY]: '#3c9488', [NAVY_CONTOUR]: '#285850' };

/** Returns one hare's parts, named `<noteValue>Sit`, `<noteValue>Head` and so on. */
function defineHareSprites(noteValue: string, scale: number): SpriteDefinitions {
  const hare = { drawing: `${noteValue}Hare.svg`, scale, quality: 78, alphaQuality: 70 };
  return {
    [`${noteValue}Sit`]: { ...hare, parts: ['body'] },
    [`${noteValue}Crouch`]: { ...hare, parts: ['body'], pose: 'crouch' },
    [`${noteValue}Stretch`]: { ...hare, parts: ['body'], pose: 'stretch' },
    [`${noteValue}Land`]: { ...hare, parts: ['body'], pose: 'land' },
    [`${noteValue}Ears`]: { ...hare, parts: ['ears'] },
    [`${noteValue}Head`]: { ...hare, parts: ['head'] },
    [`${noteValue}Eyelids`]: { ...hare, parts: ['eyelids'], pose: 'blink' },
  };
}

/** Returns one lane's props; `colourMap` replaces the navy of the drawings. */
function defineLaneSprites(
  noteValue: string,
  vergeDrawing: string,
  colourMap: Record<string, string> = {},
): SpriteDefinitions {
  return {
    [`${noteValue}Verge`]: { drawing: vergeDrawing, scale: 1.15, quality: 66, alphaQuality: 30 },
    [`${noteValue}Footprint`]: { drawing: 'footprint.svg', scale: 1.2, colourMap },
    [`${noteValue}Rosette`]: { drawing: 'rosette.svg', scale: 1.7, colourMap },
    [`${noteValue}Note`]: { drawing: 'noteValues.svg', scale: 1.6, pose: noteValue },
  };
}

export const sprites: SpriteDefinitions = {
  mapStop: { drawing: 'mapStop.svg', scale: 0.75 },
  mapStopBlink: { drawing: 'mapStop.svg', scale: 0.75, pose: 'blink', parts: ['eyelids'] },
  badge: {
    drawing: 'eighthHare.svg',
    scale: 0.52,
    parts: ['ears', 'head'],
    viewBox: [210, -76, 462, 462],
  },
  ...defineHareSprites('half', 1),
  ...defineHareSprites('quarter', 0.83),
  ...defineHareSprites('eighth', 0.7),
  ...defineLaneSprites('half', 'vergeCornflowers.svg'),
  ...defineLaneSprites('quarter', 'vergePoppies.svg', VERMILION_COLOUR_MAP),
  ...defineLaneSprites('eighth', 'vergeDaisies.svg', TEAL_COLOUR_MAP),
  sky: { drawing: 'sky.svg', scale: 1, quality: 72 },
  meadow: { drawing: 'meadow.svg', scale: 0.85, quality: 62 },
  track: { drawing: 'track.svg', scale: 1.3, quality: 70, alphaQuality: 50 },
  canopy: { drawing: 'canopy.svg', scale: 1.4, quality: 70, alphaQuality: 50 },
  foregroundFlowers: {
    drawing: 'foregroundFlowers.svg',
    scale: 1.5,
    quality: 72,
    alphaQuality: 40,
  },
  startLine: { drawing: 'lines.svg', scale: 1.5, pose: 'start' },
  finishLine: { drawing: 'lines.svg', scale: 1.8, pose: 'finish' },
  flagStand: { drawing: 'startFlag.svg', scale: 1.2, parts: ['stand'] },
  flagCloth: { drawing: 'startFlag.svg', scale: 1.3, parts: ['cloth'] },
  drum: { drawing: 'startFlag.svg', scale: 1.3, parts: ['drum'] },
  sign: { drawing: 'sign.svg', scale: 1.5 },
  muteBadge: { drawing: 'muteBadge.svg', scale: 1.3 },
  haystack: { drawing: 'haystack.svg', scale: 1.4, quality: 72, alphaQuality: 60 },
  glow: { drawing: 'glow.svg', scale: 1.2, quality: 70, alphaQuality: 70 },
  slowStepsCue: { drawing: 'slowStepsCue.svg', scale: 1, pose: 'stretch', quality: 76 },
  quickStepsCue: { drawing: 'quickStepsCue.svg', scale: 1, pose: 'stretch', quality: 76 },
};
