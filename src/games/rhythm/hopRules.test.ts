import fc from 'fast-check';
import {
  NOTE_VALUE_DURATIONS_MS,
  NOTE_VALUES,
  RACE_DURATION_MS,
  type NoteValue,
} from '../../music/noteValues';
import { BEFORE_RUN_TIME_MS, computeHop, computeLift, type Hop } from './hopRules';

function computeRaceHop(noteValue: NoteValue, timeMs: number): Hop {
  return computeHop(noteValue, timeMs, RACE_DURATION_MS);
}

function findTakeOffTimes(noteValue: NoteValue): number[] {
  return Array.from({ length: RACE_DURATION_MS + 1000 }, (_, timeMs) => timeMs).filter(
    (timeMs) =>
      computeRaceHop(noteValue, timeMs - 1).pose === 'crouch' &&
      computeRaceHop(noteValue, timeMs).pose === 'stretch',
  );
}

describe.each([
  ['half', 8],
  ['quarter', 16],
  ['eighth', 32],
] as const)('the %s-note hare', (noteValue, hopCount) => {
  it('sits at the start before the race', () => {
    expect(computeRaceHop(noteValue, BEFORE_RUN_TIME_MS)).toMatchObject({
      pose: 'sit',
      runProgress: 0,
      landedCount: 0,
    });
  });

  it(`takes off from a crouch on each of its ${hopCount} onsets`, () => {
    const onsetTimes = Array.from(
      { length: hopCount },
      (_, index) => index * NOTE_VALUE_DURATIONS_MS[noteValue],
    );

    expect(findTakeOffTimes(noteValue)).toEqual(onsetTimes);
  });

  it('is still in the air 1 ms before the end', () => {
    const hop = computeRaceHop(noteValue, RACE_DURATION_MS - 1);

    expect(computeLift(hop)).toBeGreaterThan(0);
    expect(hop.landedCount).toBe(hopCount - 1);
  });

  it('lands on the finish line at 12 s', () => {
    expect(computeRaceHop(noteValue, 12_000)).toMatchObject({
      flightProgress: 0,
      runProgress: 1,
      landedCount: hopCount,
    });
  });
});

it('never moves a hare backwards', () => {
  const time = fc.integer({ min: BEFORE_RUN_TIME_MS, max: RACE_DURATION_MS + 1000 });
  fc.assert(
    fc.property(fc.constantFrom(...NOTE_VALUES), time, fc.nat(400), (noteValue, timeMs, stepMs) => {
      expect(computeRaceHop(noteValue, timeMs + stepMs).runProgress).toBeGreaterThanOrEqual(
        computeRaceHop(noteValue, timeMs).runProgress,
      );
    }),
    { seed: 1 },
  );
});
