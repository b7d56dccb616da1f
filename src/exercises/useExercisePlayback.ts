import { useEffect, useEffectEvent } from 'react';
import { useSoundPlayer } from '../audio/SoundProvider';
import type { SoundPlayer } from '../audio/soundScope';
import { useGuidance, useIsSceneRunning } from '../guidance/GuidanceContext';
import type { NarrationKey } from '../guidance/narrator';
import { speakLine } from '../guidance/speakLine';
import type { ExerciseQuestion, ExerciseSound } from './exerciseDefinition';
import {
  getAnswerIndex,
  getOptionPole,
  type OptionIndex,
  type ExerciseState,
} from './exerciseRules';

const SILENCE_BEFORE_SOUND_MS = 700;
/** Lets the chime finish when narration is off. */
const MIN_FEEDBACK_DURATION_MS = 1000;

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

  const playOption = (optionIndex: OptionIndex): Cancel => {
    narrator.stop();
    const sound = state.pair[getOptionPole(state, optionIndex, question.answer)];
    return playAfterSilence(soundPlayer, sound, onSoundStart, onStepEnd);
  };

  const giveFeedback = (line: NarrationKey, hasChime: boolean): Cancel => {
    if (hasChime) soundPlayer.play('sfx_success');
    return speakLine(narrator, line, MIN_FEEDBACK_DURATION_MS, onStepEnd);
  };

  const startStep = useEffectEvent(({ step, chosenIndex }: ExerciseState): Cancel | undefined => {
    switch (step) {
      case 'intro':
        return speakLine(narrator, 'narr_exercise_intro', 0, onStepEnd);
      case 'first':
        return playOption(0);
      case 'second':
        return playOption(1);
      case 'question':
        narrator.speak(question.line);
        return undefined;
      case 'feedback':
        return chosenIndex === getAnswerIndex(state)
          ? giveFeedback('narr_exercise_correct', true)
          : giveFeedback('narr_exercise_listen_again', false);
      case 'end':
        return giveFeedback('narr_exercise_end', true);
    }
  });

  useEffect(() => (isSceneRunning ? startStep(state) : undefined), [state, isSceneRunning]);
}
