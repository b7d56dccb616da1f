import { useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { useReplayableProgress } from './useReplayableProgress';
import { STEP_INTERVAL_MS, type SpiderModel } from './SpiderModel';

const NOTE_DISPLAY_DURATION_MS = 1400;

// A spider's height is the lesson, so it still moves with reduced motion.
const STEP_TIMING: WithTimingConfig = {
  duration: STEP_INTERVAL_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const CHORD_TIMING: WithTimingConfig = { duration: 420, reduceMotion: ReduceMotion.Never };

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
