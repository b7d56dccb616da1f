import { PENTATONIC_NOTES, type PentatonicNote } from '../../music/notes';
import { pickRandomItem, type Random } from '../../random';

const START_LENGTH = 2;
export const MAX_LENGTH = 8;

/**
 * - `listening`, `replaying`: the birds sing the sequence, for the first time or again.
 * - `playing`: the child's turn.
 * - `completed`: the child has repeated the whole sequence.
 */
export type MemoryPhase = 'listening' | 'replaying' | 'playing' | 'completed';

export interface MemorySequence {
  notes: readonly PentatonicNote[];
  /** The index of the note that the child has to play next. */
  inputIndex: number;
  phase: MemoryPhase;
}

/** The first two notes differ, and no note comes three times in a row. */
function appendNote(notes: readonly PentatonicNote[], random: Random): PentatonicNote[] {
  const isRunTooLong = (note: PentatonicNote): boolean =>
    notes.length > 0 && notes.slice(-2).every((previousNote) => previousNote === note);
  const candidates = PENTATONIC_NOTES.filter((note) => !isRunTooLong(note));
  return [...notes, pickRandomItem(candidates, random)];
}

export function createSequence(random: Random): MemorySequence {
  let notes: PentatonicNote[] = [];
  while (notes.length < START_LENGTH) notes = appendNote(notes, random);
  return { notes, inputIndex: 0, phase: 'listening' };
}

export function isGameWon({ notes, phase }: MemorySequence): boolean {
  return phase === 'completed' && notes.length === MAX_LENGTH;
}

/** Returns the sequence that follows a completed one: a note longer, or new after the longest. */
export function createNextSequence(sequence: MemorySequence, random: Random): MemorySequence {
  if (isGameWon(sequence)) return createSequence(random);
  return { notes: appendNote(sequence.notes, random), inputIndex: 0, phase: 'listening' };
}

export function startTurn({ notes }: MemorySequence): MemorySequence {
  return { notes, inputIndex: 0, phase: 'playing' };
}

export function startReplay({ notes }: MemorySequence): MemorySequence {
  return { notes, inputIndex: 0, phase: 'replaying' };
}

/** Input outside the child's turn leaves the sequence unchanged. */
export function applyInput(sequence: MemorySequence, note: PentatonicNote): MemorySequence {
  const { notes, phase } = sequence;
  if (phase !== 'playing') return sequence;
  if (note !== notes[sequence.inputIndex]) return startReplay(sequence);
  const inputIndex = sequence.inputIndex + 1;
  return { notes, inputIndex, phase: inputIndex === notes.length ? 'completed' : 'playing' };
}
