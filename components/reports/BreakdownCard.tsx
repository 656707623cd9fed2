import type { ReactElement } from 'react';

import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import type { Breakdown } from '@/lib/domain/reports/accuracy-breakdowns';
import { createAccuracyBar } from '@/lib/domain/reports/bars';

import { BarList } from './BarList';

type Props = { breakdown: Breakdown };

export function BreakdownCard({ breakdown }: Props): ReactElement {
  return (
    <Card title={breakdown.title}>
      <Caption text={breakdown.note} />
      <BarList bars={breakdown.rows.map(createAccuracyBar)} />
    </Card>
  );
}
