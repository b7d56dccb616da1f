import { Platform } from 'react-native';

/** A browser zooms the page under two spreading fingers, which an app on a phone never does. */
export function preventPinchZoom(): void {
  if (Platform.OS !== 'web') return;
  document.documentElement.style.touchAction = 'pan-x pan-y';
}
