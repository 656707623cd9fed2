import Chance from 'chance';
import countBy from 'lodash/countBy';
import round from 'lodash/round';
import without from 'lodash/without';

import {
  type Backdrop,
  BACKDROPS,
  type Bounds,
  type Scene,
  type SceneItem,
} from '@/lib/domain/catalog/scene';
import { COLORABLE_OBJECTS, ITEM_COLORS, type ItemColor } from '@/lib/domain/catalog/vocabulary';

import { collectWords } from '../confusable-words';
import { describePicture } from '../grammar';
import type { Draft, Layout, Random } from '../types';
import { getItemId } from './item-id';

const OUTDOOR_BACKDROPS: Backdrop[] = ['farm', 'park', 'beach'];
const INDOOR_BACKDROPS: Backdrop[] = ['playroom', 'kitchen', 'classroom'];

/** A backdrop must not contradict a word: no "tree" in a room, no "swimming" or "house" at the sea. */
function listSuitableBackdrops(draft: Draft): Backdrop[] {
  const words = collectWords(draft);
  const decorationKinds = draft.layout.decorations.map(({ kind }) => kind);
  if (words.has('swimming') || words.has('house')) return without(OUTDOOR_BACKDROPS, 'beach');
  if (words.has('tree') || decorationKinds.includes('lane')) {
    return OUTDOOR_BACKDROPS;
  }
  if (words.has('table') || words.has('bed') || decorationKinds.includes('shelf')) {
    return INDOOR_BACKDROPS;
  }
  return [...BACKDROPS];
}

function roundBounds({ x, y, w, h }: Bounds): Bounds {
  return { x: round(x, 3), y: round(y, 3), w: round(w, 3), h: round(h, 3) };
}

function createItems(random: Random, layout: Layout): SceneItem[] {
  // Where a level names no color, all items of a noun share one, so color is never a difference.
  const defaultColors = new Map<string, ItemColor>(
    COLORABLE_OBJECTS.map((noun) => [noun, random.pickone([...ITEM_COLORS])]),
  );
  const pictureCounts = countBy(layout.placements, ({ picture }) => describePicture(picture));

  return layout.placements.map(({ picture, bounds, selectable, isInLine, positionName }) => {
    const coloredPicture = { ...picture, color: picture.color ?? defaultColors.get(picture.noun) };
    const description = describePicture(coloredPicture);
    const isUnique = pictureCounts[describePicture(picture)] === 1;
    return {
      id: getItemId(layout, picture),
      label: isUnique ? description : `${description} (${positionName})`,
      ...coloredPicture,
      isInLine,
      selectable,
      ...roundBounds(bounds),
    };
  });
}

export function createScene(id: string, draft: Draft): Scene {
  const random = new Chance(id);
  return {
    id,
    imageAsset: random.pickone(listSuitableBackdrops(draft)),
    items: createItems(random, draft.layout),
    decorations: draft.layout.decorations.map((decoration) => ({
      kind: decoration.kind,
      ...roundBounds(decoration),
    })),
  };
}
