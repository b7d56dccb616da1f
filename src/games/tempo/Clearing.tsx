import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tempoSprites } from '../../assets/images/tempo';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { computeTempoLayout } from './tempoLayout';

const { clearing, canopy, wildflowers } = tempoSprites;

/** The bear's clearing, framed by leaves and flowers in the corners of the window. */
export function Clearing(): ReactNode {
  const frame = useSceneFrame();
  const shortSide = Math.min(frame.width, frame.height);
  const canopyWidth = shortSide * 0.78;
  const flowersWidth = shortSide * 0.56;
  const flowersHeight = flowersWidth / wildflowers.aspectRatio;

  const leftCorners = (
    <>
      <Sprite
        asset={canopy}
        bounds={{ x: 0, y: 0, width: canopyWidth, height: canopyWidth / canopy.aspectRatio }}
      />
      <Sprite
        asset={wildflowers}
        bounds={{
          x: 0,
          y: frame.height - flowersHeight,
          width: flowersWidth,
          height: flowersHeight,
        }}
      />
    </>
  );

  return (
    <>
      <Sprite asset={clearing} bounds={computeTempoLayout(frame).clearing} />
      {leftCorners}
      <View style={styles.mirrored}>{leftCorners}</View>
    </>
  );
}

const styles = StyleSheet.create({
  mirrored: { ...StyleSheet.absoluteFill, transform: [{ scaleX: -1 }], pointerEvents: 'none' },
});
