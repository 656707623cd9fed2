import type { PayloadAction } from '@reduxjs/toolkit';

import { getExercise } from '@/data/catalog';
import type { HighlightCue } from '@/lib/domain/catalog/exercise';
import { scoreTaps } from '@/lib/domain/scoring/score-taps';
import { getCurrentNoise } from '@/lib/domain/session/session-noise';
import { getPlan, type SessionPhase, type SessionState } from '@/lib/domain/session/session-state';
import type { TrialMetadata } from '@/lib/domain/session/trial-record';

import { handleInPhases, prepareScoringAction, type ScoringAction } from './session-case-reducer';
import { getTrialContent } from './session-catalog';
import {
  awaitResponse,
  finishTrial,
  recordSupportUsage,
  startDirection,
  startGameOrNextTurn,
} from './session-transitions';

export const UNSCORED_PHASES: SessionPhase[] = [
  'handover',
  'listening',
  'audioFailed',
  'waiting',
  'answering',
];
export const REPLAYABLE_PHASES: SessionPhase[] = ['waiting', 'answering'];

type ManualResult = 'correct' | 'incorrect';

function scoreAutomatically(state: SessionState, metadata: TrialMetadata): void {
  const result = scoreTaps(state.turn.taps, getExercise(state.turn.exerciseId));
  finishTrial(state, { result, scoredBy: 'auto' }, metadata);
}

function selectItem(state: SessionState, { payload: itemId, meta }: ScoringAction<string>): void {
  const { taps, exerciseId } = state.turn;
  const { exercise, scene } = getTrialContent(exerciseId);
  const isSelectable = scene.items.some((item) => item.id === itemId && item.selectable);
  if (!isSelectable || taps.includes(itemId)) return;

  taps.push(itemId);
  const isLastTap = !exercise.requiresSubmit && taps.length === exercise.expectedTaps.length;
  if (isLastTap && state.activeSession.session.autoScore) scoreAutomatically(state, meta);
}

/** The state machine of a trial: each event, with the phases that accept it, in a trial's order. */
export const trialEventReducers = {
  readyPressed: handleInPhases(['handover'], (state) => {
    state.isStudentReady = true;
    startDirection(state);
  }),

  cueSpoken: handleInPhases(['listening'], (state, action: PayloadAction<HighlightCue>) => {
    const { mode } = getPlan(state, state.turn.studentId);
    if (!state.activeSession.session.highlights || mode === 'placement') return;
    state.turn.highlightCue = action.payload;
    state.turn.highlighted = true;
  }),

  directionEnded: handleInPhases(['listening'], (state) => {
    state.turn.directionNoise = getCurrentNoise(state);
    awaitResponse(state);
  }),

  directionFailed: handleInPhases(['listening'], (state) => {
    state.phase = 'audioFailed';
  }),

  retryPressed: handleInPhases(['audioFailed'], startDirection),

  liveVoiceChosen: handleInPhases(['audioFailed'], (state) => {
    state.turn.isLiveVoice = true;
    startDirection(state);
  }),

  delaySecondElapsed: handleInPhases(['waiting'], (state) => {
    state.turn.remainingDelaySeconds -= 1;
    awaitResponse(state);
  }),

  replayPressed: handleInPhases(REPLAYABLE_PHASES, (state) => {
    if (state.turn.isLiveVoice) return;
    state.turn.replays += 1;
    recordSupportUsage(state);
    startDirection(state);
  }),

  itemTapped: {
    prepare: prepareScoringAction<string>,
    reducer: handleInPhases(['listening', 'answering'], (state, action: ScoringAction<string>) => {
      if (state.phase === 'listening') state.turn.earlyTapCount += 1;
      else selectItem(state, action);
    }),
  },

  clearPressed: handleInPhases(['answering'], (state) => {
    state.turn.taps = [];
  }),

  donePressed: {
    prepare: prepareScoringAction<void>,
    reducer: handleInPhases(['answering'], (state, { meta }: ScoringAction) => {
      const canSubmit = state.activeSession.session.autoScore && state.turn.taps.length > 0;
      if (canSubmit) scoreAutomatically(state, meta);
    }),
  },

  trialMarked: {
    prepare: prepareScoringAction<ManualResult>,
    reducer: handleInPhases(['answering'], (state, action: ScoringAction<ManualResult>) => {
      finishTrial(state, { result: action.payload, scoredBy: 'manual' }, action.meta);
    }),
  },

  trialSkipped: {
    prepare: prepareScoringAction<void>,
    reducer: handleInPhases(UNSCORED_PHASES, (state, { meta }: ScoringAction) => {
      finishTrial(state, { result: 'skipped', scoredBy: 'manual' }, meta);
    }),
  },

  feedbackEnded: handleInPhases(['feedback'], startGameOrNextTurn),
};
