import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { commonStyles } from '@/components/common/common-styles';
import { IconButton } from '@/components/common/IconButton';
import type { Chart } from '@/lib/domain/reports/chart';
import { paginatePoints } from '@/lib/domain/reports/chart-layout';
import { formatDateRange, getSessionsRange } from '@/lib/domain/reports/date-range';
import { useAnnouncement } from '@/lib/hooks/use-announcement';

import { ChartPlot } from './ChartPlot';
import { usePlotWidth } from './use-plot-width';

const PLOT_HEIGHT = 140;

type Props = {
  chart: Chart;
  /** Completes "Earlier" and "Later" in the buttons' accessible names. */
  subject: string;
};

/** Opens on the latest sessions. `chart` must have a point. */
export function PagedChart({ chart, subject }: Props): ReactElement {
  const pages = paginatePoints(chart.points, usePlotWidth());
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const points = pages[pageIndex];
  const isPaged = pages.length > 1;
  const pageDates = formatDateRange(getSessionsRange(points.map(({ summary }) => summary)));
  useAnnouncement(requestedIndex === Infinity ? undefined : pageDates);
  return (
    <View>
      <ChartPlot chart={{ ...chart, points }} height={PLOT_HEIGHT} />
      <View style={styles.pager}>
        {isPaged && (
          <IconButton
            icon="chevron-back"
            label={`Earlier ${subject}`}
            disabled={pageIndex === 0}
            onPress={() => setRequestedIndex(pageIndex - 1)}
          />
        )}
        <AppText variant="caption" color="mutedText" isCentered style={commonStyles.fill}>
          {pageDates}
        </AppText>
        {isPaged && (
          <IconButton
            icon="chevron-forward"
            label={`Later ${subject}`}
            disabled={pageIndex === pages.length - 1}
            onPress={() => setRequestedIndex(pageIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
});
