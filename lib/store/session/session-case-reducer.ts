import { nanoid, type PayloadAction } from '@reduxjs/toolkit';

import {
  isSessionPaused,
  type SessionPhase,
  type SessionState,
} from '@/lib/domain/session/session-state';
import type { TrialMetadata } from '@/lib/domain/session/trial-record';

type Transition<Action> = (state: SessionState, action: Action) => void;
type SessionCaseReducer<Action> = (state: SessionState | null, action: Action) => void;

/** An event that can finish a trial. */
export type ScoringAction<Payload = void> = PayloadAction<Payload, string, TrialMetadata>;

/** Adds the id and the time of the trial that the event may finish, which keeps the reducer pure. */
export function prepareScoringAction<Payload>(payload: Payload): {
  payload: Payload;
  meta: TrialMetadata;
} {
  return { payload, meta: { id: nanoid(), answeredAt: new Date().toISOString() } };
}

/** Ignores the event once Save has begun, when a change would be stored as a new unfinished session. */
export function handleWhileOpen<Action = PayloadAction>(
  transition: Transition<Action>,
): SessionCaseReducer<NoInfer<Action>> {
  return (state, action) => {
    if (state && state.saveStatus !== 'saving') transition(state, action);
  };
}

/** Ignores the event while the session is paused or in a phase other than `phases`. */
export function handleInPhases<Action = PayloadAction>(
  phases: SessionPhase[],
  transition: Transition<Action>,
): SessionCaseReducer<NoInfer<Action>> {
  return handleWhileOpen<Action>((state, action) => {
    if (phases.includes(state.phase) && !isSessionPaused(state)) transition(state, action);
  });
}
