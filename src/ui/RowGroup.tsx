import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { COLOURS, RADII, SPACING } from './tokens';

/** A card whose children reach its edges and are separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  clip: { borderRadius: RADII.card, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: SPACING.md, backgroundColor: COLOURS.divider },
});
