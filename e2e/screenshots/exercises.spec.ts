import { EXERCISE_GAME_IDS, waitForQuestion } from '../support/exercise';
import { testAtEveryWindowSize } from '../support/testAtEveryWindowSize';

for (const gameId of EXERCISE_GAME_IDS) {
  testAtEveryWindowSize(`${gameId} exercise`, async ({ page, app }) => {
    await app.launchGame(gameId);
    await app.tap('exercise-button');
    await waitForQuestion(page);
    await page.waitForTimeout(400);
    await app.captureScreenshot(`${gameId}-exercise-question`);
    await app.tap('exercise-option-0');
    await page.waitForTimeout(600);
    await app.captureScreenshot(`${gameId}-exercise-revealed`);
  });
}
