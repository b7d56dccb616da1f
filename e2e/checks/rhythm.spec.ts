import type { Page } from '@playwright/test';
import { NOTE_VALUES } from '../../src/music/noteValues';
import type { AudioObserver } from '../support/AudioObserver';
import { expect, test } from '../support/fixtures';

interface HareState {
  footprintCount: number;
  /** From the start line, in points. */
  distance: number;
}

/** Reads the three hares in one frame. */
function getHareStates(page: Page): Promise<HareState[]> {
  return page.evaluate(
    (noteValues) =>
      noteValues.map((noteValue) => {
        const [hare] = document.querySelectorAll(`[data-testid="hare-${noteValue}"]`);
        const footprints = document.querySelectorAll(`[data-testid="footprint-${noteValue}"]`);
        return {
          footprintCount: [...footprints].filter((node) => getComputedStyle(node).opacity === '1')
            .length,
          distance: new DOMMatrix(getComputedStyle(hare).transform).e,
        };
      }),
    NOTE_VALUES,
  );
}

async function getFootprintCounts(page: Page): Promise<number[]> {
  return (await getHareStates(page)).map(({ footprintCount }) => footprintCount);
}

async function getAudibleMixKeys(audio: AudioObserver): Promise<string[]> {
  const players = await audio.getPlayers('race_');
  return players.filter(({ isPlaying, volume }) => isPlaying && volume > 0).map(({ key }) => key);
}

test('check 7: the hares hop 8, 16 and 32 times and arrive together at about 12 s', async ({
  page,
  app,
  audio,
}) => {
  await app.launchGame('rhythm');
  expect(await getFootprintCounts(page)).toEqual([0, 0, 0]);

  await app.tap('start-flag');
  await expect.poll(() => getAudibleMixKeys(audio)).toEqual(['race_111']);
  await expect.poll(async () => (await getFootprintCounts(page))[0]).toBeGreaterThanOrEqual(2);
  const [halfCount, quarterCount, eighthCount] = await getFootprintCounts(page);
  expect(Math.abs(quarterCount - 2 * halfCount)).toBeLessThanOrEqual(1);
  expect(Math.abs(eighthCount - 2 * quarterCount)).toBeLessThanOrEqual(1);

  await audio.waitForOnset('narr_hare_finish');
  await expect.poll(() => getFootprintCounts(page)).toEqual([8, 16, 32]);
  const distances = (await getHareStates(page)).map(({ distance }) => distance);
  expect(distances[0]).toBeGreaterThan(0);
  expect(new Set(distances).size).toBe(1);

  const [[start], [finish]] = await Promise.all(
    ['race_111', 'narr_hare_finish'].map((key) => audio.getOnsets(key)),
  );
  expect(finish.timeMs - start.timeMs).toBeGreaterThan(11_900);
  expect(finish.timeMs - start.timeMs).toBeLessThan(15_000);

  await audio.waitForOnset('narr_hare_count_eighth');
  await expect(page.getByTestId(/^hop-count-/)).toHaveText(['8', '16', '32']);
});

test('a tapped hare is muted and keeps running, even with playback paused from outside', async ({
  page,
  app,
  audio,
}) => {
  await app.launchGame('rhythm');
  await app.tap('start-flag');

  await app.tap('hare-quarter');
  await expect.poll(() => getAudibleMixKeys(audio)).toEqual(['race_101']);
  await audio.pauseFromOutside();

  await audio.waitForOnset('narr_hare_finish');
  await expect.poll(() => getFootprintCounts(page)).toEqual([8, 16, 32]);
});
