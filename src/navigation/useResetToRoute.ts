import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { createResetAction } from './createResetAction';
import type { RootRoute } from './routes';

/** Returns a function that replaces the stack with one route, unless this screen was already left. */
export function useResetToRoute(): (route: RootRoute) => void {
  const navigation = useNavigation();
  return useCallback(
    (route) => {
      if (navigation.isFocused()) navigation.dispatch(createResetAction(route));
    },
    [navigation],
  );
}
