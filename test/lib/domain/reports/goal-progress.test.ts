import { summarizeSession } from '@/lib/domain/progress/session-summary';
import {
  describeGoalSessions,
  formatGoal,
  formatGoalStatus,
} from '@/lib/domain/reports/format-goal';
import { evaluateGoal } from '@/lib/domain/reports/goal-progress';
import { createSessionRecord, createTrials } from '@/test/support/factories';
import { createDailyRecord, createGoal } from '@/test/support/report-factories';

function createDailyRecords(correctCounts) {
  return correctCounts.map((correct, index) => createDailyRecord(index + 1, correct));
}

function evaluateRecords(records, overrides = {}) {
  const progress = evaluateGoal(createGoal(overrides), records.map(summarizeSession));
  return {
    ...progress,
    status: formatGoalStatus(progress),
    note: describeGoalSessions(progress),
  };
}

it('words a goal with all of its conditions', () => {
  const goal = createGoal({
    categoryId: 'temporal',
    level: 8,
    unassisted: true,
    minimumNoiseLevel: 30,
  });
  expect(formatGoal(goal)).toBe(
    'Temporal level 8, 80% in 3 sessions in a row, unassisted, noise 30 or more',
  );
});

it('states its start date and the minimum number of trials', () => {
  expect(evaluateRecords([]).note).toBe(
    'Counts sessions from Sep 1, 2026 with at least 5 scored trials.',
  );
});

it('is not measured without a session', () => {
  expect(evaluateRecords([]).status).toBe('Not measured yet');
});

it('takes the first session as baseline and the latest as current', () => {
  expect(evaluateRecords(createDailyRecords([4, 9, 7]))).toMatchObject({
    baseline: { counts: { correct: 4 } },
    current: { counts: { correct: 7 } },
  });
});

it('is met on the session that completes the streak', () => {
  expect(evaluateRecords(createDailyRecords([5, 8, 9, 8, 10])).status).toBe('Met on Sep 4, 2026');
});

it('restarts the streak after a session below the target', () => {
  expect(evaluateRecords(createDailyRecords([8, 8, 7, 8])).status).toBe(
    'Not met yet: 1 of 3 in a row',
  );
});

it('stays met after a later session below the target', () => {
  expect(evaluateRecords(createDailyRecords([8, 8, 8, 2])).status).toBe('Met on Sep 3, 2026');
});

it('keeps the streak across a session that does not count', () => {
  const records = createDailyRecords([8, 8, 0, 8]);
  records[2] = createDailyRecord(3, 0, { trial: { highlighted: true } });
  expect(evaluateRecords(records, { unassisted: true }).status).toBe('Met on Sep 4, 2026');
});

it.each([{ level: 2 }, { categoryId: 'temporal' }, { mode: 'placement' }])(
  'ignores a session with the plan %j',
  (plan) => {
    expect(evaluateRecords([createDailyRecord(1, 10, { plan })])).toMatchObject({
      current: null,
      note: expect.not.stringContaining('at this level'),
    });
  },
);

it('counts a replayed trial as not correct toward an unassisted goal', () => {
  const records = [createDailyRecord(1, 10, { trial: { replays: 1 } })];
  expect(evaluateRecords(records, { unassisted: true }).current.counts.correct).toBe(0);
});

it('counts a session at exactly the minimum noise level', () => {
  const records = [createDailyRecord(1, 10, { trial: { noiseLevel: 30 } })];
  expect(evaluateRecords(records, { minimumNoiseLevel: 30 }).streakLength).toBe(1);
});

it.each([
  [{ noiseLevel: 29 }, 'too little noise'],
  [{ noiseLevel: 30, highlighted: true }, 'highlights or text on screen'],
  [{ noiseLevel: 30, textShown: true }, 'highlights or text on screen'],
])('excludes a session in which one trial has %j, and says why', (overrides, reason) => {
  const trials = [
    ...createTrials({ correct: 9 }, { noiseLevel: 30 }),
    ...createTrials({ correct: 1 }, overrides),
  ];
  const criteria = { unassisted: true, minimumNoiseLevel: 30 };
  expect(evaluateRecords([createSessionRecord({ trials })], criteria)).toMatchObject({
    current: null,
    note: expect.stringContaining(`1 session at this level did not count: ${reason}.`),
  });
});

it('excludes a session with four scored trials', () => {
  const record = createSessionRecord({ trials: createTrials({ correct: 4, skipped: 6 }) });
  expect(evaluateRecords([record]).note).toContain('did not count: too few trials');
});

it('counts the excluded sessions for each of several reasons', () => {
  const records = [createSessionRecord(), ...createDailyRecords([8, 8])];
  expect(evaluateRecords(records, { minimumNoiseLevel: 30 }).note).toContain(
    '3 sessions at this level did not count: too few trials (1), too little noise (2).',
  );
});

describe('a session before the start date', () => {
  const createdAt = new Date(2026, 8, 4, 23, 30).toISOString();

  it('does not count toward the streak', () => {
    expect(evaluateRecords(createDailyRecords([8, 8, 8, 8]), { createdAt }).status).toBe(
      'Not met yet: 1 of 3 in a row',
    );
  });

  it('is the baseline when it is the last one', () => {
    expect(evaluateRecords(createDailyRecords([1, 2, 3]), { createdAt })).toMatchObject({
      baseline: { counts: { correct: 3 } },
      current: null,
    });
  });

  it('is not the baseline when it fails the goal’s conditions', () => {
    const records = [createDailyRecord(1, 9, { trial: { highlighted: true } })];
    expect(evaluateRecords(records, { createdAt, unassisted: true }).baseline).toBeNull();
  });

  it('counts once the start date is moved back', () => {
    const overrides = { createdAt, startDate: '2026-09-01' };
    expect(evaluateRecords(createDailyRecords([8, 8, 8]), overrides).status).toBe(
      'Met on Sep 3, 2026',
    );
  });
});

describe('a session at a higher level', () => {
  const promotedRecord = createDailyRecord(9, 10, { plan: { level: 2 } });

  it('is stated as not counted while the goal is unmet', () => {
    expect(evaluateRecords([createDailyRecord(1, 8), promotedRecord])).toMatchObject({
      streakLength: 1,
      note: expect.stringContaining('1 session above level 1 did not count.'),
    });
  });

  it('is not mentioned once the goal is met', () => {
    const records = [...createDailyRecords([8, 8, 8]), promotedRecord];
    expect(evaluateRecords(records).note).not.toContain('did not count');
  });
});
