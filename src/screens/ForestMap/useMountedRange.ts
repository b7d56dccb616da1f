import { useMemo, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSceneFrame } from '../../components/useSceneFrame';
import type { MountedRange } from './parallax';

// In drawing units. The margin exceeds half a step, so a slice is mounted before it is visible.
const STEP = 240;
const MARGIN = 250;

/** Follows `offset` in coarse steps, so that scrolling causes a render per step and not per frame. */
export function useMountedRange(
  offset: SharedValue<number>,
  initialOffset: number,
  scale: number,
): MountedRange {
  const { width: windowWidth } = useSceneFrame();
  const stepWidth = STEP * scale;
  const [stepIndex, setStepIndex] = useState(Math.round(initialOffset / stepWidth));

  useAnimatedReaction(
    () => Math.round(offset.get() / stepWidth),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setStepIndex, index);
    },
  );

  return useMemo(
    () => ({ offset: stepIndex * stepWidth, windowWidth, margin: MARGIN * scale }),
    [stepIndex, stepWidth, windowWidth, scale],
  );
}
