import { testAtEveryWindowSize } from '../support/testAtEveryWindowSize';
import { turnCrankWhile } from '../support/turnCrank';

const ANGULAR_SPEEDS = { slow: 2.5, medium: 6.28, fast: 13 };
/** Long enough for the needle and the cues to reach their positions. */
const SETTLE_MS = 1500;

testAtEveryWindowSize('tempo', async ({ page, app, touch }) => {
  await app.launchGame('tempo');
  await app.captureScreenshot('tempo-idle');

  for (const [speedName, angularSpeed] of Object.entries(ANGULAR_SPEEDS)) {
    await turnCrankWhile({ page, touch }, { angularSpeed }, async () => {
      await page.waitForTimeout(SETTLE_MS);
      await app.captureScreenshot(`tempo-${speedName}`);
    });
  }
});
