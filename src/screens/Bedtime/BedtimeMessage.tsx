import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useFadeStyle } from '../../animation/fadeAnimations';
import { forestNightSprites } from '../../assets/images/forestNight';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { getRectStyle, type Rect } from '../../layout/geometry';
import { getScaledTextSize } from '../../ui/getScaledTextSize';
import { Text } from '../../ui/Text';
import { SPACING, type TextVariant } from '../../ui/tokens';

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
  const fadeStyle = useFadeStyle(isVisible);
  const getTextProps = (variant: TextVariant): Parameters<typeof Text>[0] => ({
    variant,
    maxFontSizeMultiplier: MAX_FONT_SIZE_MULTIPLIER,
    style: [styles.text, getScaledTextSize(variant, controlScale)],
  });

  return (
    <Animated.View testID="bedtime-message" style={[styles.area, getRectStyle(bounds), fadeStyle]}>
      <View style={styles.panel}>
        <Sprite asset={forestNightSprites.cloud} />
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
    paddingHorizontal: '10%',
    paddingVertical: '7%',
  },
  text: { textAlign: 'center' },
});
