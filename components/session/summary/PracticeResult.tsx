import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { typography } from '@/constants/typography';
import { getNextLevel, isLevelPassed } from '@/lib/domain/progress/level-advance';
import { summarizeSession } from '@/lib/domain/progress/session-summary';
import type { SessionRecord } from '@/lib/domain/records/session';
import { formatSessionConditions, formatUnassisted } from '@/lib/domain/reports/format-conditions';
import { formatCounts, formatPercent, getPercentCorrect } from '@/lib/domain/scoring/result-counts';
import { getSummaryAdvice } from '@/lib/domain/session/summary-advice';

import { LevelPassBanner } from './LevelPassBanner';

type Props = { record: SessionRecord };

export function PracticeResult({ record }: Props): ReactElement {
  const summary = summarizeSession(record);
  const advice = getSummaryAdvice(summary);

  return (
    <>
      {isLevelPassed(summary) && (
        <LevelPassBanner level={summary.level} nextLevel={getNextLevel(summary)} />
      )}
      {/* Android applies both line heights to the shared line, so a smaller one can clip the number. */}
      <AppText color="mutedText" style={{ lineHeight: typography.display.lineHeight }}>
        <AppText variant="display">{formatPercent(summary.counts)}</AppText>
        {` (${formatCounts(summary.counts)})`}
      </AppText>
      <ProgressBar
        label="Percent correct"
        fraction={(getPercentCorrect(summary.counts) ?? 0) / 100}
      />
      <Caption text={formatUnassisted(summary)} />
      <Caption text={`Conditions: ${formatSessionConditions(summary)}`} />
      {advice !== null && <Notice message={advice} />}
    </>
  );
}
