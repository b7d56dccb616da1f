import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { harmonySprites } from '../../assets/images/harmony';
import type { VoiceId } from '../../audio/audioEngine';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { NoteLabel } from '../../components/NoteLabel';
import { Sprite } from '../../components/Sprite';
import { TouchSurface } from '../../components/TouchSurface';
import { TouchTarget } from '../../components/TouchTarget';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useHintGesture } from '../../guidance/GuidanceContext';
import { createCentredRect, getCentre } from '../../layout/geometry';
import { CHORD_VOICINGS } from '../../music/chords';
import type { Note } from '../../music/notes';
import { FadingView } from './FadingView';
import { GroupCue } from './GroupCue';
import { computeHarmonyLayout } from './harmonyLayout';
import { getHootKey } from './harmonyRules';
import { Owl } from './Owl';
import { computeSceneryLayout } from './sceneryLayout';
import { StarGarland } from './StarGarland';
import { useOwlChoir } from './useOwlChoir';

const LABEL_AREA_SIZE = 96;

export function HarmonyPlayArea(): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const layout = useMemo(() => computeHarmonyLayout(frame), [frame]);
  const { moon } = useMemo(() => computeSceneryLayout(frame), [frame]);
  const { owls } = layout;
  const { voices, lastGroup, pointerHandlers, playNote } = useOwlChoir(owls);

  useHintGesture(() =>
    owls
      .filter(({ note }) => CHORD_VOICINGS.C.includes(note))
      .map(({ bounds }) => [getCentre(bounds)]),
  );

  const getVoiceId = (note: Note): VoiceId | undefined =>
    voices.find(({ key }) => key === getHootKey(note))?.id;
  const isSinging = (note: Note): boolean => getVoiceId(note) !== undefined;
  const singers = owls.filter(({ note }) => isSinging(note));

  return (
    <TouchSurface {...pointerHandlers}>
      {owls.map(({ note, art }) => (
        <FadingView
          key={note}
          bounds={createCentredRect(getCentre(art), art.width)}
          isVisible={isSinging(note)}
        >
          <Sprite asset={harmonySprites.glow} />
        </FadingView>
      ))}
      <Sprite
        asset={frame.isPortrait ? harmonySprites.climbingBranch : harmonySprites.levelBranch}
        bounds={layout.branch}
      />
      <GroupCue bounds={layout.cue} moonBounds={moon} lastGroup={lastGroup} />
      <CompanionBird bounds={layout.companion} />
      {/* A lower owl is in front, so that no tail or foot covers a face. */}
      {[...owls].reverse().map(({ note, art }) => (
        <Owl key={note} note={note} bounds={art} voiceId={getVoiceId(note)} />
      ))}
      {singers.slice(1).map((owl, index) => (
        <StarGarland
          key={owl.note}
          lowerOwl={singers[index]}
          higherOwl={owl}
          scale={frame.controlScale}
        />
      ))}
      {owls.map(({ note, label }) => (
        <FadingView
          key={note}
          bounds={createCentredRect(label, LABEL_AREA_SIZE)}
          isVisible={isSinging(note)}
        >
          <NoteLabel note={note} />
        </FadingView>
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
