import { memo, type ReactNode } from 'react';
import { rhythmSprites } from '../../assets/images/rhythm';
import { Sprite } from '../../components/Sprite';
import type { Rect } from '../../layout/geometry';
import { MirroredSprite } from './MirroredSprite';
import type { LaneLayout } from './rhythmLayout';

/** Hides the seam between the track's two halves. */
const SEAM_OVERLAP = 1;

/** The sandy path of one lane, with its start and finish lines. */
export const Track = memo(function Track({ lane }: { lane: LaneLayout }): ReactNode {
  const { track, start, runLength } = lane;
  const leftHalf = { ...track, width: track.height * rhythmSprites.track.aspectRatio };
  const rightHalf = { ...leftHalf, x: leftHalf.x + leftHalf.width - SEAM_OVERLAP };

  // A line's drawing has its post in the upper half and the track in the lower half.
  const lineHeight = 2 * track.height;
  const lineWidth = lineHeight * rhythmSprites.finishLine.aspectRatio;
  const getLineBounds = (forepawX: number): Rect => ({
    x: forepawX - lineWidth * 0.2,
    y: track.y - track.height,
    width: lineWidth,
    height: lineHeight,
  });

  return (
    <>
      <Sprite asset={rhythmSprites.track} bounds={leftHalf} />
      <MirroredSprite asset={rhythmSprites.track} bounds={rightHalf} />
      <Sprite asset={rhythmSprites.startLine} bounds={getLineBounds(start.x)} />
      <Sprite asset={rhythmSprites.finishLine} bounds={getLineBounds(start.x + runLength)} />
    </>
  );
});
