import fc from 'fast-check';
import { createSeededRandom } from '../../../test/createSeededRandom';
import { SOUND_MANIFEST } from '../../audio/soundManifest';
import type { ExerciseSound } from '../../exercises/exerciseDefinition';
import { getStepNoteValue, rhythmContrasts } from './rhythmContrasts';

function getOtherProperties({ keys, volume, rate }: ExerciseSound) {
  return { volume, rate, durations: keys.map((key) => SOUND_MANIFEST[key].durationMs) };
}

describe('rhythmContrasts', () => {
  it.each([
    [0, 'half'],
    [1, 'quarter'],
  ])('at level %d, opposes eighth notes to %s notes', (level, slowNoteValue) => {
    const { more, less } = rhythmContrasts.createPair(level, createSeededRandom(1));

    expect([more, less].map(getStepNoteValue)).toEqual(['eighth', slowNoteValue]);
  });

  it('gives both sounds the same volume, rate and duration', () => {
    const levels = fc.nat(rhythmContrasts.levelCount - 1);
    fc.assert(
      fc.property(levels, fc.integer({ min: 1, max: 1000 }), (level, seed) => {
        const { more, less } = rhythmContrasts.createPair(level, createSeededRandom(seed));

        expect(getOtherProperties(more)).toEqual(getOtherProperties(less));
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
