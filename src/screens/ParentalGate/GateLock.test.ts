import * as fc from 'fast-check';
import { GateLock, HOLD_DURATION_MS, IDLE_TIMEOUT_MS, MAX_FAILURE_COUNT } from './GateLock';

function startGate() {
  const listener = {
    onHoldStart: jest.fn(),
    onAttemptFailure: jest.fn(),
    onUnlock: jest.fn(),
    onRejection: jest.fn(),
  };
  const lock = new GateLock(listener);
  lock.start();
  const pressDots = () => {
    lock.pressDots();
    lock.pressScreen();
  };
  const releaseDots = () => {
    lock.releaseDots();
    lock.releaseScreen();
  };
  const holdDots = (durationMs: number) => {
    pressDots();
    jest.advanceTimersByTime(durationMs);
    releaseDots();
  };
  return { lock, listener, pressDots, releaseDots, holdDots };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('unlocks after a hold of 3 s', () => {
  const { listener, holdDots } = startGate();
  holdDots(HOLD_DURATION_MS);
  expect(listener.onUnlock).toHaveBeenCalledTimes(1);
});

it('does not add up two shorter holds', () => {
  const { listener, holdDots } = startGate();
  holdDots(HOLD_DURATION_MS - 1);
  holdDots(HOLD_DURATION_MS - 1);
  expect(listener.onUnlock).not.toHaveBeenCalled();
});

it('unlocks on the last attempt', () => {
  const { listener, holdDots } = startGate();
  for (let index = 1; index < MAX_FAILURE_COUNT; index += 1) holdDots(100);
  holdDots(HOLD_DURATION_MS);
  expect(listener.onUnlock).toHaveBeenCalledTimes(1);
});

it('rejects at the third failed attempt', () => {
  const { listener, holdDots } = startGate();
  for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) holdDots(100);
  expect(listener.onRejection).toHaveBeenCalledTimes(1);
});

it('counts a second finger on the dots as one failure', () => {
  const { listener, pressDots, releaseDots } = startGate();
  pressDots();
  pressDots();
  releaseDots();
  releaseDots();
  expect(listener.onAttemptFailure).toHaveBeenCalledTimes(1);
});

it('does not resume the hold when a second finger lifts', () => {
  const { lock, listener, pressDots } = startGate();
  pressDots();
  lock.pressScreen();
  lock.releaseScreen();
  jest.advanceTimersByTime(HOLD_DURATION_MS);
  expect(listener.onUnlock).not.toHaveBeenCalled();
});

it.each([
  ['pressDots', 'pressScreen'],
  ['pressScreen', 'pressDots'],
] as const)('stays locked under a resting finger when %s precedes %s', (first, second) => {
  const { lock, listener } = startGate();
  lock.pressScreen();
  lock[first]();
  lock[second]();
  jest.advanceTimersByTime(HOLD_DURATION_MS);
  expect(listener.onUnlock).not.toHaveBeenCalled();
});

it('rejects after 15 s without a touch', () => {
  const { listener } = startGate();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(listener.onRejection).toHaveBeenCalledTimes(1);
});

it('restarts the idle timeout at each touch', () => {
  const { lock, listener } = startGate();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  lock.pressScreen();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  expect(listener.onRejection).not.toHaveBeenCalled();
});

it('has no timeout during the question', () => {
  const { lock } = startGate();
  lock.startQuestion();
  lock.pressScreen();
  expect(jest.getTimerCount()).toBe(0);
});

it('does not unlock after it was stopped during a hold', () => {
  const { lock, listener, pressDots } = startGate();
  pressDots();
  lock.stop();
  jest.advanceTimersByTime(HOLD_DURATION_MS);
  expect(listener.onUnlock).not.toHaveBeenCalled();
});

it('never unlocks under presses and releases less than 3 s apart', () => {
  const step = fc.record({
    fingerIndex: fc.nat(4),
    isOnDots: fc.boolean(),
    delayMs: fc.nat(HOLD_DURATION_MS - 1),
  });
  const property = fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
    const { lock, listener, pressDots, releaseDots } = startGate();
    const releaseByFinger = new Map<number, () => void>();
    for (const { fingerIndex, isOnDots, delayMs } of steps) {
      const release = releaseByFinger.get(fingerIndex);
      if (release) {
        releaseByFinger.delete(fingerIndex);
        release();
      } else {
        releaseByFinger.set(fingerIndex, isOnDots ? releaseDots : () => lock.releaseScreen());
        if (isOnDots) pressDots();
        else lock.pressScreen();
      }
      jest.advanceTimersByTime(delayMs);
    }
    lock.stop();
    expect(listener.onUnlock).not.toHaveBeenCalled();
  });
  fc.assert(property, { seed: 20270110, numRuns: 300 });
});
