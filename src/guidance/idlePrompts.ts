import type { ActivityTracker } from './activityTracker';

export const IDLE_PROMPT_DELAYS_MS = [8000, 16_000, 32_000];

/** Calls `prompt` after each of `IDLE_PROMPT_DELAYS_MS` of inactivity. Returns a cancel function. */
export function scheduleIdlePrompts(activity: ActivityTracker, prompt: () => void): () => void {
  let cancelWait: (() => void) | undefined;

  function schedulePrompt(promptIndex: number): void {
    if (promptIndex === IDLE_PROMPT_DELAYS_MS.length) return;
    cancelWait = activity.waitForPause(IDLE_PROMPT_DELAYS_MS[promptIndex], () => {
      prompt();
      schedulePrompt(promptIndex + 1);
    });
  }

  schedulePrompt(0);
  return () => cancelWait?.();
}
