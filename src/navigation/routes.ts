import type { StackScreenProps } from '@react-navigation/stack';
import type { GameId } from '../games/gameIds';

/** A child screen is always alone on the stack, so the screen before it is unmounted. */
export type ChildRoute =
  | { name: 'Launch' | 'ChildPicker' | 'ForestMap' | 'Bedtime'; params?: undefined }
  | { name: 'Game'; params: { gameId: GameId } };

/** A route that replaces the whole stack. */
export type RootRoute =
  | ChildRoute
  | { name: 'ParentalGate'; params: { returnRoute: ChildRoute } }
  | { name: 'ParentArea'; params?: undefined };

export type RouteParams = {
  Launch: undefined;
  ChildPicker: undefined;
  ForestMap: undefined;
  Game: { gameId: GameId };
  Bedtime: undefined;
  ParentalGate: { returnRoute: ChildRoute };
  ParentArea: undefined;
  /** Without `profileId`, the editor creates a profile. */
  ProfileEditor: { profileId?: string };
  ProfileProgress: { profileId: string };
  ParentGuide: undefined;
  GameGuide: { gameId: GameId };
  About: undefined;
};
export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RouteParams, Name>;

/** The routes behind the parental gate. */
export const PARENT_ROUTES: readonly RouteName[] = [
  'ParentArea',
  'ProfileEditor',
  'ProfileProgress',
  'ParentGuide',
  'GameGuide',
  'About',
];

/** The routes on which the forest recording plays. */
export const FOREST_ROUTES: readonly RouteName[] = ['Launch', 'ChildPicker', 'ForestMap'];
