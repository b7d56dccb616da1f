import type { ExerciseContrasts, ExerciseSound } from '../../exercises/exerciseDefinition';
import { CHORD_VOICINGS, CHORDS } from '../../music/chords';
import type { Note } from '../../music/notes';
import { pickRandomItem } from '../../random';
import { getHootKey } from './harmonyRules';

/** The size of the group that sings against one owl, from the easiest level to the hardest. */
const GROUP_SIZES = [3, 2];

/** A group's lower notes have more bass than its top note. This gain keeps the group no louder. */
const GROUP_GAIN = 0.87;

/** The powers of different notes add up, so a gain of 1 / √n keeps the loudness of one owl. */
function createGroupSound(notes: readonly Note[]): ExerciseSound {
  return { keys: notes.map(getHootKey), volume: GROUP_GAIN / Math.sqrt(notes.length) };
}

export const harmonyContrasts: ExerciseContrasts = {
  levelCount: GROUP_SIZES.length,
  createPair(level, random) {
    const voicing = CHORD_VOICINGS[pickRandomItem(CHORDS, random)];
    const group = voicing.slice(-GROUP_SIZES[level]);
    // The top note sets a chord's perceived pitch, so the single owl sings it: pitch then does not differ.
    const soloSound = { keys: group.slice(-1).map(getHootKey), volume: 1 };
    return { more: createGroupSound(group), less: soloSound };
  },
};
