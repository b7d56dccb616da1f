import { memo, type ReactNode } from 'react';
import { harmonySprites } from '../../assets/images/harmony';
import { Sprite } from '../../components/Sprite';
import { createCentredRect, getCentre, type Rect } from '../../layout/geometry';
import { FadingView } from './FadingView';

const GLOW_WIDTH_RATIO = 1.15;

interface OwlGlowProps {
  owlBounds: Rect;
  isSinging: boolean;
}

export const OwlGlow = memo(function OwlGlow({ owlBounds, isSinging }: OwlGlowProps): ReactNode {
  const size = owlBounds.width * GLOW_WIDTH_RATIO;
  return (
    <FadingView bounds={createCentredRect(getCentre(owlBounds), size)} isVisible={isSinging}>
      <Sprite asset={harmonySprites.glow} />
    </FadingView>
  );
});
