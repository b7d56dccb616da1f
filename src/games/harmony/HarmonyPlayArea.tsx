import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { harmonySprites } from '../../assets/images/harmony';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { Sprite } from '../../components/Sprite';
import { TouchSurface } from '../../components/TouchSurface';
import { TouchTarget } from '../../components/TouchTarget';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useHintGesture } from '../../guidance/GuidanceContext';
import { getCentre } from '../../layout/geometry';
import { CHORD_VOICINGS } from '../../music/chords';
import { GroupCue } from './GroupCue';
import { computeHarmonyLayout } from './harmonyLayout';
import { Moon } from './Moon';
import { Owl } from './Owl';
import { OwlGlow } from './OwlGlow';
import { OwlName } from './OwlName';
import { computeSceneryLayout } from './sceneryLayout';
import { StarGarland } from './StarGarland';
import { useOwlVoices } from './useOwlVoices';

export function HarmonyPlayArea(): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const { owls, branch, companion, cue } = useMemo(() => computeHarmonyLayout(frame), [frame]);
  const { moon } = useMemo(() => computeSceneryLayout(frame), [frame]);
  const { recentGroup, pointerHandlers, playNote, getVoiceId } = useOwlVoices(owls);
  const singingOwls = owls.filter(({ note }) => getVoiceId(note) !== undefined);

  useHintGesture(() =>
    owls
      .filter(({ note }) => CHORD_VOICINGS.C.includes(note))
      .map(({ bounds }) => [getCentre(bounds)]),
  );

  return (
    <TouchSurface {...pointerHandlers}>
      <Moon bounds={moon} isAwake={recentGroup !== 'solo'} />
      {owls.map((owl) => (
        <OwlGlow key={owl.note} owlBounds={owl.art} isSinging={singingOwls.includes(owl)} />
      ))}
      <Sprite
        asset={frame.isPortrait ? harmonySprites.climbingBranch : harmonySprites.levelBranch}
        bounds={branch}
      />
      <CompanionBird bounds={companion} isFacingLeft />
      <GroupCue bounds={cue} group={recentGroup} />
      {/* A lower owl is in front, so that no tail covers a face. Side by side, a singing owl is in front. */}
      <View collapsable={false} style={styles.owls}>
        {[...owls].reverse().map((owl) => (
          <Owl
            key={owl.note}
            note={owl.note}
            bounds={owl.art}
            voiceId={getVoiceId(owl.note)}
            isInFront={!frame.isPortrait && singingOwls.includes(owl)}
          />
        ))}
      </View>
      {singingOwls.slice(1).map((owl, index) => (
        <StarGarland
          key={owl.note}
          lowerOwl={singingOwls[index]}
          higherOwl={owl}
          scale={frame.controlScale}
        />
      ))}
      {owls.map((owl) => (
        <OwlName key={owl.note} owl={owl} isSinging={singingOwls.includes(owl)} />
      ))}
      {owls.map(({ note, bounds }) => (
        <TouchTarget
          key={note}
          testID={`owl-${note}`}
          label={t('harmony.owlLabel', {
            species: t(`harmony.species.${note}`),
            note: t(`music.noteLabels.${note}`),
          })}
          bounds={bounds}
          onActivate={() => playNote(note)}
        />
      ))}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  owls: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
