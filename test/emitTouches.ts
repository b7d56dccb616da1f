import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Pointer } from '../src/touch/pointerTracker';

const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 } as const;

/** Sends one native touch event, for several fingers at once, to the open game's `TouchSurface`. */
export async function emitTouches(
  type: keyof typeof TOUCH_EVENT_TYPES,
  pointers: Pointer[],
): Promise<void> {
  const touches = pointers.map((pointer) => ({
    ...pointer,
    absoluteX: pointer.x,
    absoluteY: pointer.y,
  }));
  await act(async () => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId('touch-surface-Game').handlerTag,
      eventType: TOUCH_EVENT_TYPES[type],
      state: State.BEGAN,
      numberOfTouches: touches.length,
      changedTouches: touches,
      allTouches: touches,
    });
    await jest.advanceTimersByTimeAsync(0);
  });
}
