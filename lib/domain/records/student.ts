import type { CategoryId } from '../catalog/categories';

/** The fields that the operator enters. */
export type StudentProfile = { name: string; birthYear: number | null; notes: string };

/** The fields that follow from a student's saved sessions. */
export type StudentStatus = {
  /** The level that Session Setup suggests in each category that was practiced. */
  currentLevels: Partial<Record<CategoryId, number>>;
  lastCategoryId: CategoryId | null;
  lastSessionAt: string | null;
  /** The nominal SNR at which the latest session with adaptive noise ended. */
  lastSnrDb: number | null;
};

export type Student = StudentProfile &
  StudentStatus & { id: string; createdAt: string; updatedAt: string };
