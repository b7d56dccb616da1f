import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useBlink } from '../../animation/idleAnimations';
import { pitchSprites } from '../../assets/images/pitch';
import { Breathing } from '../../components/Breathing';
import { PoseLayer } from '../../components/PoseLayer';
import { Sprite } from '../../components/Sprite';
import { SPIDER_SPECIES, type SpiderSpecies } from './pitchArt';

const LEG_SWING_DEGREES = 7;

interface SpiderFigureProps {
  species: SpiderSpecies;
  /** From -1 to 1. The two sets of legs turn in opposite directions, as in a spider's gait. */
  legSwing: DerivedValue<number>;
  /** 1 while the spider sings, otherwise 0. */
  mouthOpacity: DerivedValue<number>;
}

/** Fills its square parent. The thread passes through the vertical centre line. */
export function SpiderFigure({ species, legSwing, mouthOpacity }: SpiderFigureProps): ReactNode {
  const characterIndex = SPIDER_SPECIES.indexOf(species) + 1;
  const eyelidOpacity = useBlink(characterIndex);
  const oddLegStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${legSwing.get() * LEG_SWING_DEGREES}deg` }],
  }));
  const evenLegStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-legSwing.get() * LEG_SWING_DEGREES}deg` }],
  }));

  return (
    <Breathing characterIndex={characterIndex}>
      <Animated.View style={[styles.legs, oddLegStyle]}>
        <Sprite asset={pitchSprites[`${species}OddLegs`]} />
      </Animated.View>
      <Animated.View style={[styles.legs, evenLegStyle]}>
        <Sprite asset={pitchSprites[`${species}EvenLegs`]} />
      </Animated.View>
      <Sprite asset={pitchSprites[`${species}Body`]} />
      <PoseLayer asset={pitchSprites[`${species}Eyelids`]} opacity={eyelidOpacity} />
      <PoseLayer asset={pitchSprites[`${species}Mouth`]} opacity={mouthOpacity} />
    </Breathing>
  );
}

const styles = StyleSheet.create({
  // The legs turn about the point where they meet, behind the head.
  legs: { ...StyleSheet.absoluteFill, transformOrigin: '50% 66%' },
});
