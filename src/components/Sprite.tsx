import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageStyle } from 'react-native';
import type { SpriteAsset } from '../assets/spriteAsset';
import { getRectStyle, type Rect } from '../layout/geometry';
import { useImageLoadTracking } from './sceneLoading';

export interface SpriteProps {
  asset: SpriteAsset;
  /** The bounds of the whole drawing, in the asset's aspect ratio. Defaults to the parent's. */
  bounds?: Rect;
}

/** A painted image. It takes no touch, and screen readers skip it. */
export function Sprite({ asset, bounds }: SpriteProps): ReactNode {
  const reportLoadEnd = useImageLoadTracking();
  return (
    <View
      aria-hidden
      style={[styles.drawing, bounds ? getRectStyle(bounds) : StyleSheet.absoluteFill]}
    >
      <Image
        source={asset.source}
        resizeMode="stretch"
        fadeDuration={0}
        onLoadEnd={reportLoadEnd}
        style={getCropStyle(asset.crop)}
      />
    </View>
  );
}

function getCropStyle(crop: SpriteAsset['crop']): ImageStyle {
  return {
    position: 'absolute',
    left: `${crop.x * 100}%`,
    top: `${crop.y * 100}%`,
    width: `${crop.width * 100}%`,
    height: `${crop.height * 100}%`,
  };
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
