import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { parentsSprites } from '../../assets/images/parents';
import { RADII, SPACING } from '../../ui/tokens';

export const BANNER_SUBJECT_HEIGHT = 148;

/** A painted clearing at the top of a card, with `children` standing in its middle. */
export function ClearingBanner({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={styles.banner}>
      <Image
        source={parentsSprites.clearing.source}
        resizeMode="cover"
        fadeDuration={0}
        style={styles.image}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: BANNER_SUBJECT_HEIGHT + 2 * SPACING.md,
    paddingBottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  image: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
