import { QUESTION_COUNT } from '../../src/exercises/exerciseRules';
import { chooseOptionFromOnsets, EXERCISE_GAME_IDS, waitForQuestion } from '../support/exercise';
import { expect, test } from '../support/fixtures';

test.describe.configure({ timeout: 240_000 });

for (const gameId of EXERCISE_GAME_IDS) {
  test(`the ${gameId} exercise can be answered by ear alone`, async ({ page, app, audio }) => {
    await app.launchGame(gameId);
    await app.tap('exercise-button');

    for (let questionIndex = 0; questionIndex < QUESTION_COUNT; questionIndex += 1) {
      await waitForQuestion(page);
      await expect.poll(async () => (await audio.getOnsetKeys()).at(-1)).toMatch(/^narr_question_/);
      await app.tap(`exercise-option-${chooseOptionFromOnsets(gameId, await audio.getOnsets())}`);
      await expect
        .poll(() => audio.getOnsetKeys('narr_exercise_correct'))
        .toHaveLength(questionIndex + 1);
    }

    await audio.waitForOnset('narr_exercise_end');
    await expect(page.getByTestId('exercise-option-0')).toBeHidden();
  });
}
