import fc from 'fast-check';
import { tempoContrasts } from './tempoContrasts';
import { MAX_RATE, MIN_RATE } from './tempoRules';

const pairArbitrary = fc
  .tuple(fc.nat(tempoContrasts.levelCount - 1), fc.nat(999))
  .map(([level, draw]) => tempoContrasts.createPair(level, () => draw / 1000));

describe('tempoContrasts', () => {
  it.each([
    [0, 2],
    [tempoContrasts.levelCount - 1, 1.3],
  ])('at level %d, plays `more` %d times as fast as `less`', (level, expectedRatio) => {
    const { more, less } = tempoContrasts.createPair(level, () => 0.5);
    expect(Number(more.rate) / Number(less.rate)).toBeCloseTo(expectedRatio);
  });

  it('varies nothing but the rate between two sounds', () => {
    fc.assert(
      fc.property(pairArbitrary, ({ more, less }) => {
        expect({ ...more, rate: less.rate }).toEqual(less);
      }),
      { seed: 1 },
    );
  });

  it('stays within the rates that the organ plays', () => {
    fc.assert(
      fc.property(pairArbitrary, ({ more, less }) => {
        expect(less.rate).toBeGreaterThanOrEqual(MIN_RATE);
        expect(more.rate).toBeLessThanOrEqual(MAX_RATE);
      }),
      { seed: 1 },
    );
  });
});
