import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { Touchable } from '@/components/common/Touchable';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import {
  formatSessionConditions,
  formatSessionTitle,
  UNREADABLE_LABEL,
} from '@/lib/domain/reports/format-conditions';
import { formatCounts, formatPercent, formatScore } from '@/lib/domain/scoring/result-counts';
import { formatDateTime } from '@/lib/domain/text/format-date';

import { Caption } from '../Caption';

type Props = {
  summary: SessionSummary;
  isUnreadable: boolean;
  onOpen: (sessionId: string) => void;
};

export function SessionRow({ summary, isUnreadable, onOpen }: Props): ReactElement {
  const title = formatSessionTitle(summary);
  const date = formatDateTime(summary.startedAt);
  const conditions = isUnreadable ? UNREADABLE_LABEL : formatSessionConditions(summary);
  return (
    <Touchable
      aria-label={`${date}: ${title}, ${formatScore(summary.counts)}`}
      accessibilityHint={conditions}
      onPress={() => onOpen(summary.sessionId)}
      style={[commonStyles.card, commonStyles.row]}
    >
      <View style={commonStyles.fill}>
        <AppText variant="label">{title}</AppText>
        <Caption text={date} />
        <AppText variant="caption" color={isUnreadable ? 'error' : 'mutedText'}>
          {conditions}
        </AppText>
      </View>
      <View style={styles.score}>
        <AppText
          variant="title"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          color={summary.mode === 'placement' ? 'mutedText' : 'primary'}
        >
          {formatPercent(summary.counts)}
        </AppText>
        <AppText variant="caption" color="mutedText" style={styles.counts}>
          {formatCounts(summary.counts)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  score: { maxWidth: '38%', alignItems: 'flex-end' },
  counts: { textAlign: 'right' },
});
