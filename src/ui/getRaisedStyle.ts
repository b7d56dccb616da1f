import type { ViewStyle } from 'react-native';
import { EDGE_HEIGHT, PRESS_DEPTH } from './tokens';

/** Returns the style of a raised surface. Pressing it sinks the face and moves no neighbour. */
export function getRaisedStyle(
  faceColour: string,
  edgeColour: string,
  isPressed = false,
): ViewStyle {
  const depth = isPressed ? PRESS_DEPTH : 0;
  return {
    backgroundColor: faceColour,
    boxShadow: `0 ${EDGE_HEIGHT - depth}px 0 ${edgeColour}`,
    transform: [{ translateY: depth }],
  };
}
