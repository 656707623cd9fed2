import { type ReactElement, useState } from 'react';

import { LinkRow } from '@/components/common/LinkRow';
import type { Bar } from '@/lib/domain/reports/bars';

import { BarRow } from './BarRow';

type Props = { bars: Bar[]; collapsedCount?: number };

export function BarList({ bars, collapsedCount = 5 }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // The expander takes the room of one bar.
  const isExpandable = bars.length > collapsedCount + 1;
  const visibleBars = isExpandable && !isExpanded ? bars.slice(0, collapsedCount) : bars;
  return (
    <>
      {visibleBars.map((bar) => (
        <BarRow key={bar.label} bar={bar} />
      ))}
      {isExpandable && (
        <LinkRow
          label={isExpanded ? 'Show fewer' : `Show all ${bars.length}`}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
