import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../appVersion';
import { BannerBird } from '../../components/parents/BannerBird';
import { BannerCard } from '../../components/parents/BannerCard';
import { ParentPage } from '../../components/parents/ParentPage';
import { TopicRow } from '../../components/parents/TopicRow';
import type { ScreenProps } from '../../navigation/routes';
import { Row, RowContent } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const PRIVACY_TOPICS = [
  { key: 'local', icon: 'padlock', tint: 'fern' },
  { key: 'noTracking', icon: 'heart', tint: 'terracotta' },
  { key: 'crashReports', icon: 'information', tint: 'sky' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const credits = Object.values(t('parents.about.credits', { returnObjects: true }));

  return (
    <ParentPage testID="screen-about" title={t('parents.about.title')} onExit={navigation.goBack}>
      <BannerCard
        picture={<BannerBird />}
        title={t('parents.about.fullName')}
        text={t('parents.about.version', { version: APP_VERSION })}
      />
      <Section heading={t('parents.about.privacyHeading')}>
        <RowGroup>
          {PRIVACY_TOPICS.map(({ key, icon, tint }) => (
            <TopicRow
              key={key}
              icon={icon}
              tint={tint}
              title={t(`parents.about.privacy.${key}.title`)}
            >
              <Text>{t(`parents.about.privacy.${key}.text`)}</Text>
            </TopicRow>
          ))}
        </RowGroup>
      </Section>
      <Section heading={t('parents.about.creditsHeading')}>
        <RowGroup>
          {credits.map(({ title, text }) => (
            <Row key={title}>
              <RowContent title={title} help={text} />
            </Row>
          ))}
        </RowGroup>
      </Section>
    </ParentPage>
  );
}
