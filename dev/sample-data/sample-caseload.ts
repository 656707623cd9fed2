import Chance from 'chance';
import dayjs, { type Dayjs } from 'dayjs';
import range from 'lodash/range';

import { getCurrentLevel, getStudentStatus } from '@/lib/domain/progress/level-advance';
import { type SessionSummary, summarizeSession } from '@/lib/domain/progress/session-summary';
import type { Goal } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';
import type { Student } from '@/lib/domain/records/student';

import { createSampleId } from './sample-id';
import { createSampleSession, simulateSession, TRIALS_PER_SESSION } from './sample-sessions';
import { createLearner, type Learner } from './sample-students';

export type CaseloadSize = { studentCount: number; trialCount: number };
export type SampleStudent = { student: Student; goals: Goal[]; records: SessionRecord[] };

const SEED = 7;
const GROUP_SIZES = [1, 3, 2, 2];

/** A group meets on two weekdays a week, up to the end of last week. */
function getSessionStart(groupIndex: number, laterSessionCount: number): Dayjs {
  const weekday = 1 + (groupIndex % 3) + (laterSessionCount % 2 === 0 ? 2 : 0);
  return dayjs()
    .startOf('week')
    .subtract(1 + Math.floor(laterSessionCount / 2), 'week')
    .day(weekday)
    .hour(9 + (groupIndex % 6));
}

/** Returns a goal at the level before the current one, and a harder one at the current level. */
function createGoals(chance: Chance.Chance, learner: Learner, summaries: SessionSummary[]): Goal[] {
  const { student, mainCategoryId: categoryId } = learner;
  const currentLevel = getCurrentLevel(getStudentStatus(summaries).currentLevels, categoryId);
  const earlierGoal: Goal = {
    id: createSampleId(chance),
    categoryId,
    level: Math.max(currentLevel - 1, 1),
    targetPercent: 70,
    consecutiveSessionCount: 2,
    unassisted: false,
    minimumNoiseLevel: 0,
    createdAt: student.createdAt,
  };
  const currentGoal: Goal = {
    ...earlierGoal,
    id: createSampleId(chance),
    level: currentLevel,
    targetPercent: 80,
    consecutiveSessionCount: 3,
    unassisted: true,
    minimumNoiseLevel: chance.pickone([0, 30]),
  };
  return [earlierGoal, currentGoal];
}

function simulateStudent(
  chance: Chance.Chance,
  learner: Learner,
  sessions: SessionRecord['session'][],
): SampleStudent {
  const records: SessionRecord[] = [];
  const summaries: SessionSummary[] = [];
  for (const session of sessions) {
    const record = simulateSession(chance, learner, session, summaries);
    records.push(record);
    summaries.push(summarizeSession(record));
  }
  return { student: learner.student, goals: createGoals(chance, learner, summaries), records };
}

/** Yields the students who share sessions, one group at a time, so that memory stays small. */
export function* generateSampleGroups({
  studentCount,
  trialCount,
}: CaseloadSize): Generator<SampleStudent[]> {
  const chance = new Chance(SEED);
  const getSessionCount = (studentIndex: number): number =>
    Math.ceil((trialCount / TRIALS_PER_SESSION - studentIndex) / studentCount);

  for (let groupIndex = 0, startIndex = 0; startIndex < studentCount; groupIndex += 1) {
    const groupSize = GROUP_SIZES[groupIndex % GROUP_SIZES.length];
    const sessionCount = getSessionCount(startIndex);
    const createdAt = getSessionStart(groupIndex, sessionCount);
    const sessions = range(sessionCount).map((index) => {
      const startedAt = getSessionStart(groupIndex, sessionCount - 1 - index);
      return createSampleSession(chance, startedAt, index / sessionCount);
    });
    yield range(startIndex, Math.min(startIndex + groupSize, studentCount)).map((index) => {
      const learner = createLearner(chance, index, createdAt);
      return simulateStudent(chance, learner, sessions.slice(0, getSessionCount(index)));
    });
    startIndex += groupSize;
  }
}
