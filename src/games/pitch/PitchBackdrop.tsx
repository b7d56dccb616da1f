import type { ReactNode } from 'react';
import { pitchSprites } from '../../assets/images/pitch';
import { MirroredSprite } from '../../components/MirroredSprite';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { ANCHORS, fitRectInside, fitRectOver } from '../../layout/fitRect';
import { getLocalRect, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { computePitchLayout } from './pitchLayout';

/** Keeps the horizon in view when a landscape window crops the square background. */
const BACKGROUND_ANCHOR = { x: 0.42, y: 0.72 };
const MIN_BIRCH_HEIGHT = 760;
const FOLIAGE_WIDTH = 380;

/** `heightRatio` above 1 gives a trunk another width, and shifts its markings. */
function getBirchBounds(frame: SceneFrame, centreX: number, heightRatio: number): Rect {
  const height = Math.max(frame.height, MIN_BIRCH_HEIGHT * frame.controlScale) * heightRatio;
  const width = height * pitchSprites.birch.aspectRatio;
  return { x: centreX - width / 2, y: frame.height - height, width, height };
}

function getBoughBounds(x: number, centreY: number, width: number): Rect {
  const height = width / pitchSprites.bough.aspectRatio;
  return { x, y: centreY - height / 2, width, height };
}

function Canopy({ frame }: { frame: SceneFrame }): ReactNode {
  const width = FOLIAGE_WIDTH * frame.controlScale;
  const bounds = { x: 0, y: 0, width, height: width / pitchSprites.canopyLeft.aspectRatio };
  return (
    <>
      <Sprite asset={pitchSprites.canopyRight} bounds={{ ...bounds, x: frame.width - width }} />
      <Sprite asset={pitchSprites.canopyLeft} bounds={bounds} />
    </>
  );
}

/** Its two halves always meet, so that the grass has no gap. */
function Undergrowth({ frame }: { frame: SceneFrame }): ReactNode {
  const width = Math.max(frame.width * 0.52, FOLIAGE_WIDTH * frame.controlScale);
  const height = width / pitchSprites.undergrowthLeft.aspectRatio;
  const bounds = { x: 0, y: frame.height - height, width, height };
  return (
    <>
      <Sprite
        asset={pitchSprites.undergrowthRight}
        bounds={{ ...bounds, x: frame.width - width }}
      />
      <Sprite asset={pitchSprites.undergrowthLeft} bounds={bounds} />
    </>
  );
}

/** The birch wood. Its trunks and boughs stand where the web and the threads are attached. */
export function PitchBackdrop(): ReactNode {
  const frame = useSceneFrame();
  const { web, threadAnchorY } = computePitchLayout(frame);
  const { background, birch, bough, sunlight } = pitchSprites;
  const windowBounds = getLocalRect(frame);
  const leftX = frame.safeArea.x / 2;

  return (
    <>
      <Sprite
        asset={background}
        bounds={fitRectOver(windowBounds, background.aspectRatio, BACKGROUND_ANCHOR)}
      />
      <Sprite
        asset={sunlight}
        bounds={fitRectInside(windowBounds, sunlight.aspectRatio, ANCHORS.topLeft)}
      />
      <MirroredSprite asset={bough} bounds={getBoughBounds(web.x, web.y, web.width)} />
      {!frame.isPortrait && (
        <>
          <Sprite asset={bough} bounds={getBoughBounds(leftX, threadAnchorY, web.x - leftX)} />
          <Sprite asset={birch} bounds={getBirchBounds(frame, leftX, 1.3)} />
        </>
      )}
      <Sprite asset={birch} bounds={getBirchBounds(frame, web.x, 1)} />
      <Sprite asset={birch} bounds={getBirchBounds(frame, web.x + web.width, 1.15)} />
      <Canopy frame={frame} />
      <Undergrowth frame={frame} />
    </>
  );
}
