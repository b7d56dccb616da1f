import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function subscribeToAppState(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

function useIsAppState(state: AppStateStatus): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === state);
}

export function useIsInBackground(): boolean {
  return useIsAppState('background');
}

/** True on iOS while Control Centre, the app switcher or a call covers the app. */
export function useIsInterrupted(): boolean {
  return useIsAppState('inactive');
}
