import type { AccessibilityProps } from 'react-native';

/** Returns the props through which a screen reader activates a view that has no `Pressable`. */
export function getActivationProps(onActivate: () => void): AccessibilityProps {
  return {
    accessible: true,
    // VoiceOver's double tap calls onAccessibilityTap; TalkBack's sends the activate action.
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}
