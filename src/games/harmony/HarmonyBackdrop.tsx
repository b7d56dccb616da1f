import type { ReactNode } from 'react';
import { harmonySprites } from '../../assets/images/harmony';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { computeSceneryLayout } from './sceneryLayout';

export function HarmonyBackdrop(): ReactNode {
  const { sky, moon, meadow, trunk, canopy } = computeSceneryLayout(useSceneFrame());
  return (
    <>
      <Sprite asset={harmonySprites.sky} bounds={sky} />
      <Sprite asset={harmonySprites.moonHalo} bounds={moon} />
      <Sprite asset={harmonySprites.moon} bounds={moon} />
      <Sprite asset={harmonySprites.moonSleepingFace} bounds={moon} />
      <Sprite asset={harmonySprites.meadow} bounds={meadow} />
      <Sprite asset={harmonySprites.trunk} bounds={trunk} />
      <Sprite asset={harmonySprites.canopy} bounds={canopy} />
    </>
  );
}
