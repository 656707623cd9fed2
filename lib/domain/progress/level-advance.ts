import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { SessionSummary } from './session-summary';
import { CATEGORIES, type CategoryId } from '../catalog/categories';
import type { PassedLevel } from '../records/progress';
import type { StudentStatus } from '../records/student';
import { getPercentCorrect, getScoredCount } from '../scoring/result-counts';

export const PASS_MIN_SCORED_COUNT = 10;
export const PASS_MIN_PERCENT = 80;

export function isLevelPassed({ mode, counts }: Pick<SessionSummary, 'mode' | 'counts'>): boolean {
  return (
    mode === 'practice' &&
    getScoredCount(counts) >= PASS_MIN_SCORED_COUNT &&
    (getPercentCorrect(counts) ?? 0) >= PASS_MIN_PERCENT
  );
}

/** Returns the level to suggest after a session: the next one if it was passed, otherwise the same. */
export function getNextLevel(summary: SessionSummary): number {
  const { levelCount } = CATEGORIES[summary.categoryId];
  return isLevelPassed(summary) ? Math.min(summary.level + 1, levelCount) : summary.level;
}

/** Derives the status from all of a student's sessions, so that a deleted session leaves no effect. */
export function getStudentStatus(summaries: SessionSummary[]): StudentStatus {
  const chronologicalSummaries = sortBy(summaries, 'startedAt');
  const currentLevels: StudentStatus['currentLevels'] = {};
  for (const summary of chronologicalSummaries) {
    currentLevels[summary.categoryId] = getNextLevel(summary);
  }
  const lastSummary = chronologicalSummaries.at(-1);
  const lastAdaptiveSummary = findLast(
    chronologicalSummaries,
    ({ finalSnrDb }) => finalSnrDb !== null,
  );
  return {
    currentLevels,
    lastCategoryId: lastSummary?.categoryId ?? null,
    lastSessionAt: lastSummary?.startedAt ?? null,
    lastSnrDb: lastAdaptiveSummary?.finalSnrDb ?? null,
  };
}

/** A category without a saved session starts at level 1. */
export function getCurrentLevel(
  currentLevels: StudentStatus['currentLevels'],
  categoryId: CategoryId,
): number {
  return currentLevels[categoryId] ?? 1;
}

export function listPassedLevels(summaries: SessionSummary[]): PassedLevel[] {
  const passes = summaries
    .filter(isLevelPassed)
    .map(({ categoryId, level, supports }) => ({ categoryId, level, supports }));
  const fewestSupportsFirst = sortBy(passes, (pass) => pass.supports.length);
  return uniqBy(fewestSupportsFirst, (pass) => `${pass.categoryId}-${pass.level}`);
}
