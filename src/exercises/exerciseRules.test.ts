import fc from 'fast-check';
import { createSeededRandom } from '../../test/createSeededRandom';
import type { ExerciseContrasts } from './exerciseDefinition';
import {
  adjustDifficulty,
  chooseOption,
  completeStep,
  drawAnswerIndices,
  getAnswerIndex,
  getOptionPole,
  QUESTION_COUNT,
  replayPair,
  startExercise,
  type ExerciseState,
} from './exerciseRules';

const contrasts: ExerciseContrasts = {
  levelCount: 3,
  createPair: (level) => ({
    more: { keys: ['bubble_C4'], volume: 1 - level / 10 },
    less: { keys: ['bubble_C4'], volume: 0.3 },
  }),
};
const random = createSeededRandom(1);

function completeStepsUntilIdle(state: ExerciseState): ExerciseState {
  const nextState = completeStep(state, contrasts, random);
  return nextState === state ? state : completeStepsUntilIdle(nextState);
}

function answerCorrectly(state: ExerciseState) {
  return completeStepsUntilIdle(chooseOption(state, getAnswerIndex(state)));
}

const firstQuestion = completeStepsUntilIdle(startExercise(contrasts, random));

describe('the right side', () => {
  it('is each side two or three times in an exercise', () => {
    const property = fc.property(fc.integer({ min: 1, max: 1e9 }), (seed) => {
      const rightCount = drawAnswerIndices(createSeededRandom(seed)).filter(
        (index) => index === 1,
      ).length;
      expect([2, 3]).toContain(rightCount);
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([0, 1, 2, 3, 4])('is on the right half of the time for question %i', (questionIndex) => {
    const draws = Array.from({ length: 2000 }, () => drawAnswerIndices(random)[questionIndex]);
    expect(draws.filter((index) => index === 1).length / draws.length).toBeCloseTo(0.5, 1);
  });

  it('holds the pole that the question asks for', () => {
    expect(getOptionPole(firstQuestion, getAnswerIndex(firstQuestion), 'less')).toBe('less');
  });
});

describe('difficulty', () => {
  it('stays after one right answer', () => {
    expect(adjustDifficulty({ level: 0, correctStreak: 0 }, true, 3).level).toBe(0);
  });

  it('narrows the pair after two right answers in a row', () => {
    expect(answerCorrectly(answerCorrectly(firstQuestion)).pair).toEqual(
      contrasts.createPair(1, random),
    );
  });

  it('widens after a miss, and forgets the streak', () => {
    expect(adjustDifficulty({ level: 2, correctStreak: 1 }, false, 3)).toEqual({
      level: 1,
      correctStreak: 0,
    });
  });

  it('never widens below the first level', () => {
    expect(adjustDifficulty({ level: 0, correctStreak: 0 }, false, 3).level).toBe(0);
  });

  it('never narrows beyond the last level', () => {
    expect(adjustDifficulty({ level: 2, correctStreak: 1 }, true, 3).level).toBe(2);
  });
});

describe('steps', () => {
  it('ignores a choice while a sound plays', () => {
    expect(chooseOption(replayPair(firstQuestion), 0).chosenIndex).toBeNull();
  });

  it('asks the same question after a replay', () => {
    expect(completeStepsUntilIdle(replayPair(firstQuestion))).toEqual(firstQuestion);
  });

  it('plays both sounds again after the answer', () => {
    const feedback = chooseOption(firstQuestion, 1);
    expect(completeStep(feedback, contrasts, random)).toMatchObject({
      step: 'first',
      chosenIndex: 1,
    });
  });

  it('ends after the fifth answer', () => {
    let state = firstQuestion;
    for (let count = 0; count < QUESTION_COUNT; count += 1) state = answerCorrectly(state);
    expect(state.step).toBe('end');
  });
});
