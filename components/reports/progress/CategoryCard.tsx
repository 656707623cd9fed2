import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { CATEGORIES } from '@/lib/domain/catalog/categories';
import { createAccuracyBar } from '@/lib/domain/reports/bars';
import { MARKER_KEY } from '@/lib/domain/reports/chart';
import type { CategoryReport } from '@/lib/domain/reports/progress-report';
import { describeTotals } from '@/lib/domain/reports/progress-text';

import { BarList } from '../BarList';
import { Caption } from '../Caption';
import { PagedChart } from '../chart/PagedChart';

type Props = { category: CategoryReport };

export function CategoryCard({ category }: Props): ReactElement {
  const { categoryId, totals, chart, levels } = category;
  const { title } = CATEGORIES[categoryId];
  const highestLevelFirst = levels.map(createAccuracyBar).reverse();
  return (
    <Card title={title}>
      <AppText>{describeTotals(totals)}</AppText>
      {chart.points.length > 0 && (
        <>
          <Caption text={`${chart.title}. ${MARKER_KEY}`} />
          <PagedChart chart={chart} subject={`${title} sessions`} />
        </>
      )}
      <Divider />
      <BarList bars={highestLevelFirst} collapsedCount={3} />
    </Card>
  );
}
