/** The assumed delay between `play` and the first sample, until the player reports a position. */
export const START_LATENCY_MS = 90;
/** A smaller drift is left alone, so that the jitter of the reports does not shake the hares. */
export const DRIFT_TOLERANCE_MS = 8;

const REPORT_WINDOW_SIZE = 3;

/** Estimates the audio's position between its reports. Without reports, it follows the wall clock. */
export class RaceClock {
  /** The wall-clock time of position 0. */
  private originTimeMs: number;
  private reportedOriginsMs: number[] = [];

  constructor(private readonly playTimeMs: number) {
    this.originTimeMs = playTimeMs + START_LATENCY_MS;
  }

  getPosition(nowMs: number): number {
    return nowMs - this.originTimeMs;
  }

  /** Returns true if the report moved the clock. */
  applyReport(positionMs: number, nowMs: number): boolean {
    const reportedOriginMs = nowMs - positionMs;
    // Playback cannot precede `play`: this position was read before the player's rewind.
    if (reportedOriginMs < this.playTimeMs - DRIFT_TOLERANCE_MS) return false;

    this.reportedOriginsMs = [...this.reportedOriginsMs, reportedOriginMs].slice(
      -REPORT_WINDOW_SIZE,
    );
    // A report can only be delivered late, so the earliest recent origin is the most accurate.
    const originTimeMs = Math.min(...this.reportedOriginsMs);
    if (Math.abs(originTimeMs - this.originTimeMs) <= DRIFT_TOLERANCE_MS) return false;
    this.originTimeMs = originTimeMs;
    return true;
  }
}
