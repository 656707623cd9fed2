import omit from 'lodash/omit';

import type { SessionPlan, SessionRecord } from '@/lib/domain/records/session';
import { getTrials, type SessionState } from '@/lib/domain/session/session-state';

import { getNextExerciseId } from './session-catalog';
import { getSuggestedLevel } from '../placement/placement-plan';

/** Returns `plan` with the level to start at, and with only the exercises that were presented. */
function resolvePlacementPlan(state: SessionState, plan: SessionPlan): SessionPlan {
  const trials = getTrials(state, plan.studentId);
  return {
    ...plan,
    level: state.placementLevels[plan.studentId] ?? getSuggestedLevel(plan, trials),
    exerciseIds: trials.map((trial) => trial.exerciseId),
  };
}

/** Returns null for a student with no trial. */
export function createStudentRecord(state: SessionState, plan: SessionPlan): SessionRecord | null {
  const trials = getTrials(state, plan.studentId);
  const lastTrial = trials.at(-1);
  if (!lastTrial) return null;

  return {
    session: {
      ...omit(state.activeSession.session, 'studentIds'),
      status: getNextExerciseId(plan, trials) === null ? 'completed' : 'partial',
      // After a kill, Save can come days after the last trial.
      endedAt: lastTrial.answeredAt,
    },
    plan: plan.mode === 'placement' ? resolvePlacementPlan(state, plan) : plan,
    trials,
  };
}

export function listStudentRecords(state: SessionState): SessionRecord[] {
  return state.activeSession.plans.flatMap((plan) => createStudentRecord(state, plan) ?? []);
}
