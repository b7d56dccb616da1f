import type { SoundKey } from '../../audio/soundManifest';
import type { ExerciseContrasts, ExerciseSound } from '../../exercises/exerciseDefinition';
import { NOTE_VALUES, type NoteValue } from '../../music/noteValues';

/** By level. The quick steps are always eighth notes. */
const SLOW_NOTE_VALUES: readonly NoteValue[] = ['half', 'quarter'];

export function getStepSoundKey(noteValue: NoteValue): SoundKey {
  return `race_steps_${noteValue}`;
}

export function getStepNoteValue({ keys }: ExerciseSound): NoteValue {
  const noteValue = NOTE_VALUES.find((value) => keys.includes(getStepSoundKey(value)));
  if (!noteValue) throw new Error(`Expected a race_steps key, received "${keys.join(', ')}".`);
  return noteValue;
}

export const rhythmContrasts: ExerciseContrasts = {
  levelCount: SLOW_NOTE_VALUES.length,
  createPair: (level) => ({
    more: { keys: [getStepSoundKey('eighth')], volume: 1 },
    less: { keys: [getStepSoundKey(SLOW_NOTE_VALUES[level])], volume: 1 },
  }),
};
