import type { CategoryId } from '../catalog/categories';
import type { Support } from '../scoring/supports';

export type Goal = {
  id: string;
  categoryId: CategoryId;
  level: number;
  targetPercent: number;
  consecutiveSessionCount: number;
  unassisted: boolean;
  minimumNoiseLevel: number;
  createdAt: string;
  /** The local date (YYYY-MM-DD) from which sessions count. Defaults to the date of `createdAt`. */
  startDate?: string;
};

/** A passed level, with the supports of the pass that used the fewest. */
export type PassedLevel = { categoryId: CategoryId; level: number; supports: Support[] };

export type StudentProgress = {
  /** The exercises seen since their level's pool was last exhausted. */
  usedExerciseIds: string[];
  passedLevels: PassedLevel[];
  goals: Goal[];
};

export const EMPTY_PROGRESS: StudentProgress = { usedExerciseIds: [], passedLevels: [], goals: [] };
