import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { MIN_TARGET_SIZE } from '../layout/touchTargets';
import { Text } from './Text';
import { COLOURS, SPACING } from './tokens';

interface RowContentProps {
  /** An icon tile or a picture. */
  leading?: ReactNode;
  title: string;
  help?: string;
  trailing?: ReactNode;
}

export function RowContent({ leading, title, help, trailing }: RowContentProps): ReactNode {
  return (
    <View style={styles.content}>
      {leading}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {help !== undefined && (
          <Text variant="caption" colour={COLOURS.secondaryText}>
            {help}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** One entry of a `RowGroup`. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** An entry of a `RowGroup` that is one target as a whole. */
export function PressableRow(props: Omit<PressableProps, 'style'>): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.md,
    gap: SPACING.md,
    justifyContent: 'center',
  },
  pressed: { backgroundColor: COLOURS.recess },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
