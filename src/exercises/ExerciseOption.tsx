import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useFadeStyle } from '../animation/fadeAnimations';
import { FADE_TIMING } from '../animation/fadeTiming';
import { sharedSprites } from '../assets/images/shared';
import { Sprite } from '../components/Sprite';
import { ANCHORS, fitRectInside } from '../layout/fitRect';
import type { ExerciseDefinition, RevealedOptionProps } from './exerciseDefinition';

const SOUNDING_SCALE = 1.06;

interface ExerciseOptionProps extends RevealedOptionProps {
  definition: ExerciseDefinition;
  isRevealed: boolean;
  isAnswer: boolean;
}

/** One of the two choices. While it is hidden, nothing on screen depends on its sound. */
export function ExerciseOption({
  definition: { cover, RevealedOption },
  isRevealed,
  isAnswer,
  ...revealedProps
}: ExerciseOptionProps): ReactNode {
  const { size, isSounding } = revealedProps;
  const square = { x: 0, y: 0, width: size, height: size };
  const noteArea = { x: size * 0.68, y: size * 0.06, width: size * 0.24, height: size * 0.24 };
  const badgeBounds = { x: size * 0.02, y: 0, width: size * 0.3, height: size * 0.3 };

  const soundingStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isSounding ? SOUNDING_SCALE : 1, FADE_TIMING) }],
  }));
  const noteStyle = useFadeStyle(isSounding);
  const coverStyle = useFadeStyle(!isRevealed);

  return (
    <Animated.View style={[styles.option, soundingStyle]}>
      {/* Hidden without a fade, which would show the next question's answer. */}
      <View style={[styles.layer, { opacity: isRevealed ? 1 : 0 }]}>
        <RevealedOption {...revealedProps} isSounding={isSounding && isRevealed} />
        {isAnswer && <Sprite asset={sharedSprites.answerBadge} bounds={badgeBounds} />}
      </View>
      <Animated.View style={[styles.layer, coverStyle]}>
        <Sprite asset={cover} bounds={fitRectInside(square, cover.aspectRatio, ANCHORS.bottom)} />
      </Animated.View>
      <Animated.View style={[styles.layer, noteStyle]}>
        <Sprite
          asset={sharedSprites.musicNote}
          bounds={fitRectInside(noteArea, sharedSprites.musicNote.aspectRatio)}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  option: { ...StyleSheet.absoluteFill, transformOrigin: 'bottom', pointerEvents: 'none' },
  layer: { ...StyleSheet.absoluteFill },
});
