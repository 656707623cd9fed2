import type { Level } from '@/lib/domain/catalog/exercise';
import type { Bounds, Picture, SceneDecoration } from '@/lib/domain/catalog/scene';

export type Random = Chance.Chance;

export type Placement = {
  picture: Picture;
  bounds: Bounds;
  selectable: boolean;
  isInLine?: boolean;
  /** Added to the label when the scene has identical pictures, such as "top shelf". */
  positionName?: string;
};

export type Layout = { placements: Placement[]; decorations: SceneDecoration[] };

/**
 * `text` is lowercase without a final period. `targets` are pictures of the layout, by identity.
 */
export type Command = { text: string; targets: Picture[] };

/** An exercise and its scene, before ids, labels, concepts and highlight cues are derived. */
export type Draft = Command & {
  layout: Layout;
  orderMatters?: boolean;
  requiresSubmit?: boolean;
  /** The branches that a conditional does not take. */
  alternateCommands?: Command[];
};

/** One case of a level, such as "before, spoken in reverse order". */
export type Variant = {
  /** What a child could guess without listening, such as the branch. Blocks shuffle it. */
  answerPattern?: string | number;
  createDraft: (random: Random) => Draft;
};

export type LevelDefinition = Pick<Level, 'title' | 'concepts' | 'keywordCount'> & {
  /** Used in rotation, so their order and repetitions determine the balance of each block. */
  variants: Variant[];
  /** Set when only some of the level's sentences show its concept. The example must match it. */
  examplePattern?: RegExp;
};
