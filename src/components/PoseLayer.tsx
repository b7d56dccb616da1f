import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { SpriteAsset } from '../assets/spriteAsset';
import { Sprite } from './Sprite';

interface PoseLayerProps {
  asset: SpriteAsset;
  opacity: DerivedValue<number>;
}

/** A part of a drawing that fills its parent. It stays mounted, so showing it needs no decoding. */
export function PoseLayer({ asset, opacity }: PoseLayerProps): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.layer, opacityStyle]}>
      <Sprite asset={asset} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
