import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sprite } from '../../components/Sprite';
import { TouchTarget } from '../../components/TouchTarget';
import { useSceneFrame } from '../../components/useSceneFrame';
import type { Rect } from '../../layout/geometry';
import type { Chord } from '../../music/chords';
import { NOTE_COLOURS } from '../../music/noteColours';
import { getRaisedStyle } from '../../ui/getRaisedStyle';
import { Text } from '../../ui/Text';
import { COLOURS, RADII, SPACING, TEXT_STYLES } from '../../ui/tokens';
import { CHORD_EMBLEMS } from './pitchArt';

const OUTLINE_WIDTH = 3;

interface ChordButtonProps {
  chord: Chord;
  bounds: Rect;
  isSelected: boolean;
  onSelect(): void;
}

/** The selected button is sunk, tinted and outlined, and its emblem is larger. */
export function ChordButton({ chord, bounds, isSelected, onSelect }: ChordButtonProps): ReactNode {
  const { t } = useTranslation();
  const { controlScale } = useSceneFrame();
  const { sprite, root } = CHORD_EMBLEMS[chord];
  const { tint, ink } = NOTE_COLOURS[root];
  const name = t(`music.chords.${chord}`);
  const { fontSize, lineHeight } = TEXT_STYLES.caption;
  const surfaceStyle = isSelected
    ? getRaisedStyle(tint, ink, true)
    : getRaisedStyle(COLOURS.paper, COLOURS.edge);

  return (
    <TouchTarget
      testID={`chord-${chord}`}
      label={t('pitch.chordButton', { name })}
      // iOS reads the `radio` role and its state in English; `selected` is a native trait.
      aria-selected={isSelected}
      bounds={bounds}
      onActivate={onSelect}
    >
      <View style={[styles.face, surfaceStyle]}>
        {isSelected && <View style={[styles.outline, { borderColor: ink }]} />}
        <View style={[styles.emblem, isSelected && styles.selectedEmblem]}>
          <Sprite asset={sprite} />
        </View>
        <Text
          variant="caption"
          colour={isSelected ? ink : COLOURS.text}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: fontSize * controlScale, lineHeight: lineHeight * controlScale }}
        >
          {name}
        </Text>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    pointerEvents: 'none',
  },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.control + OUTLINE_WIDTH,
  },
  emblem: { flex: 1, aspectRatio: 1 },
  selectedEmblem: { transformOrigin: 'bottom', transform: [{ scale: 1.3 }] },
});
