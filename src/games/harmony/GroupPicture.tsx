import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sprite } from '../../components/Sprite';
import { WordLabel } from '../../components/WordLabel';
import type { OwlGroup } from './harmonyRules';
import { GROUP_SPRITES } from './owlSprites';

/** One, two or three singing owls with their word. Fills a square parent. */
export function GroupPicture({ group }: { group: OwlGroup }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.picture}>
      <Sprite asset={GROUP_SPRITES[group]} />
      <WordLabel text={t(`harmony.groups.${group}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
});
