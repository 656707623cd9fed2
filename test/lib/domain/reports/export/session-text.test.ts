import { createSessionText } from '@/lib/domain/reports/export/session-text';
import { createSessionReport } from '@/lib/domain/reports/session-report';
import { createSessionRecord, createTrial, createTrials } from '@/test/support/factories';

function createText(recordFields) {
  return createSessionText(createSessionReport(createSessionRecord(recordFields)), 'Sam');
}

it('lists a trial with its direction, error, taps and supports', () => {
  const trial = createTrial({
    text: 'Touch the red cup.',
    result: 'incorrect',
    tappedLabels: ['blue cup'],
    errorClassification: { kind: 'wrongPicture', attributes: ['color'] },
    replays: 2,
  });
  expect(createText({ trials: [trial] })).toContain(
    '1. Touch the red cup.\n   Incorrect: Wrong picture (color) · Tapped blue cup · 2 replays',
  );
});

it.each([
  [[0], '0 (Quiet)'],
  [[100], '100 (0 dB SNR)'],
  [[0, 60], '0 to 60 (Quiet to +4 dB SNR)'],
  [[50, 10], '10 to 50 (+20 to +6 dB SNR)'],
])('reports the noise levels %j as "%s"', (noiseLevels, expected) => {
  const trials = noiseLevels.map((noiseLevel) => createTrial({ noiseLevel }));
  const session = { noiseLevel: noiseLevels.at(-1) };
  expect(createText({ session, trials })).toContain(`Noise level: ${expected}\n`);
});

it('adds a last slider value at which no trial was heard', () => {
  expect(createText({ session: { noiseLevel: 60 } })).toContain('0 (Quiet), slider last at 60');
});

it('says why unassisted accuracy was not measured', () => {
  expect(createText({ trials: createTrials({ correct: 2 }, { highlighted: true }) })).toContain(
    'Unassisted: not measured (every scored trial had highlights)',
  );
});

it('reports spoken directions off as live voice', () => {
  expect(createText({ session: { spokenDirections: false } })).toContain('Supports: Live voice');
});

it('reports the wait before answering', () => {
  expect(createText({ session: { responseDelaySeconds: 5 } })).toContain(
    'Wait before answering: 5 seconds',
  );
});

it('labels a placement session a starting point', () => {
  expect(createText({ plan: { mode: 'placement', level: 6 } })).toContain(
    'Starting point: Level 6',
  );
});
