import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createEssentialTiming } from '../../animation/essentialTiming';
import { useBlink } from '../../animation/idleAnimations';
import { dynamicsSprites } from '../../assets/images/dynamics';
import { Breathing } from '../../components/Breathing';
import { PoseLayer } from '../../components/PoseLayer';
import { Sprite } from '../../components/Sprite';
import { getRectStyle, type Rect } from '../../layout/geometry';
import type { Dynamic } from '../../music/dynamics';
import { INFLATION_DURATION_MS } from './bubblePath';
import type { Bubble } from './bubbleRules';

const CHEEK_SWELLINGS: Record<Dynamic, number> = { p: 0.55, mf: 0.85, f: 1.2 };
const OPAQUE_CHEEK_SWELLING = 0.3;
const MIN_CHEEK_SCALE = 0.6;
const INHALE_TIMING = createEssentialTiming(160, Easing.out(Easing.quad));
const EXHALE_TIMING = createEssentialTiming(INFLATION_DURATION_MS, Easing.in(Easing.cubic));

/**
 * The toad on its stone. It blows each `newestBubble` with cheeks that swell to match its size,
 * and shuts its eyes for a forte bubble.
 */
export function Toad({ bounds, newestBubble }: { bounds: Rect; newestBubble?: Bubble }): ReactNode {
  const blink = useBlink();
  const swelling = useSharedValue(0);
  const bubbleId = newestBubble?.id;
  const bubbleSize = newestBubble?.size;

  useEffect(() => {
    if (bubbleId === undefined || bubbleSize === undefined) return;
    const inhale = withTiming(CHEEK_SWELLINGS[bubbleSize], INHALE_TIMING);
    swelling.set(withSequence(ReduceMotion.Never, inhale, withTiming(0, EXHALE_TIMING)));
  }, [swelling, bubbleId, bubbleSize]);

  const blowOpacity = useDerivedValue(() =>
    interpolate(swelling.get(), [0, OPAQUE_CHEEK_SWELLING], [0, 1], 'clamp'),
  );
  const eyelidOpacity = useDerivedValue(() =>
    swelling.get() > CHEEK_SWELLINGS.mf ? 1 : blink.get(),
  );
  const smileOpacity = useDerivedValue(() => 1 - blowOpacity.get());
  const cheekStyle = useAnimatedStyle(() => ({
    opacity: blowOpacity.get(),
    transform: [{ scale: interpolate(swelling.get(), [0, 1], [MIN_CHEEK_SCALE, 1]) }],
  }));

  return (
    <View style={[getRectStyle(bounds), styles.toad]}>
      <Sprite asset={dynamicsSprites.stone} />
      <Breathing>
        <Animated.View style={[styles.farCheek, cheekStyle]}>
          <Sprite asset={dynamicsSprites.farCheek} />
        </Animated.View>
        <Sprite asset={dynamicsSprites.toad} />
        <PoseLayer asset={dynamicsSprites.eyelids} opacity={eyelidOpacity} />
        <PoseLayer asset={dynamicsSprites.smile} opacity={smileOpacity} />
        <Animated.View style={[styles.nearCheek, cheekStyle]}>
          <Sprite asset={dynamicsSprites.nearCheek} />
        </Animated.View>
        <PoseLayer asset={dynamicsSprites.lips} opacity={blowOpacity} />
      </Breathing>
    </View>
  );
}

const styles = StyleSheet.create({
  toad: { pointerEvents: 'none' },
  nearCheek: { ...StyleSheet.absoluteFill, transformOrigin: '58% 41%' },
  farCheek: { ...StyleSheet.absoluteFill, transformOrigin: '80% 41%' },
});
