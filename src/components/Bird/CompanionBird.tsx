import type { ReactNode } from 'react';
import { useActivePlayer } from '../../context/storeHooks';
import type { Rect } from '../../layout/geometry';
import { useIsYawning } from '../../playLimit/PlayLimitWatcher';
import { DEFAULT_BIRD_COLOUR } from '../../profiles/childProfile';
import { Bird } from './Bird';
import { useSpeakingBeak } from './useSpeakingBeak';

/** Beyond the indices that a game gives to its own characters. */
const CHARACTER_INDEX = 11;

/** The active player's bird, who speaks the narration. `bounds` is a square, and she faces right. */
export function CompanionBird({ bounds }: { bounds: Rect }): ReactNode {
  const colour = useActivePlayer()?.birdColour ?? DEFAULT_BIRD_COLOUR;
  const pose = useIsYawning() ? 'yawn' : 'idle';
  const singAmount = useSpeakingBeak();
  return (
    <Bird
      colour={colour}
      bounds={bounds}
      pose={pose}
      characterIndex={CHARACTER_INDEX}
      singAmount={singAmount}
    />
  );
}
