import { screen } from '@testing-library/react-native';
import { createFakeAudioBackend } from '../../test/createFakeAudioBackend';
import { createInMemoryCrashReporter } from '../../test/createInMemoryCrashReporter';
import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import { activateMainTargets } from '../../test/gameTargets';
import { advanceTime, navigateThrough, renderAppWithServices } from '../../test/renderApp';
import { createAudioEngine } from '../audio/createAudioEngine';
import { SOUND_MANIFEST, type SoundKey } from '../audio/soundManifest';
import { GAMES } from './registry';

const CASES = Object.values(GAMES).flatMap((game) =>
  [...game.soundKeys, game.introLine, game.instructionLine].map((failingKey) => ({
    gameId: game.id,
    failingKey,
  })),
);

/** The real engine. One file cannot be opened, and no other player ever reports its end. */
function createFailingEngine(failingKey: SoundKey) {
  const backend = createFakeAudioBackend();
  const failingAsset = { ...SOUND_MANIFEST[failingKey], file: -1 };
  jest.replaceProperty(SOUND_MANIFEST, failingKey, failingAsset as never);
  return createAudioEngine({
    ...backend,
    createPlayer(file) {
      if (file === failingAsset.file) throw new Error('Cannot open the file.');
      return backend.createPlayer(file);
    },
  });
}

/** The repeat button is enabled whenever no race or sequence is playing. */
function waitForUnlockedInput() {
  return screen.findByRole(
    'button',
    { name: 'Répéter la consigne', disabled: false },
    { timeout: 30_000, interval: 1000 },
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it.each(CASES)('$gameId stays playable without $failingKey', async ({ gameId, failingKey }) => {
  const audioEngine = createFailingEngine(failingKey);
  const play = jest.spyOn(audioEngine, 'play');
  const services = {
    audioEngine,
    repository: createInMemoryRepository(),
    crashReporter: createInMemoryCrashReporter(),
  };
  await renderAppWithServices(services);
  await navigateThrough('play-button', 'forest-map');
  await navigateThrough(`map-stop-${gameId}`, gameId);
  await waitForUnlockedInput();

  activateMainTargets(gameId);
  await advanceTime(1000);

  expect(await waitForUnlockedInput()).toBeOnTheScreen();
  expect(play.mock.calls.filter(([key]) => GAMES[gameId].soundKeys.includes(key))).not.toEqual([]);
});
