import { memo, useEffect, useState, type ReactNode } from 'react';
import { harmonySprites } from '../../assets/images/harmony';
import { Sprite } from '../../components/Sprite';
import type { Rect } from '../../layout/geometry';
import { FadingView } from './FadingView';
import { GroupPicture } from './GroupPicture';
import type { PlayedGroup } from './useOwlChoir';

const CUE_DURATION_MS = 3200;
const CUE_GROUPS = ['duet', 'chord'] as const;

interface GroupCueProps {
  bounds: Rect;
  moonBounds: Rect;
  lastGroup?: PlayedGroup;
}

/** Pictures and names the group that the child has just played, while the moon wakes to listen. */
export const GroupCue = memo(function GroupCue({
  bounds,
  moonBounds,
  lastGroup,
}: GroupCueProps): ReactNode {
  const [expiredGroup, setExpiredGroup] = useState<PlayedGroup>();
  const visibleGroup = lastGroup === expiredGroup ? undefined : lastGroup?.group;

  useEffect(() => {
    if (!lastGroup) return undefined;
    const timer = setTimeout(() => setExpiredGroup(lastGroup), CUE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lastGroup]);

  return (
    <>
      <FadingView bounds={moonBounds} isVisible={visibleGroup !== undefined}>
        <Sprite asset={harmonySprites.moon} />
        <Sprite asset={harmonySprites.moonSmilingFace} />
      </FadingView>
      {CUE_GROUPS.map((group) => (
        <FadingView key={group} bounds={bounds} isVisible={group === visibleGroup}>
          <GroupPicture group={group} />
        </FadingView>
      ))}
    </>
  );
});
