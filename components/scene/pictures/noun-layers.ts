import compact from 'lodash/compact';

import Cooking from '@/assets/images/actions/cooking.svg';
import Painting from '@/assets/images/actions/painting.svg';
import Pond from '@/assets/images/actions/pond.svg';
import Reading from '@/assets/images/actions/reading.svg';
import Swimming from '@/assets/images/actions/swimming.svg';
import { furPalettes, itemPalettes } from '@/constants/picture-colors';
import type { Action, ActionAnimal, ItemColor, Noun } from '@/lib/domain/catalog/vocabulary';

import { ANIMAL_IMAGES } from './animal-images';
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

function isActionAnimal(noun: Noun): noun is ActionAnimal {
  return noun in ANIMAL_IMAGES;
}

export function assertActionAnimal(noun: Noun): asserts noun is ActionAnimal {
  if (!isActionAnimal(noun)) throw new Error(`Expected a noun in ACTION_ANIMALS, got "${noun}".`);
}

/** Draws `noun` alone on a square canvas. */
export function createNounLayers(noun: Noun, color?: ItemColor): Layer[] {
  const frame = createFrame(0, 0, CANVAS_SIZE);
  if (!isActionAnimal(noun)) {
    return [{ image: NOUN_IMAGES[noun], frame, palette: color && itemPalettes[color] }];
  }

  const { uprightBody, face } = ANIMAL_IMAGES[noun];
  // The horse stands in profile, while the other animals sit facing forward.
  const faceFrame = noun === 'horse' ? createFrame(0, 0, 56) : createFrame(17, -2, 66);
  return [
    { image: uprightBody, frame },
    { image: face, frame: faceFrame },
  ];
}

/** Draws `animal` low enough to fit under furniture with a legible face. */
export function createLyingLayers(animal: Noun): Layer[] {
  if (!isActionAnimal(animal)) {
    // The turtle fills only the lower two thirds of its image.
    const frame = animal === 'turtle' ? createFrame(9, -17, 66) : createFrame(18, 1, 47);
    return [{ image: NOUN_IMAGES[animal], frame }];
  }

  const { lyingBody, face } = ANIMAL_IMAGES[animal];
  return [
    { image: lyingBody, frame: createFrame(0, 0, 90, 48) },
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
