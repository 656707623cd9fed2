import compact from 'lodash/compact';
import { type ReactElement, useDeferredValue } from 'react';

import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import type { ProgressReport } from '@/lib/domain/reports/progress-report';
import {
  describePlacementSessions,
  describeSupports,
  describeUnreadableSessions,
} from '@/lib/domain/reports/progress-text';
import { formatCount } from '@/lib/domain/text/format-count';

import { CategoryCards } from './CategoryCards';
import { PooledCards } from './PooledCards';
import { ScoreSummary } from '../ScoreSummary';

type Props = { studentName: string; report: ProgressReport };

export function OverviewCards({ studentName, report }: Props): ReactElement {
  const { totals } = report;
  const unreadableMessage = describeUnreadableSessions(report);
  const notes = compact([describeSupports(totals), describePlacementSessions(report)]);
  // Only the first category is on screen at first, so the other cards wait for a background render.
  const showsAllCards = useDeferredValue(true, false);
  const categories = showsAllCards ? report.categories : report.categories.slice(0, 1);
  return (
    <>
      <Card title={formatCount(totals.sessionCount, 'practice session')}>
        {unreadableMessage && <Notice tone="error" message={unreadableMessage} />}
        <ScoreSummary result={totals} />
        <Caption text={notes.join(' ')} />
      </Card>
      {categories.map((category) => (
        <CategoryCards
          key={category.categoryId}
          category={category}
          // The score of a single category would repeat the total.
          showsScore={report.categories.length > 1}
        />
      ))}
      {showsAllCards && <PooledCards studentName={studentName} report={report} />}
    </>
  );
}
