import chunk from 'lodash/chunk';
import times from 'lodash/times';

import Card from '@/assets/images/props/card.svg';
import Plate from '@/assets/images/props/plate.svg';
import type { NounCount } from '@/lib/domain/catalog/scene';
import type { Noun } from '@/lib/domain/catalog/vocabulary';

import { CANVAS_SIZE, createFrame, transformLayers, type Layer } from './layer';
import { createNounLayers } from './noun-layers';

export const CONTAINER_FRAME = createFrame(0, 0, 150, CANVAS_SIZE);
export const CARD_LAYER: Layer = { image: Card, frame: CONTAINER_FRAME };

/** Independent of the count, so that a larger count always covers a larger area. */
const CELL_SIZE = 36;
const NOUN_SIZE = 34;

function expandNounCount({ noun, count }: NounCount): Noun[] {
  return times(count, () => noun);
}

/** Centers `rows` in the container without overlap, so that every noun can be counted. */
function createRowLayers(rows: Noun[][], rowHeight: number): Layer[] {
  return rows.flatMap((row, rowIndex) =>
    row.flatMap((noun, columnIndex) => {
      const offsetX = (columnIndex - (row.length - 1) / 2) * CELL_SIZE;
      const offsetY = (rowIndex - (rows.length - 1) / 2) * rowHeight;
      const left = (CONTAINER_FRAME.width - NOUN_SIZE) / 2 + offsetX;
      const top = (CONTAINER_FRAME.height - NOUN_SIZE) / 2 + offsetY;
      return transformLayers(createNounLayers(noun), left, top, NOUN_SIZE / CANVAS_SIZE);
    }),
  );
}

export function createPlateLayers(contents: NounCount[]): Layer[] {
  const nouns = contents.flatMap(expandNounCount);
  const rows = nouns.length <= 3 ? [nouns] : chunk(nouns, Math.ceil(nouns.length / 2));
  return [{ image: Plate, frame: CONTAINER_FRAME }, ...createRowLayers(rows, CELL_SIZE)];
}

export function createGroupLayers(contents: NounCount[]): Layer[] {
  const rows = contents.map(expandNounCount);
  return [CARD_LAYER, ...createRowLayers(rows, CELL_SIZE * 1.2)];
}
