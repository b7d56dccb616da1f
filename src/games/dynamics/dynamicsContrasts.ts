import type { ExerciseContrasts, ExerciseSound } from '../../exercises/exerciseDefinition';
import { DYNAMIC_VOLUMES, DYNAMICS, type Dynamic } from '../../music/dynamics';
import { NOTES } from '../../music/notes';
import { pickRandomItem } from '../../random';

export const BUBBLE_SOUND_KEYS = NOTES.map((note) => `bubble_${note}` as const);

/** What is compared with piano, from the widest contrast to the narrowest. */
const LOUDER_DYNAMICS: Dynamic[] = ['f', 'mf'];

export const dynamicsContrasts: ExerciseContrasts = {
  levelCount: LOUDER_DYNAMICS.length,
  createPair(level, random) {
    const keys = [pickRandomItem(BUBBLE_SOUND_KEYS, random)];
    return {
      more: { keys, volume: DYNAMIC_VOLUMES[LOUDER_DYNAMICS[level]] },
      less: { keys, volume: DYNAMIC_VOLUMES.p },
    };
  },
};

export function getSoundDynamic({ volume }: ExerciseSound): Dynamic {
  const dynamic = DYNAMICS.find((candidate) => DYNAMIC_VOLUMES[candidate] === volume);
  if (!dynamic) throw new RangeError(`No dynamic has the volume ${volume}.`);
  return dynamic;
}
