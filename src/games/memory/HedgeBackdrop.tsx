import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { memorySprites } from '../../assets/images/memory';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { getRectStyle } from '../../layout/geometry';
import { computeScenery } from './hedgeLayout';
import { computeMemoryLayout } from './memoryLayout';

export function HedgeBackdrop(): ReactNode {
  const frame = useSceneFrame();
  return computeScenery(frame, computeMemoryLayout(frame)).map(
    ({ spriteName, bounds, isMirrored }, index) => (
      <View
        key={`${spriteName}-${index}`}
        style={[getRectStyle(bounds), isMirrored && styles.mirrored]}
      >
        <Sprite asset={memorySprites[spriteName]} />
      </View>
    ),
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
