import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSpokenLine } from '../guidance/GuidanceContext';
import { getRectStyle, type Rect } from '../layout/geometry';
import { getRaisedStyle } from '../ui/getRaisedStyle';
import { getScaledTextSize } from '../ui/getScaledTextSize';
import { Text } from '../ui/Text';
import { COLOURS, RADII, SPACING } from '../ui/tokens';
import { useSceneFrame } from './useSceneFrame';

/** Larger text would leave `bounds` and cover a target. */
const MAX_FONT_SIZE_MULTIPLIER = 1.15;

export function NarrationCaption({ bounds }: { bounds: Rect }): ReactNode {
  const { t } = useTranslation();
  const { controlScale } = useSceneFrame();
  const line = useSpokenLine();
  if (!line) return null;

  return (
    <View style={[styles.area, getRectStyle(bounds)]}>
      <View testID="narration-caption" style={styles.paper}>
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={[styles.text, getScaledTextSize('caption', controlScale)]}
        >
          {t(`narration.${line}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  paper: {
    ...getRaisedStyle(COLOURS.paper, COLOURS.edge),
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADII.control,
  },
  text: { textAlign: 'center' },
});
