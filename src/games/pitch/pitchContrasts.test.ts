import * as fc from 'fast-check';
import type { ExerciseSound } from '../../exercises/exerciseDefinition';
import { MIDI_NUMBERS, NOTES } from '../../music/notes';
import { pitchContrasts } from './pitchContrasts';

const randomValue = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

function getMidiNumber({ keys }: ExerciseSound): number {
  const note = NOTES.find((candidate) => keys[0] === `spider_${candidate}`);
  return note ? MIDI_NUMBERS[note] : NaN;
}

describe('pitchContrasts', () => {
  it.each([
    ['an octave', 0, [12]],
    ['a fifth', 1, [7]],
    ['a third', 2, [3, 4]],
  ])('puts the higher note %s above the lower at level %d', (_, level, semitoneCounts) => {
    const property = fc.property(randomValue, (value) => {
      const { more, less } = pitchContrasts.createPair(level, () => value);
      expect(semitoneCounts).toContain(getMidiNumber(more) - getMidiNumber(less));
    });
    fc.assert(property, { seed: 1 });
  });

  it('makes two sounds that differ in their note alone', () => {
    const anyLevel = fc.nat(pitchContrasts.levelCount - 1);
    const property = fc.property(anyLevel, randomValue, (level, value) => {
      const spiderNote = { keys: [expect.stringMatching(/^spider_/)], volume: 1 };
      const pair = pitchContrasts.createPair(level, () => value);
      expect(pair).toEqual({ more: spiderNote, less: spiderNote });
    });
    fc.assert(property, { seed: 1 });
  });
});
