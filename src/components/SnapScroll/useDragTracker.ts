import { useLayoutEffect, useState } from 'react';
import { createDragTracker, type DragListener, type DragTracker } from './dragTracker';

/** Returns one tracker for the component's lifetime, which calls the latest `listener`. */
export function useDragTracker(listener: DragListener): DragTracker {
  const [tracker] = useState(() => createDragTracker(listener));
  useLayoutEffect(() => tracker.setListener(listener));
  return tracker;
}
