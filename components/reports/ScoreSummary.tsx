import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { colors } from '@/constants/colors';
import { fontFamilies, typography } from '@/constants/typography';
import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import { formatUnassisted } from '@/lib/domain/reports/format-conditions';
import { formatCounts, formatPercent, formatScore } from '@/lib/domain/scoring/result-counts';

type Props = { result: Pick<SessionSummary, 'counts' | 'unassistedCounts' | 'supports'> };

export function ScoreSummary({ result }: Props): ReactElement {
  return (
    <View>
      <AppText aria-hidden variant="caption" color="mutedText">
        Percent correct
      </AppText>
      <AppText
        aria-label={`Percent correct: ${formatScore(result.counts)}`}
        role="heading"
        variant="display"
        color="primary"
      >
        {formatPercent(result.counts)}
        <Text style={styles.counts}> ({formatCounts(result.counts)})</Text>
      </AppText>
      <AppText>{formatUnassisted(result)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  /** Sets no line height, which would clip the large number on the same line. */
  counts: {
    fontFamily: fontFamilies.medium,
    fontSize: typography.heading.fontSize,
    color: colors.text,
  },
});
