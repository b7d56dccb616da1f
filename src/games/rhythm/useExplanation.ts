import { useEffect, useEffectEvent, useState } from 'react';
import { useGuidance } from '../../guidance/GuidanceContext';
import { playExplanation, type ExplanationProgress } from './explanation';

const NO_PROGRESS: ExplanationProgress = { countedLanes: [] };

/** Explains each finished race, and then how to mute a hare if the child has not found out. */
export function useExplanation(isFinished: boolean, hasToggledLane: boolean): ExplanationProgress {
  const { narrator } = useGuidance();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const handleEnd = useEffectEvent(() => {
    if (!hasToggledLane) narrator.speak('narr_hare_mute_instruction');
  });

  useEffect(() => {
    if (!isFinished) return undefined;
    const cancel = playExplanation(narrator, { onProgress: setProgress, onEnd: handleEnd });
    return () => {
      cancel();
      setProgress(NO_PROGRESS);
    };
  }, [narrator, isFinished]);

  return progress;
}
