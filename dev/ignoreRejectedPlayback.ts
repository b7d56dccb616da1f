import { Platform } from 'react-native';

/** Blocked autoplay, a pause that follows a play at once, and a file that the engine already logs. */
const PLAYBACK_ERROR_NAMES = ['NotAllowedError', 'AbortError', 'NotSupportedError'];

function handleRejection(event: PromiseRejectionEvent): void {
  if (!(event.reason instanceof DOMException)) return;
  if (!PLAYBACK_ERROR_NAMES.includes(event.reason.name)) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** In a browser, expo-audio drops the promise of `HTMLMediaElement.play()`, which can reject. */
export function ignoreRejectedPlayback(): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('unhandledrejection', handleRejection, { capture: true });
}
