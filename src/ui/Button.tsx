import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../layout/touchTargets';
import { getRaisedStyle } from './getRaisedStyle';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { COLOURS, RADII, SPACING, TINTS } from './tokens';

const VARIANTS = {
  primary: { face: COLOURS.primary, edge: COLOURS.primaryEdge, ink: COLOURS.onPrimary },
  secondary: { face: COLOURS.paper, edge: COLOURS.edge, ink: COLOURS.text },
  /** Stands out on a card, whose face is the same paper as `secondary`. */
  tinted: { face: COLOURS.page, edge: COLOURS.edge, ink: COLOURS.text },
  destructive: { face: TINTS.terracotta.surface, edge: COLOURS.edge, ink: TINTS.terracotta.ink },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  testID?: string;
}

/** A pill button for the parent screens. Child screens use `RoundButton` and `TapArea`. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  testID,
}: ButtonProps): ReactNode {
  const { face, edge, ink } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [styles.pill, getRaisedStyle(face, edge, pressed)]}
    >
      {icon && <Icon name={icon} colour={ink} />}
      <Text variant="label" colour={ink} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
