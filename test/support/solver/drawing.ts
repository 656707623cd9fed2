import pick from 'lodash/pick';

import type { Bounds, Picture, Scene, SceneDecoration } from '@/lib/domain/catalog/scene';

export type DrawnItem = Picture & Bounds & { id: string };

/** What a child can see of a scene. */
export type Drawing = { items: DrawnItem[]; decorations: SceneDecoration[] };

const BOUNDS_FIELDS = ['x', 'y', 'w', 'h'] as const;
export const ATTRIBUTE_FIELDS = [
  'noun',
  'size',
  'color',
  'action',
  'spatialRelation',
  'referenceNoun',
] as const;

/** Drops `label` and `selectable`, so that the solver cannot read them. */
export function createDrawing({ items, decorations }: Scene): Drawing {
  return {
    items: items.map((item) => pick(item, 'id', 'contents', ...ATTRIBUTE_FIELDS, ...BOUNDS_FIELDS)),
    decorations,
  };
}

export function getCenter({ x, y, w, h }: Bounds) {
  return { x: x + w / 2, y: y + h / 2 };
}

export function isWithin(item: Bounds, area: Bounds) {
  const { x, y } = getCenter(item);
  return x > area.x && x < area.x + area.w && y > area.y && y < area.y + area.h;
}

export function listDecorations({ decorations }: Drawing, kind: SceneDecoration['kind']) {
  return decorations.filter((decoration) => decoration.kind === kind);
}

/** Returns the only one of `matches`, and throws when `phrase` has none or several. */
export function requireOne<Match>(matches: Match[], phrase: string) {
  if (matches.length === 0) throw new Error(`"${phrase}" has no match.`);
  if (matches.length > 1) throw new Error(`"${phrase}" is ambiguous: ${matches.length} matches.`);
  return matches[0];
}
