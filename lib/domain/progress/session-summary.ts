import findLast from 'lodash/findLast';
import max from 'lodash/max';
import min from 'lodash/min';

import type { CategoryId } from '../catalog/categories';
import { getSnrDb } from '../noise/noise-level';
import type { PlanMode, SessionRecord, SessionStatus } from '../records/session';
import { countResults, isScored, type ResultCounts } from '../scoring/result-counts';
import { countUnassistedResults, listSupports, type Support } from '../scoring/supports';

/** What charts, goals and level advance need from one student's session, without its trials. */
export type SessionSummary = {
  sessionId: string;
  startedAt: string;
  status: SessionStatus;
  mode: PlanMode;
  categoryId: CategoryId;
  level: number;
  counts: ResultCounts;
  unassistedCounts: ResultCounts;
  /** The supports and the noise range cover the scored trials only. */
  supports: Support[];
  minNoiseLevel: number;
  maxNoiseLevel: number;
  /** The nominal SNR of the last scored trial under adaptive noise. */
  finalSnrDb: number | null;
  responseDelaySeconds: number;
};

export function summarizeSession({ session, plan, trials }: SessionRecord): SessionSummary {
  const scoredTrials = trials.filter(isScored);
  const noiseLevels = scoredTrials.map((trial) => trial.noiseLevel);
  const lastAdaptiveTrial = findLast(
    scoredTrials,
    (trial) => trial.adaptiveNoise && trial.noiseLevel > 0,
  );
  return {
    sessionId: session.id,
    startedAt: session.startedAt,
    status: session.status,
    mode: plan.mode,
    categoryId: plan.categoryId,
    level: plan.level,
    counts: countResults(trials),
    unassistedCounts: countUnassistedResults(trials),
    supports: listSupports(scoredTrials, session.spokenDirections),
    minNoiseLevel: min(noiseLevels) ?? 0,
    maxNoiseLevel: max(noiseLevels) ?? 0,
    finalSnrDb: lastAdaptiveTrial ? getSnrDb(lastAdaptiveTrial.noiseLevel) : null,
    responseDelaySeconds: session.responseDelaySeconds,
  };
}
