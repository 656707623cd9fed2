import { createTrialsCsv } from '@/lib/domain/reports/export/trials-csv';
import { createSessionRecord, createTrial, createTrials } from '@/test/support/factories';
import { createDailyRecord, createReport, parseCsv } from '@/test/support/report-factories';

function createCsv(recordFields = {}, studentLabel = 'Sam') {
  return createTrialsCsv(createReport([createSessionRecord(recordFields)]), studentLabel);
}

it('writes every field of a trial', () => {
  const trial = createTrial({
    level: 10,
    text: 'Before you touch the red car, touch the blue hat.',
    concepts: ['before', 'color'],
    tappedLabels: ['blue hat', 'blue car'],
    result: 'incorrect',
    errorClassification: { kind: 'wrongPicture', attributes: ['color'] },
    replays: 1,
    noiseLevel: 50,
    adaptiveNoise: true,
    responseDelaySeconds: 5,
  });
  expect(parseCsv(createCsv({ plan: { categoryId: 'temporal' }, trials: [trial] }))).toEqual([
    {
      Student: 'Sam',
      Date: '2027-01-04',
      'Start time': '10:00:00',
      'Session type': 'Practice',
      Category: 'Temporal',
      Trial: '1',
      Level: '10',
      Direction: 'Before you touch the red car, touch the blue hat.',
      Tapped: 'blue hat; blue car',
      Result: 'Incorrect',
      Score: '0',
      'Unassisted score': '0',
      'Error type': 'Wrong picture',
      'Differed in': 'color',
      Concepts: 'before; color',
      'Scored by': 'auto',
      'Live voice': 'No',
      Highlights: 'No',
      'Text shown': 'No',
      Replays: '1',
      'Noise type': 'Classroom',
      'Noise level': '50',
      'Nominal SNR (dB)': '6',
      'Adaptive noise': 'Yes',
      'Wait before answering (s)': '5',
    },
  ]);
});

it('starts with the byte order mark that Excel needs for accents', () => {
  expect(createCsv()).toMatch(/^\uFEFFStudent,/);
});

it.each(['Zoë Núñez', 'Lee, Sam', 'Sam "Sammy" Lee', 'Sam\r\nLee', '李明'])(
  'keeps the name %j in one cell',
  (name) => {
    expect(parseCsv(createCsv({}, name))).toMatchObject([{ Student: name, Result: 'Correct' }]);
  },
);

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '=1+\n1'])(
  'keeps the name %j from running as a formula',
  (name) => {
    expect(parseCsv(createCsv({}, name))[0].Student).toBe(`'${name}`);
  },
);

it('leaves the score of a skipped trial empty', () => {
  const trials = createTrials({ correct: 1, incorrect: 1, skipped: 1 });
  expect(parseCsv(createCsv({ trials })).map((row) => row.Score)).toEqual(['1', '0', '']);
});

it('labels a miss without a classification', () => {
  const trials = createTrials({ correct: 1, incorrect: 1 }, { errorClassification: null });
  expect(parseCsv(createCsv({ trials })).map((row) => row['Error type'])).toEqual([
    '',
    'Unclassified',
  ]);
});

it('labels a placement trial and keeps it out of the score columns', () => {
  expect(parseCsv(createCsv({ plan: { mode: 'placement' } }))).toMatchObject([
    { 'Session type': 'Starting point', Result: 'Correct', Score: '', 'Unassisted score': '' },
  ]);
});

it('writes a marked row for a session whose trials are unreadable', () => {
  const report = createReport([createDailyRecord(1, 8)], { records: [] });
  expect(parseCsv(createTrialsCsv(report, 'Sam'))).toMatchObject([
    { Date: '2026-09-01', Result: 'Trials could not be read' },
  ]);
});

it('marks only the trial that was read aloud as live voice', () => {
  const trials = [createTrial(), createTrial({ readAloud: true })];
  expect(parseCsv(createCsv({ trials })).map((row) => row['Live voice'])).toEqual(['No', 'Yes']);
});
