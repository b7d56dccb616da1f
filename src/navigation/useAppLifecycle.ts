import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { createResetAction } from './createResetAction';
import { PARENT_ROUTES, type RouteName, type RouteParams } from './routes';
import { useHomeRoute } from './useHomeRoute';

export const PARENT_SESSION_TIMEOUT_MS = 60_000;

const ROUTES_CLOSED_IN_BACKGROUND: readonly RouteName[] = ['Game', 'ParentalGate'];

/** Pauses sound while the app is not active, closes games in the background, and relocks the gate. */
export function useAppLifecycle(navigation: NavigationContainerRef<RouteParams>): void {
  const { audioEngine } = useServices();
  const homeRoute = useHomeRoute();
  const backgroundStartMsRef = useRef<number | null>(null);

  const openHomeFrom = (routeNames: readonly RouteName[]): void => {
    const routeName = navigation.getCurrentRoute()?.name;
    if (routeName && routeNames.includes(routeName))
      navigation.dispatch(createResetAction(homeRoute));
  };

  const handleStateChange = useEffectEvent((state: AppStateStatus) => {
    if (state === 'active') audioEngine.resume();
    else audioEngine.pause();

    // The wall clock, because the monotonic clock stops while a phone sleeps.
    if (state === 'background') {
      backgroundStartMsRef.current ??= Date.now();
      openHomeFrom(ROUTES_CLOSED_IN_BACKGROUND);
    } else if (backgroundStartMsRef.current !== null) {
      const absenceMs = Date.now() - backgroundStartMsRef.current;
      backgroundStartMsRef.current = null;
      if (absenceMs < 0 || absenceMs > PARENT_SESSION_TIMEOUT_MS) openHomeFrom(PARENT_ROUTES);
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleStateChange);
    return () => subscription.remove();
  }, []);
}
