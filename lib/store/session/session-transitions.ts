/** The steps that more than one event takes. Each updates the reducer's draft in place. */
import sortBy from 'lodash/sortBy';

import { isRewardDue } from '@/lib/domain/session/rewards';
import {
  getTrials,
  isGroupSession,
  isInterrupted,
  isTextShown,
  listTrials,
  type MissingAudio,
  type SessionState,
  type StoredSession,
  type TrialScore,
  type Turn,
  type TurnAssignment,
} from '@/lib/domain/session/session-state';
import { createTrialRecord, type TrialMetadata } from '@/lib/domain/session/trial-record';
import { findNextTurn } from '@/lib/domain/session/turn-order';

import { getNextExerciseId, getTrialContent } from './session-catalog';

function createTurn(
  storedSession: StoredSession,
  { studentId, exerciseId }: TurnAssignment,
  isSpeechEnabled: boolean,
): Turn {
  const { session, supportUsage } = storedSession.activeSession;
  const usage = supportUsage?.[studentId];
  const isResumedTrial = usage?.trialIndex === getTrials(storedSession, studentId).length;
  return {
    studentId,
    exerciseId,
    taps: [],
    replays: isResumedTrial ? usage.replays : 0,
    textShown: !isSpeechEnabled || (isResumedTrial && usage.textShown),
    highlighted: false,
    isLiveVoice: !isSpeechEnabled,
    highlightCue: null,
    directionNoise: null,
    remainingDelaySeconds: session.responseDelaySeconds,
    earlyTapCount: 0,
  };
}

export function createSessionState(
  storedSession: StoredSession,
  { isSpeechMissing, isNoiseMissing }: MissingAudio = {},
): SessionState {
  const { session, plans } = storedSession.activeSession;
  const isSpeechEnabled = session.spokenDirections && !isSpeechMissing;
  const lastPlan = plans[plans.length - 1];
  // Before the first trial, the rotation starts as if the last student had just answered.
  const previousTurn = sortBy(listTrials(storedSession), 'answeredAt').at(-1) ?? {
    studentId: lastPlan.studentId,
    exerciseId: lastPlan.exerciseIds[0],
  };
  const state: SessionState = {
    ...storedSession,
    phase: 'handover',
    turn: createTurn(storedSession, previousTurn, isSpeechEnabled),
    isStudentReady: false,
    isTextEnabled: false,
    isSpeechEnabled,
    noiseFailure: isNoiseMissing ? 'missing' : null,
    dialog: null,
    isInBackground: false,
    interruptedAtMs: null,
    isReviewing: false,
    placementLevels: {},
    originalScores: {},
    saveStatus: 'idle',
  };
  startGameOrNextTurn(state);
  return state;
}

export function startGameOrNextTurn(state: SessionState): void {
  if (isRewardDue(state, state.turn.studentId)) state.phase = 'game';
  else startNextTurn(state);
}

export function startNextTurn(state: SessionState): void {
  const nextTurn = findNextTurn(state, state.turn.studentId, getNextExerciseId);
  if (nextTurn?.studentId !== state.turn.studentId) state.isStudentReady = false;
  if (!nextTurn) {
    state.phase = 'finished';
    return;
  }
  state.turn = createTurn(state, nextTurn, state.isSpeechEnabled);
  if (isGroupSession(state) && !state.isStudentReady) state.phase = 'handover';
  else startDirection(state);
}

export function startDirection(state: SessionState): void {
  const { turn } = state;
  turn.taps = [];
  turn.highlightCue = null;
  turn.directionNoise = null;
  turn.earlyTapCount = 0;
  turn.remainingDelaySeconds = state.activeSession.session.responseDelaySeconds;
  state.phase = turn.isLiveVoice ? 'answering' : 'listening';
  recordShownText(state);
}

/** Starts an interrupted trial again, which is not a replay. */
export function restartDirection(state: SessionState): void {
  if (['listening', 'waiting', 'answering'].includes(state.phase)) startDirection(state);
}

export function awaitResponse(state: SessionState): void {
  state.phase = state.turn.remainingDelaySeconds > 0 ? 'waiting' : 'answering';
  recordShownText(state);
}

export function recordShownText(state: SessionState): void {
  const isSceneVisible = ['listening', 'answering'].includes(state.phase) && !isInterrupted(state);
  if (state.turn.textShown || !isSceneVisible || !isTextShown(state)) return;
  state.turn.textShown = true;
  recordSupportUsage(state);
}

export function recordSupportUsage(state: SessionState): void {
  const { studentId, replays, textShown } = state.turn;
  const trialIndex = getTrials(state, studentId).length;
  state.activeSession.supportUsage ??= {};
  state.activeSession.supportUsage[studentId] = { trialIndex, replays, textShown };
}

export function finishTrial(state: SessionState, score: TrialScore, metadata: TrialMetadata): void {
  const { studentId, exerciseId } = state.turn;
  const trial = createTrialRecord(state, score, getTrialContent(exerciseId), metadata);
  state.trialsByStudentId[studentId] ??= [];
  state.trialsByStudentId[studentId].push(trial);
  state.turn.highlightCue = null;
  state.phase = 'feedback';
}
