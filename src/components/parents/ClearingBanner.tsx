import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { parentsSprites } from '../../assets/images/parents';
import { RADII, SPACING } from '../../ui/tokens';

export const BANNER_SUBJECT_HEIGHT = 148;

interface ClearingBannerProps {
  subjectHeight?: number;
  children: ReactNode;
}

/** A painted clearing, with `children` standing in its middle. */
export function ClearingBanner({
  subjectHeight = BANNER_SUBJECT_HEIGHT,
  children,
}: ClearingBannerProps): ReactNode {
  const size = subjectHeight + 2 * SPACING.md;
  return (
    <View aria-hidden style={[styles.banner, { height: size, minWidth: size }]}>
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
    paddingBottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  image: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
