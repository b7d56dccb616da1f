import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanionBird } from '../components/Bird/CompanionBird';
import { TouchSurface } from '../components/TouchSurface';
import { TouchTarget } from '../components/TouchTarget';
import { useSceneFrame } from '../components/useSceneFrame';
import { useDeclareSceneMode, useGuidance } from '../guidance/GuidanceContext';
import { scheduleIdlePrompts } from '../guidance/idlePrompts';
import type { Point } from '../layout/geometry';
import { findNearestTarget } from '../layout/touchTargets';
import { pickRandomItem } from '../random';
import { RoundButton } from '../ui/RoundButton';
import { CueCard } from './CueCard';
import type { ExerciseDefinition } from './exerciseDefinition';
import { ExerciseHint } from './ExerciseHint';
import { computeExerciseLayout } from './exerciseLayout';
import { ExerciseOption } from './ExerciseOption';
import {
  chooseOption,
  completeStep,
  getAnswerIndex,
  getOptionPole,
  getSoundingIndex,
  OPTION_INDICES,
  replayPair,
  startExercise,
  type ExerciseState,
  type OptionIndex,
} from './exerciseRules';
import { useExercisePlayback } from './useExercisePlayback';

interface ListeningExerciseProps {
  definition: ExerciseDefinition;
  onEnd(): void;
}

/** Five two-choice questions, in the scene of the game that supplies `definition`. */
export function ListeningExercise({ definition, onEnd }: ListeningExerciseProps): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const { activity, conceptNamer } = useGuidance();
  const { questions } = definition;
  const [question] = useState(() => pickRandomItem(questions, Math.random));
  const [state, setState] = useState(() => startExercise(definition, Math.random));
  const [audibleState, setAudibleState] = useState<ExerciseState | null>(null);
  const layout = computeExerciseLayout(frame);
  const options = OPTION_INDICES.map((index) => ({ index, bounds: layout.options[index] }));
  const isAsking = state.step === 'question';
  const isRevealed = state.chosenIndex !== null;

  useDeclareSceneMode(isAsking ? 'free' : 'performing');
  useExercisePlayback({
    state,
    question,
    onSoundStart: () => setAudibleState(state),
    onStepEnd: () =>
      state.step === 'end' ? onEnd() : setState(completeStep(state, definition, Math.random)),
  });
  useEffect(() => {
    conceptNamer.cancel();
    return scheduleIdlePrompts(activity, () => setState(replayPair));
  }, [activity, conceptNamer]);

  const selectOption = (index: OptionIndex): void =>
    setState((current) => chooseOption(current, index));
  const handlePointerDown = (point: Point): void => {
    const option = findNearestTarget(options, point);
    if (option) selectOption(option.index);
  };

  return (
    <>
      <TouchSurface onPointerDown={handlePointerDown}>
        <CueCard bounds={layout.cueCard} question={question} questionIndex={state.questionIndex} />
        <CompanionBird bounds={layout.companion} />
        {options.map(({ index, bounds }) => {
          const pole = getOptionPole(state, index, question.answer);
          return (
            <TouchTarget
              key={index}
              testID={`exercise-option-${index}`}
              label={t(`exercise.option${index}`)}
              aria-disabled={!isAsking}
              bounds={bounds}
              onActivate={() => selectOption(index)}
            >
              <ExerciseOption
                definition={definition}
                sound={state.pair[pole]}
                pole={pole}
                size={bounds.width}
                isSounding={audibleState === state && getSoundingIndex(state) === index}
                isRevealed={isRevealed}
                isAnswer={getAnswerIndex(state) === index}
              />
            </TouchTarget>
          );
        })}
      </TouchSurface>
      <RoundButton
        testID="repeat-button"
        label={t('exercise.replay')}
        icon="replay"
        bounds={frame.trailingButton}
        onTap={() => setState(replayPair)}
      />
      <ExerciseHint options={layout.options} isVisible={isAsking && state.questionIndex === 0} />
    </>
  );
}
