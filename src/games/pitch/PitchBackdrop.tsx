import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pitchSprites } from '../../assets/images/pitch';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { fitRectOver } from '../../layout/fitRect';
import { getRectStyle, type Rect } from '../../layout/geometry';
import type { SceneFrame } from '../../layout/sceneFrame';
import { computePitchLayout } from './pitchLayout';

/** Keeps the horizon in view when a landscape window crops the square background. */
const BACKGROUND_ANCHOR = { x: 0.42, y: 0.8 };
const MIN_BIRCH_HEIGHT = 760;
const MIN_FOLIAGE_WIDTH = 380;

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

function CornerFoliage({ frame }: { frame: SceneFrame }): ReactNode {
  const width = Math.max(frame.width * 0.58, MIN_FOLIAGE_WIDTH * frame.controlScale);
  const size = { width, height: width / pitchSprites.canopyLeft.aspectRatio };
  const rightX = frame.width - size.width;
  const bottomY = frame.height - size.height;
  return (
    <>
      <Sprite asset={pitchSprites.canopyRight} bounds={{ ...size, x: rightX, y: 0 }} />
      <Sprite asset={pitchSprites.canopyLeft} bounds={{ ...size, x: 0, y: 0 }} />
      <Sprite asset={pitchSprites.undergrowthRight} bounds={{ ...size, x: rightX, y: bottomY }} />
      <Sprite asset={pitchSprites.undergrowthLeft} bounds={{ ...size, x: 0, y: bottomY }} />
    </>
  );
}

/** The birch wood. Its trunks and boughs stand where the web and the threads are attached. */
export function PitchBackdrop(): ReactNode {
  const frame = useSceneFrame();
  const { web, threadAnchorY } = computePitchLayout(frame);
  const { background, birch, bough } = pitchSprites;
  const windowBounds = { x: 0, y: 0, width: frame.width, height: frame.height };
  const leftX = frame.safeArea.x / 2;

  return (
    <>
      <Sprite
        asset={background}
        bounds={fitRectOver(windowBounds, background.aspectRatio, BACKGROUND_ANCHOR)}
      />
      <View style={[styles.mirrored, getRectStyle(getBoughBounds(web.x, web.y, web.width))]}>
        <Sprite asset={bough} />
      </View>
      {!frame.isPortrait && (
        <>
          <Sprite asset={bough} bounds={getBoughBounds(leftX, threadAnchorY, web.x - leftX)} />
          <Sprite asset={birch} bounds={getBirchBounds(frame, leftX, 1.3)} />
        </>
      )}
      <Sprite asset={birch} bounds={getBirchBounds(frame, web.x, 1)} />
      <Sprite asset={birch} bounds={getBirchBounds(frame, web.x + web.width, 1.15)} />
      <CornerFoliage frame={frame} />
    </>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
