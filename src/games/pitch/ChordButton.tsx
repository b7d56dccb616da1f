import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { pitchSprites } from '../../assets/images/pitch';
import { PaintedLabel } from '../../components/PaintedLabel';
import { Sprite } from '../../components/Sprite';
import { TouchTarget } from '../../components/TouchTarget';
import { getLocalRect, getRectStyle, type Rect } from '../../layout/geometry';
import { mapRect } from '../../layout/mapRect';
import type { Chord } from '../../music/chords';
import { TEXT_STYLES } from '../../ui/tokens';
import { CHORD_EMBLEMS } from './pitchArt';

/** Fractions of the button's drawing. */
const EMBLEM_AREA: Rect = { x: 0.23, y: 0.15, width: 0.54, height: 0.54 };
const NAME_AREA: Rect = { x: -0.05, y: 0.73, width: 1.1, height: 0.26 };
const HALO_AREA: Rect = { x: -0.09, y: -0.155, width: 1.18, height: 1.18 };
const FONT_SIZE_RATIO = 0.16;
const SHORT_NAME_LENGTH = 3;

const SELECTED_EMBLEM_SCALE = 1.14;
const GROWTH_TIMING = { duration: 160 };

interface ChordButtonProps {
  chord: Chord;
  bounds: Rect;
  isSelected: boolean;
  onSelect(): void;
}

/** A slice of wood with the chord's emblem. The selected one is coloured and has a sun's rays. */
export function ChordButton({ chord, bounds, isSelected, onSelect }: ChordButtonProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`music.chords.${chord}`);
  const drawingBounds = getLocalRect(bounds);
  const emblemStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isSelected ? SELECTED_EMBLEM_SCALE : 1, GROWTH_TIMING) }],
  }));

  return (
    <TouchTarget
      testID={`chord-${chord}`}
      label={t('pitch.chordButton', { name })}
      // iOS reads the `radio` role and its state in English; `selected` is a native trait.
      aria-selected={isSelected}
      bounds={bounds}
      onActivate={onSelect}
    >
      <Sprite asset={pitchSprites.woodSlice} />
      <View style={[StyleSheet.absoluteFill, !isSelected && styles.hidden]}>
        <Sprite asset={pitchSprites.selectionHalo} bounds={mapRect(HALO_AREA, drawingBounds)} />
        <Sprite asset={pitchSprites[`selectedWoodSlice${chord}`]} />
      </View>
      <PaintedLabel
        asset={name.length > SHORT_NAME_LENGTH ? pitchSprites.longTag : pitchSprites.shortTag}
        bounds={drawingBounds}
        textArea={NAME_AREA}
        text={name}
        fontSize={Math.max(TEXT_STYLES.caption.fontSize, bounds.width * FONT_SIZE_RATIO)}
      />
      <Animated.View
        style={[styles.emblem, getRectStyle(mapRect(EMBLEM_AREA, drawingBounds)), emblemStyle]}
      >
        <Sprite asset={CHORD_EMBLEMS[chord]} />
      </Animated.View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  emblem: { pointerEvents: 'none' },
});
