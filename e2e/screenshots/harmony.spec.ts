import type { Note } from '../../src/music/notes';
import { expect } from '../support/fixtures';
import { getOwlCentres } from '../support/getOwlCentres';
import { testAtEveryWindowSize } from '../support/testAtEveryWindowSize';

const SINGING_STATES: Record<string, Note[]> = {
  solo: ['F4'],
  duet: ['D4', 'B4'],
  chord: ['C4', 'E4', 'G4', 'C5'],
};

const POSE_SETTLE_MS = 350;

testAtEveryWindowSize('harmony', async ({ page, app, touch, audio }) => {
  await app.launchGame('harmony');
  await app.captureScreenshot('harmony-intro');
  await audio.waitForOnset('narr_owl_instruction');
  await expect(page.getByTestId('narration-caption')).toBeHidden();
  await app.captureScreenshot('harmony-idle');

  for (const [stateName, notes] of Object.entries(SINGING_STATES)) {
    await touch.pressTogether(await getOwlCentres(page, notes));
    // A hoot is shorter than a capture on a slow machine. Paused, it holds its pose until it times out.
    await audio.pauseFromOutside();
    await page.waitForTimeout(POSE_SETTLE_MS);
    await app.captureScreenshot(`harmony-${stateName}`);
    await touch.liftAll();
    await page.waitForTimeout(2500);
  }
});
