import { createContext } from 'react';
import { useRequiredContext } from '../context/useRequiredContext';
import type { SceneFrame } from '../layout/sceneFrame';

export const SceneFrameContext = createContext<SceneFrame | null>(null);

/** The result is referentially stable until the window or its insets change. */
export function useSceneFrame(): SceneFrame {
  return useRequiredContext(SceneFrameContext, 'SceneFrameProvider');
}
