import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';

export type SvgImage = FC<SvgProps>;

export type Frame = { left: number; top: number; width: number; height: number };

/** In a colorable SVG file, shapes without a `fill` take `base`, and `currentColor` is `shade`. */
type Palette = { base: string; shade: string };

/** One image of a picture. `frame` is in canvas units. */
export type Layer = { image: SvgImage; frame: Frame; palette?: Palette };

/**
 * `layers` are ordered back to front, on a canvas of `canvasWidth` by `CANVAS_SIZE` units.
 * `rotationDegrees` rotates the whole canvas clockwise about its center.
 */
export type Composition = { canvasWidth: number; layers: Layer[]; rotationDegrees?: number };

/** The height of every picture's canvas, and the width of a square one. */
export const CANVAS_SIZE = 100;

/** The canvas of an animal with an action or a house. */
export const WIDE_CANVAS_FRAME = createFrame(0, 0, 140, CANVAS_SIZE);

export function createFrame(left: number, top: number, width: number, height = width): Frame {
  return { left, top, width, height };
}

/** Scales `layers` about the canvas origin, then moves that origin to `left` and `top`. */
export function transformLayers(
  layers: Layer[],
  left: number,
  top: number,
  scale: number,
): Layer[] {
  return layers.map(({ frame, ...layer }) => ({
    ...layer,
    frame: createFrame(
      left + frame.left * scale,
      top + frame.top * scale,
      frame.width * scale,
      frame.height * scale,
    ),
  }));
}
