import { getTrials, type StoredSession, type TurnAssignment } from './session-state';
import type { SessionPlan } from '../records/session';
import type { Trial } from '../records/trial';

/**
 * Returns the turn of the first student after `previousStudentId` who is present and has an
 * exercise left, or null when nobody has.
 */
export function findNextTurn(
  storedSession: StoredSession,
  previousStudentId: string,
  getNextExerciseId: (plan: SessionPlan, trials: Trial[]) => string | null,
): TurnAssignment | null {
  const { plans, removedStudentIds } = storedSession.activeSession;
  const previousIndex = plans.findIndex((plan) => plan.studentId === previousStudentId);

  for (let offset = 1; offset <= plans.length; offset += 1) {
    const plan = plans[(previousIndex + offset) % plans.length];
    if (removedStudentIds.includes(plan.studentId)) continue;
    const exerciseId = getNextExerciseId(plan, getTrials(storedSession, plan.studentId));
    if (exerciseId !== null) return { studentId: plan.studentId, exerciseId };
  }
  return null;
}
