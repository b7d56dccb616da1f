import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../layout/geometry';
import { computeSceneFrame } from '../layout/sceneFrame';
import { SceneFrameContext } from './useSceneFrame';

/** Measures the space that the app really has, which differs from the screen's in split view. */
export function SceneFrameProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ width, height }, setSize] = useState<Size>(useSafeAreaFrame());
  const { top, right, bottom, left } = useSafeAreaInsets();
  const frame = useMemo(
    () => computeSceneFrame({ width, height }, { top, right, bottom, left }),
    [width, height, top, right, bottom, left],
  );

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <SceneFrameContext value={frame}>{children}</SceneFrameContext>
    </View>
  );
}
