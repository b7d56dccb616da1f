import { useMemo, type ReactNode } from 'react';
import { dynamicsSprites } from '../../assets/images/dynamics';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { Sprite } from '../../components/Sprite';
import { TouchSurface } from '../../components/TouchSurface';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useHintGesture } from '../../guidance/GuidanceContext';
import type { Point } from '../../layout/geometry';
import { findTouchedBubble, getInflationCentre } from './bubblePath';
import { computeDynamicsLayout } from './dynamicsLayout';
import { FloatingBubble } from './FloatingBubble';
import { Toad } from './Toad';
import { useBubbles } from './useBubbles';

export function DynamicsPlayArea(): ReactNode {
  const frame = useSceneFrame();
  const layout = useMemo(() => computeDynamicsLayout(frame), [frame]);
  const { bubbles, getLatestBubbles, popBubble } = useBubbles();

  // The one position that every bubble passes through.
  useHintGesture(() => [[getInflationCentre(layout, 'f')]]);

  const popTouchedBubble = (point: Point): void => {
    const bubble = findTouchedBubble(layout, getLatestBubbles(), point, performance.now());
    if (bubble) popBubble(bubble);
  };

  return (
    <TouchSurface onPointerDown={popTouchedBubble}>
      <Sprite asset={dynamicsSprites.ripples} bounds={layout.ripples} />
      <Toad bounds={layout.toad} newestBubble={bubbles.at(-1)} />
      <Sprite asset={dynamicsSprites.lilyPad} bounds={layout.lilyPad} />
      <CompanionBird bounds={layout.companion} isFacingLeft />
      {bubbles.map((bubble) => (
        <FloatingBubble key={bubble.id} bubble={bubble} layout={layout} onPop={popBubble} />
      ))}
    </TouchSurface>
  );
}
