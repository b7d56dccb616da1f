import type { ComponentType } from 'react';
import type { SoundKey } from '../audio/soundManifest';
import type { ExerciseDefinition } from '../exercises/exerciseDefinition';
import type { NarrationKey } from '../guidance/narrator';
import type { Rect } from '../layout/geometry';
import type { SceneFrame } from '../layout/sceneFrame';
import type { Animal } from '../profiles/childProfile';
import type { GameId } from './gameIds';

export interface GameDefinition {
  id: GameId;
  animal: Animal;
  introLine: NarrationKey;
  instructionLine: NarrationKey;
  /** Loaded during free play. At most 12, because the narration and the forest need a player each. */
  soundKeys: readonly SoundKey[];
  /** The scenery, behind both free play and the exercise. */
  Backdrop: ComponentType;
  /** Free play: the characters and their `TouchSurface`. */
  PlayArea: ComponentType;
  /** For a free-play layout that needs the frame's own caption area. */
  getCaptionArea?(frame: SceneFrame): Rect;
  exercise?: ExerciseDefinition;
}
