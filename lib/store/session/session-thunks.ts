import { getNoiseAudioKey } from '@/lib/domain/noise/noise-level';
import type { ActiveSession } from '@/lib/domain/records/session';
import type { StoredSession } from '@/lib/domain/session/session-state';

import { selectCachedClip } from '../content/content-slice';
import { findMissingAudio } from '../content/content-thunks';
import { discardActiveSession, saveSessionRecords } from '../records/records-thunks';
import type { AppThunk } from '../store';
import { listSessionAudioKeys } from './session-audio-keys';
import { omitRemovedExercises } from './session-catalog';
import { listStudentRecords } from './session-records';
import { selectSession, sessionEvents } from './session-slice';

export type SessionEvent = ReturnType<(typeof sessionEvents)[keyof typeof sessionEvents]>;

export type UnfinishedSession = { storedSession: StoredSession; missingAudioKeys: string[] };

/** Call after `findMissingAudio`, which loads the audio cache's index. */
export function openSession(
  storedSession: StoredSession,
  { isSpeechMissing = false } = {},
): AppThunk {
  return (dispatch, getState) => {
    const noiseAudioKey = getNoiseAudioKey(storedSession.activeSession.session.noiseType);
    const isNoiseMissing = selectCachedClip(getState(), noiseAudioKey) === undefined;
    dispatch(sessionEvents.sessionOpened({ storedSession, isSpeechMissing, isNoiseMissing }));
  };
}

export function startSession(activeSession: ActiveSession): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(openSession({ activeSession, trialsByStudentId: {} }));
    return storage.writeActiveSession(activeSession);
  };
}

/** Dispatches `event` and at once stores what it changed, so that a kill loses no scored trial. */
export function applySessionEvent(event: SessionEvent): AppThunk {
  return (dispatch, getState, { storage }) => {
    const previousState = selectSession(getState());
    dispatch(event);
    const state = selectSession(getState());
    if (!previousState || !state) return;

    for (const [studentId, trials] of Object.entries(state.trialsByStudentId)) {
      const hasChanged = trials !== previousState.trialsByStudentId[studentId];
      if (hasChanged) void storage.writeActiveTrials(studentId, trials);
    }
    if (state.activeSession !== previousState.activeSession) {
      void storage.writeActiveSession(state.activeSession);
    }
  };
}

/** Also loads the audio cache's index, so that the session can be opened at once. */
export function readUnfinishedSession(): AppThunk<Promise<UnfinishedSession | null>> {
  return async (dispatch, _getState, { storage }) => {
    const storedSession = await storage.readActiveSession();
    if (!storedSession) return null;
    const audioKeys = listSessionAudioKeys(storedSession.activeSession);
    return {
      storedSession: omitRemovedExercises(storedSession),
      missingAudioKeys: await dispatch(findMissingAudio(audioKeys)),
    };
  };
}

/** Resolves to whether this call saved the session. After a failure the session stays open. */
export function saveSession(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { crashReporter }) => {
    const state = selectSession(getState());
    if (!state || state.saveStatus === 'saving') return false;

    dispatch(sessionEvents.saveStarted());
    try {
      await dispatch(saveSessionRecords(listStudentRecords(state)));
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(sessionEvents.saveFailed());
      return false;
    }
    dispatch(sessionEvents.sessionClosed());
    return true;
  };
}

export function discardSession(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(sessionEvents.sessionClosed());
    return dispatch(discardActiveSession());
  };
}
