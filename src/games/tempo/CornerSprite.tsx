import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';

interface CornerSpriteProps {
  /** Drawn for a left corner, and mirrored in a right one. */
  asset: SpriteAsset;
  edge: 'top' | 'bottom';
  side: 'left' | 'right';
  /** The sprite's width divided by the window's short side. */
  widthRatio: number;
}

/** Scenery anchored to a corner of the window. */
export function CornerSprite({ asset, edge, side, widthRatio }: CornerSpriteProps): ReactNode {
  const frame = useSceneFrame();
  const width = Math.min(frame.width, frame.height) * widthRatio;
  return (
    <View style={[styles[edge], styles[side], { width, height: width / asset.aspectRatio }]}>
      <Sprite asset={asset} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0 },
  bottom: { position: 'absolute', bottom: 0 },
  left: { left: 0 },
  right: { right: 0, transform: [{ scaleX: -1 }] },
});
