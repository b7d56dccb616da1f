import { screen } from '@testing-library/react-native';
import { renderGame } from './test/renderApp';

beforeEach(() => jest.useFakeTimers());

test('a guest opens a game and hears its introduction', async () => {
  const { audioEngine } = await renderGame('harmony');

  expect(screen.getByTestId('screen-harmony')).toBeOnTheScreen();
  expect(audioEngine.getPlayingKeys('narr_')).toEqual(['narr_owl_intro']);
});
