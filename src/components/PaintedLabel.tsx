import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import type { SpriteAsset } from '../assets/spriteAsset';
import { getRectStyle, type Rect } from '../layout/geometry';
import { mapRect } from '../layout/mapRect';
import { Text } from '../ui/Text';
import { Sprite } from './Sprite';

const LINE_HEIGHT_RATIO = 1.3;

interface PaintedLabelProps {
  asset: SpriteAsset;
  bounds: Rect;
  /** The part of the drawing that holds the text, as fractions of `bounds`. */
  textArea: Rect;
  text: string;
  fontSize: number;
  colour?: string;
  role?: Role;
}

/** One line on a painted support. The support cannot grow, so the system's text size is ignored. */
export function PaintedLabel({
  asset,
  bounds,
  textArea,
  text,
  fontSize,
  colour,
  role,
}: PaintedLabelProps): ReactNode {
  return (
    <>
      <Sprite asset={asset} bounds={bounds} />
      <View style={[styles.textArea, getRectStyle(mapRect(textArea, bounds))]}>
        <Text
          variant="label"
          role={role}
          colour={colour}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {text}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  textArea: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
