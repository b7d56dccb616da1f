import type { ReactNode } from 'react';
import { ChildScreen } from '../../components/ChildScreen';
import { PadlockButton } from '../../components/PadlockButton';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useStoreActions } from '../../context/storeHooks';

import { useChildNavigation } from '../../navigation/useChildNavigation';
import { RoundButton } from '../../ui/RoundButton';

export function LaunchScreen(): ReactNode {
  const frame = useSceneFrame();
  const { openMap } = useChildNavigation();
  const { selectPlayer } = useStoreActions();

  return (
    <ChildScreen testID="screen-launch">
      <PadlockButton bounds={frame.secondaryButton} />
      <RoundButton
        testID="play-button"
        label="Jouer"
        icon="forest"
        bounds={frame.leadingButton}
        onTap={() => {
          selectPlayer(null);
          openMap();
        }}
      />
    </ChildScreen>
  );
}
