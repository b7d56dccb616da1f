import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ParentAreaScreen(): ReactNode {
  return <View testID="screen-parent-area" />;
}
