import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { RootRoute } from './routes';

export function createResetAction(route: RootRoute): NavigationAction {
  return CommonActions.reset({ index: 0, routes: [route] });
}
