import type { ReactNode } from 'react';
import { pitchSprites } from '../../assets/images/pitch';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { MirroredView } from '../../components/MirroredView';
import { Sprite } from '../../components/Sprite';
import { getLocalRect, type Rect } from '../../layout/geometry';

/** Volette on a twig of the right-hand birch. The drawing is mirrored so that she faces the web. */
export function PitchCompanion({ bounds }: { bounds: Rect }): ReactNode {
  const size = bounds.width;
  const twigWidth = size * 1.6;
  const twigBounds = {
    x: -size * 0.25,
    y: size * 0.72,
    width: twigWidth,
    height: twigWidth / pitchSprites.twig.aspectRatio,
  };
  return (
    <MirroredView bounds={bounds}>
      <Sprite asset={pitchSprites.twig} bounds={twigBounds} />
      <CompanionBird bounds={getLocalRect(bounds)} />
    </MirroredView>
  );
}
