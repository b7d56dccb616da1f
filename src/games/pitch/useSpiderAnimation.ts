import { useEffect, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { createEssentialTiming, EASE_IN_OUT } from '../../animation/essentialTiming';
import { useReplayableProgress } from '../../animation/progressAnimations';
import { STEP_INTERVAL_MS, type SpiderModel } from './SpiderModel';

const NOTE_DISPLAY_DURATION_MS = 1400;

// A spider's height is the lesson, so it still moves with reduced motion.
const STEP_TIMING = createEssentialTiming(STEP_INTERVAL_MS);
const CHORD_TIMING = createEssentialTiming(420, EASE_IN_OUT);

interface SpiderAnimation {
  /** The step that sounded last. */
  step: number;
  /** The fractional step at which the spider is drawn. */
  position: SharedValue<number>;
  /** Runs from 0 to 1 after each note. */
  noteProgress: SharedValue<number>;
}

export function useSpiderAnimation(spider: SpiderModel): SpiderAnimation {
  const [step, setStep] = useState(spider.getStep());
  const position = useSharedValue(step);
  const [noteProgress, replayNote] = useReplayableProgress(NOTE_DISPLAY_DURATION_MS);

  useEffect(
    () =>
      spider.subscribe((event) => {
        if (event.type === 'moved') {
          position.set(withTiming(event.position, STEP_TIMING));
          return;
        }
        if (event.type === 'joinedChord') position.set(withTiming(event.step, CHORD_TIMING));
        replayNote();
        setStep(event.step);
      }),
    [spider, position, replayNote],
  );

  return { step, position, noteProgress };
}
