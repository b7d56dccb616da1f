import { expect } from '../support/fixtures';
import { testAtEveryWindowSize } from '../support/testAtEveryWindowSize';

const FADE_WAIT_MS = 500;

testAtEveryWindowSize('rhythm', async ({ page, app, audio }) => {
  await app.launchGame('rhythm');
  await app.captureScreenshot('rhythm-ready');

  await app.tap('start-flag');
  await page.waitForTimeout(3200);
  await app.captureScreenshot('rhythm-running');

  await app.tap('hare-quarter');
  await expect(page.getByTestId('hare-quarter')).not.toBeChecked();
  await page.waitForTimeout(FADE_WAIT_MS);
  await app.captureScreenshot('rhythm-muted');
  await app.tap('hare-quarter');

  await audio.waitForOnset('narr_hare_count_half');
  await page.waitForTimeout(FADE_WAIT_MS);
  await app.captureScreenshot('rhythm-explanation');

  await audio.waitForOnset('narr_hare_count_eighth');
  await page.waitForTimeout(FADE_WAIT_MS);
  await app.captureScreenshot('rhythm-counted');
});
