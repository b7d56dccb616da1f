import { useEffect, useEffectEvent } from 'react';
import { useSoundPlayer } from '../audio/SoundProvider';
import type { SoundPlayer } from '../audio/soundScope';
import { useGuidance, useIsSceneRunning } from '../guidance/GuidanceContext';
import type { NarrationKey, Narrator } from '../guidance/narrator';
import type { ExerciseQuestion, ExerciseSound } from './exerciseDefinition';
import {
  getAnswerIndex,
  getOptionPole,
  getSoundingIndex,
  type ExerciseState,
} from './exerciseRules';

const SILENCE_BEFORE_SOUND_MS = 700;
const END_DISPLAY_MS = 2000;

type Cancel = () => void;

function playAfterSilence(
  soundPlayer: SoundPlayer,
  { keys, volume, rate }: ExerciseSound,
  onStart: () => void,
  onEnd: () => void,
): Cancel {
  let voiceIds: number[] = [];
  const timer = setTimeout(() => {
    voiceIds = keys.map((key, index) =>
      soundPlayer.play(key, { volume, rate, onEnd: index === 0 ? onEnd : undefined }),
    );
    onStart();
  }, SILENCE_BEFORE_SOUND_MS);
  return () => {
    clearTimeout(timer);
    voiceIds.forEach(soundPlayer.stop);
  };
}

function speakLine(narrator: Narrator, line: NarrationKey, onEnd: () => void): Cancel {
  narrator.speak(line);
  return narrator.waitForSilence(onEnd);
}

interface ExercisePlaybackOptions {
  state: ExerciseState;
  question: ExerciseQuestion;
  onSoundStart(): void;
  onStepEnd(): void;
}

/** Plays the speech or sound of the current step, each time `state` changes. */
export function useExercisePlayback({
  state,
  question,
  onSoundStart,
  onStepEnd,
}: ExercisePlaybackOptions): void {
  const soundPlayer = useSoundPlayer();
  const { narrator } = useGuidance();
  const isSceneRunning = useIsSceneRunning();

  const startStep = useEffectEvent((stepState: ExerciseState): Cancel | undefined => {
    const soundingIndex = getSoundingIndex(stepState);
    if (soundingIndex !== null) {
      narrator.stop();
      const sound = stepState.pair[getOptionPole(stepState, soundingIndex, question.answer)];
      return playAfterSilence(soundPlayer, sound, onSoundStart, onStepEnd);
    }
    if (stepState.step === 'intro') return speakLine(narrator, 'narr_exercise_intro', onStepEnd);
    if (stepState.step === 'feedback') {
      const isCorrect = stepState.chosenIndex === getAnswerIndex(stepState);
      return speakLine(
        narrator,
        isCorrect ? 'narr_exercise_correct' : 'narr_exercise_listen_again',
        onStepEnd,
      );
    }
    if (stepState.step === 'question') {
      narrator.speak(question.line);
      return undefined;
    }
    soundPlayer.play('sfx_success');
    narrator.speak('narr_exercise_end');
    let cancelWait: Cancel | undefined;
    const timer = setTimeout(
      () => (cancelWait = narrator.waitForSilence(onStepEnd)),
      END_DISPLAY_MS,
    );
    return () => {
      clearTimeout(timer);
      cancelWait?.();
    };
  });

  useEffect(() => (isSceneRunning ? startStep(state) : undefined), [state, isSceneRunning]);
}
