import compact from 'lodash/compact';

import Cooking from '@/assets/images/actions/cooking.svg';
import Painting from '@/assets/images/actions/painting.svg';
import Pond from '@/assets/images/actions/pond.svg';
import Reading from '@/assets/images/actions/reading.svg';
import Swimming from '@/assets/images/actions/swimming.svg';
import { furPalettes, itemPalettes } from '@/constants/picture-colors';
import type { Action, ActionAnimal, ItemColor, Noun } from '@/lib/domain/catalog/vocabulary';

import { ANIMAL_IMAGES, WHOLE_LYING_IMAGES } from './animal-images';
import {
  CANVAS_SIZE,
  createFrame,
  WIDE_CANVAS_FRAME,
  type Frame,
  type Layer,
  type SvgImage,
} from './layer';
import { NOUN_IMAGES } from './noun-images';

/** `background` is drawn behind the face and `foreground` in front of it. */
type ActionLayout = { background?: SvgImage; faceFrame: Frame; foreground?: SvgImage };

const ACTION_LAYOUTS: Record<Action, ActionLayout> = {
  reading: { faceFrame: createFrame(37, -3, 66), foreground: Reading },
  swimming: { background: Pond, faceFrame: createFrame(32, 7, 72), foreground: Swimming },
  cooking: { background: Cooking, faceFrame: createFrame(0, 17, 64) },
  painting: { background: Painting, faceFrame: createFrame(0, 9, 66) },
};

const SQUARE_FRAME = createFrame(0, 0, CANVAS_SIZE);
const LYING_FRAME = createFrame(0, 0, 90, 48);

function isActionAnimal(noun: Noun): noun is ActionAnimal {
  return noun in ANIMAL_IMAGES;
}

function assertActionAnimal(noun: Noun): asserts noun is ActionAnimal {
  if (!isActionAnimal(noun)) throw new Error(`Expected a noun in ACTION_ANIMALS, got "${noun}".`);
}

/** Draws `noun` alone on a square canvas. */
export function createNounLayers(noun: Noun, color?: ItemColor): Layer[] {
  if (!isActionAnimal(noun)) {
    return [
      { image: NOUN_IMAGES[noun], frame: SQUARE_FRAME, palette: color && itemPalettes[color] },
    ];
  }

  const { upright, face } = ANIMAL_IMAGES[noun];
  // The horse stands in profile, while the other animals sit facing forward.
  const faceFrame = noun === 'horse' ? createFrame(0, 0, 56) : createFrame(17, -2, 66);
  return [
    { image: upright, frame: SQUARE_FRAME },
    { image: face, frame: faceFrame },
  ];
}

/** Draws an animal or a vehicle facing left on a square canvas. */
export function createProfileLayers(noun: Noun, color?: ItemColor): Layer[] {
  if (!isActionAnimal(noun) || noun === 'horse') return createNounLayers(noun, color);

  const { walking, face } = ANIMAL_IMAGES[noun];
  return [
    { image: walking, frame: SQUARE_FRAME },
    { image: face, frame: createFrame(-1, 10, 58) },
  ];
}

/** Draws `animal` low and wide, so that it fills the space under furniture. */
export function createLyingLayers(animal: Noun): Layer[] {
  const wholeImage = WHOLE_LYING_IMAGES[animal];
  if (wholeImage) return [{ image: wholeImage, frame: LYING_FRAME }];

  assertActionAnimal(animal);
  const { lying, face } = ANIMAL_IMAGES[animal];
  return [
    { image: lying, frame: LYING_FRAME },
    { image: face, frame: createFrame(0, 0, 46) },
  ];
}

export function createActionLayers(animal: Noun, action: Action): Layer[] {
  assertActionAnimal(animal);
  const { background, faceFrame, foreground } = ACTION_LAYOUTS[action];
  const palette = furPalettes[animal];
  return compact([
    background && { image: background, frame: WIDE_CANVAS_FRAME, palette },
    { image: ANIMAL_IMAGES[animal].face, frame: faceFrame },
    foreground && { image: foreground, frame: WIDE_CANVAS_FRAME, palette },
  ]);
}
