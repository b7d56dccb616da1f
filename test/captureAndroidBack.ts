import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Call it before rendering. Returns a function that runs the back listeners as Android does,
 * latest first, and tells whether one of them kept the app open.
 */
export function captureAndroidBack(): () => boolean {
  const listeners: BackListener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });

  return () => {
    let isHandled = false;
    act(() => {
      isHandled = listeners.some((listener) =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      );
    });
    return isHandled;
  };
}
