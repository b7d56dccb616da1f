import type { ReactNode } from 'react';
import { GameFrame } from '../../components/GameFrame';
import { GAMES } from '../../games/registry';
import type { ScreenProps } from '../../navigation/routes';

export function GameScreen({ route }: ScreenProps<'Game'>): ReactNode {
  return <GameFrame game={GAMES[route.params.gameId]} />;
}
