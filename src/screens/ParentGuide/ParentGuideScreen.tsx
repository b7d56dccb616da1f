import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BannerBird } from '../../components/parents/BannerBird';
import { BannerCard } from '../../components/parents/BannerCard';
import { Columns } from '../../components/parents/Columns';
import { GameBadge } from '../../components/parents/GameBadge';
import { ParentPage } from '../../components/parents/ParentPage';
import { TopicRow } from '../../components/parents/TopicRow';
import { GAME_IDS } from '../../games/gameIds';
import type { ScreenProps } from '../../navigation/routes';
import { LinkRow } from '../../ui/LinkRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DeviceLockSection } from './DeviceLockSection';

const BADGE_SIZE = 56;

export function ParentGuideScreen({ navigation }: ScreenProps<'ParentGuide'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ParentPage
      testID="screen-parent-guide"
      title={t('guide.title')}
      onExit={navigation.goBack}
      contentWidth="wide"
    >
      <Columns
        first={
          <>
            <BannerCard
              picture={<BannerBird />}
              title={t('guide.introTitle')}
              text={t('guide.intro')}
            />
            <Section heading={t('guide.gamesHeading')}>
              <RowGroup>
                {GAME_IDS.map((gameId) => (
                  <LinkRow
                    key={gameId}
                    testID={`guide-row-${gameId}`}
                    leading={<GameBadge gameId={gameId} size={BADGE_SIZE} />}
                    title={t(`common.games.${gameId}`)}
                    help={t(`guide.games.${gameId}.host`)}
                    onPress={() => navigation.navigate('GameGuide', { gameId })}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        }
        second={
          <>
            <SongSection />
            <ScreenTimeSection />
            <DeviceLockSection />
          </>
        }
      />
    </ParentPage>
  );
}

function SongSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section heading={t('guide.song.heading')}>
      <RowGroup>
        <TopicRow
          icon="note"
          tint="terracotta"
          title={t('guide.song.title')}
          help={t('guide.song.help')}
        >
          {t('guide.song.verses', { returnObjects: true }).map((verse) => (
            <Text key={verse}>{verse}</Text>
          ))}
        </TopicRow>
      </RowGroup>
    </Section>
  );
}

function ScreenTimeSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section heading={t('guide.screens.heading')}>
      <RowGroup>
        <TopicRow icon="heart" tint="fern" title={t('guide.screens.title')}>
          <Text>{t('guide.screens.text')}</Text>
          <Text>{t('guide.screens.alternative')}</Text>
        </TopicRow>
      </RowGroup>
    </Section>
  );
}
