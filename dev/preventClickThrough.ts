import { Platform } from 'react-native';

function handleTouchStart({ target }: TouchEvent): void {
  if (!(target instanceof Node)) return;
  // The touchend of a removed element reaches that element only.
  target.addEventListener(
    'touchend',
    (event) => !target.isConnected && event.cancelable && event.preventDefault(),
    {
      once: true,
    },
  );
}

/**
 * On a phone, a touch belongs to the view on which it began. A browser sends a click to whatever is
 * under the lifted finger, such as the screen that the parental gate has just opened.
 */
export function preventClickThrough(): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('touchstart', handleTouchStart, { capture: true });
}
