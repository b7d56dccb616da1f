import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { memorySprites } from '../../assets/images/memory';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { Sprite } from '../../components/Sprite';
import { getRectStyle, type Rect } from '../../layout/geometry';
import type { PentatonicNote } from '../../music/notes';
import type { MemoryLayout } from './memoryLayout';
import type { MemorySequence } from './memoryRules';

const GROWTH_TIMING = { duration: 260 };
const HIDDEN_SCALE = 0.3;
// Transform origins in the flower's drawing.
const STEM_BASE = '50% 94%';
const BLOOM_CENTRE = '50% 36%';

interface SequenceFlowersProps {
  layout: MemoryLayout;
  sequence: MemorySequence;
  heardCount: number;
}

/**
 * Shows the sequence's length as buds. A bud opens white when its note is heard, which gives no
 * answer away, and in the note's colour when the child repeats it.
 */
export function SequenceFlowers({ layout, sequence, heardCount }: SequenceFlowersProps): ReactNode {
  const { t } = useTranslation();
  const { notes, inputIndex } = sequence;
  return (
    <>
      {layout.flowers.map((bounds, index) => (
        <Flower
          key={index}
          bounds={bounds}
          note={notes.at(index)}
          isHeard={index < heardCount}
          isRepeated={index < inputIndex}
        />
      ))}
      <View
        accessible
        role="img"
        aria-label={t('memory.progress', { repeatedCount: inputIndex, length: notes.length })}
        style={getRectStyle(layout.flowerArea)}
      />
    </>
  );
}

interface FlowerProps {
  bounds: Rect;
  /** Undefined beyond the end of the sequence, where only a sprout shows. */
  note: PentatonicNote | undefined;
  isHeard: boolean;
  isRepeated: boolean;
}

const Flower = memo(function Flower({ bounds, note, isHeard, isRepeated }: FlowerProps): ReactNode {
  return (
    <View style={getRectStyle(bounds)}>
      <GrowingPart asset={memorySprites.bud} origin={STEM_BASE} isVisible={note !== undefined} />
      <Sprite asset={memorySprites.sprout} />
      <GrowingPart asset={memorySprites.whiteBloom} origin={BLOOM_CENTRE} isVisible={isHeard} />
      {note && (
        <GrowingPart
          key={note}
          asset={memorySprites[`bloom${note}`]}
          origin={BLOOM_CENTRE}
          isVisible={isRepeated}
        />
      )}
    </View>
  );
});

interface GrowingPartProps {
  asset: SpriteAsset;
  origin: string;
  isVisible: boolean;
}

function GrowingPart({ asset, origin, isVisible }: GrowingPartProps): ReactNode {
  const growthStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, GROWTH_TIMING),
    transform: [{ scale: withTiming(isVisible ? 1 : HIDDEN_SCALE, GROWTH_TIMING) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: origin }, growthStyle]}>
      <Sprite asset={asset} />
    </Animated.View>
  );
}
