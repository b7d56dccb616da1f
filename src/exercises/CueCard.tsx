import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sharedSprites } from '../assets/images/shared';
import { Sprite } from '../components/Sprite';
import { fitRectInside } from '../layout/fitRect';
import { getRectStyle, type Rect } from '../layout/geometry';
import { COLOURS, RADII } from '../ui/tokens';
import type { ExerciseQuestion } from './exerciseDefinition';
import { QUESTION_COUNT } from './exerciseRules';

interface CueCardProps {
  bounds: Rect;
  question: ExerciseQuestion;
  questionIndex: number;
}

/** Asks the question with a picture. Its dots show how far the exercise is, never a score. */
export function CueCard({ bounds, question, questionIndex }: CueCardProps): ReactNode {
  const { t } = useTranslation();
  const size = bounds.width;
  const pictureArea = { x: size * 0.13, y: size * 0.14, width: size * 0.74, height: size * 0.64 };
  const progress = t('exercise.progress', { number: questionIndex + 1, total: QUESTION_COUNT });

  return (
    <View
      testID={`exercise-cue-${question.answer}`}
      accessible
      role="img"
      aria-label={`${progress}. ${t(`narration.${question.line}`)}`}
      style={getRectStyle(bounds)}
    >
      <Sprite asset={sharedSprites.cueCard} />
      <Sprite asset={question.cue} bounds={fitRectInside(pictureArea, question.cue.aspectRatio)} />
      <View style={[styles.dots, { bottom: size * 0.12, gap: size * 0.04 }]}>
        {Array.from({ length: QUESTION_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { width: size * 0.065 },
              index <= questionIndex && styles.reachedDot,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', justifyContent: 'center' },
  dot: { aspectRatio: 1, borderRadius: RADII.pill, backgroundColor: COLOURS.divider },
  reachedDot: { backgroundColor: COLOURS.primary },
});
