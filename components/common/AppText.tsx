import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import { type TextVariant, typography } from '@/constants/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
