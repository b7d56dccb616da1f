import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../App';
import type { Services } from '../src/context/ServicesContext';
import type { GameId } from '../src/games/gameIds';
import type { Repository } from '../src/storage/repository';
import { createInMemoryCrashReporter } from './createInMemoryCrashReporter';
import { createInMemoryRepository } from './createInMemoryRepository';
import { FakeAudioEngine } from './FakeAudioEngine';

/** Longer than the time after which a scene appears although Jest never loads its images. */
const SCENE_READY_MS = 2600;
const TIME_STEP_MS = 100;
const FRAME_INTERVAL_MS = 250;
/** Longer than any game's introduction and first instruction. */
export const OPENING_LINES_MS = 7000;

export interface RenderedApp {
  audioEngine: FakeAudioEngine;
  crashReporter: ReturnType<typeof createInMemoryCrashReporter>;
}

/** Advances Jest's fake timers in steps, so that React commits between them. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
}

/** Activates an element as a screen reader does. */
export function activateElement(
  element: ReturnType<typeof screen.getByTestId>,
  actionName = 'activate',
): void {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Activates `testID`, then waits until the screen that it opens is running. */
export async function navigateThrough(testID: string, screenName: string): Promise<void> {
  activateElement(screen.getByTestId(testID));
  await screen.findByTestId(`screen-${screenName}`, {}, { timeout: SCENE_READY_MS });
  await advanceTime(SCENE_READY_MS);
}

/** Each frame of the idle animations costs real time, so tests draw only a few a second. */
function lowerFrameRate(): void {
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: FrameRequestCallback) =>
      setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS),
    cancelAnimationFrame: clearTimeout,
  });
}

export async function renderAppWithServices(services: Services): Promise<void> {
  lowerFrameRate();
  AppState.currentState = 'active';
  render(<App services={services} />);
  await advanceTime(SCENE_READY_MS + TIME_STEP_MS);
}

/** Renders the whole app on fakes, up to its first screen. Call `jest.useFakeTimers()` first. */
export async function renderApp(
  repository: Repository = createInMemoryRepository(),
  audioEngine: FakeAudioEngine = new FakeAudioEngine(),
): Promise<RenderedApp> {
  const crashReporter = createInMemoryCrashReporter();
  await renderAppWithServices({ audioEngine, repository, crashReporter });
  return { audioEngine, crashReporter };
}

/** Renders the app with no profile, and opens a game as a guest. Its introduction has just started. */
export async function renderGame(
  gameId: GameId,
  repository?: Repository,
  audioEngine?: FakeAudioEngine,
): Promise<RenderedApp> {
  const app = await renderApp(repository, audioEngine);
  await navigateThrough('play-button', 'forest-map');
  await navigateThrough(`map-stop-${gameId}`, gameId);
  return app;
}

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    calls.forEach(([eventName, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (eventName === 'change' && !isRemoved) listener(state);
    });
  });
}
