import times from 'lodash/times';

import {
  CATEGORY_MARKERS,
  DOT_SIZE,
  LINE_WIDTH,
  MARKER_FONT_SIZE,
  Y_STEP_COUNT,
} from '@/constants/charts';
import { colors } from '@/constants/colors';

import { formatDate } from '../../text/format-date';
import { type Chart, type ChartPoint, getMarkerColors } from '../chart';
import { paginatePoints, plotPoints, type PlottedPoint, splitIntoLines } from '../chart-layout';
import { html, type Html } from './html';

const PLOT = { left: 44, top: 16, width: 650, height: 100, bottom: 34 };
const DATE_LABEL_WIDTH = 80;

/** Draws every point, on as many rows as they need. */
export function renderChart(chart: Chart): Html[] {
  return paginatePoints(chart.points, PLOT.width).map((page) => renderPage(chart, page));
}

function renderPage({ title, maxValue, unit }: Chart, page: ChartPoint[]): Html {
  const points = plotPoints(page, PLOT.width);
  const getY = (value: number): number => PLOT.height * (1 - value / maxValue);
  const gridLines = times(Y_STEP_COUNT + 1, (index) => {
    const value = (index * maxValue) / Y_STEP_COUNT;
    const y = getY(value);
    return html`<path d="M0 ${y}h${PLOT.width}" stroke="${colors.divider}" />
      <text class="axis" x="-6" y="${y + 4}" text-anchor="end">${value}${unit}</text>`;
  });
  const lines = splitIntoLines(points).map((line) => {
    const { color } = CATEGORY_MARKERS[line[0].summary.categoryId];
    const coordinates = line.map(({ x, value }) => `${x},${getY(value)}`).join(' ');
    return html`<polyline
      points="${coordinates}"
      fill="none"
      stroke="${color}"
      stroke-width="${LINE_WIDTH}"
    />`;
  });
  const viewBox = [
    -PLOT.left,
    -PLOT.top,
    PLOT.left + PLOT.width,
    PLOT.top + PLOT.height + PLOT.bottom,
  ];
  return html`<svg class="chart" role="img" aria-label="${title}" viewBox="${viewBox.join(' ')}">
    ${gridLines}${lines}${points.map((point) => renderPoint(point, getY(point.value)))}
    ${renderDates(points)}
  </svg>`;
}

function renderPoint({ summary, x, hasMarker }: PlottedPoint, y: number): Html {
  const { color, size, topRadius, bottomRadius, rotation } = CATEGORY_MARKERS[summary.categoryId];
  const { fillColor, textColor } = getMarkerColors(summary.categoryId, summary.supports.length > 0);
  const style = `fill:${fillColor};stroke:${color};stroke-width:${LINE_WIDTH}`;
  if (!hasMarker) {
    const radius = (DOT_SIZE - LINE_WIDTH) / 2;
    return html`<circle cx="${x}" cy="${y}" r="${radius}" style="${style}" />`;
  }
  const outline = createRoundedSquarePath(size, topRadius, bottomRadius);
  return html`<g transform="translate(${x} ${y})">
    <path d="${outline}" transform="rotate(${rotation})" style="${style}" />
    <text class="level" y="4" font-size="${MARKER_FONT_SIZE}" fill="${textColor}"
      >${summary.level}</text
    >
  </g>`;
}

/** Returns SVG path data centered on the origin, clockwise from the top edge. */
function createRoundedSquarePath(size: number, topRadius: number, bottomRadius: number): string {
  const half = size / 2;
  const createArc = (radius: number, xSign: number, ySign: number): string =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M0 ${-half}`,
    `H${half - topRadius}${createArc(topRadius, 1, 1)}`,
    `V${half - bottomRadius}${createArc(bottomRadius, -1, 1)}`,
    `H${bottomRadius - half}${createArc(bottomRadius, -1, -1)}`,
    `V${topRadius - half}${createArc(topRadius, 1, -1)}Z`,
  ].join('');
}

/** Labels each point whose date has room beside the label before it. */
function renderDates(points: PlottedPoint[]): Html[] {
  const labels: Html[] = [];
  let previousX = -Infinity;
  for (const point of points) {
    const x = Math.min(point.x, PLOT.width - DATE_LABEL_WIDTH / 2);
    if (x - previousX < DATE_LABEL_WIDTH) continue;
    previousX = x;
    const y = PLOT.height + PLOT.bottom - 6;
    const date = formatDate(point.summary.startedAt);
    labels.push(html`<text class="axis" x="${x}" y="${y}" text-anchor="middle">${date}</text>`);
  }
  return labels;
}
