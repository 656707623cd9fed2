// All lengths are fractions of the scene. An item needs w >= 0.321 and h >= 0.211 to be 120 dp
// square at 390x844, and a full-width row needs h >= 0.16 to be 48 dp tall at 360x640.
import chunk from 'lodash/chunk';
import floor from 'lodash/floor';

import type { Bounds, Picture, SceneDecoration } from '@/lib/domain/catalog/scene';

import type { Layout, Placement, Random } from '../types';

export const SIDES = ['left', 'right'] as const;
export const SHELF_NAMES = ['top', 'middle', 'bottom'] as const;
export const LINE_ORDINALS = ['first', 'second', 'third', 'last'] as const;

const MARGIN = 0.015;
const CONTENT_SIZE = 1 - 2 * MARGIN;
const COLUMN_WIDTH = 0.47;
const MIN_ITEM_HEIGHT = 0.212;
const MAX_ITEM_HEIGHT = 0.3;
const ROW_GAP = 0.01;
/** A grid of up to three rows starts here, so that its items stand below the backdrop's horizon. */
const GROUND_TOP = 0.12;

/** Places `pictures` side by side, centered horizontally. */
function placeRow(
  pictures: Picture[],
  cell: Omit<Bounds, 'x'>,
  positionName?: string,
): Placement[] {
  const left = (1 - pictures.length * cell.w) / 2;
  return pictures.map((picture, columnIndex) => ({
    picture,
    bounds: { ...cell, x: left + columnIndex * cell.w },
    selectable: true,
    positionName,
  }));
}

function placeGrid(rows: Picture[][], top: number, maxHeight = MAX_ITEM_HEIGHT): Placement[] {
  const rowHeight = (1 - MARGIN - top) / rows.length;
  const h = Math.min(rowHeight - ROW_GAP, maxHeight);
  return rows.flatMap((row, rowIndex) => {
    const y = top + rowIndex * rowHeight + (rowHeight - h) / 2;
    return placeRow(row, { y, w: COLUMN_WIDTH, h }).map((placement, columnIndex) => ({
      ...placement,
      positionName: `row ${rowIndex + 1} on the ${SIDES[columnIndex]}`,
    }));
  });
}

/** `rows` are up to four rows of one or two pictures, from the top. */
export function createGridLayout(rows: Picture[][]): Layout {
  return { placements: placeGrid(rows, rows.length < 4 ? GROUND_TOP : MARGIN), decorations: [] };
}

export function createShuffledLayout(random: Random, pictures: Picture[]): Layout {
  return createGridLayout(chunk(random.shuffle(pictures), SIDES.length));
}

/** Gives each of four `pictures` a quarter of the scene, for contents that must be counted. */
export function createQuadrantLayout(random: Random, pictures: Picture[]): Layout {
  const rows = chunk(random.shuffle(pictures), SIDES.length);
  return { placements: placeGrid(rows, MARGIN, CONTENT_SIZE / 2), decorations: [] };
}

/** Frames each of up to three `conditionPictures`, above a grid of up to six `choices`. */
export function createConditionLayout(
  random: Random,
  conditionPictures: Picture[],
  choices: Picture[],
): Layout {
  const choiceRows = chunk(random.shuffle(choices), SIDES.length);
  const [w, frameGap] = conditionPictures.length < 3 ? [0.49, 0.03] : [0.33, 0.016];
  const h = conditionPictures.length < 3 && choiceRows.length < 3 ? 0.3 : 0.26;
  const conditionRow = placeRow(random.shuffle(conditionPictures), { y: MARGIN, w, h });
  return {
    placements: [
      ...conditionRow.map((placement) => ({ ...placement, selectable: false })),
      ...placeGrid(choiceRows, h + 2 * MARGIN),
    ],
    decorations: conditionRow.map(({ bounds }) => ({
      kind: 'conditionFrame',
      ...bounds,
      x: bounds.x + frameGap / 2,
      w: w - frameGap,
    })),
  };
}

/** Stacks up to six `pictures` as full-width rows, from the top. */
export function createColumnLayout(pictures: Picture[]): Layout {
  const h = floor(CONTENT_SIZE / pictures.length, 3);
  const placements = pictures.flatMap((picture, rowIndex) =>
    placeRow([picture], { y: MARGIN + rowIndex * h, w: CONTENT_SIZE, h }),
  );
  return { placements, decorations: [] };
}

/** `rows` are the pictures on each of three shelves, from the top. */
export function createShelfLayout(rows: Picture[][]): Layout {
  const shelves = rows.map((_, rowIndex): SceneDecoration => ({
    kind: 'shelf',
    x: MARGIN,
    y: 0.04 + rowIndex * 0.31,
    w: CONTENT_SIZE,
    h: 0.3,
  }));
  // The lowest tenth of a shelf is its board.
  const placements = shelves.flatMap(({ y, h }, rowIndex) =>
    placeRow(rows[rowIndex], { y, w: COLUMN_WIDTH, h: 0.9 * h }, `${SHELF_NAMES[rowIndex]} shelf`),
  );
  return { placements, decorations: shelves };
}

/** `lines` are the left and the right line of four pictures, each starting at its flag. */
export function createLineLayout(lines: Picture[][]): Layout {
  const flagHeight = 0.145;
  const lanes = [0.06, 0.55].map((x) => ({ x, y: flagHeight, w: 0.39, h: 1 - flagHeight }));
  return {
    placements: lanes.flatMap((lane, lineIndex) =>
      lines[lineIndex].map((picture, index) => ({
        picture,
        bounds: { ...lane, y: lane.y + index * MIN_ITEM_HEIGHT, h: MIN_ITEM_HEIGHT },
        selectable: true,
        isInLine: true,
        positionName: `${LINE_ORDINALS[index]} in line`,
      })),
    ),
    decorations: lanes.flatMap((lane) => [
      { kind: 'lane', ...lane },
      { kind: 'startFlag', ...lane, y: 0, h: flagHeight },
    ]),
  };
}

/** Puts one of two `references` at each end, with one of two `rows` beside it and a gap between. */
export function createDistanceLayout(references: Picture[], rows: Picture[][]): Layout {
  const [topReference, bottomReference] = references;
  const cell = { w: 0.36, h: MIN_ITEM_HEIGHT };
  const top = 0.005;
  const bottom = 1 - top - cell.h;
  return {
    placements: [
      ...placeRow([topReference], { ...cell, y: top }),
      ...placeRow(rows[0], { ...cell, y: top + cell.h }, `near the ${topReference.noun}`),
      ...placeRow(rows[1], { ...cell, y: bottom - cell.h }, `near the ${bottomReference.noun}`),
      ...placeRow([bottomReference], { ...cell, y: bottom }),
    ],
    decorations: [],
  };
}
