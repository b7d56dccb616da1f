import { mixAtIntervals } from '../../../scripts/audio/dsp/signal';
import { readWavSound } from '../../../scripts/audio/soundFiles';
import type { ExerciseSound } from '../../exercises/exerciseDefinition';
import { CHORDS } from '../../music/chords';
import { harmonyContrasts } from './harmonyContrasts';

const { createPair } = harmonyContrasts;

/** Mixes the committed files as the exercise plays them. */
function measureEnergyDb({ keys, volume }: ExerciseSound): number {
  const { samples } = mixAtIntervals(keys.map(readWavSound), 0);
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + (sample * volume) ** 2, 0));
}

// The chord is the only random choice, so these cases cover every pair.
describe.each(CHORDS)('harmonyContrasts on the %s chord', (chord) => {
  const random = () => CHORDS.indexOf(chord) / CHORDS.length;

  it('starts with one owl against three', () => {
    const { less, more } = createPair(0, random);

    expect([less.keys.length, more.keys.length]).toEqual([1, 3]);
  });

  it('narrows to one owl against two', () => {
    const { less, more } = createPair(1, random);

    expect([less.keys.length, more.keys.length]).toEqual([1, 2]);
  });

  it.each([0, 1])('ends both sounds of level %d on the same top note', (level) => {
    const { less, more } = createPair(level, random);

    expect(less.keys.at(-1)).toBe(more.keys.at(-1));
  });

  it.each([0, 1])('plays the group of level %d from 0 to 2 dB below the single owl', (level) => {
    const { less, more } = createPair(level, random);

    const differenceDb = measureEnergyDb(more) - measureEnergyDb(less);

    expect(differenceDb).toBeLessThanOrEqual(0);
    expect(differenceDb).toBeGreaterThan(-2);
  });
});
