import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ProfileEditorScreen(): ReactNode {
  return <View testID="screen-profile-editor" />;
}
