import { MIN_VISIT_DURATION_MS, VisitTracker } from './VisitTracker';

function startVisit() {
  const saved = { visitCount: 0, seconds: 0 };
  const tracker = new VisitTracker(
    () => performance.now(),
    (increment) => {
      saved.visitCount += increment.visitCount;
      saved.seconds += increment.seconds;
    },
  );
  tracker.resume();
  return { tracker, saved };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves nothing for a visit just under 5 s', () => {
  const { tracker, saved } = startVisit();
  jest.advanceTimersByTime(MIN_VISIT_DURATION_MS - 1);
  tracker.pause();
  expect(saved).toEqual({ visitCount: 0, seconds: 0 });
});

it('saves the visit at 5 s', () => {
  const { saved } = startVisit();
  jest.advanceTimersByTime(MIN_VISIT_DURATION_MS);
  expect(saved).toEqual({ visitCount: 1, seconds: 5 });
});

it('counts a long visit once', () => {
  const { tracker, saved } = startVisit();
  jest.advanceTimersByTime(62_400);
  tracker.pause();
  expect(saved).toEqual({ visitCount: 1, seconds: 62 });
});

it('never leaves more than 15 s unsaved', () => {
  const { saved } = startVisit();
  for (let elapsedSeconds = 1; elapsedSeconds <= 60; elapsedSeconds += 1) {
    jest.advanceTimersByTime(1000);
    expect(elapsedSeconds - saved.seconds).toBeLessThanOrEqual(15);
  }
});

it('excludes paused time', () => {
  const { tracker, saved } = startVisit();
  jest.advanceTimersByTime(3500);
  tracker.pause();
  jest.advanceTimersByTime(60_000);
  tracker.resume();
  jest.advanceTimersByTime(3500);
  tracker.pause();
  expect(saved).toEqual({ visitCount: 1, seconds: 7 });
});

it('ignores a change of the system clock', () => {
  const { saved } = startVisit();
  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(MIN_VISIT_DURATION_MS);
  expect(saved.seconds).toBe(5);
});

it('has no timer while paused', () => {
  const { tracker } = startVisit();
  tracker.resume();
  tracker.pause();
  expect(jest.getTimerCount()).toBe(0);
});
