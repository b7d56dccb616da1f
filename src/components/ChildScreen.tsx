import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FADE_TIMING } from '../animation/fadeTiming';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/storeHooks';
import {
  createGuidance,
  GuidanceContext,
  SceneRunningContext,
  useGuidance,
  useIsSceneRunning,
} from '../guidance/GuidanceContext';
import type { Rect } from '../layout/geometry';
import { useIsInterrupted } from '../navigation/useAppState';
import { useIsScreenActive } from '../navigation/useIsScreenActive';
import { PlayLimitWatcher } from '../playLimit/PlayLimitWatcher';
import { COLOURS } from '../ui/tokens';
import { NarrationCaption } from './NarrationCaption';
import { ImageLoadContext, useSceneLoading } from './sceneLoading';
import { useSceneFrame } from './useSceneFrame';

interface ChildScreenProps {
  testID: string;
  /** Defaults to the frame's `captionArea`. */
  captionArea?: Rect;
  children: ReactNode;
}

/** The root of every child screen: narration, caption, play limit, and a scene that appears whole. */
export function ChildScreen({ testID, captionArea, children }: ChildScreenProps): ReactNode {
  const frame = useSceneFrame();
  const { audioEngine } = useServices();
  const isScreenActive = useIsScreenActive();
  const isInterrupted = useIsInterrupted();
  const { tracker, isLoaded } = useSceneLoading();
  const [guidance] = useState(() => createGuidance(audioEngine));
  const { recordTouch } = guidance.activity;

  useEffect(() => guidance.conceptNamer.cancel, [guidance]);

  const coverStyle = useAnimatedStyle(() => ({
    opacity: isLoaded ? withTiming(0, FADE_TIMING) : 1,
  }));

  return (
    <GuidanceContext value={guidance}>
      <SceneRunningContext value={isLoaded && isScreenActive && !isInterrupted}>
        <NarratorSwitch />
        <View
          testID={testID}
          style={styles.screen}
          onTouchStart={recordTouch}
          onTouchMove={recordTouch}
        >
          <ImageLoadContext value={tracker}>
            <PlayLimitWatcher>{children}</PlayLimitWatcher>
          </ImageLoadContext>
          <NarrationCaption bounds={captionArea ?? frame.captionArea} />
          <Animated.View
            testID={isLoaded ? undefined : 'loading-cover'}
            style={[styles.cover, coverStyle]}
          />
        </View>
      </SceneRunningContext>
    </GuidanceContext>
  );
}

/** Precedes the scene in the tree, so that its effect enables the narrator before the scene speaks. */
function NarratorSwitch(): null {
  const { narrator } = useGuidance();
  const { narrationOn } = useSettings();
  const isSceneRunning = useIsSceneRunning();

  useLayoutEffect(() => {
    narrator.setEnabled(narrationOn && isSceneRunning);
    return () => narrator.setEnabled(false);
  }, [narrator, narrationOn, isSceneRunning]);

  return null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLOURS.page, userSelect: 'none' },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: COLOURS.page, pointerEvents: 'none' },
});
