import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { forestGladeSprites } from '../assets/images/forestGlade';
import { getRectStyle } from '../layout/geometry';
import { useChildNavigation } from '../navigation/useChildNavigation';
import { RoundButton } from '../ui/RoundButton';
import { Text } from '../ui/Text';
import { COLOURS, SPACING } from '../ui/tokens';
import { Sprite } from './Sprite';
import { useSceneFrame } from './useSceneFrame';

const BUTTON_SIZE = 96;
const PICTURE_SIZE_RATIO = 0.78;
const { lostBird } = forestGladeSprites;

export function ErrorFallback(): ReactNode {
  const { t } = useTranslation();
  const { safeArea, isPortrait, controlScale } = useSceneFrame();
  const { openHome } = useChildNavigation();
  const pictureWidth = Math.min(safeArea.width, safeArea.height) * PICTURE_SIZE_RATIO;
  const buttonSize = { width: BUTTON_SIZE * controlScale, height: BUTTON_SIZE * controlScale };

  return (
    <View testID="screen-error" style={styles.screen}>
      <View
        style={[
          styles.content,
          getRectStyle(safeArea),
          { flexDirection: isPortrait ? 'column' : 'row' },
        ]}
      >
        <View style={[styles.picture, { width: pictureWidth }]}>
          <Sprite asset={lostBird} />
        </View>
        <View style={styles.message}>
          <Text variant="heading" role="heading" style={styles.text}>
            {t('common.error.title')}
          </Text>
          <Text colour={COLOURS.secondaryText} style={styles.text}>
            {t('common.error.help')}
          </Text>
          <View style={buttonSize}>
            <RoundButton
              testID="back-button"
              label={t('common.backToForest')}
              icon="forest"
              isHighlighted
              bounds={{ x: 0, y: 0, ...buttonSize }}
              onTap={openHome}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOURS.page },
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
  picture: { aspectRatio: lostBird.aspectRatio },
  message: { flexShrink: 1, alignItems: 'center', gap: SPACING.md },
  text: { textAlign: 'center' },
});
