import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Rect } from '../../layout/geometry';
import { Card } from '../../ui/Card';
import { FadingView } from './FadingView';
import { GroupPicture } from './GroupPicture';
import type { OwlGroup } from './harmonyRules';

const CUE_GROUPS = ['duet', 'chord'] as const;

interface GroupCueProps {
  bounds: Rect;
  /** A solo has no cue. */
  group: OwlGroup;
}

/** Pictures and names the group that the child has just played. */
export const GroupCue = memo(function GroupCue({ bounds, group }: GroupCueProps): ReactNode {
  return CUE_GROUPS.map((cueGroup) => (
    <FadingView key={cueGroup} bounds={bounds} isVisible={cueGroup === group}>
      <Card style={styles.card}>
        <GroupPicture group={cueGroup} />
      </Card>
    </FadingView>
  ));
});

const styles = StyleSheet.create({ card: { flex: 1, padding: 2 } });
