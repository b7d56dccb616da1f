import { useHomeRoute } from './useHomeRoute';
import { useResetToRoute } from './useResetToRoute';

/** Returns a function that leaves the parent screens, which locks the gate again. */
export function useCloseParentScreens(): () => void {
  const resetToRoute = useResetToRoute();
  const homeRoute = useHomeRoute();
  return () => resetToRoute(homeRoute);
}
