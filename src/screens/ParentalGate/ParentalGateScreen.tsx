import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { parentsSprites } from '../../assets/images/parents';
import { CornerBranch } from '../../components/parents/CornerBranch';
import { Illustration } from '../../components/parents/Illustration';
import { MAX_TITLE_FONT_SCALE } from '../../components/parents/ParentPage';
import { useIsInputBlocked } from '../../components/parents/useIsInputBlocked';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useStoreActions } from '../../context/storeHooks';
import type { ScreenProps } from '../../navigation/routes';
import { useBackAction } from '../../navigation/useBackAction';
import { useResetToRoute } from '../../navigation/useResetToRoute';
import { usePlayLimit } from '../../playLimit/PlayLimitContext';
import { useTouchGesture } from '../../touch/useTouchGesture';
import { RoundButton } from '../../ui/RoundButton';
import { Text } from '../../ui/Text';
import { COLOURS, SPACING } from '../../ui/tokens';
import { GateDots } from './GateDots';
import { GateQuestion } from './GateQuestion';
import { useGateLock } from './useGateLock';

const MAX_PANEL_WIDTH = 340;

export function ParentalGateScreen({ route }: ScreenProps<'ParentalGate'>): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { leadingButton } = useSceneFrame();
  const resetToRoute = useResetToRoute();
  const { isExpired } = usePlayLimit();
  const { updateSettings } = useStoreActions();
  const isInputBlocked = useIsInputBlocked();
  const [isQuestionShown, setIsQuestionShown] = useState(false);

  const leaveGate = (): void => resetToRoute(route.params.returnRoute);
  const openParentArea = (): void => {
    if (isExpired) updateSettings({ playDeadlineAt: null });
    resetToRoute({ name: 'ParentArea' });
  };
  const { lock, status } = useGateLock({ onUnlock: openParentArea, onRejection: leaveGate });
  const showQuestion = (): void => {
    lock.startQuestion();
    setIsQuestionShown(true);
  };
  const screenGesture = useTouchGesture({
    onPointerDown: () => lock.pressScreen(),
    onPointerEnd: () => lock.releaseScreen(),
  });
  useBackAction(leaveGate);

  const isLandscape = width > height;
  const pictureWidth = isLandscape ? width * 0.42 : Math.min(width * 0.94, height * 0.48);
  const safeAreaPadding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.md,
    paddingLeft: insets.left + SPACING.md,
    paddingRight: insets.right + SPACING.md,
  };

  return (
    <GestureDetector gesture={screenGesture} touchAction="pan-y">
      <View testID="screen-parental-gate" collapsable={false} style={styles.screen}>
        <CornerBranch />
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isLandscape && styles.row, safeAreaPadding]}
          >
            {/* The keyboard needs the picture's room. */}
            {!isQuestionShown && (
              <Illustration
                asset={parentsSprites.gardenGate}
                height={pictureWidth / parentsSprites.gardenGate.aspectRatio}
              />
            )}
            <View style={styles.panel}>
              <Text
                role="heading"
                variant="display"
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.text}
              >
                {t('parents.gate.title')}
              </Text>
              {isQuestionShown ? (
                <GateQuestion onAnswer={(isCorrect) => lock.submitAnswer(isCorrect)} />
              ) : (
                <>
                  <Text style={styles.text}>{t('parents.gate.instruction')}</Text>
                  <GateDots
                    lock={lock}
                    isHolding={status === 'holding' || status === 'unlocked'}
                    onActivate={showQuestion}
                  />
                  <Text variant="caption" colour={COLOURS.secondaryText} style={styles.text}>
                    {t('parents.gate.help')}
                  </Text>
                </>
              )}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
        <RoundButton
          testID="close-button"
          icon="close"
          label={t('parents.common.close')}
          bounds={leadingButton}
          onTap={() => !isInputBlocked && leaveGate()}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOURS.page },
  body: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  row: { flexDirection: 'row' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { textAlign: 'center' },
});
