import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentPage } from '../../components/parents/ParentPage';
import { useProfiles, useStoreActions } from '../../context/storeHooks';
import { GAME_IDS } from '../../games/gameIds';
import type { ScreenProps } from '../../navigation/routes';
import { useProgressSummary } from '../../progress/useProgressSummary';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { GameProgressRow } from './GameProgressRow';
import { ProgressOverview } from './ProgressOverview';

export function ProfileProgressScreen({
  navigation,
  route,
}: ScreenProps<'ProfileProgress'>): ReactNode {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const profile = useProfiles().find(({ id }) => id === profileId);
  const progress = useProgressSummary(profileId);
  const { resetProgress } = useStoreActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const handleReset = (): void => {
    setIsDialogOpen(false);
    void resetProgress(profileId);
  };

  return (
    <ParentPage
      testID="screen-profile-progress"
      title={t('parents.progress.title')}
      onExit={navigation.goBack}
    >
      {profile && <ProgressOverview profile={profile} progress={progress} />}
      <Section heading={t('parents.progress.gamesHeading')}>
        <RowGroup>
          {GAME_IDS.map((gameId) => (
            <GameProgressRow key={gameId} gameId={gameId} progress={progress} />
          ))}
        </RowGroup>
      </Section>
      {!progress.isEmpty && (
        <Button
          testID="reset-progress-button"
          variant="destructive"
          label={t('parents.progress.reset')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <ConfirmDialog
          title={t('parents.progress.resetTitle')}
          message={t('parents.progress.resetMessage', { name: profile?.name })}
          confirmLabel={t('parents.progress.resetConfirm')}
          cancelLabel={t('parents.common.cancel')}
          onConfirm={handleReset}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </ParentPage>
  );
}
