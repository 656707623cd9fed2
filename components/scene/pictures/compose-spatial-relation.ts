import HouseInterior from '@/assets/images/props/house-interior.svg';
import LowBed from '@/assets/images/props/low-bed.svg';
import LowTable from '@/assets/images/props/low-table.svg';
import RoomCard from '@/assets/images/props/room-card.svg';
import TallBed from '@/assets/images/props/tall-bed.svg';
import TallTable from '@/assets/images/props/tall-table.svg';
import Yard from '@/assets/images/props/yard.svg';
import type { Picture } from '@/lib/domain/catalog/scene';
import type { Noun } from '@/lib/domain/catalog/vocabulary';

import {
  CANVAS_SIZE,
  createFrame,
  transformLayers,
  WIDE_CANVAS_FRAME,
  type Composition,
} from './layer';
import { createLyingLayers, createNounLayers } from './noun-layers';

/** The card keeps an animal from appearing to be under the furniture of the row above. */
const ROOM_LAYER = { image: RoomCard, frame: createFrame(0, 0, 160, CANVAS_SIZE) };

// Furniture is low below an animal and tall above one, which leaves the animal most of the height.
const TABLE_LAYERS = {
  on: { image: LowTable, frame: createFrame(10, 51, 140, 46) },
  under: { image: TallTable, frame: createFrame(10, 18, 140, 78) },
};
const BED_LAYERS = {
  on: { image: LowBed, frame: createFrame(10, 46, 140, 48) },
  under: { image: TallBed, frame: createFrame(10, 4, 140, 91) },
};

const LYING_ANIMAL_SCALE = 1.24;

export function composeWithFurniture(
  animal: Noun,
  relation: 'on' | 'under',
  referenceNoun: Picture['referenceNoun'],
): Composition {
  const furnitureLayer = (referenceNoun === 'bed' ? BED_LAYERS : TABLE_LAYERS)[relation];
  const [left, top] = relation === 'on' ? [33, 4] : [25, 37];
  const animalLayers = transformLayers(createLyingLayers(animal), left, top, LYING_ANIMAL_SCALE);
  return {
    canvasWidth: ROOM_LAYER.frame.width,
    layers: [ROOM_LAYER, furnitureLayer, ...animalLayers],
  };
}

export function composeWithHouse(animal: Noun, relation: 'inside' | 'outside'): Composition {
  const animalLayers = createNounLayers(animal);
  const layers =
    relation === 'inside'
      ? [
          { image: HouseInterior, frame: WIDE_CANVAS_FRAME },
          ...transformLayers(animalLayers, 37, 30, 0.65),
        ]
      : [
          { image: Yard, frame: WIDE_CANVAS_FRAME },
          ...transformLayers(createNounLayers('house'), 8, 30, 0.42),
          ...transformLayers(animalLayers, 60, 24, 0.72),
        ];
  return { canvasWidth: WIDE_CANVAS_FRAME.width, layers };
}
