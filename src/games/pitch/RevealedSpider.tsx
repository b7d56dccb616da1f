import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { pitchSprites } from '../../assets/images/pitch';
import { Sprite } from '../../components/Sprite';
import { WordLabel } from '../../components/WordLabel';
import type { RevealedOptionProps } from '../../exercises/exerciseDefinition';
import { getRectStyle } from '../../layout/geometry';
import { SpiderFigure } from './SpiderFigure';

/** Fractions of the option's square. */
const SPIDER_SIZE = 0.56;
const SPIDER_TOP = { more: 0.02, less: 0.44 };
const WORD_TOP = { more: '60%', less: '26%' } as const;

/** A spider at the top or the bottom of a thread that hangs from a stem. */
export function RevealedSpider({ pole, size, isSounding }: RevealedOptionProps): ReactNode {
  const { t } = useTranslation();
  const legSwing = useSharedValue(0);
  const mouthOpacity = useDerivedValue((): number => (isSounding ? 1 : 0));
  const spiderBounds = {
    x: (size * (1 - SPIDER_SIZE)) / 2,
    y: size * SPIDER_TOP[pole],
    width: size * SPIDER_SIZE,
    height: size * SPIDER_SIZE,
  };

  return (
    <>
      <Sprite asset={pitchSprites.archedStem} />
      <View style={getRectStyle(spiderBounds)}>
        <SpiderFigure species="jumpingSpider" legSwing={legSwing} mouthOpacity={mouthOpacity} />
      </View>
      <View style={[styles.word, { top: WORD_TOP[pole] }]}>
        <WordLabel text={t(pole === 'more' ? 'pitch.concepts.high' : 'pitch.concepts.low')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ word: { position: 'absolute', left: 0, right: 0 } });
