import { TEXT_STYLES, type TextVariant } from './tokens';

export function getScaledTextSize(
  variant: TextVariant,
  scale: number,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
