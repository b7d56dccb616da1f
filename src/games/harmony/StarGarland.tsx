import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { harmonySprites } from '../../assets/images/harmony';
import { Sprite } from '../../components/Sprite';
import { computeGarlandStars } from './garlandLayout';
import type { OwlLayout } from './harmonyLayout';

interface StarGarlandProps {
  lowerOwl: OwlLayout;
  higherOwl: OwlLayout;
  scale: number;
}

/** Links the note names of two owls that sing together, with stars in both their colours. */
export const StarGarland = memo(function StarGarland({
  lowerOwl,
  higherOwl,
  scale,
}: StarGarlandProps): ReactNode {
  const stars = [lowerOwl, higherOwl].map(({ note }) => harmonySprites[`star${note}`]);
  return (
    <View testID={`garland-${lowerOwl.note}-${higherOwl.note}`} style={styles.garland}>
      {computeGarlandStars(lowerOwl.label, higherOwl.label, scale).map((bounds, index) => (
        <Sprite key={index} asset={stars[index % stars.length]} bounds={bounds} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  garland: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
