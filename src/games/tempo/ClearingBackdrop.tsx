import type { ReactNode } from 'react';
import { tempoSprites } from '../../assets/images/tempo';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { CornerSprite } from './CornerSprite';
import { computeTempoLayout } from './tempoLayout';

export function ClearingBackdrop(): ReactNode {
  const { clearing } = computeTempoLayout(useSceneFrame());
  return (
    <>
      <Sprite asset={tempoSprites.clearing} bounds={clearing} />
      <CornerSprite asset={tempoSprites.canopy} edge="top" side="left" widthRatio={0.64} />
      <CornerSprite asset={tempoSprites.canopy} edge="top" side="right" widthRatio={0.86} />
    </>
  );
}
