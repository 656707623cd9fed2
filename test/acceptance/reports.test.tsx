import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/app-actions';
import { renderReports } from '@/test/support/report-actions';
import { createDailyRecord, parseCsv } from '@/test/support/report-factories';
import { answerTrials, renderSession } from '@/test/support/session-actions';

it('acceptance 11: E-mail opens the composer with the summary and a CSV attachment', async () => {
  const app = await renderSession();
  await answerTrials(app, 8, 'correct');
  await answerTrials(app, 2, 'incorrect');
  await pressButton(app.user, 'Save');
  await openTab(app.user, 'Reports');
  await pressButton(app.user, /^Latest: 80% \(8 of 10\)/);

  await pressButton(app.user, 'E-mail');

  const [{ body, attachments }] = app.services.mailer.drafts;
  expect(body).toContain('Student: Sam\nPercent correct: 80% (8 of 10)');
  expect(attachments).toMatchObject([{ fileName: expect.stringMatching(/\.csv$/) }]);
  expect(parseCsv(attachments[0].text)).toHaveLength(10);
});

it('acceptance 12: deleting a student removes the student and their reports', async () => {
  const { user, services } = await renderReports({
    records: [createDailyRecord(1, 8), createDailyRecord(2, 9)],
  });
  expect(screen.getByRole('button', { name: /^Latest: 90% \(9 of 10\)/ })).toBeOnTheScreen();

  await openTab(user, 'Students');
  await user.longPress(screen.getByRole('checkbox', { name: 'Sam' }));
  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete student');

  expect(screen.getByText('No students yet')).toBeOnTheScreen();
  await openTab(user, 'Reports');
  expect(screen.getByText('No sessions recorded')).toBeOnTheScreen();
  expect(screen.queryByText('Sam')).toBeNull();
  expect([...services.keyValueStore.values.values()].join()).not.toMatch(/Sam|Touch the dog/);
});
