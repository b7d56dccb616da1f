import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/tokens';

const MIN_COLUMN_WIDTH = 360;

/** Puts `first` and `second` side by side where both fit, and one above the other elsewhere. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  column: { flexBasis: MIN_COLUMN_WIDTH, flexGrow: 1, flexShrink: 1, gap: SPACING.lg },
});
