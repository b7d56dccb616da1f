import { birdSprites } from '../../assets/images/bird';
import type { SpriteAsset } from '../../assets/spriteAsset';
import type { BirdColour } from '../../profiles/childProfile';

export const PLUMAGES: Record<BirdColour, { body: SpriteAsset; wing: SpriteAsset }> = {
  red: { body: birdSprites.redBody, wing: birdSprites.redWing },
  orange: { body: birdSprites.orangeBody, wing: birdSprites.orangeWing },
  yellow: { body: birdSprites.yellowBody, wing: birdSprites.yellowWing },
  green: { body: birdSprites.greenBody, wing: birdSprites.greenWing },
  blue: { body: birdSprites.blueBody, wing: birdSprites.blueWing },
};

/** Transform origins in the square drawing. They are whole percentages: React Native parses no others. */
export const JOINTS = {
  nearHip: '47% 80%',
  farHip: '63% 79%',
  shoulder: '56% 60%',
  belly: '55% 80%',
};
