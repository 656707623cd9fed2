import type { Action, ItemColor, ItemSize, Noun } from './vocabulary';

export const BACKDROPS = ['farm', 'playroom', 'park', 'beach', 'kitchen', 'classroom'] as const;

export type Backdrop = (typeof BACKDROPS)[number];

/** A rectangle in fractions of the scene's width and height, from its top left corner. */
export type Bounds = { x: number; y: number; w: number; h: number };

type SpatialRelation = 'on' | 'under' | 'inside' | 'outside';

export type NounCount = { noun: Noun; count: number };

/** What one scene item shows. */
export type Picture = {
  /** A `plate` or a `group` shows its `contents`. */
  noun: Noun | 'plate' | 'group';
  /** Set for every colorable object, and for no other noun. */
  color?: ItemColor;
  size?: ItemSize;
  action?: Action;
  /** With `referenceNoun`: on or under a table or a bed, inside or outside a house. */
  spatialRelation?: SpatialRelation;
  referenceNoun?: 'table' | 'bed' | 'house';
  contents?: NounCount[];
  /** In a line, an animal or a vehicle faces the start flag. */
  isInLine?: boolean;
};

export type SceneItem = Picture &
  Bounds & {
    id: string;
    /** Describes the picture in full, such as "big red ball" or "cat under the bed". */
    label: string;
    /** False for a conditional's condition items. */
    selectable: boolean;
  };

/**
 * Structure that is drawn behind the items within its bounds: a `shelf` has its board at the bottom,
 * a `lane` is the ground under one line of items, and a `conditionFrame` surrounds one condition item.
 */
export type SceneDecoration = Bounds & { kind: 'shelf' | 'lane' | 'startFlag' | 'conditionFrame' };

export type Scene = {
  id: string;
  imageAsset: Backdrop;
  items: SceneItem[];
  decorations: SceneDecoration[];
};
