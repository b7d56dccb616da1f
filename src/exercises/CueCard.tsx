import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sprite } from '../components/Sprite';
import { fitRectInside } from '../layout/fitRect';
import { getRectStyle, type Rect } from '../layout/geometry';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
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
  const pictureArea = { x: size * 0.1, y: size * 0.1, width: size * 0.8, height: size * 0.66 };
  const progress = t('exercise.progress', { number: questionIndex + 1, total: QUESTION_COUNT });

  return (
    <Card
      testID={`exercise-cue-${question.answer}`}
      accessible
      role="img"
      aria-label={`${progress}. ${t(`narration.${question.line}`)}`}
      style={getRectStyle(bounds)}
    >
      <Sprite asset={question.cue} bounds={fitRectInside(pictureArea, question.cue.aspectRatio)} />
      <Text
        variant="display"
        colour={COLOURS.primary}
        allowFontScaling={false}
        style={[
          styles.questionMark,
          { right: size * 0.07, fontSize: size * 0.22, lineHeight: size * 0.3 },
        ]}
      >
        ?
      </Text>
      <View style={[styles.dots, { bottom: size * 0.08, gap: size * 0.04 }]}>
        {Array.from({ length: QUESTION_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { width: size * 0.075 },
              index <= questionIndex && styles.reachedDot,
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  questionMark: { position: 'absolute', top: 0 },
  dots: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', justifyContent: 'center' },
  dot: { aspectRatio: 1, borderRadius: RADII.pill, backgroundColor: COLOURS.divider },
  reachedDot: { backgroundColor: COLOURS.primary },
});
