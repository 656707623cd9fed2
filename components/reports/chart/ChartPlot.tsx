import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DataSet, LineChart } from 'react-native-gifted-charts';

import { CATEGORY_MARKERS, LINE_WIDTH, MARKER_SLOT_SIZE, Y_STEP_COUNT } from '@/constants/charts';
import { colors } from '@/constants/colors';
import { fontFamilies } from '@/constants/typography';
import { type Chart, describeChart } from '@/lib/domain/reports/chart';
import { plotPoints, type PlottedPoint, splitIntoLines } from '@/lib/domain/reports/chart-layout';

import { ChartMarker } from './ChartMarker';
import { usePlotWidth, Y_AXIS_WIDTH } from './use-plot-width';

type Props = { chart: Chart; height: number };

/** LineChart starts every data set at the left edge, so a skipped first item offsets the line. */
function createDataSet(line: PlottedPoint[], valueOffset: number): DataSet {
  const items = line.map(({ summary, value, x, hasMarker }, index) => ({
    value: value + valueOffset,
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
  // LineChart clips a marker at its x-axis, so the axis is hidden one unlabeled step below zero.
  const stepValue = chart.maxValue / Y_STEP_COUNT;
  const axisLabels = times(Y_STEP_COUNT + 1, (index) => `${index * stepValue}${chart.unit}`);
  const lines = splitIntoLines(plotPoints(chart.points, width));
  const dataSets = lines.map((line) => createDataSet(line, stepValue));
  return (
    <View accessible role="img" aria-label={describeChart(chart)} style={styles.plot}>
      <View aria-hidden>
        <LineChart
          // A mounted LineChart moves its points but keeps its old lines when `dataSet` changes.
          key={JSON.stringify(dataSets)}
          dataSet={dataSets}
          width={width}
          height={height}
          maxValue={chart.maxValue + stepValue}
          noOfSections={Y_STEP_COUNT + 1}
          initialSpacing={0}
          endSpacing={MARKER_SLOT_SIZE / 2}
          overflowTop={MARKER_SLOT_SIZE / 2}
          disableScroll
          thickness={LINE_WIDTH}
          dataPointsWidth={MARKER_SLOT_SIZE}
          dataPointsHeight={MARKER_SLOT_SIZE}
          rulesType="solid"
          rulesColor={colors.divider}
          rulesLength={width}
          xAxisThickness={0}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisExtraHeight={MARKER_SLOT_SIZE / 2}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisLabelTexts={[' ', ...axisLabels]}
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
