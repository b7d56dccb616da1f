import { DYNAMICS } from '../../src/music/dynamics';
import { expect } from '../support/fixtures';
import { testAtEveryWindowSize } from '../support/testAtEveryWindowSize';

testAtEveryWindowSize('dynamics', async ({ page, app, touch }) => {
  await app.launchGame('dynamics');
  await app.captureScreenshot('dynamics-opening');

  await expect(page.getByTestId(/^bubble-/)).toHaveCount(8);
  await app.captureScreenshot('dynamics-full');

  for (const size of DYNAMICS) {
    const bubble = page.getByTestId(new RegExp(`^bubble-.+-${size}$`)).last();
    await expect(bubble).toBeInViewport({ ratio: 1 });
    await touch.tap(bubble);
    await app.captureScreenshot(`dynamics-burst-${size}`);
  }
});
