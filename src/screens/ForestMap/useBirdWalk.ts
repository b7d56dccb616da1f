import { useEffect, useEffectEvent, useState } from 'react';
import {
  Easing,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsSceneRunning } from '../../guidance/GuidanceContext';
import { computeWalk, isBirdInView, type VisibleRange } from './birdWalk';
import { getBirdWaitingX, getBirdX } from './mapLayout';

const STRIDE_DURATION_MS = 300;
const TURN_TIMING = { duration: 140 };

export interface BirdMotion {
  /** In drawing units. */
  x: SharedValue<number>;
  /** 1 when facing right, -1 when facing left. */
  direction: SharedValue<number>;
  walkPhase: SharedValue<number>;
}

interface BirdWalk {
  motion: BirdMotion;
  /** Replaces a walk to another stop. A walk to the same stop goes on undisturbed. */
  walkToStop(stopIndex: number, visibleRange: VisibleRange): void;
  /** Brings the bird near a stop if scrolling has left her behind. `onArrive` is not called. */
  followScroll(stopIndex: number, visibleRange: VisibleRange): void;
}

export function useBirdWalk(initialX: number, onArrive: (stopIndex: number) => void): BirdWalk {
  const x = useSharedValue(initialX);
  const direction = useSharedValue(1);
  const walkPhase = useSharedValue(0);
  const isSceneRunning = useIsSceneRunning();
  const [destination, setDestination] = useState<{ stopIndex: number; durationMs: number } | null>(
    null,
  );
  const handleArrival = useEffectEvent(onArrive);

  // Going to the background abandons the walk, so that the app comes back on the map.
  if (destination && !isSceneRunning) setDestination(null);

  useEffect(() => {
    if (!destination) return undefined;
    const timer = setTimeout(() => handleArrival(destination.stopIndex), destination.durationMs);
    return () => clearTimeout(timer);
  }, [destination]);

  const startWalk = (targetX: number, visibleRange: VisibleRange): number => {
    const walk = computeWalk(x.get(), targetX, visibleRange);
    const timing = { duration: walk.durationMs, easing: Easing.linear };
    const strideCount = walk.durationMs / STRIDE_DURATION_MS;
    x.set(walk.startX);
    x.set(withTiming(targetX, timing));
    walkPhase.set(withTiming(Math.round(walkPhase.get() + strideCount), timing));
    // The animals are on her right, so she turns to face them as she arrives.
    direction.set(
      withSequence(
        withTiming(walk.direction, TURN_TIMING),
        withDelay(walk.durationMs - TURN_TIMING.duration, withTiming(1, TURN_TIMING)),
      ),
    );
    return walk.durationMs;
  };

  return {
    motion: { x, direction, walkPhase },
    walkToStop(stopIndex, visibleRange) {
      if (stopIndex === destination?.stopIndex) return;
      setDestination({ stopIndex, durationMs: startWalk(getBirdX(stopIndex), visibleRange) });
    },
    followScroll(stopIndex, visibleRange) {
      if (destination || isBirdInView(x.get(), visibleRange)) return;
      startWalk(getBirdWaitingX(stopIndex), visibleRange);
    },
  };
}
