import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { Sprite } from '../Sprite';

interface IllustrationProps {
  asset: SpriteAsset;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A sprite that flows with a flexbox layout. */
export function Illustration({ asset, height, style }: IllustrationProps): ReactNode {
  return (
    <View style={[{ width: height * asset.aspectRatio, height, pointerEvents: 'none' }, style]}>
      <Sprite asset={asset} />
    </View>
  );
}
