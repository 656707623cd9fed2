import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DataSet, LineChart } from 'react-native-gifted-charts';

import { CATEGORY_MARKERS, MARKER_SLOT_SIZE } from '@/constants/charts';
import { colors } from '@/constants/colors';
import { fontFamilies } from '@/constants/typography';
import { type Chart, describeChart } from '@/lib/domain/reports/chart';
import { plotPoints, type PlottedPoint, splitIntoLines } from '@/lib/domain/reports/chart-layout';

import { ChartMarker } from './ChartMarker';
import { usePlotWidth, Y_AXIS_WIDTH } from './use-plot-width';

type Props = { chart: Chart; height: number };

/** LineChart starts every data set at the left edge, so a skipped first item offsets the line. */
function createDataSet(line: PlottedPoint[]): DataSet {
  const items = line.map(({ summary, value, x, hasMarker }, index) => ({
    value,
    spacing: (line[index + 1]?.x ?? x) - x,
    customDataPoint: () => (
      <ChartMarker
        categoryId={summary.categoryId}
        level={summary.level}
        hasSupports={summary.supports.length > 0}
        isDot={!hasMarker}
      />
    ),
  }));
  return {
    data: [{ value: 0, spacing: line[0].x }, ...items],
    startIndex: 1,
    color: CATEGORY_MARKERS[line[0].summary.categoryId].color,
  };
}

export function ChartPlot({ chart, height }: Props): ReactElement {
  const width = usePlotWidth();
  return (
    <View accessible role="img" aria-label={describeChart(chart)} style={styles.plot}>
      <View aria-hidden>
        <LineChart
          dataSet={splitIntoLines(plotPoints(chart.points, width)).map(createDataSet)}
          width={width}
          height={height}
          maxValue={chart.maxValue}
          noOfSections={4}
          showFractionalValues={false}
          initialSpacing={0}
          endSpacing={MARKER_SLOT_SIZE / 2}
          rulesLength={width}
          xAxisLength={width}
          overflowBottom={MARKER_SLOT_SIZE / 2}
          disableScroll
          thickness={1.5}
          dataPointsWidth={MARKER_SLOT_SIZE}
          dataPointsHeight={MARKER_SLOT_SIZE}
          rulesType="solid"
          rulesColor={colors.divider}
          xAxisColor={colors.outline}
          yAxisThickness={0}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisLabelSuffix={chart.unit}
          yAxisTextStyle={styles.axisLabel}
          allowFontScaling={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none' },
  axisLabel: { fontFamily: fontFamilies.regular, fontSize: 12, color: colors.mutedText },
});
