import { useCallback, useState, type ReactNode } from 'react';
import { HintHand } from '../components/HintHand';
import { useSettings } from '../context/storeHooks';
import { useHintGesture } from '../guidance/GuidanceContext';
import { getCentre, type Rect } from '../layout/geometry';

interface ExerciseHintProps {
  options: readonly Rect[];
  isVisible: boolean;
}

/** With narration off, the hand taps both options in turn, so that it gives no answer away. */
export function ExerciseHint({ options, isVisible }: ExerciseHintProps): ReactNode {
  const { narrationOn } = useSettings();
  useHintGesture(() => options.map((bounds) => [getCentre(bounds)]));
  return isVisible && !narrationOn && <SingleHint key={options[0].width} />;
}

function SingleHint(): ReactNode {
  const [hasEnded, setHasEnded] = useState(false);
  const handleEnd = useCallback(() => setHasEnded(true), []);
  return !hasEnded && <HintHand onEnd={handleEnd} />;
}
