import type { ReactNode } from 'react';
import { harmonySprites } from '../../assets/images/harmony';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { computeSceneryLayout } from './sceneryLayout';

export function HarmonyBackdrop(): ReactNode {
  const { sky, clouds, meadow, grass, trunk, canopy } = computeSceneryLayout(useSceneFrame());
  return (
    <>
      <Sprite asset={harmonySprites.sky} bounds={sky} />
      {clouds.map((bounds, index) => (
        <Sprite key={index} asset={harmonySprites.cloud} bounds={bounds} />
      ))}
      <Sprite asset={harmonySprites.meadow} bounds={meadow} />
      <Sprite asset={harmonySprites.trunk} bounds={trunk} />
      <Sprite asset={harmonySprites.grass} bounds={grass} />
      <Sprite asset={harmonySprites.canopy} bounds={canopy} />
    </>
  );
}
