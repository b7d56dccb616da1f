import type { TextStyle } from 'react-native';

export const COLOURS = {
  page: '#f6efdf',
  paper: '#fffbf1',
  recess: '#ece2cc',
  edge: '#d9c9a8',
  divider: '#e9dec6',
  outline: '#86745c',
  text: '#43342b',
  secondaryText: '#6a5a4a',
  primary: '#3f7264',
  primaryEdge: '#2b5247',
  onPrimary: '#fffbf1',
  accent: '#f7cf66',
  accentEdge: '#d19f35',
  scrim: 'rgba(52, 44, 38, 0.55)',
} as const;

/** Each surface is paired with the only colour of text and icons that goes on it. */
export const TINTS = {
  fern: { surface: '#dfeacb', ink: '#3c5e33' },
  pond: { surface: '#d5eae8', ink: '#2a5f5c' },
  sky: { surface: '#dbe7f5', ink: '#3a5482' },
  heather: { surface: '#e9e0f2', ink: '#5c4784' },
  amber: { surface: '#fbeabf', ink: '#745418' },
  terracotta: { surface: '#f7dfcd', ink: '#86452a' },
} as const;
export type TintName = keyof typeof TINTS;

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24 } as const;

export const RADII = { control: 16, card: 24, panel: 28, pill: 999 } as const;

/** A raised surface has a solid bottom edge in place of a shadow, and sinks into it when pressed. */
export const EDGE_HEIGHT = 3;
export const PRESS_DEPTH = 2;

export const FONTS = { regular: 'Lexend_400Regular', semiBold: 'Lexend_600SemiBold' } as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 21, lineHeight: 28 },
  label: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26 },
  caption: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

/** The control points of the one easing curve of the interface. */
export const EASING_CONTROL_POINTS = [0.4, 0, 0.2, 1] as const;
export const FADE_DURATION_MS = 300;
