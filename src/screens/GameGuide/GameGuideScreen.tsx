import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANIMAL_SPRITES } from '../../components/animalSprites';
import { BannerCard } from '../../components/parents/BannerCard';
import { BANNER_SUBJECT_HEIGHT } from '../../components/parents/ClearingBanner';
import { GAME_TINTS } from '../../components/parents/GameBadge';
import { Illustration } from '../../components/parents/Illustration';
import { ParentPage } from '../../components/parents/ParentPage';
import { TopicRow } from '../../components/parents/TopicRow';
import { GAMES } from '../../games/registry';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { COLOURS, RADII, SPACING, TINTS, type TintName } from '../../ui/tokens';

const AGE_RANGES = ['twoToThree', 'fourToFive', 'sixToSeven'] as const;

export function GameGuideScreen({ navigation, route }: ScreenProps<'GameGuide'>): ReactNode {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const guide = t(`guide.games.${gameId}`, { returnObjects: true });
  const tint = GAME_TINTS[gameId];

  return (
    <ParentPage
      testID="screen-game-guide"
      title={t(`common.games.${gameId}`)}
      onExit={navigation.goBack}
    >
      <BannerCard
        picture={
          <Illustration
            asset={ANIMAL_SPRITES[GAMES[gameId].animal].mapStop}
            height={BANNER_SUBJECT_HEIGHT}
          />
        }
        title={guide.host}
        text={guide.concept}
      />
      <Section heading={t('guide.wordsHeading')}>
        <Card style={styles.words}>
          {guide.words.map((word) => (
            <Tag key={word} label={word} tint={tint} />
          ))}
        </Card>
      </Section>
      <Section heading={t('guide.agesHeading')}>
        <RowGroup>
          {AGE_RANGES.map((ageRange) => (
            <Row key={ageRange}>
              <View style={styles.ageRange}>
                <Tag label={t(`guide.ageRanges.${ageRange}`)} tint={tint} />
                <Text>{guide.ages[ageRange]}</Text>
              </View>
            </Row>
          ))}
          <Row>
            <Text variant="caption" colour={COLOURS.secondaryText}>
              {t('guide.agesNote')}
            </Text>
          </Row>
        </RowGroup>
      </Section>
      <Section heading={t('guide.activityHeading')}>
        <RowGroup>
          <TopicRow icon="sun" tint={tint} title={guide.activityTitle}>
            <Text>{guide.activity}</Text>
          </TopicRow>
        </RowGroup>
      </Section>
    </ParentPage>
  );
}

function Tag({ label, tint }: { label: string; tint: TintName }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: TINTS[tint].surface }]}>
      <Text variant="label" colour={TINTS[tint].ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  ageRange: { alignItems: 'flex-start', gap: SPACING.sm },
  tag: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
