import { useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useDeclareSceneMode } from '../../guidance/GuidanceContext';
import { clamp } from '../../layout/geometry';
import type { PointerHandlers } from '../../touch/pointerTracker';
import { advanceHandle, getAngleAround, type Crank } from './crankAngles';
import { CrankPointers } from './CrankPointers';
import type { OrganMotion } from './useOrganMotion';
import { useSongController } from './useSongController';

/** The speeds at which a screen reader makes the crank turn without a finger. */
export const AUTOMATIC_SPEEDS = [
  { name: 'stopped', rate: 0 },
  { name: 'slow', rate: 0.6 },
  { name: 'medium', rate: 1 },
  { name: 'fast', rate: 1.7 },
] as const;
export const STOPPED_SPEED_INDEX = 0;
export const MEDIUM_SPEED_INDEX = 2;

interface CrankControls {
  pointerHandlers: PointerHandlers;
  /** An index of `AUTOMATIC_SPEEDS`. */
  speedIndex: number;
  selectSpeed(speedIndex: number): void;
}

/** Runs on the UI thread, because reading `crankAngle` from JavaScript would block. */
function turnHandle(
  crankAngle: SharedValue<number>,
  sweptAngle: number,
  fingerAngle: number,
): void {
  'worklet';
  crankAngle.set(advanceHandle(crankAngle.get(), sweptAngle, fingerAngle));
}

/** A finger turns the crank from anywhere in the scene, so rough circles count. */
export function useCrankControls(crank: Crank, motion: OrganMotion): CrankControls {
  const song = useSongController(motion);
  const [pointers] = useState(() => new CrankPointers());
  const [speedIndex, setSpeedIndex] = useState(STOPPED_SPEED_INDEX);
  const isAutomatic = speedIndex !== STOPPED_SPEED_INDEX;

  // No touch occurs while the crank turns by itself; this keeps idle prompts off the song.
  useDeclareSceneMode(isAutomatic ? 'answering' : 'free');

  function selectSpeed(requestedIndex: number): void {
    const index = clamp(requestedIndex, STOPPED_SPEED_INDEX, AUTOMATIC_SPEEDS.length - 1);
    if (index === STOPPED_SPEED_INDEX) song.pause();
    else song.play(AUTOMATIC_SPEEDS[index].rate);
    motion.isAutomatic.set(index !== STOPPED_SPEED_INDEX);
    setSpeedIndex(index);
  }

  const pointerHandlers: PointerHandlers = {
    onPointerDown(pointer) {
      pointers.addPointer(pointer, performance.now());
      motion.isTouched.set(true);
    },
    onPointerEnd(pointer) {
      pointers.removePointer(pointer);
      motion.isTouched.set(pointers.hasPointers);
    },
    onPointerMove(pointer) {
      const movement = pointers.movePointer(pointer, performance.now(), crank);
      if (!movement) return;
      if (isAutomatic) selectSpeed(STOPPED_SPEED_INDEX);
      song.applyMovement(movement);
      const fingerAngle = getAngleAround(crank.axis, pointer);
      scheduleOnUI(turnHandle, motion.crankAngle, movement.angle, fingerAngle);
    },
  };

  return { pointerHandlers, speedIndex, selectSpeed };
}
