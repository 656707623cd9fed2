import type { ReactElement } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii } from '@/constants/spacing';

import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...pressableProps
}: Props): ReactElement {
  const { contentColor, containerStyle } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...pressableProps}
      style={[styles.button, containerStyle, style]}
    >
      <Icon name={icon} color={contentColor} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
