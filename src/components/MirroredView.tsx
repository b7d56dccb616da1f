import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRectStyle, type Rect } from '../layout/geometry';

interface MirroredViewProps {
  /** Defaults to the parent's. */
  bounds?: Rect;
  children: ReactNode;
}

/** Flips its children horizontally about the centre of `bounds`. It takes no touch. */
export function MirroredView({ bounds, children }: MirroredViewProps): ReactNode {
  return (
    <View style={[bounds ? getRectStyle(bounds) : StyleSheet.absoluteFill, styles.mirrored]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }], pointerEvents: 'none' },
});
