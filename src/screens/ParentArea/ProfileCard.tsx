import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { GameBadge } from '../../components/parents/GameBadge';
import { GAME_IDS } from '../../games/gameIds';
import type { ChildProfile } from '../../profiles/childProfile';
import type { ProgressSummary } from '../../progress/summariseProgress';
import { useProgressSummary } from '../../progress/useProgressSummary';
import { Icon } from '../../ui/Icon';
import { PressableRow, RowContent } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Text } from '../../ui/Text';
import { COLOURS, SPACING } from '../../ui/tokens';

const AVATAR_SIZE = 64;
const BADGE_SIZE = 38;

interface ProfileCardProps {
  profile: ChildProfile;
  index: number;
  onEdit(): void;
  onOpenProgress(): void;
}

export function ProfileCard({
  profile,
  index,
  onEdit,
  onOpenProgress,
}: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const progress = useProgressSummary(profile.id);
  const { name, birdColour, avatarAnimal } = profile;
  const summary = describeProgress(progress, t);

  return (
    <RowGroup>
      <PressableRow
        testID={`profile-row-${index}`}
        aria-label={t('parents.profiles.edit', { name })}
        onPress={onEdit}
      >
        <RowContent
          leading={
            <Avatar birdColour={birdColour} avatarAnimal={avatarAnimal} size={AVATAR_SIZE} />
          }
          title={name}
          help={t('parents.profiles.editHelp')}
          trailing={<Icon name="pencil" colour={COLOURS.outline} />}
        />
      </PressableRow>
      <PressableRow
        testID={`progress-row-${index}`}
        aria-label={t('parents.profiles.openProgress', { name, summary })}
        onPress={onOpenProgress}
      >
        <View style={styles.progress}>
          <View style={styles.details}>
            <View style={styles.badges}>
              {GAME_IDS.map((gameId) => (
                <GameBadge
                  key={gameId}
                  gameId={gameId}
                  size={BADGE_SIZE}
                  isFaded={!progress.visitedGames.has(gameId)}
                />
              ))}
            </View>
            <Text variant="caption" colour={COLOURS.secondaryText}>
              {summary}
            </Text>
          </View>
          <Icon name="chevron" colour={COLOURS.outline} />
        </View>
      </PressableRow>
    </RowGroup>
  );
}

function describeProgress(
  { isEmpty, visitedGames, memoryRecord }: ProgressSummary,
  t: TFunction,
): string {
  if (isEmpty) return t('parents.progress.notStarted');
  const games = t('parents.progress.visitedGames', { count: visitedGames.size });
  if (memoryRecord === undefined) return games;
  return `${games} · ${t('parents.progress.record', { bestLength: memoryRecord.bestLength })}`;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flex: 1, gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
});
