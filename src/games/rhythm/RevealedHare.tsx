import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { SOUND_MANIFEST } from '../../audio/soundManifest';
import { Sprite } from '../../components/Sprite';
import { WordLabel } from '../../components/WordLabel';
import type { RevealedOptionProps } from '../../exercises/exerciseDefinition';
import { fitRectInside } from '../../layout/fitRect';
import { Hare } from './Hare';
import { HARE_SIZE_RATIOS } from './hareDrawing';
import { computeHop } from './hopRules';
import { getLaneSprite } from './laneSprites';
import { START_LATENCY_MS } from './RaceClock';
import { getStepNoteValue, getStepSoundKey } from './rhythmContrasts';
import { useRunClock } from './useRunClock';

/** The largest hare's scale, per point of the option's side. */
const HARE_SCALE_PER_SIZE = 0.0014;

/** The hare behind a haystack, which hops on the spot to its steps. */
export function RevealedHare({ sound, size, isSounding }: RevealedOptionProps): ReactNode {
  const { t } = useTranslation();
  const noteValue = getStepNoteValue(sound);
  const { durationMs } = SOUND_MANIFEST[getStepSoundKey(noteValue)];
  const { timeMs, runFrom, reset } = useRunClock(durationMs);
  const hop = useDerivedValue(() => computeHop(noteValue, timeMs.get(), durationMs));

  useEffect(() => {
    if (!isSounding) return undefined;
    runFrom(-START_LATENCY_MS);
    return reset;
  }, [isSounding, runFrom, reset]);

  const note = getLaneSprite(noteValue, 'Note');
  const noteArea = { x: size * 0.76, y: size * 0.56, width: size * 0.22, height: size * 0.26 };

  return (
    <>
      <Hare
        noteValue={noteValue}
        hop={hop}
        forepaws={{ x: size * 0.6, y: size * 0.84 }}
        scale={size * HARE_SCALE_PER_SIZE * HARE_SIZE_RATIOS[noteValue]}
      />
      <Sprite asset={note} bounds={fitRectInside(noteArea, note.aspectRatio)} />
      <View style={styles.word}>
        <WordLabel text={t(`music.noteValues.${noteValue}`)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ word: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
