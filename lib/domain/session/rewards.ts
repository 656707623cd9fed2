import { getTrials, type StoredSession } from './session-state';
import type { RewardGameChoice, RewardGameId } from '../records/settings';

export function getRewardCount({ activeSession }: StoredSession, studentId: string): number {
  return activeSession.rewardCounts[studentId] ?? 0;
}

/** Returns the student's own trials since their last game, skipped ones included. */
export function countTokens(storedSession: StoredSession, studentId: string): number {
  const rewardInterval = storedSession.activeSession.session.rewardInterval ?? 0;
  const rewardedTrialCount = rewardInterval * getRewardCount(storedSession, studentId);
  return getTrials(storedSession, studentId).length - rewardedTrialCount;
}

export function isRewardDue(storedSession: StoredSession, studentId: string): boolean {
  const { session, removedStudentIds } = storedSession.activeSession;
  return (
    session.rewardInterval !== null &&
    !removedStudentIds.includes(studentId) &&
    countTokens(storedSession, studentId) >= session.rewardInterval
  );
}

/** `rewardCount` is the number of games that the student has already finished. */
export function getRewardGameId(choice: RewardGameChoice, rewardCount: number): RewardGameId {
  if (choice !== 'alternate') return choice;
  return rewardCount % 2 === 0 ? 'basketball' : 'catch';
}
