import type { ReactNode } from 'react';
import { rhythmSprites } from '../../assets/images/rhythm';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { MirroredSprite } from '../../components/MirroredSprite';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { ANCHORS, fitRectOver } from '../../layout/fitRect';
import type { Rect } from '../../layout/geometry';
import { getLaneSprite } from './laneSprites';
import { computeRhythmLayout, type LaneLayout } from './rhythmLayout';

/** The meadow's wavy top edge overlaps the sky by this fraction of the window's short side. */
const HORIZON_OVERLAP_RATIO = 0.07;
/** The flowers cover only part of the grass behind a track, so that the hares stand out. */
const VERGE_HEIGHT_RATIO = 0.52;
/** Relative to the track's height. */
const MIN_VERGE_HEIGHT_RATIO = 0.85;
const VERGE_OVERLAP_RATIO = 0.06;
/** Breaks the symmetry of the mirrored corners. */
const RIGHT_CORNER_SIZE_RATIO = 0.72;

export function MeadowBackdrop(): ReactNode {
  const frame = useSceneFrame();
  const { width, height } = frame;
  const { lanes } = computeRhythmLayout(frame);
  const { sky, meadow, canopy, foregroundFlowers } = rhythmSprites;
  const shortSide = Math.min(width, height);
  const horizonY = lanes[0].track.y - lanes[0].track.height * 1.3;
  const skyArea = { x: 0, y: 0, width, height: horizonY + shortSide * HORIZON_OVERLAP_RATIO };
  const meadowArea = { x: 0, y: horizonY, width, height: height - horizonY };

  return (
    <>
      <Sprite asset={sky} bounds={fitRectOver(skyArea, sky.aspectRatio, ANCHORS.bottom)} />
      <Sprite asset={meadow} bounds={fitRectOver(meadowArea, meadow.aspectRatio, ANCHORS.top)} />
      <CornerPair asset={canopy} width={shortSide * 0.56} edge="top" />
      {lanes.map((lane, laneIndex) => (
        <Verge key={lane.noteValue} lane={lane} laneIndex={laneIndex} windowWidth={width} />
      ))}
      <CornerPair
        asset={foregroundFlowers}
        width={Math.max(width, height) * (frame.isPortrait ? 0.19 : 0.16)}
        edge="bottom"
      />
    </>
  );
}

interface VergeProps {
  lane: LaneLayout;
  laneIndex: number;
  windowWidth: number;
}

/** A row of the lane's flowers. Every other tile is mirrored, which hides the repetition. */
function Verge({
  lane: { noteValue, track, hare },
  laneIndex,
  windowWidth,
}: VergeProps): ReactNode {
  const asset = getLaneSprite(noteValue, 'Verge');
  const height = Math.max(
    (hare.height - track.height) * VERGE_HEIGHT_RATIO,
    track.height * MIN_VERGE_HEIGHT_RATIO,
  );
  const width = height * asset.aspectRatio;
  const tileSpacing = width * (1 - VERGE_OVERLAP_RATIO);
  const firstX = -tileSpacing * (0.05 + 0.2 * laneIndex);
  const tileCount = Math.ceil((windowWidth - firstX) / tileSpacing);

  return Array.from({ length: tileCount }, (_, index) => {
    const Tile = index % 2 === 0 ? Sprite : MirroredSprite;
    const bounds = { x: firstX + index * tileSpacing, y: track.y - height * 0.93, width, height };
    return <Tile key={index} asset={asset} bounds={bounds} />;
  });
}

interface CornerPairProps {
  /** Drawn for the left corner. */
  asset: SpriteAsset;
  width: number;
  edge: 'top' | 'bottom';
}

function CornerPair({ asset, width, edge }: CornerPairProps): ReactNode {
  const frame = useSceneFrame();
  const rightWidth = width * RIGHT_CORNER_SIZE_RATIO;
  const getBounds = (x: number, spriteWidth: number): Rect => {
    const height = spriteWidth / asset.aspectRatio;
    return { x, y: edge === 'top' ? 0 : frame.height - height, width: spriteWidth, height };
  };
  return (
    <>
      <Sprite asset={asset} bounds={getBounds(0, width)} />
      <MirroredSprite
        asset={asset}
        bounds={getBounds(Math.ceil(frame.width - rightWidth), rightWidth)}
      />
    </>
  );
}
