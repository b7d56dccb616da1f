import { BIRD_COLOURS } from '../../../../src/profiles/childProfile';
import type { SpriteDefinition, SpriteDefinitions } from '../../spriteDefinition';

const SCALE = 2;

function definePart(drawing: string, part: string, pose?: string): SpriteDefinition {
  return { drawing, scale: SCALE, parts: [part], pose };
}

export const sprites: SpriteDefinitions = {
  ...Object.fromEntries(
    BIRD_COLOURS.flatMap((colour) => [
      [`${colour}Body`, definePart(`${colour}.svg`, 'base')],
      [`${colour}Wing`, definePart(`${colour}.svg`, 'wing')],
    ]),
  ),
  nearLeg: definePart('anatomy.svg', 'nearLeg'),
  farLeg: definePart('anatomy.svg', 'farLeg'),
  eyesOpen: definePart('anatomy.svg', 'eyes'),
  eyesClosed: definePart('anatomy.svg', 'eyes', 'sleep'),
  eyesSmiling: definePart('anatomy.svg', 'eyes', 'sing'),
  beakClosed: definePart('anatomy.svg', 'beak'),
  beakOpen: definePart('anatomy.svg', 'beak', 'sing'),
  beakYawning: definePart('anatomy.svg', 'beak', 'yawn'),
};
