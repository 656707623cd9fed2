import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; isComplete: boolean };

/** A round icon that leads a line of status text. */
export function StatusBadge({ icon, isComplete }: Props): ReactElement {
  return (
    <View style={[styles.badge, isComplete && styles.completeBadge]}>
      <Icon name={icon} color={isComplete ? 'success' : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.surfaceTint },
  completeBadge: { backgroundColor: colors.successTint },
});
