import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { createPointerTracker, type PointerHandlers } from './pointerTracker';

/** Returns a gesture that reports each finger by itself and never blocks another gesture. */
export function useTouchGesture(handlers: PointerHandlers, testID?: string): ManualGesture {
  const [tracker] = useState(createPointerTracker);
  useLayoutEffect(() => tracker.setHandlers(handlers));

  return useMemo(() => {
    const handleDown = (touches: TouchData[]): void => touches.forEach(tracker.addPointer);
    const handleMove = (touches: TouchData[]): void => touches.forEach(tracker.movePointer);
    const handleUp = (touches: TouchData[]): void => touches.forEach(tracker.liftPointer);
    const handleCancel = (touches: TouchData[]): void => touches.forEach(tracker.cancelPointer);

    // iOS batches several fingers into `changedTouches`. The callbacks are worklets, because the
    // state manager exists only on the UI runtime.
    const gesture = Gesture.Manual()
      .onTouchesDown((event) => {
        'worklet';
        scheduleOnRN(handleDown, event.changedTouches);
      })
      .onTouchesMove((event) => {
        'worklet';
        scheduleOnRN(handleMove, event.changedTouches);
      })
      .onTouchesUp((event, stateManager) => {
        'worklet';
        scheduleOnRN(handleUp, event.changedTouches);
        // On iOS, end() would count as a recognition and cancel the other gestures of this touch.
        if (event.numberOfTouches === 0) stateManager.fail();
      })
      .onTouchesCancelled((event) => {
        'worklet';
        scheduleOnRN(handleCancel, event.changedTouches);
      });
    return testID ? gesture.withTestId(testID) : gesture;
  }, [tracker, testID]);
}
