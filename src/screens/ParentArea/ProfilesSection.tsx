import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parentsSprites } from '../../assets/images/parents';
import { Illustration } from '../../components/parents/Illustration';
import { useProfiles, useStoreActions, useStoreSelector } from '../../context/storeHooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row, RowContent } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { COLOURS, SPACING } from '../../ui/tokens';
import { ProfileCard } from './ProfileCard';

/** A longer list opens on request, so the settings stay in reach and the screen opens as fast. */
const COLLAPSED_PROFILE_COUNT = 4;
const NEST_HEIGHT = 132;

interface ProfilesSectionProps {
  /** Without `profileId`, creates a profile. */
  onEdit(profileId?: string): void;
  onOpenProgress(profileId: string): void;
}

export function ProfilesSection({ onEdit, onOpenProgress }: ProfilesSectionProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const hasReadFailed = useStoreSelector((state) => state.readStatus === 'failed');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleProfiles = isExpanded ? profiles : profiles.slice(0, COLLAPSED_PROFILE_COUNT);

  const addProfile = (): void => {
    // The new profile goes last, and must be visible once saved.
    setIsExpanded(true);
    onEdit();
  };

  return (
    <Section heading={t('parents.profiles.heading')}>
      {hasReadFailed && <ReadFailureCard />}
      {!hasReadFailed && profiles.length === 0 && <EmptyProfilesCard />}
      {visibleProfiles.map((profile, index) => (
        <ProfileCard
          key={profile.id}
          profile={profile}
          index={index}
          onEdit={() => onEdit(profile.id)}
          onOpenProgress={() => onOpenProgress(profile.id)}
        />
      ))}
      {visibleProfiles.length < profiles.length && (
        <Button
          testID="show-all-profiles-button"
          variant="secondary"
          label={t('parents.profiles.showAll', { profileCount: profiles.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button
        testID="add-profile-button"
        icon="plus"
        label={t('parents.profiles.add')}
        onPress={addProfile}
      />
    </Section>
  );
}

function EmptyProfilesCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="no-profiles" style={styles.emptyCard}>
      <Illustration asset={parentsSprites.nest} height={NEST_HEIGHT} />
      <Text variant="label" style={styles.centredText}>
        {t('parents.profiles.emptyTitle')}
      </Text>
      <Text variant="caption" colour={COLOURS.secondaryText} style={styles.centredText}>
        {t('parents.profiles.emptyHelp')}
      </Text>
    </Card>
  );
}

function ReadFailureCard(): ReactNode {
  const { t } = useTranslation();
  const { loadStoredData } = useStoreActions();
  return (
    <RowGroup>
      <Row>
        <RowContent
          leading={<IconTile icon="information" tint="amber" />}
          title={t('parents.storage.readFailure')}
        />
        <Text testID="read-failure-notice" variant="caption" colour={COLOURS.secondaryText}>
          {t('parents.storage.readFailureHelp')}
        </Text>
        <Button
          variant="tinted"
          icon="replay"
          label={t('parents.storage.retry')}
          onPress={() => void loadStoredData()}
        />
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  centredText: { textAlign: 'center' },
});
