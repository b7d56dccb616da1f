import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { PressableRow, RowContent } from './Row';
import { COLOURS, RADII } from './tokens';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 22;
const TRACK_BORDER_WIDTH = 2;
const TRACK_PADDING = 3;
const SLIDE_TIMING = { duration: 150 };

interface SwitchRowProps {
  leading: ReactNode;
  title: string;
  help: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  testID: string;
}

/** The whole row is the switch, because the platform's own is smaller than the minimum target. */
export function SwitchRow({ isOn, onChange, testID, ...content }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, SLIDE_TIMING) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );

  return (
    <PressableRow
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.help}
      testID={testID}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} trailing={track} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * (TRACK_BORDER_WIDTH + TRACK_PADDING),
    padding: TRACK_PADDING,
    borderWidth: TRACK_BORDER_WIDTH,
    borderRadius: RADII.pill,
    borderColor: COLOURS.outline,
    backgroundColor: COLOURS.recess,
  },
  trackOn: { borderColor: COLOURS.primary, backgroundColor: COLOURS.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLOURS.outline,
  },
  thumbOn: { backgroundColor: COLOURS.onPrimary },
});
