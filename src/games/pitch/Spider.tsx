import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import { NoteLabel } from '../../components/NoteLabel';
import { TouchTarget } from '../../components/TouchTarget';
import { NOTES } from '../../music/notes';
import { SPIDER_SPECIES } from './pitchArt';
import { getSpiderBounds, type PitchLayout } from './pitchLayout';
import { TOP_STEP } from './pitchSteps';
import { SpiderFigure } from './SpiderFigure';
import type { SpiderModel } from './SpiderModel';
import { SpiderThread } from './SpiderThread';
import { useSpiderAnimation } from './useSpiderAnimation';

/** Fractions of a note's progress. */
const SINGING_END = 0.5;
const LABEL_FADE_START = 0.8;

interface SpiderProps {
  spider: SpiderModel;
  spiderIndex: number;
  layout: PitchLayout;
}

/** One spider with its thread. A screen reader adjusts it step by step, or sends it to an end. */
export function Spider({ spider, spiderIndex, layout }: SpiderProps): ReactNode {
  const { t } = useTranslation();
  const { step, position, noteProgress } = useSpiderAnimation(spider);
  const isReducedMotion = useReducedMotion();
  const species = SPIDER_SPECIES[spiderIndex];
  const name = t(`pitch.spiderNames.${species}`);
  const note = NOTES[step];
  const stepHeight = layout.threadLength / TOP_STEP;
  const isInUpperHalf = step > TOP_STEP / 2;

  // One stride per step, so the legs are at rest whenever the spider is on a step.
  const legSwing = useDerivedValue(() =>
    isReducedMotion ? 0 : Math.sin(Math.PI * position.get()),
  );
  const mouthOpacity = useDerivedValue((): number => (noteProgress.get() < SINGING_END ? 1 : 0));
  const climbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -position.get() * stepHeight }],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: interpolate(noteProgress.get(), [LABEL_FADE_START, 1], [1, 0], 'clamp'),
  }));

  return (
    <>
      <SpiderThread
        layout={layout}
        spiderIndex={spiderIndex}
        note={note}
        noteProgress={noteProgress}
      />
      <TouchTarget
        testID={`spider-thread-${spiderIndex}`}
        label={t(isInUpperHalf ? 'pitch.sendDown' : 'pitch.sendUp', { name })}
        bounds={layout.threads[spiderIndex]}
        onActivate={() => spider.sendToStep(isInUpperHalf ? 0 : TOP_STEP)}
      />
      <TouchTarget
        testID={`spider-${spiderIndex}`}
        label={t('pitch.spider', { name })}
        aria-valuetext={t(`music.noteLabels.${note}`)}
        bounds={getSpiderBounds(layout, spiderIndex, 0)}
        style={climbStyle}
        onActivate={() => spider.soundCurrentStep()}
        adjustment={{
          onIncrement: () => spider.sendToStep(Math.min(spider.getStep() + 1, TOP_STEP)),
          onDecrement: () => spider.sendToStep(Math.max(spider.getStep() - 1, 0)),
        }}
      >
        <SpiderFigure species={species} legSwing={legSwing} mouthOpacity={mouthOpacity} />
        <Animated.View style={[styles.label, labelStyle]}>
          <NoteLabel note={note} />
        </Animated.View>
      </TouchTarget>
    </>
  );
}

const styles = StyleSheet.create({
  // Above the spider, where the finger does not hide it.
  label: { position: 'absolute', left: 0, right: 0, bottom: '86%', pointerEvents: 'none' },
});
