import uniq from 'lodash/uniq';

import { findExercise } from '@/data/catalog';
import { getNoiseAudioKey } from '@/lib/domain/noise/noise-level';
import type { ActiveSession } from '@/lib/domain/records/session';

/** Includes the noise loop even at level 0, since the slider can raise the level mid-session. */
export function listSessionAudioKeys({ session, plans }: ActiveSession): string[] {
  const spokenPlans = session.spokenDirections ? plans : [];
  const speechKeys = spokenPlans.flatMap((plan) =>
    plan.exerciseIds.flatMap((exerciseId) => findExercise(exerciseId)?.audioKey ?? []),
  );
  const canPlayNoise = plans.some((plan) => plan.mode === 'practice');
  return uniq(canPlayNoise ? [...speechKeys, getNoiseAudioKey(session.noiseType)] : speechKeys);
}
