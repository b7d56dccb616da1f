import type { NarrationKey, Narrator } from '../../guidance/narrator';
import { speakLine } from '../../guidance/speakLine';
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
  let cancelStep: (() => void) | undefined;

  function playStep(stepIndex: number): void {
    if (stepIndex === STEPS.length) {
      listener.onProgress({ countedLanes: NOTE_VALUES });
      listener.onEnd();
      return;
    }
    const { line, ...progress } = STEPS[stepIndex];
    cancelStep = speakLine(narrator, line, MIN_STEP_DURATION_MS, () => playStep(stepIndex + 1));
    listener.onProgress(progress);
  }

  playStep(0);
  return () => cancelStep?.();
}
