import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { GameId } from '../src/games/gameIds';
import type { Rect } from '../src/layout/geometry';
import { activateElement } from './renderApp';

const MAIN_TARGET_IDS: Record<GameId, RegExp> = {
  tempo: /^crank$/,
  pitch: /^spider-(\d|web)$/,
  harmony: /^owl-/,
  dynamics: /^bubble-/,
  rhythm: /^start-flag$/,
  memory: /^memory-bird-/,
};

/** Activates each target that starts a sound in the open game. */
export function activateMainTargets(gameId: GameId): void {
  for (const target of screen.getAllByTestId(MAIN_TARGET_IDS[gameId])) activateElement(target);
}

/** Returns the bounds of a `TouchTarget`, before any animated transform. */
export function getTargetBounds(testID: string): Rect {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId(testID).props.style);
  return { x: left, y: top, width, height };
}
