import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createEssentialTiming, EASE_IN_OUT } from '../../animation/essentialTiming';
import { useOneShotProgress } from '../../animation/progressAnimations';
import { dynamicsSprites } from '../../assets/images/dynamics';
import { Sprite } from '../../components/Sprite';
import { TouchTarget } from '../../components/TouchTarget';
import { createCentredRect } from '../../layout/geometry';
import { NOTE_COLOURS } from '../../music/noteColours';
import { Text } from '../../ui/Text';
import { BubbleBurst } from './BubbleBurst';
import { computeBubbleCentre, computeBubblePath, INFLATION_DURATION_MS } from './bubblePath';
import { BUBBLE_LIFETIME_MS, type Bubble } from './bubbleRules';
import type { DynamicsLayout } from './dynamicsLayout';

interface FloatingBubbleProps {
  bubble: Bubble;
  layout: DynamicsLayout;
  onPop(bubble: Bubble): void;
}

const NAME_SIZE_RATIO = 0.27;
const LINE_HEIGHT_RATIO = 1.3;
const INFLATION_TIMING = createEssentialTiming(INFLATION_DURATION_MS, EASE_IN_OUT);

/** Follows the clock of the hit test on the UI thread, and stops when the bubble pops. */
function useBubbleAgeMs({ spawnTimeMs, popTimeMs }: Bubble): SharedValue<number> {
  const ageMs = useSharedValue(0);

  useEffect(() => {
    if (popTimeMs !== null) return undefined;
    const elapsedMs = performance.now() - spawnTimeMs;
    ageMs.set(elapsedMs);
    ageMs.set(
      withTiming(BUBBLE_LIFETIME_MS, createEssentialTiming(BUBBLE_LIFETIME_MS - elapsedMs)),
    );
    return () => cancelAnimation(ageMs);
  }, [ageMs, spawnTimeMs, popTimeMs]);

  return ageMs;
}

function BubbleFilm({ bubble, diameter }: { bubble: Bubble; diameter: number }): ReactNode {
  const { t } = useTranslation();
  const inflation = useOneShotProgress(INFLATION_TIMING);
  const inflationStyle = useAnimatedStyle(() => ({ transform: [{ scale: inflation.get() }] }));
  const fontSize = diameter * NAME_SIZE_RATIO;

  return (
    <Animated.View aria-hidden style={[styles.film, inflationStyle]}>
      <Sprite asset={dynamicsSprites[`bubble${bubble.note}`]} />
      <Text
        variant="label"
        colour={NOTE_COLOURS[bubble.note].ink}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {t(`music.notes.${bubble.note}`)}
      </Text>
    </Animated.View>
  );
}

/** One bubble, from the toad's lips until it has burst or left the window. */
export const FloatingBubble = memo(function FloatingBubble({
  bubble,
  layout,
  onPop,
}: FloatingBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { note, size } = bubble;
  const diameter = layout.bubbleDiameters[size];
  const isPopped = bubble.popTimeMs !== null;
  const path = useMemo(() => computeBubblePath(layout, bubble), [layout, bubble]);
  const ageMs = useBubbleAgeMs(bubble);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computeBubbleCentre(path, ageMs.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <TouchTarget
      testID={`${isPopped ? 'burst' : 'bubble'}-${note}-${size}`}
      label={t(`dynamics.bubbleLabels.${size}`, { note: t(`music.noteLabels.${note}`) })}
      aria-hidden={isPopped}
      bounds={createCentredRect({ x: 0, y: 0 }, diameter)}
      style={[isPopped && styles.popped, positionStyle]}
      onActivate={() => onPop(bubble)}
    >
      {!isPopped && <BubbleFilm bubble={bubble} diameter={diameter} />}
      <BubbleBurst bubble={bubble} diameter={diameter} />
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  popped: { zIndex: 1 },
  film: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
});
