import { getExercise, getScene } from '@/data/catalog';
import type { SessionPlan } from '@/lib/domain/records/session';
import type { Trial } from '@/lib/domain/records/trial';
import type { TrialContent } from '@/lib/domain/session/trial-record';

import { getNextPlacementExerciseId } from '../placement/placement-plan';

export function getTrialContent(exerciseId: string): TrialContent {
  const exercise = getExercise(exerciseId);
  return { exercise, scene: getScene(exercise) };
}

/** Returns null when the student has finished `plan`. */
export function getNextExerciseId(plan: SessionPlan, trials: Trial[]): string | null {
  if (plan.mode === 'placement') return getNextPlacementExerciseId(plan, trials);
  return plan.exerciseIds[trials.length] ?? null;
}
