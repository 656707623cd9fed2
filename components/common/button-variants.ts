import type { ViewStyle } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';

export const BUTTON_VARIANTS = {
  primary: { contentColor: 'onPrimary', containerStyle: { backgroundColor: colors.primary } },
  secondary: {
    contentColor: 'primary',
    containerStyle: {
      backgroundColor: colors.surface,
      borderWidth: 2,
      borderColor: colors.primary,
    },
  },
  success: { contentColor: 'onPrimary', containerStyle: { backgroundColor: colors.success } },
  danger: { contentColor: 'onPrimary', containerStyle: { backgroundColor: colors.error } },
  plain: { contentColor: 'primary', containerStyle: {} },
  plainDanger: { contentColor: 'error', containerStyle: {} },
} satisfies Record<string, { contentColor: ColorName; containerStyle: ViewStyle }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
