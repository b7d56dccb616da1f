import type { ReactNode } from 'react';
import { ChildScreen } from '../../components/ChildScreen';
import { PadlockButton } from '../../components/PadlockButton';
import { useSceneFrame } from '../../components/useSceneFrame';

export function BedtimeScreen(): ReactNode {
  const frame = useSceneFrame();

  return (
    <ChildScreen testID="screen-bedtime">
      <PadlockButton bounds={frame.secondaryButton} />
    </ChildScreen>
  );
}
