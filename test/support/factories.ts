import uniqueId from 'lodash/uniqueId';

import type { Session, SessionPlan, SessionRecord } from '@/lib/domain/records/session';
import type { Student } from '@/lib/domain/records/student';
import type { Trial } from '@/lib/domain/records/trial';

const TIMESTAMP = '2027-01-04T15:00:00.000Z';

export function createStudent(overrides: Partial<Student> = {}): Student {
  return {
    id: uniqueId('student-'),
    name: 'Sam',
    birthYear: null,
    notes: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    currentLevels: {},
    lastCategoryId: null,
    lastSessionAt: null,
    lastSnrDb: null,
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    id: uniqueId('session-'),
    startedAt: TIMESTAMP,
    endedAt: TIMESTAMP,
    status: 'completed',
    studentIds: ['student'],
    noiseType: 'classroom',
    noiseLevel: 0,
    adaptiveNoise: false,
    spokenDirections: true,
    autoScore: true,
    randomized: false,
    highlights: false,
    rewardInterval: null,
    responseDelaySeconds: 0,
    ...overrides,
  };
}

export function createPlan(overrides: Partial<SessionPlan> = {}): SessionPlan {
  return {
    sessionId: 'session',
    studentId: 'student',
    mode: 'practice',
    categoryId: 'basic',
    level: 1,
    exerciseIds: ['basic-1-01'],
    startSnrDb: null,
    ...overrides,
  };
}

export function createTrial(overrides: Partial<Trial> = {}): Trial {
  return {
    id: uniqueId('trial-'),
    sessionId: 'session',
    studentId: 'student',
    exerciseId: 'basic-1-01',
    level: 1,
    text: 'Touch the dog.',
    concepts: [],
    taps: [],
    tappedLabels: [],
    result: 'correct',
    scoredBy: 'auto',
    errorClassification: null,
    replays: 0,
    highlighted: false,
    textShown: false,
    noiseLevel: 0,
    adaptiveNoise: false,
    responseDelaySeconds: 0,
    answeredAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns the correct trials, then the incorrect ones, then the skipped ones. */
export function createTrials(
  { correct = 0, incorrect = 0, skipped = 0 },
  overrides: Partial<Trial> = {},
): Trial[] {
  const results = [
    ...Array(correct).fill('correct'),
    ...Array(incorrect).fill('incorrect'),
    ...Array(skipped).fill('skipped'),
  ];
  return results.map((result) => createTrial({ ...overrides, result }));
}

/** Gives the plan and the trials the ids of their session and student. */
export function createSessionRecord({
  studentId = 'student',
  session = {} as Partial<Session>,
  plan = {} as Partial<SessionPlan>,
  trials = createTrials({ correct: 1 }),
} = {}): SessionRecord {
  const { studentIds, ...sessionFields } = createSession(session);
  const ids = { sessionId: sessionFields.id, studentId };
  return {
    session: sessionFields,
    plan: createPlan({ ...plan, ...ids }),
    trials: trials.map((trial) => ({ ...trial, ...ids })),
  };
}
