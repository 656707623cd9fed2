import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { createErrorBars } from '@/lib/domain/reports/bars';
import type { ErrorPatterns } from '@/lib/domain/reports/error-patterns';
import { describeErrorPatterns, listErrorNotes } from '@/lib/domain/reports/format-errors';

import { BarList } from './BarList';

type Props = { title: string; patterns: ErrorPatterns };

export function ErrorPatternsCard({ title, patterns }: Props): ReactElement | null {
  if (patterns.missCount === 0) return null;
  return (
    <Card title={title}>
      <AppText>{describeErrorPatterns(patterns)}</AppText>
      <BarList bars={createErrorBars(patterns)} />
      <Caption text={listErrorNotes(patterns).join(' ')} />
    </Card>
  );
}
