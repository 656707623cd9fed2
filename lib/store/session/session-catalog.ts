import { findExercise, getExercise, getScene } from '@/data/catalog';
import type { SessionPlan } from '@/lib/domain/records/session';
import type { Trial } from '@/lib/domain/records/trial';
import { getTrials, type StoredSession } from '@/lib/domain/session/session-state';
import type { TrialContent } from '@/lib/domain/session/trial-record';

import { getNextPlacementExerciseId } from '../placement/placement-plan';

export function getTrialContent(exerciseId: string): TrialContent {
  const exercise = getExercise(exerciseId);
  return { exercise, scene: getScene(exercise) };
}

/** Returns null when an app update has removed or changed the exercise since `trial` was scored. */
export function findUnchangedContent({
  exerciseId,
  text,
  taps,
  tappedLabels,
}: Trial): TrialContent | null {
  if (findExercise(exerciseId)?.text !== text) return null;
  const content = getTrialContent(exerciseId);
  const hasTappedItems = taps.every((itemId, index) =>
    content.scene.items.some((item) => item.id === itemId && item.label === tappedLabels[index]),
  );
  return hasTappedItems ? content : null;
}

/** Drops the pending exercises that an app update has removed. Finished ones keep their index. */
export function omitRemovedExercises(storedSession: StoredSession): StoredSession {
  const plans = storedSession.activeSession.plans.map((plan) => {
    const trialCount = getTrials(storedSession, plan.studentId).length;
    const exerciseIds = plan.exerciseIds.filter(
      (id, index) => index < trialCount || findExercise(id),
    );
    return { ...plan, exerciseIds };
  });
  return { ...storedSession, activeSession: { ...storedSession.activeSession, plans } };
}

/** Returns null when the student has finished `plan`. */
export function getNextExerciseId(plan: SessionPlan, trials: Trial[]): string | null {
  if (plan.mode === 'placement') return getNextPlacementExerciseId(plan, trials);
  return plan.exerciseIds[trials.length] ?? null;
}
