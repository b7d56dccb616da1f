import type { ReactNode } from 'react';
import { ChildScreen } from '../../components/ChildScreen';
import { Instructions } from '../../components/Instructions';
import { PadlockButton } from '../../components/PadlockButton';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useLastGameId } from '../../navigation/LastGameContext';
import { AvatarButton } from './AvatarButton';
import { Panorama } from './Panorama';

export function ForestMapScreen(): ReactNode {
  const frame = useSceneFrame();
  const hasOpenedGame = useLastGameId() !== null;

  return (
    <ChildScreen testID="screen-forest-map">
      <Panorama />
      <AvatarButton bounds={frame.leadingButton} />
      <PadlockButton bounds={frame.secondaryButton} />
      <Instructions
        introLine={hasOpenedGame ? undefined : 'narr_map_intro'}
        instructionLine="narr_map_instruction"
      />
    </ChildScreen>
  );
}
