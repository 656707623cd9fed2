import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/app-actions';
import { createSessionRecord, createTrial } from '@/test/support/factories';
import {
  emailProgressReports,
  renderReportDetail,
  renderReports,
} from '@/test/support/report-actions';
import {
  answerTrials,
  openPartialSummary,
  readSavedRecords,
  renderSession,
} from '@/test/support/session-actions';

it('shows the session’s fields and what the child tapped', async () => {
  const trial = createTrial({
    text: 'Touch the key before you touch the cat.',
    tappedLabels: ['cat', 'key'],
    result: 'incorrect',
    errorClassification: { kind: 'wrongOrder', attributes: [] },
    highlighted: true,
    noiseLevel: 60,
  });
  const record = createSessionRecord({
    session: { noiseType: 'white', noiseLevel: 60 },
    plan: { categoryId: 'temporal', level: 4 },
    trials: [trial],
  });
  await renderReportDetail({ records: [record] });

  const expectedTexts = [
    'Jan 4, 2027, 10:00 AM',
    'Temporal level 4',
    'White noise',
    '60 (+4 dB SNR)',
    'Highlights',
    '0%',
    '(0 of 1)',
    '1. Touch the key before you touch the cat.',
    'Incorrect: Wrong order',
    'Tapped cat, then key',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('says that an unreadable session could not be read, and offers no e-mail', async () => {
  const { user, services } = await renderReports();
  services.keyValueStore.values.set('history:student:0', '{');
  await pressButton(user, /^Latest/);
  expect(screen.getByText('These records could not be read')).toBeOnTheScreen();
  expect(screen.queryByText('E-mail')).toBeNull();
});

it('says when a session could not be deleted', async () => {
  const { user, services } = await renderReportDetail();
  services.keyValueStore.failsReads = true;
  await pressButton(user, 'Delete session');
  await pressButton(user, 'Delete');
  expect(screen.getByText('Could not delete. Try again.')).toBeOnTheScreen();
});

describe('a group session', () => {
  /** Plays a trial each for Quincy and Xavier, and opens Quincy's report. */
  async function renderGroupReport() {
    const app = await renderSession({ names: ['Quincy', 'Xavier'] });
    await answerTrials(app, 1, 'correct');
    await answerTrials(app, 1, 'incorrect');
    await openPartialSummary(app);
    await pressButton(app.user, 'Save');
    await openTab(app.user, 'Reports');
    await pressButton(app.user, /^Latest: 100% \(1 of 1\)/);
    return app;
  }

  it('names no classmate in any export', async () => {
    const { user, services } = await renderGroupReport();
    await pressButton(user, 'E-mail');
    await pressButton(user, 'Back');
    await pressButton(user, /Quincy/);
    await emailProgressReports(user);
    expect(services.mailer.drafts).toHaveLength(3);
    expect(JSON.stringify(services.mailer.drafts)).not.toMatch(/xavier/i);
  });

  it('is deleted for one student only', async () => {
    const app = await renderGroupReport();
    await pressButton(app.user, 'Delete session');
    await pressButton(app.user, 'Delete');
    expect(screen.getByRole('button', { name: /^Latest/ })).toHaveAccessibleName(
      /^Latest: 0% \(0 of 1\)/,
    );
    expect(await readSavedRecords(app, 'Quincy')).toEqual([]);
  });
});
