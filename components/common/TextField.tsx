import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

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
};

export function TextField({
  label,
  isLabelHidden = false,
  description,
  error,
  ...inputProps
}: Props): ReactElement {
  useAnnouncement(error);
  return (
    <View style={commonStyles.field}>
      {!isLabelHidden && <FieldLabel label={label} description={description} />}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? description}
        placeholderTextColor={colors.mutedText}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          error !== undefined && styles.invalidInput,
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
  invalidInput: { borderWidth: 2, borderColor: colors.error },
});
