import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SoundProvider } from '../audio/SoundProvider';
import { useVisitTracking } from '../progress/useVisitTracking';
import { ListeningExercise } from '../exercises/ListeningExercise';
import type { GameDefinition } from '../games/gameDefinition';
import { useBackAction } from '../navigation/useBackAction';
import { useChildNavigation } from '../navigation/useChildNavigation';
import { RoundButton } from '../ui/RoundButton';
import { ChildScreen } from './ChildScreen';
import { Instructions } from './Instructions';
import { useSceneFrame } from './useSceneFrame';

/** `resumed` is free play after an exercise, which skips the introduction. */
type GameMode = 'opened' | 'exercise' | 'resumed';

/** Everything that the games share: sounds, instructions, buttons, visit tracking and the exercise. */
export function GameFrame({ game }: { game: GameDefinition }): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const { openMap, canNavigate } = useChildNavigation();
  const [mode, setMode] = useState<GameMode>('opened');
  const resumeFreePlay = useCallback(() => setMode('resumed'), []);
  const exercise = mode === 'exercise' ? game.exercise : undefined;

  useVisitTracking(game.id);
  useBackAction(openMap);

  const toggleExercise = (): void => {
    if (canNavigate()) setMode(exercise ? 'resumed' : 'exercise');
  };

  return (
    <ChildScreen
      testID={`screen-${game.id}`}
      captionArea={exercise ? undefined : game.getCaptionArea?.(frame)}
    >
      <game.Backdrop />
      <SoundProvider soundKeys={(exercise ?? game).soundKeys}>
        {exercise ? (
          <ListeningExercise definition={exercise} onEnd={resumeFreePlay} />
        ) : (
          <game.PlayArea />
        )}
      </SoundProvider>
      <RoundButton
        testID="back-button"
        label={t('common.backToForest')}
        icon="back"
        bounds={frame.leadingButton}
        onTap={openMap}
      />
      {game.exercise && (
        <RoundButton
          testID="exercise-button"
          label={t(exercise ? 'exercise.leave' : 'exercise.start')}
          icon="ear"
          isHighlighted={exercise !== undefined}
          bounds={frame.secondaryButton}
          onTap={toggleExercise}
        />
      )}
      {!exercise && (
        <Instructions
          introLine={mode === 'opened' ? game.introLine : undefined}
          instructionLine={game.instructionLine}
        />
      )}
    </ChildScreen>
  );
}
