import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/spacing';

type Props = {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percent = 100 * clamp(fraction, 0, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
});
