export const DOT_COUNT = 3;
export const HOLD_DURATION_MS = 3000;
export const IDLE_TIMEOUT_MS = 15_000;
export const MAX_FAILURE_COUNT = 3;

export interface GateListener {
  onHoldStart(): void;
  /** The hold ended early, or an answer was wrong. */
  onAttemptFailure(): void;
  onUnlock(): void;
  /** `MAX_FAILURE_COUNT` attempts failed, or nothing was touched for `IDLE_TIMEOUT_MS`. */
  onRejection(): void;
}

/**
 * The rules of the parental gate. A finger on the dots is reported twice, by `pressScreen` and by
 * `pressDots`, in either order.
 */
export class GateLock {
  private phase: 'waiting' | 'holding' | 'questioning' | 'finished' = 'waiting';
  private screenPointerCount = 0;
  private dotsPointerCount = 0;
  private failureCount = 0;
  /** The idle timeout while waiting, and the end of the hold while holding. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: GateListener) {}

  start(): void {
    this.phase = 'waiting';
    this.setTimer(() => this.finish(this.listener.onRejection), IDLE_TIMEOUT_MS);
  }

  stop(): void {
    this.phase = 'finished';
    clearTimeout(this.timer);
  }

  pressScreen(): void {
    this.screenPointerCount += 1;
    if (this.phase === 'waiting') this.start();
    else if (this.screenPointerCount > 1) this.interruptHold();
  }

  releaseScreen(): void {
    this.screenPointerCount -= 1;
  }

  pressDots(): void {
    this.dotsPointerCount += 1;
    if (this.dotsPointerCount > 1) return this.interruptHold();
    if (this.phase !== 'waiting') return;
    this.phase = 'holding';
    this.setTimer(() => this.finish(this.listener.onUnlock), HOLD_DURATION_MS);
    this.listener.onHoldStart();
    if (this.screenPointerCount > 1) this.interruptHold();
  }

  releaseDots(): void {
    this.dotsPointerCount -= 1;
    this.interruptHold();
  }

  interruptHold(): void {
    if (this.phase !== 'holding') return;
    this.start();
    this.recordFailure();
  }

  /** Replaces the hold with a question, which has no time limit. */
  startQuestion(): void {
    if (this.phase === 'finished') return;
    this.phase = 'questioning';
    clearTimeout(this.timer);
  }

  submitAnswer(isCorrect: boolean): void {
    if (this.phase !== 'questioning') return;
    if (isCorrect) this.finish(this.listener.onUnlock);
    else this.recordFailure();
  }

  private recordFailure(): void {
    this.failureCount += 1;
    this.listener.onAttemptFailure();
    if (this.failureCount === MAX_FAILURE_COUNT) this.finish(this.listener.onRejection);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private finish(notify: () => void): void {
    this.stop();
    notify();
  }
}
