import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DataSet, LineChart } from 'react-native-gifted-charts';

import { CATEGORY_MARKERS, LINE_WIDTH, MARKER_SLOT_SIZE, Y_STEP_COUNT } from '@/constants/charts';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { fontFamilies } from '@/constants/typography';
import { type Chart, describeChart } from '@/lib/domain/reports/chart';
import { plotPoints, type PlottedPoint, splitIntoLines } from '@/lib/domain/reports/chart-layout';

import { ChartMarker } from './ChartMarker';
import { usePlotWidth, Y_AXIS_WIDTH } from './use-plot-width';

type Props = { chart: Chart; height: number };

/** The space above the top grid line, which LineChart reduces by the x-axis's thickness. */
const PLOT_TOP = 9;
const X_AXIS_THICKNESS = 1;

/** LineChart starts every data set at the left edge, so a skipped first item offsets the line. */
function createDataSet(line: PlottedPoint[]): DataSet {
  const items = line.map(({ value, x }, index) => ({
    value,
    spacing: (line[index + 1]?.x ?? x) - x,
  }));
  return {
    data: [{ value: 0, spacing: line[0].x }, ...items],
    startIndex: 1,
    color: CATEGORY_MARKERS[line[0].summary.categoryId].color,
  };
}

/**
 * Draws the markers over LineChart. On a phone its `customDataPoint` mounts a view inside an SVG
 * group, and iOS moves and resizes that group to the bounds of its paths.
 */
export function ChartPlot({ chart, height }: Props): ReactElement {
  const { maxValue, unit } = chart;
  const width = usePlotWidth();
  const points = plotPoints(chart.points, width);
  const dataSets = splitIntoLines(points).map(createDataSet);
  return (
    <View accessible role="img" aria-label={describeChart(chart)} style={styles.plot}>
      <View aria-hidden>
        <LineChart
          // A mounted LineChart keeps its old lines when `dataSet` changes.
          key={JSON.stringify(dataSets)}
          dataSet={dataSets}
          width={width}
          height={height}
          maxValue={maxValue}
          noOfSections={Y_STEP_COUNT}
          initialSpacing={0}
          endSpacing={0}
          disableScroll
          hideDataPoints
          thickness={LINE_WIDTH}
          rulesType="solid"
          rulesColor={colors.divider}
          rulesLength={width}
          xAxisThickness={X_AXIS_THICKNESS}
          xAxisColor={colors.divider}
          xAxisLength={width}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisExtraHeight={PLOT_TOP + X_AXIS_THICKNESS}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisLabelSuffix={unit}
          yAxisTextStyle={styles.axisLabel}
          allowFontScaling={false}
        />
        {points.map(({ summary, value, x, hasMarker }) => (
          <View
            key={summary.sessionId}
            testID="chart-marker"
            style={[
              styles.marker,
              { left: Y_AXIS_WIDTH + x, top: PLOT_TOP + height * (1 - value / maxValue) },
            ]}
          >
            <ChartMarker
              categoryId={summary.categoryId}
              level={summary.level}
              hasSupports={summary.supports.length > 0}
              isDot={!hasMarker}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { paddingTop: spacing.xs, paddingBottom: spacing.sm, pointerEvents: 'none' },
  marker: { position: 'absolute', margin: -MARKER_SLOT_SIZE / 2 },
  axisLabel: { fontFamily: fontFamilies.regular, fontSize: 12, color: colors.mutedText },
});
