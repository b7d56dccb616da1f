import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickRandomItem } from '../../random';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/tokens';

/** The multiplication tables that a child of seven has not learnt yet. */
const FACTORS = [6, 7, 8, 9];

function pickFactors(): { leftFactor: number; rightFactor: number } {
  return {
    leftFactor: pickRandomItem(FACTORS, Math.random),
    rightFactor: pickRandomItem(FACTORS, Math.random),
  };
}

/** The written task that replaces the hold for users of assistive technology. */
export function GateQuestion({ onAnswer }: { onAnswer(isCorrect: boolean): void }): ReactNode {
  const { t } = useTranslation();
  const [factors, setFactors] = useState(pickFactors);
  const [answer, setAnswer] = useState('');
  const [wasWrong, setWasWrong] = useState(false);

  const submitAnswer = (): void => {
    const isCorrect = Number(answer) === factors.leftFactor * factors.rightFactor;
    setWasWrong(!isCorrect);
    if (!isCorrect) {
      setFactors(pickFactors());
      setAnswer('');
    }
    onAnswer(isCorrect);
  };

  const changeAnswer = (text: string): void => {
    setAnswer(text);
    setWasWrong(false);
  };

  return (
    <View style={styles.question}>
      <TextField
        label={t('parents.gate.question', factors)}
        error={wasWrong ? t('parents.gate.wrongAnswer') : undefined}
        value={answer}
        onChangeText={changeAnswer}
        onSubmitEditing={submitAnswer}
        inputMode="numeric"
        autoFocus
      />
      <Button label={t('parents.gate.submit')} onPress={submitAnswer} />
    </View>
  );
}

const styles = StyleSheet.create({ question: { alignSelf: 'stretch', gap: SPACING.md } });
