import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { computeSceneFrame, type SceneFrame } from '../layout/sceneFrame';

/** The result is referentially stable until the window or its insets change. */
export function useSceneFrame(): SceneFrame {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(
    () => computeSceneFrame({ width, height }, { top, right, bottom, left }),
    [width, height, top, right, bottom, left],
  );
}
