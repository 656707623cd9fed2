import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { GoalResult } from '@/lib/domain/reports/goal-progress';
import { formatCounts, formatPercent } from '@/lib/domain/scoring/result-counts';
import { formatDate } from '@/lib/domain/text/format-date';

type Props = { label: string; result: GoalResult | null };

export function GoalResultView({ label, result }: Props): ReactElement {
  return (
    <View accessible style={styles.result}>
      <Caption text={label} />
      <AppText variant="title" color="primary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {result ? formatPercent(result.counts) : '—'}
      </AppText>
      <AppText variant="caption">{result ? formatCounts(result.counts) : 'No session yet'}</AppText>
      <Caption text={result && formatDate(result.startedAt)} />
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceTint,
  },
});
