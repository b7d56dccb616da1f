import type { ExerciseContrasts, ExerciseSound } from '../../exercises/exerciseDefinition';
import { NOTES } from '../../music/notes';

/** Scale steps between the two notes at each level: an octave, a fifth and a third. */
const STEP_INTERVALS = [7, 4, 2];

function createNoteSound(step: number): ExerciseSound {
  return { keys: [`spider_${NOTES[step]}`], volume: 1 };
}

export const pitchContrasts: ExerciseContrasts = {
  levelCount: STEP_INTERVALS.length,
  createPair(level, random) {
    const interval = STEP_INTERVALS[level];
    const lowStep = Math.floor(random() * (NOTES.length - interval));
    return { less: createNoteSound(lowStep), more: createNoteSound(lowStep + interval) };
  },
};
