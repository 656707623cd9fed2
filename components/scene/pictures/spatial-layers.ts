import HouseInterior from '@/assets/images/props/house-interior.svg';
import TallBed from '@/assets/images/props/tall-bed.svg';
import TallTable from '@/assets/images/props/tall-table.svg';
import WindowFrame from '@/assets/images/props/window-frame.svg';
import type { Picture } from '@/lib/domain/catalog/scene';
import type { Noun } from '@/lib/domain/catalog/vocabulary';

import { ANIMAL_IMAGES } from './animal-images';
import { CARD_LAYER } from './contents-layers';
import { createFrame, transformLayers, WIDE_CANVAS_FRAME, type Layer } from './layer';
import { assertActionAnimal, createLyingLayers, createNounLayers } from './noun-layers';

const TABLE_LAYER = { image: TallTable, frame: createFrame(0, 39, 140, 60) };
const BED_LAYER = { image: TallBed, frame: createFrame(0, 19, 140, 80) };

/** The card keeps an animal from appearing to be under the furniture of the row above. */
export function createFurnitureLayers(
  animal: Noun,
  relation: 'on' | 'under',
  referenceNoun: Picture['referenceNoun'],
): Layer[] {
  const furnitureLayer = referenceNoun === 'bed' ? BED_LAYER : TABLE_LAYER;
  const animalLayers = createLyingLayers(animal);
  const layers =
    relation === 'on'
      ? [furnitureLayer, ...transformLayers(animalLayers, 36, 0, 0.94)]
      : [...transformLayers(animalLayers, 30, 56, 0.94), furnitureLayer];
  return [CARD_LAYER, ...transformLayers(layers, 11, 2, 0.91)];
}

export function createHouseLayers(animal: Noun, relation: 'inside' | 'outside'): Layer[] {
  assertActionAnimal(animal);
  if (relation === 'inside') {
    return [
      { image: HouseInterior, frame: WIDE_CANVAS_FRAME },
      { image: ANIMAL_IMAGES[animal].face, frame: createFrame(28, 38, 54) },
      { image: WindowFrame, frame: WIDE_CANVAS_FRAME },
    ];
  }
  return [
    ...transformLayers(createNounLayers('house'), -2, 12, 0.86),
    ...transformLayers(createNounLayers(animal), 74, 31, 0.69),
  ];
}
