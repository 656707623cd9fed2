import type { NoiseType } from './settings';
import type { Trial } from './trial';
import type { CategoryId } from '../catalog/categories';

export const SESSION_STATUSES = ['inProgress', 'completed', 'partial', 'discarded'] as const;
/** `placement` is "Find my level". */
export const PLAN_MODES = ['practice', 'placement'] as const;
export const RESPONSE_DELAYS_SECONDS = [0, 3, 5, 10] as const;

export type SessionStatus = (typeof SESSION_STATUSES)[number];
export type PlanMode = (typeof PLAN_MODES)[number];

export type SessionOptions = {
  noiseType: NoiseType;
  /** The last value that the slider was set to. */
  noiseLevel: number;
  adaptiveNoise: boolean;
  spokenDirections: boolean;
  autoScore: boolean;
  randomized: boolean;
  highlights: boolean;
  rewardInterval: number | null;
  /** "Wait before answering". */
  responseDelaySeconds: number;
};

export type Session = SessionOptions & {
  id: string;
  startedAt: string;
  endedAt: string | null;
  status: SessionStatus;
  studentIds: string[];
};

export type SessionPlan = {
  sessionId: string;
  studentId: string;
  mode: PlanMode;
  categoryId: CategoryId;
  /** The level practiced or, in a saved placement plan, the level that the operator accepted. */
  level: number;
  /** One exercise a trial, in order. A placement plan chooses among them as it runs. */
  exerciseIds: string[];
  /** The SNR at which adaptive noise starts. Null without adaptive noise. */
  startSnrDb: number | null;
};

/** The supports given in a student's trial number `trialIndex`, counted from 0. */
type SupportUsage = Pick<Trial, 'replays' | 'textShown'> & { trialIndex: number };

/** The session in progress, without its trials. */
export type ActiveSession = {
  session: Session;
  /** One plan a student, in turn order. */
  plans: SessionPlan[];
  /** Students who left mid-session. They get no further turn and keep their trials. */
  removedStudentIds: string[];
  /** The number of reward games that each student id has finished. */
  rewardCounts: Record<string, number>;
  /** Each student id's latest supports, so that a trial resumed after a kill still records them. */
  supportUsage?: Record<string, SupportUsage>;
};

export type TrialsByStudentId = Record<string, Trial[]>;

/** One student's part of a saved session. It identifies no classmate. */
export type SessionRecord = {
  session: Omit<Session, 'studentIds'>;
  plan: SessionPlan;
  trials: Trial[];
};
