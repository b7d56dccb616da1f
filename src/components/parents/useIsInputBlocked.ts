import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { NAVIGATION_DELAY_MS } from '../../navigation/useChildNavigation';

/** True while the screen is unfocused, and for `NAVIGATION_DELAY_MS` after each time it appears. */
export function useIsInputBlocked(): boolean {
  const [isBlocked, setIsBlocked] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocked(false), NAVIGATION_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocked(true);
      };
    }, []),
  );
  return isBlocked;
}
