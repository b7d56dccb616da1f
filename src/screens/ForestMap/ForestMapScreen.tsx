import type { ReactNode } from 'react';
import { ChildScreen } from '../../components/ChildScreen';
import { PadlockButton } from '../../components/PadlockButton';
import { useSceneFrame } from '../../components/useSceneFrame';

import { GAME_IDS } from '../../games/gameIds';
import { useChildNavigation } from '../../navigation/useChildNavigation';
import { RoundButton } from '../../ui/RoundButton';

export function ForestMapScreen(): ReactNode {
  const frame = useSceneFrame();

  const { openGame } = useChildNavigation();
  return (
    <ChildScreen testID="screen-forest-map">
      <PadlockButton bounds={frame.secondaryButton} />

      {GAME_IDS.map((gameId, index) => (
        <RoundButton
          key={gameId}
          testID={`map-stop-${gameId}`}
          label={gameId}
          icon="forest"
          bounds={{
            x: 60 + (index % 3) * 80,
            y: 160 + Math.floor(index / 3) * 80,
            width: 64,
            height: 64,
          }}
          onTap={() => openGame(gameId)}
        />
      ))}
    </ChildScreen>
  );
}
