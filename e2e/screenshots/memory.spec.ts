import { MAX_LENGTH } from '../../src/games/memory/memoryRules';
import { getTurnCue, tapBirds, waitForSequence } from '../support/memoryGame';
import { testAtEveryWindowSize } from '../support/testAtEveryWindowSize';

const ANIMATION_SETTLE_MS = 400;
/** Skips the waits of the first seven rounds. */
const CLOCK_STEP_MS = 1000;

testAtEveryWindowSize('memory round', async ({ page, app, touch, audio }) => {
  await app.launchGame('memory');
  await app.captureScreenshot('memory-introduction');

  await page.waitForFunction(() =>
    window.audioProbe.onsets.some(({ key }) => key.startsWith('bird_')),
  );
  await app.captureScreenshot('memory-listening');

  const [firstNote, secondNote] = await waitForSequence(page, audio);
  await tapBirds(page, touch, audio, [firstNote]);
  await page.waitForTimeout(2 * ANIMATION_SETTLE_MS);
  await app.captureScreenshot('memory-turn');

  await tapBirds(page, touch, audio, [firstNote]);
  await audio.waitForOnset('narr_bird_listen_again');
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await app.captureScreenshot('memory-listen-again');

  await waitForSequence(page, audio);
  await tapBirds(page, touch, audio, [firstNote, secondNote]);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await app.captureScreenshot('memory-success');
});

testAtEveryWindowSize('memory celebration', async ({ page, app, touch, audio }) => {
  await page.clock.install();
  await app.launchGame('memory');
  let notes: string[] = [];
  while (notes.length < MAX_LENGTH) {
    while (!(await getTurnCue(page).isVisible())) await page.clock.fastForward(CLOCK_STEP_MS);
    notes = await waitForSequence(page, audio);
    await tapBirds(page, touch, audio, notes);
  }
  await audio.waitForOnset('sfx_celebration');
  await page.waitForTimeout(2 * ANIMATION_SETTLE_MS);
  await app.captureScreenshot('memory-celebration');
});
