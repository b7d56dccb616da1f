import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { TopicRow } from '../../components/parents/TopicRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING, TINTS } from '../../ui/tokens';

const ALL_PLATFORMS = ['ios', 'android'] as const;

/** Explains how to lock the device to the app. */
export function DeviceLockSection(): ReactNode {
  const { t } = useTranslation();
  // App Review does not allow naming another mobile platform, so a phone shows only its own steps.
  const ownPlatforms = ALL_PLATFORMS.filter((platform) => platform === Platform.OS);
  const platforms = ownPlatforms.length > 0 ? ownPlatforms : ALL_PLATFORMS;
  return (
    <Section heading={t('guide.lock.heading')}>
      <RowGroup>
        {platforms.map((platform) => (
          <TopicRow
            key={platform}
            icon="padlock"
            tint="sky"
            title={t(`guide.lock.${platform}.title`)}
          >
            {t(`guide.lock.${platform}.steps`, { returnObjects: true }).map((step, index) => (
              <View key={step} accessible style={styles.step}>
                <Text colour={TINTS.sky.ink}>{index + 1}.</Text>
                <Text style={styles.stepText}>{step}</Text>
              </View>
            ))}
          </TopicRow>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepText: { flex: 1 },
});
