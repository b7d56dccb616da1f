import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FADE_TIMING } from '../../animation/fadeTiming';
import { useSceneFrame } from '../../components/useSceneFrame';
import { getRectStyle, type Rect } from '../../layout/geometry';
import { Text } from '../../ui/Text';
import { COLOURS, RADII, SPACING, TEXT_STYLES, type TextVariant } from '../../ui/tokens';

/** Larger text would leave the window. */
const MAX_FONT_SIZE_MULTIPLIER = 1.3;

/** Keeps the bird's suggestion on the screen, for the adult. */
export function BedtimeMessage({
  bounds,
  isVisible,
}: {
  bounds: Rect;
  isVisible: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { controlScale } = useSceneFrame();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));
  const getTextProps = (variant: TextVariant): Parameters<typeof Text>[0] => {
    const { fontSize, lineHeight } = TEXT_STYLES[variant];
    const size = { fontSize: fontSize * controlScale, lineHeight: lineHeight * controlScale };
    return {
      variant,
      colour: COLOURS.paper,
      maxFontSizeMultiplier: MAX_FONT_SIZE_MULTIPLIER,
      style: [styles.text, size],
    };
  };

  return (
    <Animated.View testID="bedtime-message" style={[styles.area, getRectStyle(bounds), fadeStyle]}>
      <View style={styles.panel}>
        <Text {...getTextProps('heading')} role="heading">
          {t('forest.bedtimeTitle')}
        </Text>
        <Text {...getTextProps('body')}>{t('narration.narr_sleep_activity')}</Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'center' },
  panel: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: COLOURS.nightScrim,
  },
  text: { textAlign: 'center' },
});
