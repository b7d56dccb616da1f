import type { ReactNode } from 'react';
import { MirroredView } from './MirroredView';
import { Sprite, type SpriteProps } from './Sprite';

export function MirroredSprite({ asset, bounds }: SpriteProps): ReactNode {
  return (
    <MirroredView bounds={bounds}>
      <Sprite asset={asset} />
    </MirroredView>
  );
}
