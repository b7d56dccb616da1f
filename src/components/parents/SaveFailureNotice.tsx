import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStoreActions } from '../../context/storeHooks';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { COLOURS, RADII, SPACING, TINTS } from '../../ui/tokens';

/** The notice is pinned over the page, so larger text would leave no room for the content. */
const MAX_FONT_SCALE = 1.4;

export function SaveFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const { dismissWriteFailure } = useStoreActions();
  const title = t('parents.storage.writeFailure');

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View testID="save-failure-notice" style={styles.notice}>
      <View role="alert" style={styles.texts}>
        <Text variant="label" colour={TINTS.amber.ink} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" colour={TINTS.amber.ink} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('parents.storage.writeFailureHelp')}
        </Text>
      </View>
      <IconButton
        testID="dismiss-notice-button"
        icon="close"
        label={t('parents.storage.dismiss')}
        onPress={dismissWriteFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: COLOURS.accentEdge,
    backgroundColor: TINTS.amber.surface,
  },
  texts: { flex: 1 },
});
