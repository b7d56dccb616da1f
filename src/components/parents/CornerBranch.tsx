import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { parentsSprites } from '../../assets/images/parents';
import { Illustration } from './Illustration';

/** A fraction of the window's shorter side, which keeps the branch clear of a page's title. */
const HEIGHT_RATIO = 0.18;

export function CornerBranch(): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <Illustration
      asset={parentsSprites.cornerBranch}
      height={Math.min(width, height) * HEIGHT_RATIO}
      style={styles.branch}
    />
  );
}

const styles = StyleSheet.create({ branch: { position: 'absolute', top: 0, right: 0 } });
