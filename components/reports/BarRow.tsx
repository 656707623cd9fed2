import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { ProgressBar } from '@/components/common/ProgressBar';
import { spacing } from '@/constants/spacing';
import type { Bar } from '@/lib/domain/reports/bars';

type Props = { bar: Bar };

export function BarRow({ bar }: Props): ReactElement {
  const { label, description, fraction, value, detail } = bar;
  return (
    <View
      accessible
      role="img"
      aria-label={compact([`${label}: ${value} (${detail})`, description]).join('. ')}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="mutedText">
          <AppText variant="heading" color="primary">
            {value}
          </AppText>
          {` (${detail})`}
        </AppText>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Caption text={description} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
