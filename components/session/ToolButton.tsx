import type { ReactElement } from 'react';
import { type PressableProps, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

import { FixedText } from './FixedText';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  icon: IconName;
  label: string;
  isActive?: boolean;
};

/** A compact button with its label under its icon. */
export function ToolButton({
  icon,
  label,
  isActive = false,
  ...pressableProps
}: Props): ReactElement {
  const contentColor = isActive ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      {...pressableProps}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Icon name={icon} color={contentColor} size={20} />
      <FixedText variant="caption" color={contentColor}>
        {label}
      </FixedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  activeButton: { backgroundColor: colors.primary },
});
