import type { Random } from '../random';
import type { ExerciseContrasts, Pole, SoundPair } from './exerciseDefinition';

export const QUESTION_COUNT = 5;
const CORRECT_STREAK_TO_NARROW = 2;

/** 0 is on the left and sounds first. */
export const OPTION_INDICES = [0, 1] as const;
export type OptionIndex = (typeof OPTION_INDICES)[number];

export interface Difficulty {
  level: number;
  correctStreak: number;
}

export interface ExerciseState {
  step: 'intro' | 'first' | 'second' | 'question' | 'feedback' | 'end';
  questionIndex: number;
  /** The right option of each question. */
  answerIndices: readonly OptionIndex[];
  difficulty: Difficulty;
  pair: SoundPair;
  /** Set from the answer until the next question. Both options are then revealed. */
  chosenIndex: OptionIndex | null;
}

/** Each side is right two or three times out of five, in a random order. */
export function drawAnswerIndices(random: Random): OptionIndex[] {
  const firstIndex = random() < 0.5 ? 0 : 1;
  return Array.from({ length: QUESTION_COUNT }, (_, questionIndex) => ({
    optionIndex: OPTION_INDICES[(firstIndex + questionIndex) % 2],
    sortKey: random(),
  }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ optionIndex }) => optionIndex);
}

export function adjustDifficulty(
  { level, correctStreak }: Difficulty,
  isCorrect: boolean,
  levelCount: number,
): Difficulty {
  if (!isCorrect) return { level: Math.max(0, level - 1), correctStreak: 0 };
  if (correctStreak + 1 < CORRECT_STREAK_TO_NARROW)
    return { level, correctStreak: correctStreak + 1 };
  return { level: Math.min(levelCount - 1, level + 1), correctStreak: 0 };
}

export function startExercise(contrasts: ExerciseContrasts, random: Random): ExerciseState {
  return {
    step: 'intro',
    questionIndex: 0,
    answerIndices: drawAnswerIndices(random),
    difficulty: { level: 0, correctStreak: 0 },
    pair: contrasts.createPair(0, random),
    chosenIndex: null,
  };
}

export function getAnswerIndex(state: ExerciseState): OptionIndex {
  return state.answerIndices[state.questionIndex];
}

export function getOptionPole(state: ExerciseState, optionIndex: OptionIndex, answer: Pole): Pole {
  if (optionIndex === getAnswerIndex(state)) return answer;
  return answer === 'more' ? 'less' : 'more';
}

export function getSoundingIndex({ step }: ExerciseState): OptionIndex | null {
  if (step === 'first') return 0;
  return step === 'second' ? 1 : null;
}

/** A tap counts only once both sounds were heard. */
export function chooseOption(state: ExerciseState, chosenIndex: OptionIndex): ExerciseState {
  return state.step === 'question' ? { ...state, step: 'feedback', chosenIndex } : state;
}

export function replayPair(state: ExerciseState): ExerciseState {
  return state.step === 'end' ? state : { ...state, step: 'first' };
}

function startNextQuestion(
  state: ExerciseState,
  contrasts: ExerciseContrasts,
  random: Random,
): ExerciseState {
  const questionIndex = state.questionIndex + 1;
  if (questionIndex === QUESTION_COUNT) return { ...state, step: 'end' };
  const isCorrect = state.chosenIndex === getAnswerIndex(state);
  const difficulty = adjustDifficulty(state.difficulty, isCorrect, contrasts.levelCount);
  const pair = contrasts.createPair(difficulty.level, random);
  return { ...state, step: 'first', questionIndex, difficulty, pair, chosenIndex: null };
}

/** Returns the state after the speech or sound of the current step. */
export function completeStep(
  state: ExerciseState,
  contrasts: ExerciseContrasts,
  random: Random,
): ExerciseState {
  switch (state.step) {
    case 'intro':
    case 'feedback':
      return { ...state, step: 'first' };
    case 'first':
      return { ...state, step: 'second' };
    case 'second':
      if (state.chosenIndex === null) return { ...state, step: 'question' };
      return startNextQuestion(state, contrasts, random);
    default:
      return state;
  }
}
