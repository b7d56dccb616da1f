import type { NarrationKey, Narrator } from './narrator';

/**
 * Speaks `line`, and calls `onEnd` once it is over and `minDurationMs` has passed, so that a step
 * keeps its pace with narration off. Returns a cancel function.
 */
export function speakLine(
  narrator: Pick<Narrator, 'speak' | 'waitForSilence'>,
  line: NarrationKey,
  minDurationMs: number,
  onEnd: () => void,
): () => void {
  narrator.speak(line);
  let cancelWait: (() => void) | undefined;
  const timer = setTimeout(() => (cancelWait = narrator.waitForSilence(onEnd)), minDurationMs);
  return () => {
    clearTimeout(timer);
    cancelWait?.();
  };
}
