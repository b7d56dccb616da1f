import { expect, type Page } from '@playwright/test';
import type { GameId } from '../../src/games/gameIds';
import { NOTES } from '../../src/music/notes';
import { NOTE_VALUES } from '../../src/music/noteValues';
import type { SoundOnset } from './installAudioProbe';

export const EXERCISE_GAME_IDS = [
  'tempo',
  'pitch',
  'harmony',
  'dynamics',
  'rhythm',
] as const satisfies GameId[];
export type ExerciseGameId = (typeof EXERCISE_GAME_IDS)[number];

/** The onsets of one sound of a pair are closer together than this. */
const SAME_SOUND_WINDOW_MS = 400;

const QUESTIONS_FOR_MORE = ['faster', 'higher', 'together', 'louder', 'quick_steps'];

/** How fast, high, numerous, loud or quick a listener finds a sound. */
const MEASURE_SOUND: Record<ExerciseGameId, (onsets: SoundOnset[]) => number> = {
  tempo: ([{ rate }]) => rate,
  pitch: ([{ key }]) => NOTES.findIndex((note) => key.endsWith(note)),
  harmony: (onsets) => onsets.length,
  dynamics: ([{ volume }]) => volume,
  rhythm: ([{ key }]) => NOTE_VALUES.findIndex((noteValue) => key.endsWith(noteValue)),
};

/** Returns the option that answers the last spoken question, from the last two sounds heard. */
export function chooseOptionFromOnsets(gameId: ExerciseGameId, onsets: SoundOnset[]): number {
  const sounds: SoundOnset[][] = [];
  for (const onset of onsets.filter(({ key }) => !key.startsWith('narr_'))) {
    const lastSound = sounds.at(-1);
    if (lastSound && onset.timeMs - lastSound[0].timeMs < SAME_SOUND_WINDOW_MS)
      lastSound.push(onset);
    else sounds.push([onset]);
  }
  const [firstMeasure, secondMeasure] = sounds.slice(-2).map(MEASURE_SOUND[gameId]);
  const questionKey = onsets.findLast(({ key }) => key.startsWith('narr_question_'))?.key;
  const asksForMore = QUESTIONS_FOR_MORE.some((name) => questionKey === `narr_question_${name}`);
  return firstMeasure > secondMeasure === asksForMore ? 0 : 1;
}

export async function waitForQuestion(page: Page): Promise<void> {
  await expect(page.getByTestId('exercise-option-0')).toBeEnabled({ timeout: 40_000 });
}
