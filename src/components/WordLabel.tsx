import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getScaledTextSize } from '../ui/getScaledTextSize';
import { Text } from '../ui/Text';
import { COLOURS, RADII, SPACING } from '../ui/tokens';
import { useSceneFrame } from './useSceneFrame';

interface WordLabelProps {
  text: string;
  surfaceColour?: string;
  inkColour?: string;
}

/** A word on a paper pill, centred by its parent. It is part of the picture, so its size is fixed. */
export function WordLabel({
  text,
  surfaceColour = COLOURS.paper,
  inkColour = COLOURS.text,
}: WordLabelProps): ReactNode {
  const { controlScale } = useSceneFrame();

  return (
    <View aria-hidden style={[styles.pill, { backgroundColor: surfaceColour }]}>
      <Text
        variant="label"
        colour={inkColour}
        allowFontScaling={false}
        numberOfLines={1}
        style={getScaledTextSize('label', controlScale)}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
