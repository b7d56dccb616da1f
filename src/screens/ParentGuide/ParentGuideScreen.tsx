import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ParentGuideScreen(): ReactNode {
  return <View testID="screen-parent-guide" />;
}
