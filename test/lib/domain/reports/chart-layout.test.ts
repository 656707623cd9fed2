import * as fc from 'fast-check';

import { DOT_SIZE, MARKER_SLOT_SIZE } from '@/constants/charts';
import { paginatePoints, plotPoints, splitIntoLines } from '@/lib/domain/reports/chart-layout';

const WIDTH = 258;

function createPoint(level, categoryId = 'basic') {
  return { summary: { categoryId, level }, value: 80, valueLabel: '80%' };
}

function listLineLevels(points) {
  const lines = splitIntoLines(plotPoints(points, WIDTH));
  return lines.map((line) => line.map(({ summary }) => summary.level));
}

/** Calls `assertPages` with histories of up to 1,500 sessions in runs of one level. */
function checkHistories(assertPages) {
  const run = fc.tuple(fc.integer({ min: 1, max: 18 }), fc.integer({ min: 1, max: 60 }));
  const property = fc.property(fc.array(run, { maxLength: 25, size: 'max' }), (runs) => {
    const points = runs.flatMap(([level, length]) =>
      Array.from({ length }, () => createPoint(level)),
    );
    assertPages(paginatePoints(points, WIDTH), points);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
}

it('centers a single session and shows its level', () => {
  expect(plotPoints([createPoint(3)], WIDTH)).toMatchObject([{ x: WIDTH / 2, hasMarker: true }]);
});

it('draws no line across a change of level', () => {
  expect(listLineLevels([1, 1, 2, 1].map((level) => createPoint(level)))).toEqual([
    [1, 1],
    [2],
    [1],
  ]);
});

it('joins sessions of one level across a session of another category', () => {
  const points = [createPoint(1), createPoint(8, 'temporal'), createPoint(1)];
  expect(listLineLevels(points)).toEqual([[1, 1], [8]]);
});

it('puts every session on exactly one page, in order', () => {
  checkHistories((pages, points) => expect(pages.flat()).toEqual(points));
});

it('starts every line with a marker that shows its level', () => {
  checkHistories((pages) => {
    const lines = pages.flatMap((page) => splitIntoLines(plotPoints(page, WIDTH)));
    expect(lines.filter(([firstPoint]) => !firstPoint.hasMarker)).toEqual([]);
  });
});

it('keeps points inside the plot and clear of each other', () => {
  checkHistories((pages) => {
    for (const page of pages) {
      const pointEdges = plotPoints(page, WIDTH).flatMap(({ x, hasMarker }) => {
        const radius = (hasMarker ? MARKER_SLOT_SIZE : DOT_SIZE) / 2;
        return [x - radius, x + radius];
      });
      const edges = [0, ...pointEdges, WIDTH];
      expect(edges).toEqual(edges.toSorted((first, second) => first - second));
    }
  });
});
