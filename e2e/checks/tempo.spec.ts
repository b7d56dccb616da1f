import type { AudioObserver, PlayerState } from '../support/AudioObserver';
import { expect, test } from '../support/fixtures';
import { turnCrankWhile } from '../support/turnCrank';

const SLOW_TURN = { angularSpeed: 2.5 };
const FAST_TURN = { angularSpeed: 13 };

/** Returns the first observed state of the song's player that satisfies `isExpected`. */
async function waitForSong(
  audio: AudioObserver,
  isExpected: (song: PlayerState) => boolean,
): Promise<PlayerState> {
  let [song] = await audio.getPlayers('song_volette');
  await expect(async () => {
    [song] = await audio.getPlayers('song_volette');
    expect(isExpected(song), JSON.stringify(song)).toBe(true);
  }).toPass({ intervals: [50], timeout: 20_000 });
  return song;
}

test.beforeEach(({ app }) => app.launchGame('tempo'));

test('check 3: the tempo changes with the speed of the crank', async ({ page, touch, audio }) => {
  const slowSong = await turnCrankWhile({ page, touch }, SLOW_TURN, () =>
    waitForSong(audio, ({ isPlaying, positionMs }) => isPlaying && positionMs > 500),
  );
  const fastSong = await turnCrankWhile({ page, touch }, FAST_TURN, () =>
    waitForSong(audio, ({ isPlaying, rate }) => isPlaying && rate > 1.5),
  );
  const pausedSong = await waitForSong(audio, ({ isPlaying }) => !isPlaying);

  expect(slowSong.rate).toBeLessThan(1);
  expect([slowSong.preservesPitch, fastSong.preservesPitch]).toEqual([true, true]);
  // The bound allows for a loaded machine; SongController.test.ts checks the exact delay.
  const pauseDelayMs = (pausedSong.positionMs - fastSong.positionMs) / pausedSong.rate;
  expect(pauseDelayMs).toBeLessThan(2500);
});

test('the song continues from where it paused', async ({ page, touch, audio }) => {
  await turnCrankWhile({ page, touch }, FAST_TURN, () =>
    waitForSong(audio, ({ positionMs }) => positionMs > 3000),
  );
  const pausedSong = await waitForSong(audio, ({ isPlaying }) => !isPlaying);
  const resumedSong = await turnCrankWhile({ page, touch }, SLOW_TURN, () =>
    waitForSong(audio, ({ isPlaying }) => isPlaying),
  );

  expect(resumedSong.positionMs).toBeGreaterThanOrEqual(pausedSong.positionMs);
});

test('the crank turns anticlockwise beside a resting finger', async ({ page, touch, audio }) => {
  await touch.press({ x: 120, y: 300 });
  await turnCrankWhile({ page, touch }, { angularSpeed: -7, fingerId: 1 }, () =>
    waitForSong(audio, ({ isPlaying, rate }) => isPlaying && rate > 0.7),
  );
});

test('turning the crank resumes a song paused from outside', async ({ page, touch, audio }) => {
  await turnCrankWhile({ page, touch }, SLOW_TURN, async () => {
    await waitForSong(audio, ({ isPlaying }) => isPlaying);
    await audio.pauseFromOutside();
    await waitForSong(audio, ({ isPlaying }) => isPlaying);
  });
});
