import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import { useAnnouncement } from '@/lib/hooks/use-announcement';

import { AppText } from './AppText';
import { commonStyles } from './common-styles';
import { FieldLabel } from './FieldLabel';

type Props = TextInputProps & {
  label: string;
  isLabelHidden?: boolean;
  description?: string;
  error?: string;
  /** Applies to the label too. */
  maxFontSizeMultiplier?: number;
};

export function TextField({
  label,
  isLabelHidden = false,
  description,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={commonStyles.field}>
      {!isLabelHidden && (
        <FieldLabel
          label={label}
          description={description}
          maxLabelFontScale={inputProps.maxFontSizeMultiplier}
        />
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? description}
        placeholderTextColor={colors.mutedText}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          error !== undefined && styles.invalidInput,
          style,
        ]}
      />
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

/** Unlike a wider border, an outline does not shift the text. */
function getOutlineStyle(color: string): TextStyle {
  return { borderColor: color, outlineColor: color, outlineStyle: 'solid', outlineWidth: 1 };
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  // Longer text scrolls inside the field, which then still fits above the keyboard of a small phone.
  multilineInput: { minHeight: 96, maxHeight: 140, textAlignVertical: 'top' },
  focusedInput: getOutlineStyle(colors.primary),
  invalidInput: getOutlineStyle(colors.error),
});
