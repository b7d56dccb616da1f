import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { COLOURS, SPACING } from '../../ui/tokens';
import { ClearingBanner } from './ClearingBanner';

interface BannerCardProps {
  picture: ReactNode;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** The first card of a page: a picture in the clearing, above a title. */
export function BannerCard({ picture, title, text, children }: BannerCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <ClearingBanner>{picture}</ClearingBanner>
      <View style={styles.body}>
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        {text !== undefined && (
          <Text colour={COLOURS.secondaryText} style={styles.text}>
            {text}
          </Text>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  body: { padding: SPACING.md - SPACING.xs, gap: SPACING.sm },
  text: { textAlign: 'center' },
});
