import { useIsFocused } from '@react-navigation/native';
import { useIsInBackground } from './useAppState';

/** False in the background, and while the screen fades out after it was left. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  return isFocused && !isInBackground;
}
