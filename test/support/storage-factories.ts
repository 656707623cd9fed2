import dayjs from 'dayjs';
import times from 'lodash/times';

import { getLevelExercises } from '@/data/catalog';

import {
  createSession,
  createSessionRecord,
  createStudent,
  createTrial,
  createTrials,
} from './factories';

/** Truncated JSON, which no key's schema accepts. */
export const CORRUPT_TEXT = '{"truncated';

/** Each id is the name in lowercase, so that a test can spell out a key such as `student:sam`. */
export function createNamedStudents(...names: string[]) {
  return names.map((name) => createStudent({ id: name.toLowerCase(), name }));
}

/** Returns one session a day. A long `textLength` fills history pages with few trials. */
export function createHistory(
  studentId: string,
  sessionCount: number,
  { trialCount = 1, textLength = 20 } = {},
) {
  return times(sessionCount, (index) =>
    createSessionRecord({
      studentId,
      session: { startedAt: dayjs('2017-01-02T15:00:00Z').add(index, 'day').toISOString() },
      trials: createTrials({ correct: trialCount }, { text: 'x'.repeat(textLength) }),
    }),
  );
}

/** Returns two sessions for each history page. */
export function createPagedHistory(studentId: string, pageCount: number) {
  return createHistory(studentId, 2 * pageCount, { textLength: 140_000 });
}

/** Returns a group session in progress, and the records that saving it produces. */
export function createGroupSession(studentIds: string[], trialCount = 2) {
  const session = createSession({ studentIds, status: 'inProgress', endedAt: null });
  const records = studentIds.map((studentId) =>
    createSessionRecord({
      studentId,
      session: { id: session.id },
      trials: getLevelExercises('basic', 1)
        .slice(0, trialCount)
        .map((exercise) => createTrial({ exerciseId: exercise.id })),
    }),
  );
  const plans = records.map((record) => record.plan);
  return { activeSession: { session, plans, removedStudentIds: [], rewardCounts: {} }, records };
}
