import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ParentalGateScreen(): ReactNode {
  return <View testID="screen-parental-gate" />;
}
