import times from 'lodash/times';

import GroupCard from '@/assets/images/props/group-card.svg';
import Plate from '@/assets/images/props/plate.svg';
import type { NounCount } from '@/lib/domain/catalog/scene';
import type { Noun } from '@/lib/domain/catalog/vocabulary';

import { CANVAS_SIZE, createFrame, transformLayers, type Composition, type Layer } from './layer';
import { createNounLayers } from './noun-layers';

const PLATE_FRAME = createFrame(0, 0, 136, CANVAS_SIZE);
const GROUP_FRAME = createFrame(0, 0, 72, CANVAS_SIZE);

// Both sizes are independent of the count, so that a larger count always covers a larger area.
const PLATE_NOUN_SIZE = 34;
const GROUP_NOUN_SIZE = 21.5;

const GROUP_COLUMN_WIDTH = 33;
const GROUP_ROW_HEIGHT = 23.5;
const GROUP_BOTTOM_ROW_Y = 84.5;

/** For each count, the foods' x and y offsets from the center of the plate. */
// prettier-ignore
const PLATE_OFFSETS: Record<number, [number, number][]> = {
  1: [[0, 0]],
  2: [[-22, 0], [22, 0]],
  3: [[-39, 0], [0, 0], [39, 0]],
  4: [[-22, -20], [22, -20], [-22, 18], [22, 18]],
  5: [[-35, -18], [35, -18], [0, 0], [-35, 18], [35, 18]],
};

function createCenteredLayers(noun: Noun, x: number, y: number, size: number): Layer[] {
  return transformLayers(createNounLayers(noun), x - size / 2, y - size / 2, size / CANVAS_SIZE);
}

export function composePlate({ noun, count }: NounCount): Composition {
  const { width, height } = PLATE_FRAME;
  const foodLayers = PLATE_OFFSETS[count].flatMap(([x, y]) =>
    createCenteredLayers(noun, width / 2 + x, height / 2 + y, PLATE_NOUN_SIZE),
  );
  return { canvasWidth: width, layers: [{ image: Plate, frame: PLATE_FRAME }, ...foodLayers] };
}

/** Stacks each noun in its own column. In a row, animals in profile would merge nose to tail. */
export function composeGroup(contents: NounCount[]): Composition {
  const { width } = GROUP_FRAME;
  const nounLayers = contents.flatMap(({ noun, count }, columnIndex) => {
    const x = width / 2 + (columnIndex - (contents.length - 1) / 2) * GROUP_COLUMN_WIDTH;
    return times(count, (rowIndex) => GROUP_BOTTOM_ROW_Y - rowIndex * GROUP_ROW_HEIGHT).flatMap(
      (y) => createCenteredLayers(noun, x, y, GROUP_NOUN_SIZE),
    );
  });
  return { canvasWidth: width, layers: [{ image: GroupCard, frame: GROUP_FRAME }, ...nounLayers] };
}
