import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dynamicsSprites } from '../../assets/images/dynamics';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { Sprite } from '../../components/Sprite';
import { WordLabel } from '../../components/WordLabel';
import type { RevealedOptionProps } from '../../exercises/exerciseDefinition';
import { ANCHORS, fitRectInside } from '../../layout/fitRect';
import type { Dynamic } from '../../music/dynamics';
import { getSoundDynamic } from './dynamicsContrasts';

const POSES: Record<Dynamic, SpriteAsset> = {
  p: dynamicsSprites.pianoToad,
  mf: dynamicsSprites.mezzoForteToad,
  f: dynamicsSprites.forteToad,
};

/** What the lily leaves of the exercise hide: a toad that sings at the dynamic of `sound`. */
export function SingingToad({ sound, size }: RevealedOptionProps): ReactNode {
  const { t } = useTranslation();
  const dynamic = getSoundDynamic(sound);
  const pose = POSES[dynamic];
  const square = { x: 0, y: 0, width: size, height: size };

  return (
    <View style={styles.option}>
      <Sprite asset={pose} bounds={fitRectInside(square, pose.aspectRatio, ANCHORS.bottom)} />
      <WordLabel text={t(`music.dynamics.${dynamic}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
});
