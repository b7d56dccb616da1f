import { Platform, type AccessibilityProps } from 'react-native';

/** Returns the props that map screen-reader actions, such as `activate`, to their handlers. */
export function getActionProps(handlers: Record<string, () => void>): AccessibilityProps {
  return {
    accessible: true,
    // VoiceOver's double tap calls onAccessibilityTap; TalkBack's sends the activate action.
    onAccessibilityTap: handlers.activate,
    onAccessibilityAction: (event) => handlers[event.nativeEvent.actionName]?.(),
    // iOS needs no declaration, and would read the English names out as custom actions.
    accessibilityActions:
      Platform.OS === 'android' ? Object.keys(handlers).map((name) => ({ name })) : undefined,
  };
}
