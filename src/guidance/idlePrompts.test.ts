import { FakeAudioEngine } from '../../test/FakeAudioEngine';
import { createActivityTracker } from './activityTracker';
import { scheduleIdlePrompts } from './idlePrompts';
import { createNarrator } from './narrator';

function recordPromptTimes() {
  const activity = createActivityTracker(createNarrator(new FakeAudioEngine()));
  const promptTimesMs: number[] = [];
  const startTimeMs = performance.now();
  scheduleIdlePrompts(activity, () => promptTimesMs.push(performance.now() - startTimeMs));
  return { activity, promptTimesMs };
}

beforeEach(() => jest.useFakeTimers());

it('prompts three times, at growing intervals', () => {
  const { promptTimesMs } = recordPromptTimes();
  jest.runAllTimers();
  expect(promptTimesMs).toEqual([8000, 24_000, 56_000]);
});

it('counts the 8 s from the last touch', () => {
  const { activity, promptTimesMs } = recordPromptTimes();
  jest.advanceTimersByTime(7000);
  activity.recordTouch();
  jest.runAllTimers();
  expect(promptTimesMs[0]).toBe(15_000);
});

it.each(['performing', 'answering'] as const)('never prompts in %s mode', (mode) => {
  const { activity, promptTimesMs } = recordPromptTimes();
  activity.setMode(mode);
  jest.advanceTimersByTime(60_000);
  expect(promptTimesMs).toEqual([]);
});
