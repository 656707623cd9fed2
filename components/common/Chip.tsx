import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  role = 'radio',
  icon,
  isSelected,
  onPress,
  style,
}: Props): ReactElement {
  const contentColor = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {icon && <Icon name={icon} color={contentColor} size={18} />}
      <AppText variant="label" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    // Any wider, and the four incorrect sounds would wrap on a 360 dp phone.
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTint,
  },
  selectedChip: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
