import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/storeHooks';
import { FOREST_ROUTES, type RouteName } from '../navigation/routes';
import { useIsInBackground } from '../navigation/useAppState';
import { createAmbientLoop } from './ambientLoop';

/** Plays the forest recording on the forest's screens, and fades it out on the others. */
export function useAmbientLoop(routeName: RouteName): void {
  const { audioEngine } = useServices();
  const { ambientVolume } = useSettings();
  const isInBackground = useIsInBackground();
  const [ambientLoop] = useState(() => createAmbientLoop(audioEngine));

  useEffect(() => {
    if (isInBackground) ambientLoop.stop();
    else ambientLoop.fadeTo(FOREST_ROUTES.includes(routeName) ? ambientVolume : 0);
  }, [ambientLoop, routeName, ambientVolume, isInBackground]);

  useEffect(() => ambientLoop.stop, [ambientLoop]);
}
