import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sprite } from '../../components/Sprite';
import { WordLabel } from '../../components/WordLabel';
import type { OwlGroup } from './harmonyRules';
import { GROUP_SPRITES } from './owlSprites';

/** One, two or three singing owls above their word. Takes its parent's width, from the bottom up. */
export function GroupPicture({ group }: { group: OwlGroup }): ReactNode {
  const { t } = useTranslation();
  const asset = GROUP_SPRITES[group];
  return (
    <View style={styles.column}>
      <View style={{ aspectRatio: asset.aspectRatio }}>
        <Sprite asset={asset} />
      </View>
      <WordLabel text={t(`harmony.groups.${group}`)} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, justifyContent: 'flex-end' } });
