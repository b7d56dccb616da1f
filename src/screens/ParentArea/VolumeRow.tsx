import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../layout/geometry';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Row, RowContent } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLOURS, RADII, SPACING, type TintName } from '../../ui/tokens';

const STEP_COUNT = 10;
const BAR_HEIGHTS = Array.from({ length: STEP_COUNT }, (_, index) => 10 + 2.5 * index);

interface VolumeRowProps {
  icon: IconName;
  tint: TintName;
  title: string;
  help: string;
  /** From 0 to 1. */
  volume: number;
  onChange(volume: number): void;
  testID: string;
}

export function VolumeRow({
  icon,
  tint,
  title,
  help,
  volume,
  onChange,
  testID,
}: VolumeRowProps): ReactNode {
  const { t } = useTranslation();
  const step = Math.round(volume * STEP_COUNT);
  const percentage = t('parents.sound.percentage', { percentage: Math.round(volume * 100) });
  const changeStep = (offset: number): void =>
    onChange(clamp(step + offset, 0, STEP_COUNT) / STEP_COUNT);

  return (
    <Row>
      <RowContent leading={<IconTile icon={icon} tint={tint} />} title={title} help={help} />
      <View style={styles.stepper}>
        <IconButton
          testID={`${testID}-decrease`}
          icon="minus"
          label={t('parents.sound.decrease', { label: title })}
          faceColour={COLOURS.page}
          isDisabled={step === 0}
          onPress={() => changeStep(-1)}
        />
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuetext={percentage}
          testID={testID}
          style={styles.gauge}
        >
          <View style={styles.bars}>
            {BAR_HEIGHTS.map((height, index) => (
              <View
                key={height}
                style={[styles.bar, { height }, index < step && styles.filledBar]}
              />
            ))}
          </View>
          <Text variant="caption" colour={COLOURS.secondaryText}>
            {percentage}
          </Text>
        </View>
        <IconButton
          testID={`${testID}-increase`}
          icon="plus"
          label={t('parents.sound.increase', { label: title })}
          faceColour={COLOURS.page}
          isDisabled={step === STEP_COUNT}
          onPress={() => changeStep(1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  gauge: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bars: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  bar: { flex: 1, maxWidth: SPACING.md, borderRadius: RADII.pill, backgroundColor: COLOURS.recess },
  filledBar: { backgroundColor: COLOURS.primary },
});
