export const NOTE_VALUES = ['half', 'quarter', 'eighth'] as const;
export type NoteValue = (typeof NOTE_VALUES)[number];

const BEATS_PER_MINUTE = 80;
const BEATS_PER_BAR = 4;
const RACE_BAR_COUNT = 4;

export const BEAT_DURATION_MS = 60_000 / BEATS_PER_MINUTE;
export const RACE_DURATION_MS = RACE_BAR_COUNT * BEATS_PER_BAR * BEAT_DURATION_MS;

export const NOTE_VALUE_DURATIONS_MS: Record<NoteValue, number> = {
  half: BEAT_DURATION_MS * 2,
  quarter: BEAT_DURATION_MS,
  eighth: BEAT_DURATION_MS / 2,
};
