import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOscillation } from '../../animation/idleAnimations';
import { forestGladeSprites } from '../../assets/images/forestGlade';
import { PaintedLabel } from '../../components/PaintedLabel';
import type { Rect } from '../../layout/geometry';
import { TapArea } from '../../ui/TapArea';
import { COLOURS, PRESS_DEPTH } from '../../ui/tokens';

const TEXT_AREA = { x: 0.35, y: 0.04, width: 0.58, height: 0.86 };
const FONT_SIZE_RATIO = 0.38;
const PULSE_AMPLITUDE = 0.04;
const PULSE_DURATION_MS = 1100;

export function PlayButton({ bounds, onTap }: { bounds: Rect; onTap(): void }): ReactNode {
  const { t } = useTranslation();
  const pulse = useOscillation(0, PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + PULSE_AMPLITUDE * pulse.get() }],
  }));

  return (
    <TapArea testID="play-button" label={t('forest.play')} bounds={bounds} onTap={onTap}>
      {(isPressed) => (
        <Animated.View style={[styles.face, pulseStyle]}>
          <PaintedLabel
            asset={forestGladeSprites.playButton}
            bounds={{ ...bounds, x: 0, y: isPressed ? 2 * PRESS_DEPTH : 0 }}
            textArea={TEXT_AREA}
            text={t('forest.play')}
            fontSize={bounds.height * FONT_SIZE_RATIO}
            colour={COLOURS.paper}
          />
        </Animated.View>
      )}
    </TapArea>
  );
}

const styles = StyleSheet.create({ face: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
