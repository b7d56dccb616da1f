import type { NarrationKey, Narrator } from '../../guidance/narrator';
import { NOTE_VALUES, type NoteValue } from '../../music/noteValues';

/** Paces the explanation when narration is off or a line fails. */
export const MIN_STEP_DURATION_MS = 1800;

export interface ExplanationProgress {
  highlightedLane?: NoteValue;
  /** The lanes whose number of hops is shown. */
  countedLanes: readonly NoteValue[];
}

interface ExplanationStep extends ExplanationProgress {
  line: NarrationKey;
}

const STEPS: readonly ExplanationStep[] = [
  { line: 'narr_hare_finish', countedLanes: [] },
  ...NOTE_VALUES.map((noteValue, index): ExplanationStep => ({
    line: `narr_hare_count_${noteValue}`,
    highlightedLane: noteValue,
    countedLanes: NOTE_VALUES.slice(0, index + 1),
  })),
];

interface ExplanationListener {
  onProgress(progress: ExplanationProgress): void;
  onEnd(): void;
}

/** Names each hare and its number of hops in turn. Returns a cancel function. */
export function playExplanation(
  narrator: Pick<Narrator, 'speak' | 'waitForSilence'>,
  listener: ExplanationListener,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancelWait: (() => void) | undefined;

  function playStep(stepIndex: number): void {
    if (stepIndex === STEPS.length) {
      listener.onProgress({ countedLanes: NOTE_VALUES });
      listener.onEnd();
      return;
    }
    const { line, ...progress } = STEPS[stepIndex];
    narrator.speak(line);
    listener.onProgress(progress);
    timer = setTimeout(() => {
      cancelWait = narrator.waitForSilence(() => playStep(stepIndex + 1));
    }, MIN_STEP_DURATION_MS);
  }

  playStep(0);
  return () => {
    clearTimeout(timer);
    cancelWait?.();
  };
}
