import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import type { ProgressReport } from '@/lib/domain/reports/progress-report';
import {
  createProgressParagraph,
  describePlacementSessions,
  describeSupports,
  describeUnreadableSessions,
  SNR_CHART_NOTE,
} from '@/lib/domain/reports/progress-text';
import { formatCount } from '@/lib/domain/text/format-count';

import { BreakdownCard } from '../BreakdownCard';
import { Caption } from '../Caption';
import { ChartLegend } from '../chart/ChartLegend';
import { PagedChart } from '../chart/PagedChart';
import { ScoreSummary } from '../ScoreSummary';
import { CategoryCards } from './CategoryCards';

type Props = { studentName: string; report: ProgressReport };

export function OverviewCards({ studentName, report }: Props): ReactElement {
  const { totals, snrChart } = report;
  const unreadableMessage = describeUnreadableSessions(report);
  const notes = compact([describeSupports(totals), describePlacementSessions(report)]);
  return (
    <>
      <Card title={formatCount(totals.sessionCount, 'practice session')}>
        {unreadableMessage && <Notice tone="error" message={unreadableMessage} />}
        <ScoreSummary result={totals} />
        <Caption text={notes.join(' ')} />
      </Card>
      {report.categories.map((category) => (
        <CategoryCards
          key={category.categoryId}
          category={category}
          // The score of a single category would repeat the total.
          showsScore={report.categories.length > 1}
        />
      ))}
      {report.breakdowns.map((breakdown) => (
        <BreakdownCard key={breakdown.title} breakdown={breakdown} />
      ))}
      {snrChart.points.length > 0 && (
        <Card title={snrChart.title}>
          <Caption text={SNR_CHART_NOTE} />
          <PagedChart chart={snrChart} subject="sessions with adaptive noise" />
          <ChartLegend points={snrChart.points} />
        </Card>
      )}
      <Card title="Summary for an IEP">
        <Caption text="Touch and hold to copy." />
        <AppText selectable>{createProgressParagraph(report, studentName)}</AppText>
      </Card>
    </>
  );
}
