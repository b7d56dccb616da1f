import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE } from '../layout/touchTargets';
import { Text } from './Text';
import { COLOURS, FONTS, RADII, SPACING, TEXT_STYLES, TINTS } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  errorTestID?: string;
}

export function TextField({ label, error, errorTestID, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;

  // VoiceOver has no live regions.
  useEffect(() => {
    if (error !== undefined) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.text}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        // Android would otherwise cover the field and its error with a full-screen editor in landscape.
        disableFullscreenUI
        cursorColor={COLOURS.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput, hasError && styles.invalidInput]}
      />
      {hasError && (
        <Text
          role="alert"
          testID={errorTestID}
          variant="caption"
          colour={TINTS.terracotta.ink}
          style={styles.text}
        >
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  text: { marginHorizontal: SPACING.sm },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: COLOURS.outline,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: COLOURS.paper,
    color: COLOURS.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  focusedInput: { borderColor: COLOURS.primary, outlineColor: COLOURS.primary, outlineWidth: 1 },
  invalidInput: { borderColor: TINTS.terracotta.ink, outlineColor: TINTS.terracotta.ink },
});
