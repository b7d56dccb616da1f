import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useIsSceneRunning } from '../../guidance/GuidanceContext';
import { computeWalk, type VisibleRange } from './birdWalk';
import { getBirdX } from './mapLayout';

const STRIDE_DURATION_MS = 300;
const TURN_DURATION_MS = 140;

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

  const walkToStop = (stopIndex: number, visibleRange: VisibleRange): void => {
    if (stopIndex === destination?.stopIndex) return;
    const targetX = getBirdX(stopIndex);
    const walk = computeWalk(x.get(), targetX, visibleRange);
    const timing = { duration: walk.durationMs, easing: Easing.linear };
    x.set(walk.startX);
    x.set(withTiming(targetX, timing));
    direction.set(withTiming(walk.direction, { duration: TURN_DURATION_MS }));
    walkPhase.set(
      withTiming(Math.round(walkPhase.get() + walk.durationMs / STRIDE_DURATION_MS), timing),
    );
    setDestination({ stopIndex, durationMs: walk.durationMs });
  };

  return { motion: { x, direction, walkPhase }, walkToStop };
}
