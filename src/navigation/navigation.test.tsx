import { screen } from '@testing-library/react-native';
import { captureAndroidBack } from '../../test/captureAndroidBack';
import {
  activateElement,
  advanceTime,
  navigateThrough,
  renderApp,
  renderGame,
  setAppState,
} from '../../test/renderApp';
import { GAMES } from '../games/registry';

beforeEach(() => jest.useFakeTimers());

it('ignores a button of a screen that has just appeared', async () => {
  await renderGame('harmony');
  activateElement(screen.getByTestId('back-button'));
  await advanceTime(300);
  activateElement(screen.getByTestId('padlock-button'));
  await advanceTime(1000);
  expect(screen.getByTestId('screen-forest-map')).toBeOnTheScreen();
});

describe("Android's back action", () => {
  it('leads from a game to the map', async () => {
    const pressBack = captureAndroidBack();
    await renderGame('harmony');
    pressBack();
    expect(screen.getByTestId('screen-forest-map')).toBeOnTheScreen();
  });

  it('neither leaves the map nor closes the app', async () => {
    const pressBack = captureAndroidBack();
    await renderApp();
    await navigateThrough('play-button', 'forest-map');
    expect(pressBack()).toBe(true);
    expect(screen.getByTestId('screen-forest-map')).toBeOnTheScreen();
  });
});

describe('the background', () => {
  it('stops every sound', async () => {
    const { audioEngine } = await renderGame('harmony');
    setAppState('background');
    await advanceTime(20_000);
    expect(audioEngine.getPlayingKeys()).toEqual([]);
  });

  it('leads back to the map, with the forest', async () => {
    const { audioEngine } = await renderGame('harmony');
    setAppState('background');
    setAppState('active');
    expect(screen.getByTestId('screen-forest-map')).toBeOnTheScreen();
    expect(audioEngine.getPlayingKeys()).toEqual(['ambient_forest']);
  });

  it('is not entered by the inactive state, which only pauses', async () => {
    const { audioEngine } = await renderGame('harmony');
    setAppState('inactive');
    expect(audioEngine.isPaused).toBe(true);
    expect(screen.getByTestId('screen-harmony')).toBeOnTheScreen();
  });
});

describe('an interruption on iOS', () => {
  it('starts no note of a memory sequence', async () => {
    const { audioEngine } = await renderGame('memory');
    setAppState('inactive');
    await advanceTime(12_000);
    expect(audioEngine.getPlayedKeys('bird_')).toEqual([]);
  });

  it('stops the race, whose clock would leave its audio behind', async () => {
    const { audioEngine } = await renderGame('rhythm');
    activateElement(screen.getByTestId('start-flag'));
    setAppState('inactive');
    setAppState('active');
    expect(audioEngine.getPlayingKeys('race_')).toEqual([]);
  });
});

describe('a render error', () => {
  const error = new Error('Render failed');

  async function openFailingGame() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.replaceProperty(GAMES, 'harmony', {
      ...GAMES.harmony,
      PlayArea: () => {
        throw error;
      },
    });
    const app = await renderApp();
    await navigateThrough('play-button', 'forest-map');
    await navigateThrough('map-stop-harmony', 'error');
    return app;
  }

  it('is reported', async () => {
    const { crashReporter } = await openFailingGame();
    expect(crashReporter.reports).toHaveLength(1);
  });

  it('leaves a button that leads to the map', async () => {
    await openFailingGame();
    activateElement(screen.getByRole('button', { name: 'Retourner dans la forêt' }));
    expect(screen.getByTestId('screen-forest-map')).toBeOnTheScreen();
  });
});
