import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { Easing } from 'react-native';
import { COLOURS, EASING_CONTROL_POINTS, FADE_DURATION_MS } from '../ui/tokens';

const FADE_TRANSITION = {
  animation: 'timing',
  config: { duration: FADE_DURATION_MS, easing: Easing.bezier(...EASING_CONTROL_POINTS) },
} as const;

export const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
  transitionSpec: { open: FADE_TRANSITION, close: FADE_TRANSITION },
  cardOverlayEnabled: false,
  cardShadowEnabled: false,
  cardStyle: { flex: 1 },
};

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLOURS.page },
};
