import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADII, SPACING, TINTS } from '../../ui/tokens';

const REFRESH_INTERVAL_MS = 1000;

export function RemainingTime({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);
  const totalSeconds = Math.max(0, Math.round((deadlineMs - nowMs) / 1000));

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View accessible role="timer" style={styles.panel}>
      <Text colour={TINTS.heather.ink}>{t('parents.limit.remaining')}</Text>
      <Text testID="remaining-time" variant="heading" colour={TINTS.heather.ink}>
        {t('parents.time.minutesAndSeconds', {
          minutes: Math.floor(totalSeconds / 60),
          seconds: String(totalSeconds % 60).padStart(2, '0'),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: TINTS.heather.surface,
  },
});
