import { expect, test } from '../support/fixtures';

const MINUTE_MS = 60_000;

test('the play limit survives a reload, and only the gate ends it', async ({
  page,
  app,
  audio,
  parentArea,
}) => {
  async function reloadAfter(elapsedMs: number, screenName: string) {
    await page.clock.setSystemTime(Date.now() + elapsedMs);
    await app.launch(screenName);
  }

  await app.launch();
  await parentArea.open();
  await parentArea.tap('limit-5');
  await parentArea.close('launch');

  await reloadAfter(4 * MINUTE_MS, 'launch');
  await audio.waitForOnset('narr_yawn');

  await reloadAfter(5 * MINUTE_MS, 'bedtime');
  await audio.waitForOnset('narr_sleep_activity');
  await expect.poll(() => audio.getPlayers()).toEqual([]);

  await parentArea.open();
  await parentArea.close('launch');
  await app.launch('launch');
});
