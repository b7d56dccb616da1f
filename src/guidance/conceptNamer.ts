import type { ActivityTracker } from './activityTracker';
import type { NarrationKey, Narrator } from './narrator';

export type ConceptWord = Extract<NarrationKey, `narr_word_${string}`>;

export const NAMING_PAUSE_MS = 1200;
export const NAMING_INTERVAL_MS = 15_000;
/** A word that finds no pause within this time no longer describes what the child just did. */
export const WORD_EXPIRY_MS = 6000;
const MAX_COUNT_PER_WORD = 2;

export interface ConceptNamer {
  /** Reports a clear action. Only the latest reported word is spoken, in the next pause. */
  nameConcept(word: ConceptWord): void;
  cancel(): void;
}

/** Create one per visit of a game: it holds the counts that limit repetition. */
export function createConceptNamer(
  narrator: Pick<Narrator, 'speak' | 'stop' | 'getLine'>,
  activity: ActivityTracker,
): ConceptNamer {
  const spokenCounts = new Map<ConceptWord, number>();
  let lastSpokenTimeMs = -Infinity;
  let cancelWait: (() => void) | undefined;

  function speakIfAllowed(word: ConceptWord, actionTimeMs: number): void {
    const nowMs = performance.now();
    const spokenCount = spokenCounts.get(word) ?? 0;
    if (spokenCount >= MAX_COUNT_PER_WORD) return;
    if (nowMs - lastSpokenTimeMs < NAMING_INTERVAL_MS) return;
    if (nowMs - actionTimeMs > WORD_EXPIRY_MS) return;
    spokenCounts.set(word, spokenCount + 1);
    lastSpokenTimeMs = nowMs;
    narrator.speak(word);
  }

  return {
    nameConcept(word) {
      const actionTimeMs = performance.now();
      const spokenLine = narrator.getLine();
      // Another word would contradict what the child now hears and sees.
      if (spokenLine?.startsWith('narr_word_') && spokenLine !== word) narrator.stop();
      cancelWait?.();
      cancelWait = activity.waitForPause(NAMING_PAUSE_MS, () => speakIfAllowed(word, actionTimeMs));
    },
    cancel: () => cancelWait?.(),
  };
}
