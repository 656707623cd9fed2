import {
  getPlan,
  getTrials,
  isSessionPaused,
  type SessionState,
  type TrialNoise,
} from './session-state';
import { DEFAULT_START_SNR_DB, getAdaptiveNoiseLevel } from '../noise/adaptive-noise';

export type NoiseDisabledReason = NonNullable<SessionState['noiseFailure']> | 'placement';

export function getNoiseDisabledReason(state: SessionState): NoiseDisabledReason | null {
  const { mode } = getPlan(state, state.turn.studentId);
  return mode === 'placement' ? 'placement' : state.noiseFailure;
}

/** Returns the noise that the student whose turn it is hears now. */
export function getCurrentNoise(state: SessionState): TrialNoise {
  const { noiseLevel, adaptiveNoise } = state.activeSession.session;
  if (getNoiseDisabledReason(state) !== null) return { noiseLevel: 0, adaptiveNoise: false };
  if (!adaptiveNoise) return { noiseLevel, adaptiveNoise };

  const { studentId } = state.turn;
  const startSnrDb = getPlan(state, studentId).startSnrDb ?? DEFAULT_START_SNR_DB;
  return {
    noiseLevel: getAdaptiveNoiseLevel(startSnrDb, getTrials(state, studentId)),
    adaptiveNoise,
  };
}

/** True after the slider has ended the adaptive noise that the session started with. */
export function canResumeAdaptiveNoise({ activeSession }: SessionState): boolean {
  const { session, plans } = activeSession;
  return !session.adaptiveNoise && plans.some((plan) => plan.startSnrDb !== null);
}

/** The loop also runs, at gain 0, through a placement turn, so that the next turn need not reload it. */
export function isNoiseLoopRunning(state: SessionState): boolean {
  const { session, plans } = state.activeSession;
  return (
    (session.noiseLevel > 0 || session.adaptiveNoise) &&
    plans.some((plan) => plan.mode === 'practice') &&
    state.noiseFailure === null &&
    state.phase !== 'game' &&
    state.phase !== 'finished' &&
    !isSessionPaused(state)
  );
}
