import fc from 'fast-check';
import type { PentatonicNote } from '../../music/notes';
import {
  applyInput,
  createNextSequence,
  createSequence,
  isGameWon,
  MAX_LENGTH,
  type MemorySequence,
} from './memoryRules';

const LONGEST_NOTES: PentatonicNote[] = ['C4', 'D4', 'E4', 'G4', 'A4', 'C4', 'D4', 'E4'];

function createTurn(notes: PentatonicNote[], inputIndex = 0): MemorySequence {
  return { notes, inputIndex, phase: 'playing' };
}

function createCompleted(notes: readonly PentatonicNote[]): MemorySequence {
  return { notes, inputIndex: notes.length, phase: 'completed' };
}

describe('createSequence', () => {
  it.each([0, 0.999])('starts with two different notes when random returns %s', (value) => {
    const { notes } = createSequence(() => value);
    expect([notes.length, new Set(notes).size]).toEqual([2, 2]);
  });
});

describe('applyInput', () => {
  it('advances on the expected note', () => {
    expect(applyInput(createTurn(['C4', 'E4']), 'C4')).toEqual(createTurn(['C4', 'E4'], 1));
  });

  it('completes on the last note', () => {
    expect(applyInput(createTurn(['C4', 'E4'], 1), 'E4').phase).toBe('completed');
  });

  it('replays the same notes from the start after a wrong note', () => {
    expect(applyInput(createTurn(['C4', 'E4'], 1), 'A4')).toEqual({
      notes: ['C4', 'E4'],
      inputIndex: 0,
      phase: 'replaying',
    });
  });

  it.each(['listening', 'replaying', 'completed'] as const)(
    'ignores input in the %s phase',
    (phase) => {
      const sequence = { ...createTurn(['C4', 'E4']), phase };
      expect(applyInput(sequence, 'C4')).toBe(sequence);
    },
  );
});

describe('createNextSequence', () => {
  it('keeps the previous notes and adds one', () => {
    expect(createNextSequence(createCompleted(['D4', 'E4']), () => 0).notes).toEqual([
      'D4',
      'E4',
      'C4',
    ]);
  });

  it('grows from 7 notes to 8', () => {
    expect(createNextSequence(createCompleted(LONGEST_NOTES.slice(1)), () => 0).notes).toHaveLength(
      8,
    );
  });

  it('restarts at 2 notes after 8', () => {
    expect(createNextSequence(createCompleted(LONGEST_NOTES), () => 0).notes).toHaveLength(2);
  });

  it('never has a note three times in a row', () => {
    const randomValues = fc.infiniteStream(fc.double({ min: 0, max: 0.999, noNaN: true }));
    const property = fc.property(randomValues, (values) => {
      const random = () => values.next().value;
      let { notes } = createSequence(random);
      while (notes.length < MAX_LENGTH)
        ({ notes } = createNextSequence(createCompleted(notes), random));
      expect(notes.join('')).not.toMatch(/(\w4)\1\1/);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('isGameWon', () => {
  it('is false until the eighth note is repeated', () => {
    expect(isGameWon(createTurn(LONGEST_NOTES, 7))).toBe(false);
  });

  it('is true once 8 notes are repeated', () => {
    expect(isGameWon(createCompleted(LONGEST_NOTES))).toBe(true);
  });
});
