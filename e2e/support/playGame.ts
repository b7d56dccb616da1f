import { expect, type Page } from '@playwright/test';
import type { GameId } from '../../src/games/gameIds';
import type { Point } from '../../src/layout/geometry';
import type { AudioObserver } from './AudioObserver';
import type { TouchScreen } from './TouchScreen';
import { turnCrankWhile } from './turnCrank';

export interface PlayContext {
  page: Page;
  touch: TouchScreen;
  audio: AudioObserver;
}

/** The prefix of the sound keys that each game plays in free play. */
export const GAME_SOUND_PREFIXES: Record<GameId, string> = {
  tempo: 'song_',
  pitch: 'spider_',
  harmony: 'owl_',
  dynamics: 'bubble_',
  rhythm: 'race_',
  memory: 'bird_',
};

/** Turns the crank once a second for `durationMs`. */
export function turnCrank(context: PlayContext, durationMs: number): Promise<void> {
  return turnCrankWhile(context, { angularSpeed: 2 * Math.PI }, () =>
    context.page.waitForTimeout(durationMs),
  );
}

/** Returns the centre of the bubble nearest to the middle of the window, once there is one. */
export async function findBubbleCentre(page: Page): Promise<Point> {
  const handle = await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid^="bubble-"]')]
      .map((bubble) => bubble.getBoundingClientRect())
      .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }))
      .filter(({ y }) => y > 100)
      .sort((a, b) => Math.abs(a.y - innerHeight / 2) - Math.abs(b.y - innerHeight / 2))
      .at(0),
  );
  return (await handle.jsonValue()) as Point;
}

const GAME_ACTIONS: Record<GameId, (context: PlayContext) => Promise<void>> = {
  tempo: (context) => turnCrank(context, 1000),
  pitch: ({ page, touch }) => touch.tap(page.getByTestId('spider-0')),
  harmony: ({ page, touch }) => touch.tap(page.getByTestId('owl-E4')),
  dynamics: async ({ page, touch }) => touch.tap(await findBubbleCentre(page)),
  rhythm: ({ page, touch }) => touch.tap(page.getByTestId('start-flag')),
  memory: ({ page, touch }) => touch.tap(page.getByTestId('memory-bird-C4')),
};

/** Does the open game's main action until one of its sounds starts. */
export async function playGame(context: PlayContext, gameId: GameId): Promise<void> {
  await context.audio.clearOnsets();
  await expect(async () => {
    await GAME_ACTIONS[gameId](context);
    expect(await context.audio.getOnsetKeys(GAME_SOUND_PREFIXES[gameId])).not.toEqual([]);
  }).toPass({ timeout: 30_000 });
}
