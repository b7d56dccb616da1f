import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSettings, useStoreActions } from '../../context/storeHooks';
import { MIN_TARGET_SIZE } from '../../layout/touchTargets';
import { usePlayLimit } from '../../playLimit/PlayLimitContext';
import { Button } from '../../ui/Button';
import { getRaisedStyle } from '../../ui/getRaisedStyle';
import { IconTile } from '../../ui/IconTile';
import { Row, RowContent } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { COLOURS, RADII, SPACING, TINTS } from '../../ui/tokens';
import { RemainingTime } from './RemainingTime';

const LIMIT_DURATIONS_MINUTES = [5, 10, 15, 20];
const MILLISECONDS_PER_MINUTE = 60_000;

export function PlayLimitSection(): ReactNode {
  const { t } = useTranslation();
  const { playDeadlineAt } = useSettings();
  const { isExpired } = usePlayLimit();
  const { updateSettings } = useStoreActions();

  const startLimit = (minutes: number): void => {
    const deadline = new Date(Date.now() + minutes * MILLISECONDS_PER_MINUTE);
    updateSettings({ playDeadlineAt: deadline.toISOString() });
  };

  return (
    <Section heading={t('parents.limit.heading')}>
      <RowGroup>
        <Row>
          <RowContent
            leading={<IconTile icon="moon" tint="heather" />}
            title={t('parents.limit.title')}
            help={t(isExpired ? 'parents.limit.expiredHelp' : 'parents.limit.help')}
          />
          {playDeadlineAt === null ? (
            <View style={styles.choices}>
              {LIMIT_DURATIONS_MINUTES.map((minutes) => (
                <DurationButton
                  key={minutes}
                  minutes={minutes}
                  onPress={() => startLimit(minutes)}
                />
              ))}
            </View>
          ) : (
            <>
              <RemainingTime deadlineMs={Date.parse(playDeadlineAt)} />
              <Button
                testID="cancel-limit-button"
                variant="tinted"
                label={t(isExpired ? 'parents.limit.wake' : 'parents.limit.stop')}
                onPress={() => updateSettings({ playDeadlineAt: null })}
              />
            </>
          )}
        </Row>
      </RowGroup>
    </Section>
  );
}

function DurationButton({ minutes, onPress }: { minutes: number; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('parents.limit.start', { minutes })}
      testID={`limit-${minutes}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.choice,
        getRaisedStyle(TINTS.heather.surface, COLOURS.edge, pressed),
      ]}
    >
      <Text variant="heading" colour={TINTS.heather.ink}>
        {minutes}
      </Text>
      <Text variant="caption" colour={TINTS.heather.ink}>
        {t('parents.limit.unit')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
