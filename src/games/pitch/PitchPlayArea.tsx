import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TouchSurface } from '../../components/TouchSurface';
import { TouchTarget } from '../../components/TouchTarget';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useHintGesture } from '../../guidance/GuidanceContext';
import type { HintGesture } from '../../guidance/hintGesture';
import { getCentre } from '../../layout/geometry';
import { CHORDS } from '../../music/chords';
import { ChordButton } from './ChordButton';
import { PitchCompanion } from './PitchCompanion';
import { PitchCue } from './PitchCue';
import { computePitchLayout, getStepCentre, type PitchLayout } from './pitchLayout';
import { TOP_STEP } from './pitchSteps';
import { Spider } from './Spider';
import { SpiderWeb } from './SpiderWeb';
import { usePitchGame } from './usePitchGame';

/** Drags the first spider to the farther end of its thread, then taps the web. */
function createHintGesture(layout: PitchLayout, startStep: number): HintGesture {
  const endStep = startStep > TOP_STEP / 2 ? 0 : TOP_STEP;
  const drag = [getStepCentre(layout, 0, startStep), getStepCentre(layout, 0, endStep)];
  return [drag, [getCentre(layout.web)]];
}

export function PitchPlayArea(): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const layout = useMemo(() => computePitchLayout(frame), [frame]);
  const { controller, selectedChord, rippleProgress, cueConcept, cueProgress } = usePitchGame();
  useHintGesture(() => createHintGesture(layout, controller.spiders[0].getStep()));

  return (
    <TouchSurface
      onPointerDown={(pointer) => controller.handlePointerDown(pointer, layout)}
      onPointerMove={(pointer) => controller.handlePointerMove(pointer, layout)}
      onPointerEnd={(pointer) => controller.handlePointerEnd(pointer)}
    >
      <SpiderWeb
        bounds={layout.web}
        selectedChord={selectedChord}
        rippleProgress={rippleProgress}
      />
      <TouchTarget
        testID="spider-web"
        label={t('pitch.web', { name: t(`music.chords.${selectedChord}`) })}
        bounds={layout.webTarget}
        onActivate={() => controller.playWeb()}
      />
      {controller.spiders.map((spider, index) => (
        <Spider key={index} spider={spider} spiderIndex={index} layout={layout} />
      ))}
      <PitchCompanion bounds={layout.companion} />
      <PitchCue concept={cueConcept} bounds={layout.cueCard} progress={cueProgress} />
      {CHORDS.map((chord, index) => (
        <ChordButton
          key={chord}
          chord={chord}
          bounds={layout.chordButtons[index]}
          isSelected={chord === selectedChord}
          onSelect={() => controller.selectChord(chord)}
        />
      ))}
    </TouchSurface>
  );
}
