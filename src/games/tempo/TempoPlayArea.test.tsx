import { screen } from '@testing-library/react-native';
import { emitTouches } from '../../../test/emitTouches';
import { FakeAudioEngine } from '../../../test/FakeAudioEngine';
import { getTargetBounds } from '../../../test/gameTargets';
import { activateElement, advanceTime, navigateThrough, renderGame } from '../../../test/renderApp';
import { NAMING_PAUSE_MS } from '../../guidance/conceptNamer';
import { IDLE_PROMPT_DELAYS_MS } from '../../guidance/idlePrompts';
import { getCentre } from '../../layout/geometry';
import { getPointOnCircle } from './crankAngles';
import { PAUSE_DELAY_MS } from './SongController';

const TOUCH_INTERVAL_MS = 100;

function getCrank() {
  return screen.getByRole('adjustable', { name: 'Manivelle de l’orgue de Barbarie' });
}

async function turnCrank(angularSpeed: number, durationMs: number): Promise<void> {
  const bounds = getTargetBounds('crank');
  const getPointer = (elapsedMs: number) => ({
    id: 0,
    ...getPointOnCircle(getCentre(bounds), bounds.width / 3, (angularSpeed * elapsedMs) / 1000),
  });
  await emitTouches('down', [getPointer(0)]);
  for (let timeMs = TOUCH_INTERVAL_MS; timeMs <= durationMs; timeMs += TOUCH_INTERVAL_MS) {
    await advanceTime(TOUCH_INTERVAL_MS);
    await emitTouches('move', [getPointer(timeMs)]);
  }
  await emitTouches('up', [getPointer(durationMs)]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('turning the crank', () => {
  it('replaces the introduction with the song', async () => {
    const { audioEngine } = await renderGame('tempo');
    await turnCrank(6, 300);
    expect(audioEngine.getPlayingKeys('narr_')).toEqual([]);
    expect(audioEngine.getPlayingKeys('song_')).toEqual(['song_volette']);
  });

  it.each([
    [2, 'narr_word_slow'],
    [-12, 'narr_word_fast'],
  ])('at %d rad/s is followed by %s in the pause', async (angularSpeed, expectedLine) => {
    const { audioEngine } = await renderGame('tempo');
    await turnCrank(angularSpeed, 1500);
    await advanceTime(PAUSE_DELAY_MS + NAMING_PAUSE_MS);
    expect(audioEngine.getPlayedKeys('narr_word_')).toEqual([expectedLine]);
  });

  it('still names the tempo when the song fails to load', async () => {
    const audioEngine = new FakeAudioEngine();
    audioEngine.failingKeys.add('song_volette');
    await renderGame('tempo', undefined, audioEngine);
    await turnCrank(12, 1500);
    await advanceTime(PAUSE_DELAY_MS + NAMING_PAUSE_MS);
    expect(audioEngine.getPlayedKeys('narr_word_')).toEqual(['narr_word_fast']);
  });

  it('takes over from the speed that a screen reader selected', async () => {
    const { audioEngine } = await renderGame('tempo');
    activateElement(getCrank());
    await turnCrank(6, 300);
    await advanceTime(PAUSE_DELAY_MS);
    expect(audioEngine.getPlayingKeys('song_')).toEqual([]);
    expect(getCrank()).toHaveAccessibilityValue({ text: 'à l’arrêt' });
  });
});

describe('with a screen reader', () => {
  it('each increment plays faster, up to the last speed', async () => {
    const { audioEngine } = await renderGame('tempo');
    const rates = Array.from({ length: 4 }, () => {
      activateElement(getCrank(), 'increment');
      return audioEngine.getVoices('song_')[0].rate;
    });
    expect(rates).toEqual([0.6, 1, 1.7, 1.7]);
    expect(getCrank()).toHaveAccessibilityValue({ text: 'vite' });
  });

  it('a decrement from the slowest speed pauses the song', async () => {
    const { audioEngine } = await renderGame('tempo');
    activateElement(getCrank(), 'increment');
    activateElement(getCrank(), 'decrement');
    expect(audioEngine.getVoices('song_')).toMatchObject([{ state: 'paused' }]);
  });

  it('an activation plays the song on, with no idle prompt over it', async () => {
    const { audioEngine } = await renderGame('tempo');
    activateElement(getCrank());
    await advanceTime(IDLE_PROMPT_DELAYS_MS[0] + 1000);
    expect(audioEngine.getPlayingKeys()).toEqual(['song_volette']);
  });

  it('leaving the game stops the song', async () => {
    const { audioEngine } = await renderGame('tempo');
    activateElement(getCrank());
    await navigateThrough('back-button', 'forest-map');
    expect(audioEngine.getPlayingKeys('song_')).toEqual([]);
  });
});
