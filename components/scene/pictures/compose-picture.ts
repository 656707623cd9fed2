import Shadow from '@/assets/images/props/shadow.svg';
import type { Picture } from '@/lib/domain/catalog/scene';
import { ANIMALS, type ItemColor, type Noun } from '@/lib/domain/catalog/vocabulary';

import { composeGroup, composePlate } from './compose-contents';
import { composeWithFurniture, composeWithHouse } from './compose-spatial-relation';
import {
  CANVAS_SIZE,
  createFrame,
  transformLayers,
  WIDE_CANVAS_FRAME,
  type Composition,
  type Layer,
} from './layer';
import { createActionLayers, createNounLayers, createProfileLayers } from './noun-layers';

/** The nouns that have a front, which can point to a start flag. */
const DIRECTIONAL_NOUNS: Noun[] = [...ANIMALS, 'bus', 'car'];

/** Points a left-facing profile up the screen while its feet stay below it. */
const FLAG_ROTATION_DEGREES = 35;

function composeWithShadow(canvasWidth: number, layers: Layer[]): Composition {
  const shadowLayer = { image: Shadow, frame: createFrame(8, 88, canvasWidth - 16, 15) };
  return { canvasWidth, layers: [shadowLayer, ...layers] };
}

function composeFacingFlag(noun: Noun, color?: ItemColor): Composition {
  const { canvasWidth, layers } = composeWithShadow(CANVAS_SIZE, createProfileLayers(noun, color));
  return {
    canvasWidth,
    // Scaled down, so that the rotated figure stays within the item's bounds.
    layers: transformLayers(layers, 5, -2, 0.9),
    rotationDegrees: FLAG_ROTATION_DEGREES,
  };
}

export function composePicture(picture: Picture): Composition {
  const { noun, color, action, spatialRelation, referenceNoun, contents = [] } = picture;

  if (noun === 'plate') return composePlate(contents[0]);
  if (noun === 'group') return composeGroup(contents);
  if (action) return composeWithShadow(WIDE_CANVAS_FRAME.width, createActionLayers(noun, action));
  if (spatialRelation === 'on' || spatialRelation === 'under') {
    return composeWithFurniture(noun, spatialRelation, referenceNoun);
  }
  if (spatialRelation) return composeWithHouse(noun, spatialRelation);
  if (picture.isInLine && DIRECTIONAL_NOUNS.includes(noun)) return composeFacingFlag(noun, color);
  return composeWithShadow(CANVAS_SIZE, createNounLayers(noun, color));
}
