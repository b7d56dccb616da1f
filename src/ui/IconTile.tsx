import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { RADII, TINTS, type TintName } from './tokens';

const TILE_SIZE = 48;

export function IconTile({ icon, tint }: { icon: IconName; tint: TintName }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: TINTS[tint].surface }]}>
      <Icon name={icon} colour={TINTS[tint].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
