import fc from 'fast-check';
import { createSeededRandom } from '../../../test/createSeededRandom';
import { dynamicsContrasts, getSoundDynamic } from './dynamicsContrasts';

describe('the dynamics exercise', () => {
  it('pairs two sounds that differ in volume alone', () => {
    const levels = fc.integer({ min: 0, max: dynamicsContrasts.levelCount - 1 });
    const seeds = fc.integer({ min: 1, max: 1_000_000 });

    fc.assert(
      fc.property(levels, seeds, (level, seed) => {
        const { more, less } = dynamicsContrasts.createPair(level, createSeededRandom(seed));

        expect({ ...more, volume: less.volume }).toEqual(less);
        expect(more.volume).toBeGreaterThan(less.volume);
      }),
      { seed: 1 },
    );
  });

  it('narrows from piano against forte to piano against mezzo-forte', () => {
    const contrasts = [0, 1].map((level) => {
      const { less, more } = dynamicsContrasts.createPair(level, () => 0);
      return [less, more].map(getSoundDynamic);
    });

    expect(contrasts).toEqual([
      ['p', 'f'],
      ['p', 'mf'],
    ]);
  });
});
