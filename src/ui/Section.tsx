import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './tokens';

export function Section({
  heading,
  children,
}: {
  heading: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading" style={styles.heading}>
        {heading}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  heading: { marginHorizontal: SPACING.sm, marginBottom: -SPACING.sm },
});
