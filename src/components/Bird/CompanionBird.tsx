import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { useActivePlayer } from '../../context/storeHooks';
import { getLocalRect, type Rect } from '../../layout/geometry';
import { useIsYawning } from '../../playLimit/PlayLimitWatcher';
import { DEFAULT_BIRD_COLOUR } from '../../profiles/childProfile';
import { MirroredView } from '../MirroredView';
import { Bird } from './Bird';
import { useSpeakingBeak } from './useSpeakingBeak';

/** Beyond the indices that a game gives to its own characters. */
const CHARACTER_INDEX = 11;

interface CompanionBirdProps {
  /** A square. */
  bounds: Rect;
  isFacingLeft?: boolean;
  walkPhase?: DerivedValue<number>;
}

/** The active player's bird, who speaks the narration. */
export function CompanionBird({
  bounds,
  isFacingLeft = false,
  walkPhase,
}: CompanionBirdProps): ReactNode {
  const colour = useActivePlayer()?.birdColour ?? DEFAULT_BIRD_COLOUR;
  const pose = useIsYawning() ? 'yawn' : 'idle';
  const singAmount = useSpeakingBeak();
  const bird = (
    <Bird
      colour={colour}
      bounds={isFacingLeft ? getLocalRect(bounds) : bounds}
      pose={pose}
      characterIndex={CHARACTER_INDEX}
      walkPhase={walkPhase}
      singAmount={singAmount}
    />
  );
  return isFacingLeft ? <MirroredView bounds={bounds}>{bird}</MirroredView> : bird;
}
