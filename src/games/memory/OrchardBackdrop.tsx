import type { ReactNode } from 'react';
import { memorySprites } from '../../assets/images/memory';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { fitRectOver } from '../../layout/fitRect';

/** In landscape, keeps the sky behind the birds and the horizon behind the hedge. */
const CROP_ANCHOR = { x: 0.5, y: 0.36 };

/** The hedge is part of the play area, because the rainbow appears between it and this sky. */
export function OrchardBackdrop(): ReactNode {
  const { width, height } = useSceneFrame();
  const { orchard } = memorySprites;
  return (
    <Sprite
      asset={orchard}
      bounds={fitRectOver({ x: 0, y: 0, width, height }, orchard.aspectRatio, CROP_ANCHOR)}
    />
  );
}
