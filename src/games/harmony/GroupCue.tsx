import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { harmonySprites } from '../../assets/images/harmony';
import { Sprite } from '../../components/Sprite';
import type { Rect } from '../../layout/geometry';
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
      <Sprite asset={harmonySprites.cuePaper} />
      <View style={styles.content}>
        <GroupPicture group={cueGroup} />
      </View>
    </FadingView>
  ));
});

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: '7%', paddingBottom: '3%' },
});
