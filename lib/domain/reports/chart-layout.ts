import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { DOT_SIZE, MARKER_SLOT_SIZE } from '@/constants/charts';

import type { ChartPoint } from './chart';

/** A marker shows the level. A point without one is a dot at the level of the point before it. */
export type PlottedPoint = ChartPoint & { x: number; hasMarker: boolean };

function isSameLevel({ summary }: ChartPoint, other: ChartPoint | undefined): boolean {
  return summary.categoryId === other?.summary.categoryId && summary.level === other.summary.level;
}

/**
 * Splits `points` into pages, oldest first, on which every change of level has room for a marker.
 * Pages fill from the latest point, so that the page shown first is a full one.
 */
export function paginatePoints(points: ChartPoint[], width: number): ChartPoint[][] {
  const pages: ChartPoint[][] = [];
  let usedWidth = Infinity;
  for (let index = points.length - 1; index >= 0; index -= 1) {
    usedWidth += isSameLevel(points[index], points[index + 1]) ? DOT_SIZE : MARKER_SLOT_SIZE;
    if (usedWidth > width) {
      pages.unshift([]);
      usedWidth = MARKER_SLOT_SIZE;
    }
    pages[0].unshift(points[index]);
  }
  return pages;
}

/** Spreads one page over `width`. Every point gets a marker when there is room. */
export function plotPoints(points: ChartPoint[], width: number): PlottedPoint[] {
  const fitsAllMarkers = points.length * MARKER_SLOT_SIZE <= width;
  const slots = points.map((point, index) => {
    const hasMarker = fitsAllMarkers || !isSameLevel(point, points[index - 1]);
    return { point, hasMarker, minWidth: hasMarker ? MARKER_SLOT_SIZE : DOT_SIZE };
  });
  const gap = (width - sumBy(slots, 'minWidth')) / slots.length;
  let slotEnd = 0;
  return slots.map(({ point, hasMarker, minWidth }) => {
    slotEnd += minWidth + gap;
    return { ...point, hasMarker, x: slotEnd - (minWidth + gap) / 2 };
  });
}

/** A line joins a category's sessions until its level changes, so a promotion draws no decline. */
export function splitIntoLines(points: PlottedPoint[]): PlottedPoint[][] {
  const lines: PlottedPoint[][] = [];
  for (const point of sortBy(points, ({ summary }) => summary.categoryId)) {
    const line = lines.at(-1);
    if (line && isSameLevel(point, line[0])) line.push(point);
    else lines.push([point]);
  }
  return lines;
}
