import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { commonStyles } from '@/components/common/common-styles';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/spacing';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import {
  formatSessionConditions,
  formatSessionTitle,
  UNREADABLE_LABEL,
} from '@/lib/domain/reports/format-conditions';
import { formatCounts, formatPercent } from '@/lib/domain/scoring/result-counts';
import { formatDateTime } from '@/lib/domain/text/format-date';

type Props = {
  summary: SessionSummary;
  isUnreadable: boolean;
  onOpen: (sessionId: string) => void;
};

export function SessionRow({ summary, isUnreadable, onOpen }: Props): ReactElement {
  const title = formatSessionTitle(summary);
  const percent = formatPercent(summary.counts);
  const counts = formatCounts(summary.counts);
  const date = formatDateTime(summary.startedAt);
  const conditions = isUnreadable ? UNREADABLE_LABEL : formatSessionConditions(summary);
  return (
    <Touchable
      aria-label={[title, percent, date, counts, conditions].join(', ')}
      onPress={() => onOpen(summary.sessionId)}
      style={[commonStyles.card, styles.card]}
    >
      <View style={commonStyles.row}>
        <AppText variant="label" style={commonStyles.fill}>
          {title}
        </AppText>
        <AppText
          variant="title"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          color={summary.mode === 'placement' ? 'mutedText' : 'primary'}
        >
          {percent}
        </AppText>
      </View>
      <View style={styles.details}>
        <Caption text={date} />
        <Caption text={counts} />
      </View>
      <AppText variant="caption" color={isUnreadable ? 'error' : 'mutedText'}>
        {conditions}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
