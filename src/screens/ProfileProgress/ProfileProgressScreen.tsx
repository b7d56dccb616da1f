import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ProfileProgressScreen(): ReactNode {
  return <View testID="screen-profile-progress" />;
}
