import { memo, type ReactNode } from 'react';
import { harmonySprites } from '../../assets/images/harmony';
import { Sprite } from '../../components/Sprite';
import type { Rect } from '../../layout/geometry';
import { FadingView } from './FadingView';

interface MoonProps {
  bounds: Rect;
  isAwake: boolean;
}

export const Moon = memo(function Moon({ bounds, isAwake }: MoonProps): ReactNode {
  return (
    <>
      <Sprite asset={harmonySprites.moonHalo} bounds={bounds} />
      <Sprite asset={harmonySprites.moon} bounds={bounds} />
      <FadingView bounds={bounds} isVisible={!isAwake}>
        <Sprite asset={harmonySprites.moonSleepingFace} />
      </FadingView>
      <FadingView bounds={bounds} isVisible={isAwake}>
        <Sprite asset={harmonySprites.moonSmilingFace} />
      </FadingView>
    </>
  );
});
