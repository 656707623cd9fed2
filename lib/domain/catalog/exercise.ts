import type { CategoryId } from './categories';

/** A level's exercises are ordered in balanced blocks of this size. */
export const EXERCISE_BLOCK_SIZE = 10;

export type Level = {
  level: number;
  title: string;
  concepts: string[];
  /** The number of words in a direction that the child must remember. */
  keywordCount: number;
  /** The text of one of the level's exercises. */
  example: string;
};

export type HighlightCue = {
  /** Index into `text.split(' ')`. */
  wordIndex: number;
  itemIds: string[];
};

export type Exercise = {
  id: string;
  categoryId: CategoryId;
  level: number;
  text: string;
  audioKey: string;
  sceneId: string;
  expectedTaps: string[];
  orderMatters: boolean;
  /** True when the tap count is part of the question, so that only Done scores the trial. */
  requiresSubmit: boolean;
  /** The concepts that this direction uses: "before" or "after", where its level lists both. */
  concepts: string[];
  /** The taps of each branch that a conditional does not take. Empty in the other categories. */
  alternateTaps: string[][];
  /** In spoken order. */
  highlightCues: HighlightCue[];
};
