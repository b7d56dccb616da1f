import { screen } from '@testing-library/react-native';
import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import {
  activateElement,
  advanceTime,
  renderApp,
  renderGame,
  setAppState,
} from '../../test/renderApp';
import { DEFAULT_SETTINGS } from '../storage/storedData';

function createRepositoryWithDeadline(remainingMs: number) {
  const deadlineMs = Date.now() + remainingMs;
  const repository = createInMemoryRepository({
    settings: { ...DEFAULT_SETTINGS, playDeadlineAt: new Date(deadlineMs).toISOString() },
  });
  return {
    repository,
    advanceToDeadline: (offsetMs = 0) => advanceTime(deadlineMs + offsetMs - Date.now()),
  };
}

beforeEach(() => jest.useFakeTimers());

it('makes the bird yawn once in the last minute', async () => {
  const { repository, advanceToDeadline } = createRepositoryWithDeadline(80_000);
  const { audioEngine } = await renderGame('harmony', repository);
  await advanceToDeadline(-61_000);
  expect(audioEngine.getPlayedKeys('narr_yawn')).toHaveLength(0);
  await advanceToDeadline(-1000);
  expect(audioEngine.getPlayedKeys('narr_yawn')).toHaveLength(1);
});

it('opens Bedtime at the deadline, and then falls silent', async () => {
  const { repository, advanceToDeadline } = createRepositoryWithDeadline(20_000);
  const { audioEngine } = await renderGame('harmony', repository);
  await advanceToDeadline(20_000);
  expect(screen.getByTestId('screen-bedtime')).toBeOnTheScreen();
  expect(audioEngine.getPlayingKeys()).toEqual([]);
});

it('lets the race under way finish', async () => {
  const { repository, advanceToDeadline } = createRepositoryWithDeadline(20_000);
  await renderGame('rhythm', repository);
  await advanceToDeadline(-1000);
  activateElement(screen.getByTestId('start-flag'));
  await advanceToDeadline(10_000);
  expect(screen.getByTestId('screen-rhythm')).toBeOnTheScreen();
  await advanceToDeadline(20_000);
  expect(screen.getByTestId('screen-bedtime')).toBeOnTheScreen();
});

it('opens Bedtime when the deadline passes in the background', async () => {
  await renderGame('harmony', createRepositoryWithDeadline(300_000).repository);
  setAppState('background');
  jest.setSystemTime(Date.now() + 300_000);
  setAppState('active');
  await advanceTime(3000);
  expect(screen.getByTestId('screen-bedtime')).toBeOnTheScreen();
});

it('starts on Bedtime after the deadline', async () => {
  await renderApp(createRepositoryWithDeadline(-1).repository);
  expect(screen.getByTestId('screen-bedtime')).toBeOnTheScreen();
});
