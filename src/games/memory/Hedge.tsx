import { memo, type ReactNode } from 'react';
import { memorySprites } from '../../assets/images/memory';
import { MirroredSprite } from '../../components/MirroredSprite';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { computeHedge } from './hedgeLayout';
import type { MemoryLayout } from './memoryLayout';

export const Hedge = memo(function Hedge({ layout }: { layout: MemoryLayout }): ReactNode {
  const frame = useSceneFrame();
  return computeHedge(frame, layout).map(({ spriteName, bounds, isMirrored }, index) => {
    const Item = isMirrored ? MirroredSprite : Sprite;
    return (
      <Item key={`${spriteName}-${index}`} asset={memorySprites[spriteName]} bounds={bounds} />
    );
  });
});
