import { screen } from '@testing-library/react-native';
import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import { activateElement, advanceTime, navigateThrough, renderGame } from '../../test/renderApp';
import { fr } from '../i18n/fr';
import { DEFAULT_SETTINGS } from '../storage/storedData';

const HIDDEN = { includeHiddenElements: true };

function renderSilentGame() {
  return renderGame(
    'harmony',
    createInMemoryRepository({ settings: { ...DEFAULT_SETTINGS, narrationOn: false } }),
  );
}

beforeEach(() => jest.useFakeTimers());

it('speaks the introduction with its caption', async () => {
  const { audioEngine } = await renderGame('harmony');
  expect(audioEngine.getPlayingKeys('narr_')).toEqual(['narr_owl_intro']);
  expect(screen.getByTestId('narration-caption')).toHaveTextContent(fr.narration.narr_owl_intro);
});

it('fades the forest out', async () => {
  const { audioEngine } = await renderGame('harmony');
  expect(audioEngine.getVoices('ambient_')).toMatchObject([{ state: 'stopped' }]);
});

it('repeats the instruction on request', async () => {
  const { audioEngine } = await renderGame('harmony');
  activateElement(screen.getByRole('button', { name: 'Répéter la consigne' }));
  expect(audioEngine.getPlayingKeys('narr_')).toEqual(['narr_owl_instruction']);
});

it('repeats the instruction three times for an idle child', async () => {
  const { audioEngine } = await renderGame('harmony');
  await advanceTime(150_000);
  expect(audioEngine.getPlayedKeys('narr_owl_instruction')).toHaveLength(1 + 3);
});

it('stops speaking as soon as the game is left', async () => {
  const { audioEngine } = await renderGame('harmony');
  activateElement(screen.getByTestId('back-button'));
  expect(audioEngine.getPlayingKeys('narr_')).toEqual([]);
});

it('releases the players of a game that is left', async () => {
  const { audioEngine } = await renderGame('harmony');
  await navigateThrough('back-button', 'forest-map');
  expect([...audioEngine.loadedKeys]).toEqual([]);
});

it('shows the hint hand in place of speech when narration is off', async () => {
  const { audioEngine } = await renderSilentGame();
  expect(screen.getByTestId('hint-hand', HIDDEN)).toBeOnTheScreen();
  expect(audioEngine.getPlayedKeys('narr_')).toEqual([]);
});
