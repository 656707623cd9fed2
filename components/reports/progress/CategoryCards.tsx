import type { ReactElement } from 'react';

import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { CATEGORIES } from '@/lib/domain/catalog/categories';
import { createAccuracyBar } from '@/lib/domain/reports/bars';
import { MARKER_KEY } from '@/lib/domain/reports/chart';
import type { CategoryReport } from '@/lib/domain/reports/progress-report';
import { formatCount } from '@/lib/domain/text/format-count';

import { BarList } from '../BarList';
import { PagedChart } from '../chart/PagedChart';
import { ErrorPatternsCard } from '../ErrorPatternsCard';
import { ScoreSummary } from '../ScoreSummary';

type Props = { category: CategoryReport; showsScore: boolean };

export function CategoryCards({ category, showsScore }: Props): ReactElement {
  const { categoryId, totals, chart, levels, errorPatterns } = category;
  const { title } = CATEGORIES[categoryId];
  const highestLevelFirst = levels.map(createAccuracyBar).reverse();
  return (
    <>
      <Card title={title}>
        {showsScore && (
          <ScoreSummary
            label={`Percent correct in ${formatCount(totals.sessionCount, 'session')}`}
            result={totals}
          />
        )}
        {chart.points.length > 0 && (
          <>
            <PagedChart chart={chart} subject={`${title} sessions`} />
            <Caption text={`${chart.title}. ${MARKER_KEY}`} />
          </>
        )}
        <Divider />
        <BarList bars={highestLevelFirst} collapsedCount={3} />
      </Card>
      <ErrorPatternsCard title={`${title}: error patterns`} patterns={errorPatterns} />
    </>
  );
}
