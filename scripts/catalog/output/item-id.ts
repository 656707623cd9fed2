import type { Picture } from '@/lib/domain/catalog/scene';

import { describePicture } from '../grammar';
import type { Layout } from '../types';

const ITEM_IDS = 'abcdefgh';

export function getItemId(layout: Layout, picture: Picture): string {
  const itemId =
    ITEM_IDS[layout.placements.findIndex((placement) => placement.picture === picture)];
  if (!itemId) {
    throw new Error(
      `Picture "${describePicture(picture)}" is not among the layout's first ${ITEM_IDS.length} placements.`,
    );
  }
  return itemId;
}
