import { createProgressParagraph } from '@/lib/domain/reports/progress-text';
import { formatScore } from '@/lib/domain/scoring/result-counts';
import { createSessionRecord, createTrials } from '@/test/support/factories';
import {
  createDailyRecord,
  createGoal,
  createMisses,
  createReport,
} from '@/test/support/report-factories';

function formatRows(rows) {
  return rows.map(({ label, counts }) => `${label}: ${formatScore(counts)}`);
}

function listBreakdownRows(title, ...trialGroups) {
  const { breakdowns } = createReport([createSessionRecord({ trials: trialGroups.flat() })]);
  return formatRows(breakdowns.find((breakdown) => breakdown.title === title)?.rows ?? []);
}

it('pools the counts of a level and does not average its percentages', () => {
  const report = createReport([
    createSessionRecord({ trials: createTrials({ correct: 1 }) }),
    createSessionRecord({ trials: createTrials({ incorrect: 9 }) }),
  ]);
  expect(formatRows(report.categories[0].levels)).toEqual(['Level 1: 10% (1 of 10)']);
});

it('orders levels by number', () => {
  const report = createReport([10, 2].map((level) => createSessionRecord({ plan: { level } })));
  expect(report.categories[0].levels.map(({ level }) => level)).toEqual([2, 10]);
});

it('dates a level by the pass with the fewest supports', () => {
  const report = createReport([
    createDailyRecord(1, 9, { trial: { highlighted: true } }),
    createDailyRecord(2, 8),
    createDailyRecord(3, 8),
  ]);
  expect(report.categories[0].levels[0].description).toContain(
    'Passed Sep 2, 2026 with no supports',
  );
});

it('finds the error pattern of each category among its own misses', () => {
  const { categories } = createReport([
    createSessionRecord({ trials: createMisses(20, 'wrongPicture') }),
    createSessionRecord({
      plan: { categoryId: 'temporal' },
      trials: createMisses(6, 'wrongOrder'),
    }),
  ]);
  expect(categories.map(({ errorPatterns }) => errorPatterns)).toMatchObject([
    { missCount: 20, kinds: [{ kind: 'wrongPicture', count: 20 }] },
    { missCount: 6, kinds: [{ kind: 'wrongOrder', count: 6 }] },
  ]);
});

it('lists the concept with the lowest accuracy first', () => {
  const rows = listBreakdownRows(
    'Concepts',
    createTrials({ correct: 4 }, { concepts: ['before', 'color'] }),
    createTrials({ correct: 1, incorrect: 3 }, { concepts: ['after', 'color'] }),
  );
  expect(rows).toEqual(['after: 25% (1 of 4)', 'color: 63% (5 of 8)', 'before: 100% (4 of 4)']);
});

it('splits one session into quiet and noise by trial', () => {
  const rows = listBreakdownRows(
    'Quiet and noise',
    createTrials({ correct: 3 }),
    createTrials({ correct: 1, incorrect: 1 }, { noiseLevel: 1 }),
  );
  expect(rows).toEqual(['In quiet: 100% (3 of 3)', 'In noise: 50% (1 of 2)']);
});

it('splits noise into bands at levels 30 and 60', () => {
  const trials = [29, 30, 59, 60].map((noiseLevel) => createTrials({ correct: 1 }, { noiseLevel }));

  expect(listBreakdownRows('Quiet and noise', ...trials).slice(2)).toEqual([
    'Noise 1 to 29: 100% (1 of 1)',
    'Noise 30 to 59: 100% (2 of 2)',
    'Noise 60 to 100: 100% (1 of 1)',
  ]);
});

it('pools accuracy by the wait before answering', () => {
  const rows = listBreakdownRows(
    'Wait before answering',
    createTrials({ incorrect: 2 }, { responseDelaySeconds: 10 }),
    createTrials({ correct: 2 }),
  );
  expect(rows).toEqual(['No wait: 100% (2 of 2)', '10 seconds: 0% (0 of 2)']);
});

it('leaves out the wait when no trial used it', () => {
  expect(listBreakdownRows('Wait before answering', createTrials({ correct: 2 }))).toEqual([]);
});

it('charts a session with all trials wrong, but none with all skipped', () => {
  const report = createReport([
    createSessionRecord({ trials: createTrials({ incorrect: 5 }) }),
    createSessionRecord({ trials: createTrials({ skipped: 5 }) }),
  ]);
  expect(report.categories[0].chart.points.map(({ value }) => value)).toEqual([0]);
});

it('charts the SNR of sessions with adaptive noise only', () => {
  const { snrChart } = createReport([
    createDailyRecord(1, 8, { trial: { noiseLevel: 5, adaptiveNoise: true } }),
    createDailyRecord(2, 8, { trial: { noiseLevel: 50 } }),
    createDailyRecord(3, 8, { trial: { noiseLevel: 100, adaptiveNoise: true } }),
  ]);
  expect(snrChart).toMatchObject({ maxValue: 40, points: [{ value: 26 }, { value: 0 }] });
});

describe('a placement session', () => {
  const practice = createDailyRecord(2, 8);
  const placement = createDailyRecord(1, 0, { plan: { mode: 'placement' } });
  const goals = [createGoal()];

  it('is listed', () => {
    expect(createReport([placement, practice]).summaries).toHaveLength(2);
  });

  it.each(['totals', 'categories', 'breakdowns', 'goals'])('does not change %s', (field) => {
    expect(createReport([placement, practice], { goals })[field]).toEqual(
      createReport([practice], { goals })[field],
    );
  });
});

describe('a date range', () => {
  it.each([
    ['an ordinary day', '2027-01-04', '2027-01-04T05:00:00Z', '2027-01-05T05:00:00Z'],
    ['a 23-hour day', '2027-03-14', '2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z'],
    ['a 25-hour day', '2026-11-01', '2026-11-01T04:00:00Z', '2026-11-02T05:00:00Z'],
  ])('runs from local midnight to midnight on %s', (_, date, dayStart, nextDayStart) => {
    const times = [dayStart, nextDayStart]
      .flatMap((midnight) => [Date.parse(midnight) - 1, Date.parse(midnight)])
      .map((time) => new Date(time).toISOString());
    const records = times.map((startedAt) => createSessionRecord({ session: { startedAt } }));
    const { summaries } = createReport(records, { range: { startDate: date, endDate: date } });
    expect(summaries.map(({ startedAt }) => startedAt)).toEqual(times.slice(1, 3));
  });

  it('has no report without a session', () => {
    const range = { startDate: '2026-09-02', endDate: '2026-09-30' };
    expect(createReport([createDailyRecord(1, 8)], { range })).toBeNull();
  });

  it('leaves out a goal that starts after its last day', () => {
    const range = { startDate: '2026-09-01', endDate: '2026-09-30' };
    const goals = ['2026-09-30', '2026-10-01'].map((startDate) => createGoal({ startDate }));
    expect(createReport([createDailyRecord(1, 8)], { range, goals }).goals).toMatchObject([
      { goal: goals[0] },
    ]);
  });

  it('evaluates goals from the first session to its last day', () => {
    const records = [createDailyRecord(1, 3), createDailyRecord(2, 6), createDailyRecord(3, 9)];
    const range = { startDate: '2026-09-02', endDate: '2026-09-02' };
    expect(createReport(records, { range, goals: [createGoal()] }).goals[0]).toMatchObject({
      baseline: { counts: { correct: 3 } },
      current: { counts: { correct: 6 } },
    });
  });
});

describe('a session whose trials are unreadable', () => {
  const records = [createDailyRecord(1, 2), createDailyRecord(2, 8)];
  const report = createReport(records, { records: [records[1]] });

  it('stays in the total', () => {
    expect(formatScore(report.totals.counts)).toBe('50% (10 of 20)');
  });

  it('is stated in the paragraph', () => {
    expect(createProgressParagraph(report, 'Sam')).toContain(
      'The trials of 1 session could not be read.',
    );
  });
});

it('writes a paragraph with the total, the pattern and the goal', () => {
  const plan = { categoryId: 'temporal', level: 8 };
  const firstRecord = {
    ...createDailyRecord(1, 0, { plan }),
    trials: [
      ...createTrials({ correct: 4 }, { highlighted: true }),
      ...createMisses(6, 'wrongOrder'),
    ],
  };
  const report = createReport([firstRecord, createDailyRecord(8, 10, { plan })], {
    goals: [createGoal(plan)],
  });
  expect(createProgressParagraph(report, 'Sam').split(/(?<=\.) /)).toEqual([
    'From Sep 1, 2026 to Sep 8, 2026, Sam followed spoken directions with 70% accuracy (14 of 20) in 2 practice sessions.',
    'Supports used: highlights.',
    'Unassisted: 10 of 16.',
    'At Temporal level 8, accuracy was 70% (14 of 20), and the highest level passed was 8 with no supports.',
    'In this category, 6 of 6 misses were the right pictures in the wrong order.',
    'The goal “Temporal level 8, 80% in 3 sessions in a row” was not met yet: 1 of 3 in a row.',
    'Its baseline was 40% (4 of 10) on Sep 1, 2026.',
    'Its latest result was 100% (10 of 10) on Sep 8, 2026.',
  ]);
});
