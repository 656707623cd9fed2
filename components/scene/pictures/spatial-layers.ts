import HouseInterior from '@/assets/images/props/house-interior.svg';
import TallBed from '@/assets/images/props/tall-bed.svg';
import TallTable from '@/assets/images/props/tall-table.svg';
import WindowFrame from '@/assets/images/props/window-frame.svg';
import type { Picture, SpatialRelation } from '@/lib/domain/catalog/scene';
import type { Noun } from '@/lib/domain/catalog/vocabulary';

import { ANIMAL_IMAGES } from './animal-images';
import { createFrame, transformLayers, WIDE_CANVAS_FRAME, type Layer } from './layer';
import { assertActionAnimal, createLyingLayers, createNounLayers } from './noun-layers';

const TABLE_LAYER = { image: TallTable, frame: createFrame(0, 39, 140, 60) };
const BED_LAYER = { image: TallBed, frame: createFrame(0, 19, 140, 80) };

export function createSpatialLayers(
  animal: Noun,
  relation: SpatialRelation,
  referenceNoun: Picture['referenceNoun'],
): Layer[] {
  const furnitureLayer = referenceNoun === 'bed' ? BED_LAYER : TABLE_LAYER;

  switch (relation) {
    case 'on':
      return [furnitureLayer, ...transformLayers(createLyingLayers(animal), 36, 0, 0.94)];
    case 'under':
      return [furnitureLayer, ...transformLayers(createLyingLayers(animal), 30, 55, 0.94)];
    case 'inside':
      assertActionAnimal(animal);
      return [
        { image: HouseInterior, frame: WIDE_CANVAS_FRAME },
        { image: ANIMAL_IMAGES[animal].face, frame: createFrame(28, 38, 54) },
        { image: WindowFrame, frame: WIDE_CANVAS_FRAME },
      ];
    case 'outside':
      return [
        ...transformLayers(createNounLayers('house'), -2, 12, 0.86),
        ...transformLayers(createNounLayers(animal), 74, 31, 0.69),
      ];
  }
}
