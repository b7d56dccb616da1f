import { test as baseTest, expect, type CDPSession } from '@playwright/test';
import { createSeededRandom } from '../../test/createSeededRandom';
import { AppDriver } from './AppDriver';
import { AudioObserver } from './AudioObserver';
import { installAudioProbe } from './installAudioProbe';
import { ParentAreaDriver } from './parentArea';
import { TouchScreen } from './TouchScreen';

interface Fixtures {
  /** Seeds the page's `Math.random`. */
  randomSeed: number;
  session: CDPSession;
  touch: TouchScreen;
  audio: AudioObserver;
  app: AppDriver;
  parentArea: ParentAreaDriver;
}

/** Android goes silent with more players than this. */
const MAX_PLAYER_COUNT = 14;

/** Every test fails on an uncaught error, a request to another origin, or too many players. */
export const test = baseTest.extend<Fixtures>({
  randomSeed: [1, { option: true }],
  page: async ({ page, baseURL, randomSeed }, runTest) => {
    const failures: string[] = [];
    page.on('pageerror', (error) => failures.push(`Uncaught error: ${error.stack}`));
    page.context().on('request', (request) => {
      const url = request.url();
      if (new URL(url).origin !== baseURL) failures.push(`Request to another origin: ${url}`);
    });
    await page.addInitScript(installAudioProbe);
    await page.addInitScript(`Math.random = (${createSeededRandom})(${randomSeed})`);
    await runTest(page);
    expect(failures).toEqual([]);
    const maxPlayerCount = await page.evaluate(() => window.audioProbe?.maxPlayerCount ?? 0);
    expect(maxPlayerCount).toBeLessThanOrEqual(MAX_PLAYER_COUNT);
  },
  session: async ({ page }, runTest) => runTest(await page.context().newCDPSession(page)),
  touch: async ({ session }, runTest) => runTest(new TouchScreen(session)),
  audio: async ({ page }, runTest) => runTest(new AudioObserver(page)),
  app: async ({ page, session, touch }, runTest) => runTest(new AppDriver(page, session, touch)),
  parentArea: async ({ page, app, touch }, runTest) =>
    runTest(new ParentAreaDriver(page, app, touch)),
});

export { expect };
