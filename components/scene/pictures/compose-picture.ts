import Shadow from '@/assets/images/props/shadow.svg';
import type { Picture } from '@/lib/domain/catalog/scene';

import { CONTAINER_FRAME, createGroupLayers, createPlateLayers } from './contents-layers';
import { CANVAS_SIZE, createFrame, WIDE_CANVAS_FRAME, type Layer } from './layer';
import { createActionLayers, createNounLayers } from './noun-layers';
import { createFurnitureLayers, createHouseLayers } from './spatial-layers';

/** `layers` are ordered back to front, on a canvas of `canvasWidth` by `CANVAS_SIZE` units. */
export type Composition = { canvasWidth: number; layers: Layer[] };

function composeWithShadow(canvasWidth: number, layers: Layer[]): Composition {
  const shadowLayer = { image: Shadow, frame: createFrame(8, 88, canvasWidth - 16, 15) };
  return { canvasWidth, layers: [shadowLayer, ...layers] };
}

export function composePicture(picture: Picture): Composition {
  const { noun, color, action, spatialRelation, referenceNoun, contents = [] } = picture;

  if (noun === 'plate') {
    return { canvasWidth: CONTAINER_FRAME.width, layers: createPlateLayers(contents) };
  }
  if (noun === 'group') {
    return { canvasWidth: CONTAINER_FRAME.width, layers: createGroupLayers(contents) };
  }
  if (action) {
    const layers = createActionLayers(noun, action);
    return composeWithShadow(WIDE_CANVAS_FRAME.width, layers);
  }
  if (spatialRelation === 'on' || spatialRelation === 'under') {
    const layers = createFurnitureLayers(noun, spatialRelation, referenceNoun);
    return { canvasWidth: CONTAINER_FRAME.width, layers };
  }
  if (spatialRelation) {
    const layers = createHouseLayers(noun, spatialRelation);
    return composeWithShadow(WIDE_CANVAS_FRAME.width, layers);
  }
  return composeWithShadow(CANVAS_SIZE, createNounLayers(noun, color));
}
