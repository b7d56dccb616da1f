import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { TopicRow } from '../../components/parents/TopicRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING, TINTS } from '../../ui/tokens';

/** Explains how to lock the device to the app. */
export function DeviceLockSection(): ReactNode {
  const { t } = useTranslation();
  // App Store guideline 2.3.10 forbids naming another mobile platform in the app.
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return (
    <Section heading={t('guide.lock.heading')}>
      <RowGroup>
        <TopicRow icon="padlock" tint="sky" title={t(`guide.lock.${platform}.title`)}>
          {t(`guide.lock.${platform}.steps`, { returnObjects: true }).map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <Text colour={TINTS.sky.ink}>{index + 1}.</Text>
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
        </TopicRow>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepText: { flex: 1 },
});
