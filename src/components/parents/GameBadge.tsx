import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameId } from '../../games/gameIds';
import { GAMES } from '../../games/registry';
import { COLOURS, RADII, TINTS, type TintName } from '../../ui/tokens';
import { ANIMAL_SPRITES } from '../animalSprites';
import { Sprite } from '../Sprite';

export const GAME_TINTS: Record<GameId, TintName> = {
  tempo: 'terracotta',
  pitch: 'heather',
  harmony: 'sky',
  dynamics: 'pond',
  rhythm: 'fern',
  memory: 'amber',
};

interface GameBadgeProps {
  gameId: GameId;
  size: number;
  isFaded?: boolean;
}

/** The portrait of a game's animal on a tinted disc. */
export function GameBadge({ gameId, size, isFaded = false }: GameBadgeProps): ReactNode {
  const backgroundColor = isFaded ? COLOURS.page : TINTS[GAME_TINTS[gameId]].surface;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <View style={[StyleSheet.absoluteFill, isFaded && styles.faded]}>
        <Sprite asset={ANIMAL_SPRITES[GAMES[gameId].animal].badge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill, overflow: 'hidden' },
  faded: { opacity: 0.25 },
});
