import { screen } from '@testing-library/react-native';
import { activateMainTargets } from '../../test/gameTargets';
import { activateElement, advanceTime, navigateThrough, renderGame } from '../../test/renderApp';
import { GAME_IDS } from './gameIds';
import { GAMES } from './registry';

const ACTION_COUNT = 4;
const ACTION_INTERVAL_MS = 1300;

beforeEach(() => jest.useFakeTimers());

describe.each(GAME_IDS)('the %s game', (gameId) => {
  it('never overlaps two spoken lines when the child acts during the introduction', async () => {
    const { audioEngine } = await renderGame(gameId);
    const lineCounts: number[] = [];
    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      if (actionIndex % 2 === 0) activateElement(screen.getByTestId('repeat-button'));
      else activateMainTargets(gameId);
      lineCounts.push(audioEngine.getPlayingKeys('narr_').length);
      await advanceTime(ACTION_INTERVAL_MS);
      lineCounts.push(audioEngine.getPlayingKeys('narr_').length);
    }
    expect(Math.max(...lineCounts)).toBe(1);
  });

  it('neither continues nor starts a sound after it is left', async () => {
    const { audioEngine } = await renderGame(gameId);
    const getGameVoices = () =>
      audioEngine.voices.filter(({ key }) => GAMES[gameId].soundKeys.includes(key));
    activateMainTargets(gameId);
    const voiceCount = getGameVoices().length;

    await navigateThrough('back-button', 'forest-map');

    expect(voiceCount).toBeGreaterThan(0);
    expect(getGameVoices().map(({ state }) => state)).toEqual(Array(voiceCount).fill('stopped'));
  });
});
