import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import { formatUnassisted } from '@/lib/domain/reports/format-conditions';
import { formatCounts, formatPercent, formatScore } from '@/lib/domain/scoring/result-counts';

type Props = {
  label?: string;
  result: Pick<SessionSummary, 'counts' | 'unassistedCounts' | 'supports'>;
};

export function ScoreSummary({ label = 'Percent correct', result }: Props): ReactElement {
  const { counts } = result;
  return (
    <View>
      <AppText aria-hidden variant="caption" color="mutedText">
        {label}
      </AppText>
      <View
        accessible
        role="heading"
        aria-label={`${label}: ${formatScore(counts)}`}
        style={styles.score}
      >
        <AppText variant="display" color="primary">{`${formatPercent(counts)} `}</AppText>
        <AppText variant="label">{`(${formatCounts(counts)})`}</AppText>
      </View>
      <AppText>{formatUnassisted(result)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
