import { dynamicsSprites } from '../assets/images/dynamics';
import { harmonySprites } from '../assets/images/harmony';
import { memorySprites } from '../assets/images/memory';
import { pitchSprites } from '../assets/images/pitch';
import { rhythmSprites } from '../assets/images/rhythm';
import { tempoSprites } from '../assets/images/tempo';
import type { SpriteAsset } from '../assets/spriteAsset';
import type { Animal } from '../profiles/childProfile';

interface AnimalSprites {
  /** A square head portrait. */
  badge: SpriteAsset;
  mapStop: SpriteAsset;
  /** The closed eyelids of `mapStop`. */
  mapStopBlink: SpriteAsset;
}

/** How each game's animal appears outside its game. */
export const ANIMAL_SPRITES: Record<Animal, AnimalSprites> = {
  bear: tempoSprites,
  spider: pitchSprites,
  owl: harmonySprites,
  toad: dynamicsSprites,
  hare: rhythmSprites,
  bird: memorySprites,
};
