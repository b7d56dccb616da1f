import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createInMemoryRepository } from '../../../test/createInMemoryRepository';
import { emitTouches } from '../../../test/emitTouches';
import { FakeAudioEngine } from '../../../test/FakeAudioEngine';
import {
  activateElement,
  advanceTime,
  OPENING_LINES_MS,
  renderGame,
} from '../../../test/renderApp';
import { DEFAULT_SETTINGS } from '../../storage/storedData';

// `Math.random` draws both the note and the size.
const RANDOM_VALUES = { smallC4: 0, mediumG4: 0.5, largeC5: 0.9 };

function getBubbles() {
  return screen.queryAllByRole('button', { name: /bulle/i });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(RANDOM_VALUES.smallC4);
});

afterEach(() => jest.mocked(Math.random).mockRestore());

describe('the dynamics game', () => {
  it('blows one bubble every 1.2 s', async () => {
    await renderGame('dynamics');
    const initialCount = getBubbles().length;

    await advanceTime(3 * 1200);

    expect(getBubbles()).toHaveLength(initialCount + 3);
  });

  it.each([
    {
      random: RANDOM_VALUES.smallC4,
      name: 'Petite bulle, do grave, piano',
      key: 'bubble_C4',
      volume: 0.15,
    },
    {
      random: RANDOM_VALUES.mediumG4,
      name: 'Bulle moyenne, sol, mezzo-forte',
      key: 'bubble_G4',
      volume: 0.3,
    },
    {
      random: RANDOM_VALUES.largeC5,
      name: 'Grosse bulle, do aigu, forte',
      key: 'bubble_C5',
      volume: 0.5,
    },
  ])(
    'plays $key at $volume for « $name » when musicVolume is 0.5',
    async ({ random, name, key, volume }) => {
      jest.mocked(Math.random).mockReturnValue(random);
      const settings = { ...DEFAULT_SETTINGS, musicVolume: 0.5 };
      const { audioEngine } = await renderGame('dynamics', createInMemoryRepository({ settings }));

      activateElement(screen.getAllByRole('button', { name })[0]);

      expect(audioEngine.getVoices('bubble_')).toMatchObject([{ key, volume }]);
    },
  );

  it('pops a bubble once when two fingers touch it together', async () => {
    const { audioEngine } = await renderGame('dynamics');
    const [bubble] = getBubbles();
    const [{ translateX: x }, { translateY: y }] = getAnimatedStyle(bubble).transform as [
      { translateX: number },
      { translateY: number },
    ];

    await emitTouches('down', [
      { id: 0, x, y },
      { id: 1, x, y },
    ]);

    expect(audioEngine.getPlayedKeys('bubble_')).toEqual(['bubble_C4']);
  });

  it('names the dynamic of a popped bubble in the next pause', async () => {
    const { audioEngine } = await renderGame('dynamics');
    await advanceTime(OPENING_LINES_MS);

    activateElement(getBubbles()[3]);
    await advanceTime(2000);

    expect(audioEngine.getPlayedKeys('narr_word_')).toEqual(['narr_word_piano']);
  });

  it('pops a bubble whose sound fails', async () => {
    const audioEngine = new FakeAudioEngine();
    audioEngine.failingKeys.add('bubble_C4');
    await renderGame('dynamics', undefined, audioEngine);
    const initialCount = getBubbles().length;

    activateElement(getBubbles()[0]);

    expect(getBubbles()).toHaveLength(initialCount - 1);
  });
});
