import { screen } from '@testing-library/react-native';
import { createInMemoryRepository } from '../../../test/createInMemoryRepository';
import { activateElement, advanceTime, renderGame } from '../../../test/renderApp';
import { DEFAULT_SETTINGS } from '../../storage/storedData';

/** Longer than the first sequence without narration, and shorter than the idle replay. */
const FIRST_TURN_MS = 3000;

beforeEach(() => {
  jest.useFakeTimers();
  // The first sequence is then do, ré.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.spyOn(Math, 'random').mockRestore());

function renderWithoutNarration() {
  return renderGame(
    'memory',
    createInMemoryRepository({ settings: { ...DEFAULT_SETTINGS, narrationOn: false } }),
  );
}

it('counts a note that a screen reader activates', async () => {
  await renderWithoutNarration();
  await advanceTime(FIRST_TURN_MS);
  activateElement(screen.getByRole('button', { name: 'Oiseau rouge, do' }));
  expect(screen.getByRole('img', { name: /1 sur 2/ })).toBeTruthy();
});

it('marks the birds as disabled while the sequence plays', async () => {
  await renderWithoutNarration();
  expect(screen.getByRole('button', { name: 'Oiseau bleu, la' })).toBeDisabled();
});
