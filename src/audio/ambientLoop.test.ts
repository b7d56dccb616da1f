import { FakeAudioEngine } from '../../test/FakeAudioEngine';
import { createAmbientLoop, AMBIENT_FADE_DURATION_MS } from './ambientLoop';

function startLoop() {
  const engine = new FakeAudioEngine();
  const loop = createAmbientLoop(engine);
  loop.fadeTo(0.4);
  jest.advanceTimersByTime(AMBIENT_FADE_DURATION_MS);
  return { engine, loop };
}

beforeEach(() => jest.useFakeTimers());

it('fades in to the requested volume', () => {
  expect(startLoop().engine.voices).toMatchObject([
    { key: 'ambient_forest', isLooping: true, volume: 0.4 },
  ]);
});

it('stops after fading out', () => {
  const { engine, loop } = startLoop();
  loop.fadeTo(0);
  jest.advanceTimersByTime(AMBIENT_FADE_DURATION_MS);
  expect(engine.getPlayingKeys()).toEqual([]);
});

it('keeps its voice when a fade out is reversed', () => {
  const { engine, loop } = startLoop();
  loop.fadeTo(0);
  jest.advanceTimersByTime(AMBIENT_FADE_DURATION_MS / 2);
  loop.fadeTo(0.4);
  jest.advanceTimersByTime(AMBIENT_FADE_DURATION_MS);
  expect(engine.voices).toMatchObject([{ state: 'playing', volume: 0.4 }]);
});
