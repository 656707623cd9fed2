import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { formatCount } from '@/lib/domain/text/format-count';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';

type Props = { remainingSeconds: number; totalSeconds: number };

/** Dots and not digits, because counting along would displace the direction from memory. */
export function DelayCountdown({ remainingSeconds, totalSeconds }: Props): ReactElement {
  const dotSize = useIsTablet() ? 36 : 20;
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSeconds, 'second')} left`}
      style={styles.row}
    >
      {times(totalSeconds, (index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { width: dotSize, height: dotSize },
            index < remainingSeconds && styles.remainingDot,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  dot: { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.primary },
  remainingDot: { backgroundColor: colors.primary },
});
