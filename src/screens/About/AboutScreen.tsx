import type { ReactNode } from 'react';
import { View } from 'react-native';

export function AboutScreen(): ReactNode {
  return <View testID="screen-about" />;
}
