import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/parents/Columns';
import { ParentPage } from '../../components/parents/ParentPage';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseParentScreens } from '../../navigation/useCloseParentScreens';
import { IconTile } from '../../ui/IconTile';
import { LinkRow } from '../../ui/LinkRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { PlayLimitSection } from './PlayLimitSection';
import { ProfilesSection } from './ProfilesSection';
import { SoundSection } from './SoundSection';

export function ParentAreaScreen({ navigation }: ScreenProps<'ParentArea'>): ReactNode {
  const { t } = useTranslation();
  const closeParentScreens = useCloseParentScreens();

  return (
    <ParentPage
      testID="screen-parent-area"
      title={t('common.parentArea')}
      exitKind="close"
      onExit={closeParentScreens}
      contentWidth="wide"
    >
      <Columns
        first={
          <>
            <ProfilesSection
              onEdit={(profileId) => navigation.navigate('ProfileEditor', { profileId })}
              onOpenProgress={(profileId) => navigation.navigate('ProfileProgress', { profileId })}
            />
            <PlayLimitSection />
          </>
        }
        second={
          <>
            <SoundSection />
            <Section heading={t('parents.more.heading')}>
              <RowGroup>
                <LinkRow
                  testID="guide-row"
                  leading={<IconTile icon="book" tint="terracotta" />}
                  title={t('guide.title')}
                  help={t('parents.more.guideHelp')}
                  onPress={() => navigation.navigate('ParentGuide')}
                />
                <LinkRow
                  testID="about-row"
                  leading={<IconTile icon="information" tint="sky" />}
                  title={t('parents.about.title')}
                  help={t('parents.more.aboutHelp')}
                  onPress={() => navigation.navigate('About')}
                />
              </RowGroup>
            </Section>
          </>
        }
      />
    </ParentPage>
  );
}
