import { useEffect } from 'react';

import { getExercise } from '@/data/catalog';
import { getFeedbackDurationMs } from '@/lib/domain/session/feedback-duration';
import {
  getFeedbackTrial,
  isSessionPaused,
  type SessionState,
} from '@/lib/domain/session/session-state';
import { sessionEvents } from '@/lib/store/session/session-slice';

import { useSessionEvents } from './use-session-events';

const SECOND_MS = 1000;

/** Runs the timers of the two phases that end by themselves. */
export function usePhaseTimers(state: SessionState): void {
  const sendEvent = useSessionEvents();
  const isPaused = isSessionPaused(state);
  const isWaiting = state.phase === 'waiting';
  const trial = getFeedbackTrial(state);
  const feedbackMs = trial && getFeedbackDurationMs(trial.result, getExercise(trial.exerciseId));

  useEffect(() => {
    if (!isWaiting || isPaused) return;
    const timer = setInterval(() => sendEvent(sessionEvents.delaySecondElapsed()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isWaiting, isPaused, sendEvent]);

  useEffect(() => {
    if (feedbackMs === undefined || isPaused) return;
    const timer = setTimeout(() => sendEvent(sessionEvents.feedbackEnded()), feedbackMs);
    return () => clearTimeout(timer);
  }, [feedbackMs, isPaused, sendEvent]);
}
