import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { forestGladeSprites } from '../../assets/images/forestGlade';
import { forestNightSprites } from '../../assets/images/forestNight';
import { Bird } from '../../components/Bird/Bird';
import { useSpeakingBeak } from '../../components/Bird/useSpeakingBeak';
import { ChildScreen } from '../../components/ChildScreen';
import { computeGladeBounds } from '../../components/Glade/GladeBackdrop';
import { PadlockButton } from '../../components/PadlockButton';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useActivePlayer } from '../../context/storeHooks';
import { useGuidance, useIsSceneRunning, useSpokenLine } from '../../guidance/GuidanceContext';
import { DEFAULT_BIRD_COLOUR } from '../../profiles/childProfile';
import { computeBedtimeLayout } from './bedtimeLayout';
import { BedtimeMessage } from './BedtimeMessage';

const NIGHTFALL_TIMING = { ...FADE_TIMING, duration: 3500 };

export function BedtimeScreen(): ReactNode {
  return (
    <ChildScreen testID="screen-bedtime">
      <BedtimeScene />
    </ChildScreen>
  );
}

/** Speaks once when the scene first appears, and never again after a trip to the background. */
function useNightfall(): { hasStarted: boolean; hasEnded: boolean } {
  const { narrator } = useGuidance();
  const isSceneRunning = useIsSceneRunning();
  const [hasStarted, setHasStarted] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);
  if (isSceneRunning && !hasStarted) setHasStarted(true);

  useEffect(() => {
    if (!hasStarted) return undefined;
    narrator.speak('narr_sleep', 'narr_sleep_activity');
    const timer = setTimeout(() => setHasEnded(true), NIGHTFALL_TIMING.duration);
    return () => clearTimeout(timer);
  }, [hasStarted, narrator]);

  return { hasStarted, hasEnded };
}

function BedtimeScene(): ReactNode {
  const frame = useSceneFrame();
  const layout = computeBedtimeLayout(frame);
  const gladeBounds = computeGladeBounds(frame);
  const birdColour = useActivePlayer()?.birdColour ?? DEFAULT_BIRD_COLOUR;
  const singAmount = useSpeakingBeak();
  const { hasStarted, hasEnded } = useNightfall();
  const isAsleep = useSpokenLine() === null && hasEnded;
  const nightStyle = useAnimatedStyle(() => ({
    opacity: hasStarted ? withTiming(1, NIGHTFALL_TIMING) : 0,
  }));

  return (
    <>
      <Sprite asset={forestGladeSprites.glade} bounds={gladeBounds} />
      <Animated.View style={[StyleSheet.absoluteFill, nightStyle]}>
        <Sprite asset={forestNightSprites.night} bounds={gladeBounds} />
        <Sprite asset={forestNightSprites.fox} bounds={layout.fox} />
        <Sprite asset={forestNightSprites.moon} bounds={layout.nest} />
      </Animated.View>
      <Sprite asset={forestNightSprites.nest} bounds={layout.nest} />
      <Bird
        colour={birdColour}
        bounds={layout.bird}
        pose={isAsleep ? 'sleep' : 'idle'}
        singAmount={singAmount}
      />
      <Sprite asset={forestNightSprites.nestRim} bounds={layout.nest} />
      <BedtimeMessage bounds={layout.message} isVisible={isAsleep} />
      <PadlockButton bounds={frame.trailingButton} />
    </>
  );
}
