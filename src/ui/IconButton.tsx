import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../layout/touchTargets';
import { getRaisedStyle } from './getRaisedStyle';
import { Icon, type IconName } from './Icon';
import { COLOURS, RADII } from './tokens';

const ICON_SIZE = 28;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  faceColour?: string;
  isDisabled?: boolean;
  testID?: string;
}

/** A round button that flows with the layout of a parent screen. */
export function IconButton({
  icon,
  label,
  onPress,
  faceColour = COLOURS.paper,
  isDisabled = false,
  testID,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        getRaisedStyle(faceColour, COLOURS.edge, pressed || isDisabled),
      ]}
    >
      <Icon name={icon} size={ICON_SIZE} colour={isDisabled ? COLOURS.edge : COLOURS.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
