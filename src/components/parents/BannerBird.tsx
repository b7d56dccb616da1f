import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DEFAULT_BIRD_COLOUR } from '../../profiles/childProfile';
import { StillBird } from '../Bird/StillBird';
import { BANNER_SUBJECT_HEIGHT } from './ClearingBanner';

const SIZE = { width: BANNER_SUBJECT_HEIGHT, height: BANNER_SUBJECT_HEIGHT };

export function BannerBird(): ReactNode {
  return (
    <View style={SIZE}>
      <StillBird colour={DEFAULT_BIRD_COLOUR} bounds={{ x: 0, y: 0, ...SIZE }} />
    </View>
  );
}
