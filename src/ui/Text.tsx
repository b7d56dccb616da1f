import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { COLOURS, TEXT_STYLES, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: string;
}

export function Text({
  variant = 'body',
  colour = COLOURS.text,
  style,
  ...props
}: TextProps): ReactNode {
  return <NativeText {...props} style={[TEXT_STYLES[variant], { color: colour }, style]} />;
}
