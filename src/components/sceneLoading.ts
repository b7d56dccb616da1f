import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';

/** A scene appears after this time even if one of its images has not loaded. */
const SCENE_LOAD_TIMEOUT_MS = 2500;

interface ImageLoadTracker {
  add(imageId: string): void;
  remove(imageId: string): void;
}

export const ImageLoadContext = createContext<ImageLoadTracker | null>(null);

/** Tracks the sprites below an `ImageLoadContext`, so that their scene can appear whole. */
export function useSceneLoading(): { tracker: ImageLoadTracker; isLoaded: boolean } {
  const [isLoaded, setIsLoaded] = useState(false);
  const [tracker] = useState<ImageLoadTracker>(() => {
    const pendingIds = new Set<string>();
    return {
      add: (imageId) => pendingIds.add(imageId),
      remove(imageId) {
        if (pendingIds.delete(imageId) && pendingIds.size === 0) setIsLoaded(true);
      },
    };
  });

  useEffect(() => {
    const timer = setTimeout(() => setIsLoaded(true), SCENE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return { tracker, isLoaded };
}

/** Registers an image as pending, and returns the callback that reports the end of its load. */
export function useImageLoadTracking(): () => void {
  const tracker = useContext(ImageLoadContext);
  const imageId = useId();
  const reportLoadEnd = useCallback(() => tracker?.remove(imageId), [tracker, imageId]);

  useLayoutEffect(() => {
    tracker?.add(imageId);
    return reportLoadEnd;
  }, [tracker, imageId, reportLoadEnd]);

  return reportLoadEnd;
}
