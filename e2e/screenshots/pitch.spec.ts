import { getBounds, getLocatorCentre } from '../support/TouchScreen';
import { testAtEveryWindowSize } from '../support/testAtEveryWindowSize';

const CLIMB_DURATION_MS = 300;

testAtEveryWindowSize('pitch', async ({ page, app, touch, audio }) => {
  await app.launchGame('pitch');
  await app.captureScreenshot('pitch-idle');

  const thread = await getBounds(page.getByTestId('spider-thread-1'));
  const spider = await getLocatorCentre(page.getByTestId('spider-1'));
  await touch.drag(spider, { ...spider, y: thread.y });
  await audio.waitForOnset('spider_C5');
  await app.captureScreenshot('pitch-high');

  await touch.tap({ ...spider, y: thread.y + thread.height - 1 });
  await audio.waitForOnset('spider_C4');
  await app.captureScreenshot('pitch-low');

  await app.tap('chord-Am');
  await app.tap('spider-web');
  await page.waitForTimeout(CLIMB_DURATION_MS);
  await app.captureScreenshot('pitch-chord');
});
