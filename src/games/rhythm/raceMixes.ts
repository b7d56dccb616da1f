import { NOTE_VALUES, type NoteValue } from '../../music/noteValues';

type MaskDigit = 0 | 1;

/** One digit per lane, in the order half, quarter, eighth. 1 is audible. */
export type RaceMixKey = `race_${MaskDigit}${MaskDigit}${MaskDigit}`;

export const RACE_MIX_KEYS: readonly RaceMixKey[] = [
  'race_111',
  'race_110',
  'race_101',
  'race_100',
  'race_011',
  'race_010',
  'race_001',
  'race_000',
];

export function getMixKey(audibleLanes: readonly NoteValue[]): RaceMixKey {
  const [half, quarter, eighth] = NOTE_VALUES.map((noteValue): MaskDigit =>
    audibleLanes.includes(noteValue) ? 1 : 0,
  );
  return `race_${half}${quarter}${eighth}`;
}

export function toggleLane(audibleLanes: readonly NoteValue[], noteValue: NoteValue): NoteValue[] {
  return audibleLanes.includes(noteValue)
    ? audibleLanes.filter((lane) => lane !== noteValue)
    : [...audibleLanes, noteValue];
}
