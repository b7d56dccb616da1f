import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { memorySprites } from '../../assets/images/memory';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { getRectStyle } from '../../layout/geometry';
import { computeHedge } from './hedgeLayout';
import type { MemoryLayout } from './memoryLayout';

export const Hedge = memo(function Hedge({ layout }: { layout: MemoryLayout }): ReactNode {
  const frame = useSceneFrame();
  return computeHedge(frame, layout).map(({ spriteName, bounds, isMirrored }, index) => (
    <View
      key={`${spriteName}-${index}`}
      style={[getRectStyle(bounds), isMirrored && styles.mirrored]}
    >
      <Sprite asset={memorySprites[spriteName]} />
    </View>
  ));
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
