import { screen } from '@testing-library/react-native';
import { captureAndroidBack } from '../../../test/captureAndroidBack';
import { advanceTime, navigateThrough, renderApp, setAppState } from '../../../test/renderApp';
import {
  answerGateQuestion,
  openGateQuestion,
  pressButton,
  renderParentArea,
} from '../../../test/renderParentArea';
import { DEFAULT_SETTINGS } from '../../storage/storedData';
import { IDLE_TIMEOUT_MS, MAX_FAILURE_COUNT } from './GateLock';

beforeEach(() => jest.useFakeTimers());

it('speaks nothing', async () => {
  const { audioEngine } = await renderApp();
  await navigateThrough('padlock-button', 'parental-gate');
  expect(audioEngine.getPlayingKeys()).toEqual([]);
});

it('returns to the screen that opened it after the idle timeout', async () => {
  await renderApp();
  await navigateThrough('padlock-button', 'parental-gate');
  await advanceTime(IDLE_TIMEOUT_MS);
  expect(screen.getByTestId('screen-launch')).toBeOnTheScreen();
});

it('opens the Parent Area after a correct answer', async () => {
  await renderApp();
  await openGateQuestion();
  await answerGateQuestion({ isCorrect: true });
  expect(screen.getByTestId('screen-parent-area')).toBeOnTheScreen();
});

it('returns to the screen that opened it after three wrong answers', async () => {
  await renderApp();
  await openGateQuestion();
  for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) {
    await answerGateQuestion({ isCorrect: false });
  }
  await advanceTime(3000);
  expect(screen.getByTestId('screen-launch')).toBeOnTheScreen();
});

it('clears an expired deadline', async () => {
  const playDeadlineAt = new Date(Date.now() - 1000).toISOString();
  const { repository } = await renderParentArea({
    settings: { ...DEFAULT_SETTINGS, playDeadlineAt },
  });
  expect(repository.getStoredData().settings.playDeadlineAt).toBeNull();
});

it('keeps a deadline that has not expired', async () => {
  const playDeadlineAt = new Date(Date.now() + 300_000).toISOString();
  const { repository } = await renderParentArea({
    settings: { ...DEFAULT_SETTINGS, playDeadlineAt },
  });
  expect(repository.getStoredData().settings.playDeadlineAt).toBe(playDeadlineAt);
});

it("cannot be bypassed with Android's back action after the Parent Area is closed", async () => {
  const pressBack = captureAndroidBack();
  await renderParentArea();
  await pressButton('Fermer');
  pressBack();
  await advanceTime(1000);
  expect(screen.queryByTestId('screen-parent-area')).toBeNull();
});

it.each([
  [60_000, true],
  [60_001, false],
])('after %i ms in the background, the Parent Area is open: %s', async (absenceMs, isOpen) => {
  await renderParentArea();
  setAppState('background');
  jest.setSystemTime(Date.now() + absenceMs);
  setAppState('active');
  await advanceTime(1000);
  expect(screen.queryByTestId('screen-parent-area') !== null).toBe(isOpen);
});
