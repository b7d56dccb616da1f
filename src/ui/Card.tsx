import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { getRaisedStyle } from './getRaisedStyle';
import { COLOURS, RADII, SPACING } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    ...getRaisedStyle(COLOURS.paper, COLOURS.edge),
    borderRadius: RADII.card,
    padding: SPACING.md,
  },
});
