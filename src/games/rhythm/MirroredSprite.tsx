import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sprite, type SpriteProps } from '../../components/Sprite';
import { getRectStyle } from '../../layout/geometry';

export function MirroredSprite({ asset, bounds }: Required<SpriteProps>): ReactNode {
  return (
    <View style={[getRectStyle(bounds), styles.mirror]}>
      <Sprite asset={asset} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirror: { transform: [{ scaleX: -1 }], pointerEvents: 'none' },
});
