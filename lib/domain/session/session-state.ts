import type { HighlightCue } from '../catalog/exercise';
import type { ActiveSession, SessionPlan, TrialsByStudentId } from '../records/session';
import type { Trial } from '../records/trial';

/** What storage holds of a session in progress. The next turn follows from it alone. */
export type StoredSession = { activeSession: ActiveSession; trialsByStudentId: TrialsByStudentId };

export type SessionPhase =
  | 'handover'
  | 'listening'
  | 'audioFailed'
  | 'waiting'
  | 'answering'
  | 'feedback'
  | 'game'
  | 'finished';

/** The audio that a session runs without. */
export type MissingAudio = { isSpeechMissing?: boolean; isNoiseMissing?: boolean };

export type CoverKind = 'handover' | 'waiting' | 'audioFailed' | 'interrupted';

export type TrialNoise = Pick<Trial, 'noiseLevel' | 'adaptiveNoise'>;

export type TrialScore = Pick<Trial, 'result' | 'scoredBy'>;

export type TurnAssignment = Pick<Trial, 'studentId' | 'exerciseId'>;

/** The trial on screen. */
export type Turn = TurnAssignment &
  Pick<Trial, 'taps' | 'replays' | 'highlighted' | 'textShown'> & {
    /** True when the operator reads the direction aloud. */
    isLiveVoice: boolean;
    /** The cue of the word being spoken. */
    highlightCue: HighlightCue | null;
    /** The noise when the direction ended. Null before that, and with a live voice. */
    directionNoise: TrialNoise | null;
    remainingDelaySeconds: number;
    /** Taps made since the direction last started, and before they counted. */
    earlyTapCount: number;
  };

export type SessionState = StoredSession & {
  phase: SessionPhase;
  /** From `feedback` until the next turn starts, this is the turn that just ended. */
  turn: Turn;
  /** True from Ready until the turn passes to another student. */
  isStudentReady: boolean;
  isTextEnabled: boolean;
  /** False with spoken directions off, and when the session was resumed without its clips. */
  isSpeechEnabled: boolean;
  noiseFailure: 'missing' | 'failed' | null;
  dialog: 'stop' | 'roster' | null;
  isInBackground: boolean;
  /** Set from a call or unplugged headphones until Resume. */
  interruptedAtMs: number | null;
  /** True while the summary of a partial session is open. */
  isReviewing: boolean;
  /** The placement level that the operator chose for a student id, in place of the suggestion. */
  placementLevels: Record<string, number>;
  /** The first score of each trial id whose result is now different. */
  originalScores: Record<string, TrialScore | undefined>;
  saveStatus: 'idle' | 'saving' | 'failed';
};

export function getPlan({ activeSession }: StoredSession, studentId: string): SessionPlan {
  const plan = activeSession.plans.find((candidate) => candidate.studentId === studentId);
  if (!plan) throw new Error(`The session has no plan for studentId "${studentId}".`);
  return plan;
}

export function getTrials({ trialsByStudentId }: StoredSession, studentId: string): Trial[] {
  return trialsByStudentId[studentId] ?? [];
}

export function listTrials({ trialsByStudentId }: StoredSession): Trial[] {
  return Object.values(trialsByStudentId).flat();
}

/** Returns the trial that was just scored, during `feedback` only. */
export function getFeedbackTrial(state: SessionState): Trial | undefined {
  return state.phase === 'feedback' ? getTrials(state, state.turn.studentId).at(-1) : undefined;
}

export function isGroupSession({ activeSession }: StoredSession): boolean {
  return activeSession.plans.length > 1;
}

export function isInterrupted(state: SessionState): boolean {
  return state.interruptedAtMs !== null;
}

/** While paused, nothing plays, no timer runs and no tap counts. */
export function isSessionPaused(state: SessionState): boolean {
  return state.dialog !== null || state.isInBackground || isInterrupted(state) || state.isReviewing;
}

export function isSummaryShown(state: SessionState): boolean {
  return state.phase === 'finished' || state.isReviewing;
}

export function isTextShown(state: SessionState): boolean {
  return state.isTextEnabled || state.turn.isLiveVoice;
}

/** Returns why the pictures are covered, or null while they are visible. */
export function getCoverKind(state: SessionState): CoverKind | null {
  const { phase } = state;
  if (isInterrupted(state)) return 'interrupted';
  return phase === 'handover' || phase === 'waiting' || phase === 'audioFailed' ? phase : null;
}
