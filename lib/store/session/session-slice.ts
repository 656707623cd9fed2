import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import union from 'lodash/union';
import without from 'lodash/without';

import type { TrialResult } from '@/lib/domain/records/trial';
import { getRewardCount } from '@/lib/domain/session/rewards';
import {
  getTrials,
  type MissingAudio,
  type SessionState,
  type StoredSession,
  type TrialScore,
} from '@/lib/domain/session/session-state';
import { applyScore } from '@/lib/domain/session/trial-record';

import { handleWhileOpen } from './session-case-reducer';
import { findUnchangedContent } from './session-catalog';
import {
  createSessionState,
  recordShownText,
  restartDirection,
  startNextTurn,
} from './session-transitions';
import { trialEventReducers, UNSCORED_PHASES } from './trial-events';

/** Backgrounding also pauses the players, which can report that just before the app state changes. */
const BACKGROUNDING_WINDOW_MS = 500;

type SessionOpening = MissingAudio & { storedSession: StoredSession };
type ResultCorrection = { studentId: string; trialIndex: number; result: TrialResult };
type PlacementChoice = { studentId: string; level: number };

/** A correction can make a finished placement uncertain. Back on the summary then continues it. */
function reopenIfUnfinished(state: SessionState): void {
  startNextTurn(state);
  state.isReviewing = state.phase !== 'finished';
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as SessionState | null,
  reducers: {
    sessionOpened: (_state, { payload }: PayloadAction<SessionOpening>) =>
      createSessionState(payload.storedSession, payload),

    ...trialEventReducers,

    // A game reports its end only once, so the event also counts during a pause.
    gameEnded: handleWhileOpen((state) => {
      if (state.phase !== 'game') return;
      const { studentId } = state.turn;
      state.activeSession.rewardCounts[studentId] = getRewardCount(state, studentId) + 1;
      startNextTurn(state);
    }),

    textToggled: handleWhileOpen((state) => {
      state.isTextEnabled = !state.isTextEnabled;
      recordShownText(state);
    }),
    noiseSliderMoved: handleWhileOpen((state, action: PayloadAction<number>) => {
      state.activeSession.session.noiseLevel = action.payload;
      state.activeSession.session.adaptiveNoise = false;
    }),
    adaptiveNoiseResumed: handleWhileOpen((state) => {
      state.activeSession.session.adaptiveNoise = true;
      state.dialog = null;
    }),
    noiseFailed: handleWhileOpen((state) => {
      state.noiseFailure = 'failed';
      // A loop that never starts times out after the direction has ended.
      state.turn.directionNoise = null;
    }),

    studentLeft: handleWhileOpen((state, { payload: studentId }: PayloadAction<string>) => {
      const { activeSession, turn, phase } = state;
      activeSession.removedStudentIds = union(activeSession.removedStudentIds, [studentId]);
      if (turn.studentId === studentId && UNSCORED_PHASES.includes(phase)) startNextTurn(state);
    }),
    studentReturned: handleWhileOpen((state, { payload: studentId }: PayloadAction<string>) => {
      const { activeSession, phase } = state;
      activeSession.removedStudentIds = without(activeSession.removedStudentIds, studentId);
      if (phase !== 'finished') return;
      state.isReviewing = false;
      startNextTurn(state);
    }),

    appBackgrounded: handleWhileOpen((state, { payload: nowMs }: PayloadAction<number>) => {
      const { interruptedAtMs } = state;
      if (interruptedAtMs !== null && nowMs - interruptedAtMs < BACKGROUNDING_WINDOW_MS) {
        state.interruptedAtMs = null;
      }
      state.isInBackground = true;
      restartDirection(state);
    }),
    appForegrounded: (state) => {
      if (state) state.isInBackground = false;
    },
    audioInterrupted: handleWhileOpen((state, { payload: nowMs }: PayloadAction<number>) => {
      if (state.isInBackground) return;
      state.interruptedAtMs = nowMs;
      restartDirection(state);
    }),
    resumePressed: handleWhileOpen((state) => {
      state.interruptedAtMs = null;
      recordShownText(state);
    }),

    dialogOpened: handleWhileOpen((state, action: PayloadAction<'stop' | 'roster'>) => {
      state.dialog = action.payload;
      state.turn.highlightCue = null;
    }),
    dialogClosed: handleWhileOpen((state) => {
      state.dialog = null;
    }),
    reviewOpened: handleWhileOpen((state) => {
      state.dialog = null;
      state.isReviewing = true;
    }),
    reviewClosed: handleWhileOpen((state) => {
      state.isReviewing = false;
    }),

    resultCorrected: handleWhileOpen((state, { payload }: PayloadAction<ResultCorrection>) => {
      const { studentId, trialIndex, result } = payload;
      const trials = getTrials(state, studentId);
      const trial = trials[trialIndex];
      if (trial.result === result) return;
      const originalScore = state.originalScores[trial.id] ?? pick(trial, 'result', 'scoredBy');
      const isUndone = result === originalScore.result;
      const score: TrialScore = isUndone ? originalScore : { result, scoredBy: 'manual' };
      state.originalScores[trial.id] = isUndone ? undefined : originalScore;
      trials[trialIndex] = applyScore(trial, score, findUnchangedContent(trial));
      if (state.phase === 'finished') reopenIfUnfinished(state);
    }),
    placementLevelChosen: handleWhileOpen((state, { payload }: PayloadAction<PlacementChoice>) => {
      state.placementLevels[payload.studentId] = payload.level;
    }),

    saveStarted: handleWhileOpen((state) => {
      state.dialog = null;
      state.saveStatus = 'saving';
    }),
    saveFailed: (state) => {
      if (state) state.saveStatus = 'failed';
    },
    sessionClosed: () => null,
  },
});

export const sessionEvents = sessionSlice.actions;

export const selectSession = sessionSlice.selectSlice;
