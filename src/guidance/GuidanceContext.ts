import { createContext, useContext, useEffect, useLayoutEffect, useSyncExternalStore } from 'react';
import type { AudioEngine } from '../audio/audioEngine';
import { useRequiredContext } from '../context/useRequiredContext';
import { createActivityTracker, type ActivityTracker, type SceneMode } from './activityTracker';
import { createConceptNamer, type ConceptNamer } from './conceptNamer';
import { createHintSource, type HintGesture, type HintSource } from './hintGesture';
import { createNarrator, type NarrationKey, type Narrator } from './narrator';

/** What guides the child during one visit of a screen. Every member is referentially stable. */
export interface Guidance {
  narrator: Narrator;
  activity: ActivityTracker;
  conceptNamer: ConceptNamer;
  hint: HintSource;
}

export function createGuidance(audioEngine: AudioEngine): Guidance {
  const narrator = createNarrator(audioEngine);
  const activity = createActivityTracker(narrator);
  return {
    narrator,
    activity,
    conceptNamer: createConceptNamer(narrator, activity),
    hint: createHintSource(),
  };
}

export const GuidanceContext = createContext<Guidance | null>(null);

export function useGuidance(): Guidance {
  return useRequiredContext(GuidanceContext, 'ChildScreen');
}

export function useSpokenLine(): NarrationKey | null {
  const { narrator } = useGuidance();
  return useSyncExternalStore(narrator.subscribe, narrator.getLine);
}

export function useSceneMode(): SceneMode {
  const { activity } = useGuidance();
  return useSyncExternalStore(activity.subscribe, activity.getMode);
}

/** Holds the scene in `mode` while the calling component is mounted. */
export function useDeclareSceneMode(mode: SceneMode): void {
  const { activity } = useGuidance();
  useEffect(() => activity.setMode(mode), [activity, mode]);
  useEffect(() => () => activity.setMode('free'), [activity]);
}

/** Tells the hint hand what to act out. `getGesture` is called each time the hand appears. */
export function useHintGesture(getGesture: () => HintGesture): void {
  const { hint } = useGuidance();
  useLayoutEffect(() => hint.setGestureFactory(getGesture));
}

export const SceneRunningContext = createContext(false);

/** True while the scene is visible: loaded, not left, and not covered by the system. */
export function useIsSceneRunning(): boolean {
  return useContext(SceneRunningContext);
}
