import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRaisedStyle } from './getRaisedStyle';
import { Icon, type IconName } from './Icon';
import { TapArea, type TapAreaProps } from './TapArea';
import { COLOURS, RADII } from './tokens';

const ICON_SIZE_RATIO = 0.47;

interface RoundButtonProps extends Omit<TapAreaProps, 'children'> {
  icon?: IconName;
  /** Marks the button that invites the child, or a mode that is on. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** A picture, in place of `icon`. */
  children?: ReactNode;
}

/** A round paper button, for the corners of a child screen. */
export function RoundButton({
  icon,
  isHighlighted = false,
  isDisabled = false,
  onTap,
  children,
  ...tapAreaProps
}: RoundButtonProps): ReactNode {
  const faceColour = isHighlighted ? COLOURS.accent : COLOURS.paper;
  const edgeColour = isHighlighted ? COLOURS.accentEdge : COLOURS.edge;
  const handleTap = (): void => {
    if (!isDisabled) onTap();
  };

  return (
    <TapArea {...tapAreaProps} aria-disabled={isDisabled} onTap={handleTap}>
      {(isPressed) => (
        <View
          style={[styles.face, getRaisedStyle(faceColour, edgeColour, isPressed || isDisabled)]}
        >
          {icon && (
            <Icon
              name={icon}
              size={tapAreaProps.bounds.width * ICON_SIZE_RATIO}
              colour={isDisabled ? COLOURS.edge : COLOURS.text}
            />
          )}
          {children}
        </View>
      )}
    </TapArea>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    margin: 2,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
