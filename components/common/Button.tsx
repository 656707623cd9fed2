import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { MAX_BUTTON_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  maxFontSizeMultiplier = MAX_BUTTON_FONT_SCALE,
  style,
  ...pressableProps
}: Props): ReactElement {
  const { contentColor, containerStyle } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...pressableProps}
      disabled={disabled || isBusy}
      style={[styles.button, containerStyle, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} color={contentColor} size={20} />}
      <AppText
        variant="label"
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
