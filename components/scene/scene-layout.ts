import type { Bounds, SceneItem } from '@/lib/domain/catalog/scene';
import type { Point } from '@/lib/domain/games/game-math';

import { composePicture } from './pictures/compose-picture';
import {
  CANVAS_SIZE,
  createFrame,
  transformLayers,
  type Frame,
  type Layer,
} from './pictures/layer';

export type Size = { width: number; height: number };

type PictureLayout = { size: Size; layers: Layer[]; rotationDegrees: number };

/** The space around a picture, in which its outline is drawn. */
export const PICTURE_PADDING = 3;

/** On a wider screen only the backdrop grows, so the items stay within one glance. */
const MAX_CONTENT_ASPECT_RATIO = 1.3;

/** As a fraction of the content width. It keeps the two columns apart in a tall scene. */
const MAX_PICTURE_SHORT_SIDE = 0.36;

/** As a fraction of the item's bounds. It leaves room for the badges beside a wide picture. */
const MAX_PICTURE_WIDTH = 0.88;

const SIZE_SCALES = { big: 1, regular: 0.96, little: 0.5 };

/** The share of a canvas's unused height that lies above the layers. */
const TOP_MARGIN_SHARE = 0.8;

function getContentWidth(sceneSize: Size): number {
  return Math.min(sceneSize.width, sceneSize.height * MAX_CONTENT_ASPECT_RATIO);
}

/** Converts fractional `bounds` to dp from the scene's top left corner. */
export function getFrame({ x, y, w, h }: Bounds, sceneSize: Size): Frame {
  const contentWidth = getContentWidth(sceneSize);
  const contentLeft = (sceneSize.width - contentWidth) / 2;
  return createFrame(
    contentLeft + x * contentWidth,
    y * sceneSize.height,
    w * contentWidth,
    h * sceneSize.height,
  );
}

export function isOutsideFrame({ x, y }: Point, { left, top, width, height }: Frame): boolean {
  return x < left || x > left + width || y < top || y > top + height;
}

/**
 * Fits the canvas of `item` into its bounds, and returns the canvas size and the layers in dp.
 * `item.size` scales only the layers, so big and little items get equal outlines.
 */
export function layOutPicture(item: SceneItem, sceneSize: Size): PictureLayout {
  const { canvasWidth, layers, rotationDegrees = 0 } = composePicture(item);
  const frame = getFrame(item, sceneSize);
  const fittedScale = Math.min(
    (frame.height - 2 * PICTURE_PADDING) / CANVAS_SIZE,
    (frame.width * MAX_PICTURE_WIDTH) / canvasWidth,
    (getContentWidth(sceneSize) * MAX_PICTURE_SHORT_SIDE) / Math.min(canvasWidth, CANVAS_SIZE),
  );
  const canvasScale = Math.max(0, fittedScale);
  const size = { width: canvasWidth * canvasScale, height: CANVAS_SIZE * canvasScale };

  const sizeScale = SIZE_SCALES[item.size ?? 'regular'];
  const left = (size.width * (1 - sizeScale)) / 2;
  const top = size.height * (1 - sizeScale) * TOP_MARGIN_SHARE;
  return {
    size,
    rotationDegrees,
    layers: transformLayers(layers, left, top, canvasScale * sizeScale),
  };
}
