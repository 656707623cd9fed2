import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import type { ProgressReport } from '@/lib/domain/reports/progress-report';
import { createProgressParagraph, SNR_CHART_NOTE } from '@/lib/domain/reports/progress-text';

import { BreakdownCard } from '../BreakdownCard';
import { ChartLegend } from '../chart/ChartLegend';
import { PagedChart } from '../chart/PagedChart';

type Props = { studentName: string; report: ProgressReport };

/** The results that cover all categories together. */
export function PooledCards({ studentName, report }: Props): ReactElement {
  const { snrChart } = report;
  return (
    <>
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
