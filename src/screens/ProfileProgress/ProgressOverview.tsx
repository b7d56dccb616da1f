import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { BannerCard } from '../../components/parents/BannerCard';
import { BANNER_SUBJECT_HEIGHT } from '../../components/parents/ClearingBanner';
import type { ChildProfile } from '../../profiles/childProfile';
import { formatDuration } from '../../progress/formatTime';
import type { ProgressSummary } from '../../progress/summariseProgress';
import { Text } from '../../ui/Text';
import { RADII, SPACING, TINTS, type TintName } from '../../ui/tokens';

interface ProgressOverviewProps {
  profile: ChildProfile;
  progress: ProgressSummary;
}

export function ProgressOverview({ profile, progress }: ProgressOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { isEmpty, visitedGames, totalSeconds, memoryRecord } = progress;
  const bestLength = t('parents.progress.notes', { count: memoryRecord?.bestLength ?? 0 });

  return (
    <BannerCard
      picture={
        <Avatar
          birdColour={profile.birdColour}
          avatarAnimal={profile.avatarAnimal}
          size={BANNER_SUBJECT_HEIGHT}
        />
      }
      title={profile.name}
      text={isEmpty ? t('parents.progress.notStartedHelp') : undefined}
    >
      {!isEmpty && (
        <View style={styles.statistics}>
          <Statistic
            tint="fern"
            label={t('parents.progress.gamesLabel')}
            value={t('parents.progress.gamesValue', { visitedCount: visitedGames.size })}
          />
          <Statistic
            tint="sky"
            label={t('parents.progress.timeLabel')}
            value={formatDuration(totalSeconds, t)}
          />
          <Statistic tint="amber" label={t('parents.progress.recordLabel')} value={bestLength} />
        </View>
      )}
    </BannerCard>
  );
}

function Statistic({
  tint,
  label,
  value,
}: {
  tint: TintName;
  label: string;
  value: string;
}): ReactNode {
  const { surface, ink } = TINTS[tint];
  return (
    <View accessible style={[styles.statistic, { backgroundColor: surface }]}>
      <Text variant="heading" colour={ink}>
        {value}
      </Text>
      <Text variant="caption" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statistic: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.control,
  },
});
