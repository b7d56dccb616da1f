import type { ReactNode } from 'react';
import { forestGladeSprites } from '../../assets/images/forestGlade';
import type { Rect } from '../../layout/geometry';
import { PaintedLabel } from '../PaintedLabel';

const TEXT_AREA = { x: 0.1, y: 0.04, width: 0.8, height: 0.71 };
const FONT_SIZE_RATIO = 0.42;

export function Ribbon({ text, bounds }: { text: string; bounds: Rect }): ReactNode {
  return (
    <PaintedLabel
      asset={forestGladeSprites.ribbon}
      bounds={bounds}
      textArea={TEXT_AREA}
      fontSize={bounds.height * FONT_SIZE_RATIO}
      role="heading"
      text={text}
    />
  );
}
