import { computePlayLimitStatus } from './playLimitPhase';

const DEADLINE = '2027-03-28T01:00:00.000Z';
const DEADLINE_MS = Date.parse(DEADLINE);

it('stays open without a deadline', () => {
  expect(computePlayLimitStatus(null, DEADLINE_MS)).toEqual({
    phase: 'open',
    nextChangeInMs: null,
  });
});

it.each([
  { remainingMs: 60_001, phase: 'open', nextChangeInMs: 1 },
  { remainingMs: 60_000, phase: 'ending', nextChangeInMs: 60_000 },
  { remainingMs: 1, phase: 'ending', nextChangeInMs: 1 },
  { remainingMs: 0, phase: 'expired', nextChangeInMs: null },
  { remainingMs: -86_400_000, phase: 'expired', nextChangeInMs: null },
])('is $phase with $remainingMs ms left', ({ remainingMs, ...expected }) => {
  expect(computePlayLimitStatus(DEADLINE, DEADLINE_MS - remainingMs)).toEqual(expected);
});
