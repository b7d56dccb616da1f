import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../context/storeHooks';
import { useGuidance, useIsSceneRunning, useSceneMode } from '../guidance/GuidanceContext';
import { scheduleIdlePrompts } from '../guidance/idlePrompts';
import type { NarrationKey } from '../guidance/narrator';
import { RoundButton } from '../ui/RoundButton';
import { HintHand } from './HintHand';
import { useSceneFrame } from './useSceneFrame';

interface InstructionsProps {
  /** Spoken once, before the instruction, when the scene appears. */
  introLine?: NarrationKey;
  instructionLine: NarrationKey;
}

/**
 * Gives the instruction when the scene appears, when the child is idle and on request: by voice,
 * or by the hint hand when narration is off. Render it last, so that the hand is on top.
 */
export function Instructions({ introLine, instructionLine }: InstructionsProps): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const { narrationOn } = useSettings();
  const { narrator, activity } = useGuidance();
  const isSceneRunning = useIsSceneRunning();
  const isPerforming = useSceneMode() === 'performing';
  const [isHintRequested, setIsHintRequested] = useState(!narrationOn);
  const hasOpenedRef = useRef(false);
  const hideHint = useCallback(() => setIsHintRequested(false), []);

  const repeatInstruction = (): void => {
    if (narrationOn) narrator.speak(instructionLine);
    else setIsHintRequested(true);
  };
  const handleIdle = useEffectEvent(repeatInstruction);
  const speakOpening = useEffectEvent(() => {
    if (hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    narrator.speak(...(introLine ? [introLine] : []), instructionLine);
  });

  // A layout effect, so that a game's own effects already find the narrator speaking.
  useLayoutEffect(() => {
    if (isSceneRunning) speakOpening();
  }, [isSceneRunning]);

  useEffect(() => {
    if (!isSceneRunning) return undefined;
    return scheduleIdlePrompts(activity, handleIdle);
  }, [activity, isSceneRunning]);

  return (
    <>
      <RoundButton
        testID="repeat-button"
        label={t('common.repeatInstruction')}
        icon={narrationOn ? 'speech' : 'hand'}
        bounds={frame.trailingButton}
        isDisabled={isPerforming}
        onTap={repeatInstruction}
      />
      {isHintRequested && isSceneRunning && !isPerforming && (
        <HintHand key={`${frame.width}x${frame.height}`} onEnd={hideHint} />
      )}
    </>
  );
}
