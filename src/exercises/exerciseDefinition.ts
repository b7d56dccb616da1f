import type { ComponentType } from 'react';
import type { SpriteAsset } from '../assets/spriteAsset';
import type { SoundKey } from '../audio/soundManifest';
import type { NarrationKey } from '../guidance/narrator';
import type { Random } from '../random';

/** The two ends of a concept. `more` is faster, higher, louder, several owls or quicker steps. */
export type Pole = 'more' | 'less';

export interface ExerciseSound {
  /** Played together. */
  keys: readonly SoundKey[];
  /** Of each key. */
  volume: number;
  rate?: number;
}

/** Two sounds that differ in the concept alone. */
export type SoundPair = Record<Pole, ExerciseSound>;

export interface ExerciseQuestion {
  line: NarrationKey;
  answer: Pole;
  /** The picture that asks the question without words. */
  cue: SpriteAsset;
}

export interface RevealedOptionProps {
  sound: ExerciseSound;
  pole: Pole;
  /** The side of the square that the component fills, in points. */
  size: number;
  isSounding: boolean;
}

/** The part of an exercise that the rules use. */
export interface ExerciseContrasts {
  /** Level 0 is the widest contrast, and `levelCount - 1` the narrowest. */
  levelCount: number;
  createPair(level: number, random: Random): SoundPair;
}

export interface ExerciseDefinition extends ExerciseContrasts {
  /** Every key that `createPair` can return. At most 11. */
  soundKeys: readonly SoundKey[];
  /** One is drawn for the whole exercise. */
  questions: readonly ExerciseQuestion[];
  /** Hides each of the two characters. It stands on the bottom edge of its drawing. */
  cover: SpriteAsset;
  /** What stands behind a cover, with its word. It is mounted, hidden, before the answer. */
  RevealedOption: ComponentType<RevealedOptionProps>;
}
