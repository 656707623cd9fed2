import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MARKER_SLOT_SIZE } from '@/constants/charts';
import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import { createAccuracyChart } from '@/lib/domain/reports/chart';

import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { usePlotWidth } from './use-plot-width';

const PLOT_HEIGHT = 106;

type Props = { summaries: SessionSummary[] };

/** The latest sessions of all categories, as many as have room to show their level. */
export function RecentChart({ summaries }: Props): ReactElement | null {
  const pointCount = Math.floor(usePlotWidth() / MARKER_SLOT_SIZE);
  const chart = createAccuracyChart(summaries);
  const points = chart.points.slice(-pointCount);
  if (points.length === 0) return null;
  return (
    <View>
      <ChartPlot chart={{ ...chart, points }} height={PLOT_HEIGHT} />
      <ChartLegend points={points} />
    </View>
  );
}
