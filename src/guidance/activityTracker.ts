import type { Narrator } from './narrator';

/**
 * - `free`: the child may do anything.
 * - `performing`: a race or a sequence is playing. Nothing interrupts it, not even bedtime.
 * - `answering`: the game waits for the child's answer and gives its own reminders.
 */
export type SceneMode = 'free' | 'performing' | 'answering';

const POLL_INTERVAL_MS = 250;

export interface ActivityTracker {
  recordTouch(): void;
  getMode(): SceneMode;
  setMode(mode: SceneMode): void;
  /** Notifies `listener` of mode changes. */
  subscribe(listener: () => void): () => void;
  /**
   * Calls back after `durationMs` in `free` mode without a touch or speech, counted from this call
   * at the earliest. Returns a cancel function.
   */
  waitForPause(durationMs: number, callback: () => void): () => void;
}

export function createActivityTracker(
  narrator: Pick<Narrator, 'getLine' | 'subscribe'>,
): ActivityTracker {
  const listeners = new Set<() => void>();
  let mode: SceneMode = 'free';
  let lastActivityTimeMs = 0;

  function recordActivity(): void {
    lastActivityTimeMs = performance.now();
  }
  narrator.subscribe(recordActivity);

  return {
    recordTouch: recordActivity,
    getMode: () => mode,
    setMode(value) {
      if (value === mode) return;
      mode = value;
      recordActivity();
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitForPause(durationMs, callback) {
      const checkPause = (): void => {
        const isBusy = mode !== 'free' || narrator.getLine() !== null;
        const remainingMs = lastActivityTimeMs + durationMs - performance.now();
        if (!isBusy && remainingMs <= 0) callback();
        else timer = setTimeout(checkPause, isBusy ? POLL_INTERVAL_MS : remainingMs);
      };
      let timer = setTimeout(checkPause, durationMs);
      return () => clearTimeout(timer);
    },
  };
}
