export const MIN_VISIT_DURATION_MS = 5000;
/** The most play time that is lost if the process is killed. */
const SAVE_INTERVAL_MS = 10_000;

export interface VisitIncrement {
  visitCount: number;
  seconds: number;
}

/**
 * Measures the foreground time of one visit to a game. A visit shorter than
 * `MIN_VISIT_DURATION_MS` saves nothing; a longer one counts once and saves whole seconds.
 */
export class VisitTracker {
  private elapsedMs = 0;
  private savedSeconds = 0;
  /** Null while paused. */
  private lastMeasurementMs: number | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** `getTimeMs` must be monotonic, so that a change of the system clock has no effect. */
  constructor(
    private readonly getTimeMs: () => number,
    private readonly saveIncrement: (increment: VisitIncrement) => void,
  ) {}

  resume(): void {
    if (this.lastMeasurementMs !== null) return;
    this.lastMeasurementMs = this.getTimeMs();
    const remainingMs = MIN_VISIT_DURATION_MS - this.elapsedMs;
    this.timer = setTimeout(
      () => {
        this.pause();
        this.resume();
      },
      remainingMs > 0 ? remainingMs : SAVE_INTERVAL_MS,
    );
  }

  /** Stops the clock and saves the time not yet saved. */
  pause(): void {
    if (this.lastMeasurementMs === null) return;
    clearTimeout(this.timer);
    this.elapsedMs += this.getTimeMs() - this.lastMeasurementMs;
    this.lastMeasurementMs = null;
    this.saveElapsedTime();
  }

  private saveElapsedTime(): void {
    const seconds = Math.floor(this.elapsedMs / 1000) - this.savedSeconds;
    if (this.elapsedMs < MIN_VISIT_DURATION_MS || seconds === 0) return;
    const isFirstSave = this.savedSeconds === 0;
    this.savedSeconds += seconds;
    this.saveIncrement({ visitCount: isFirstSave ? 1 : 0, seconds });
  }
}
