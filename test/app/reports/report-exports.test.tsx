import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/support/app-actions';
import {
  emailProgressReports,
  renderReportDetail,
  renderStudentReport,
} from '@/test/support/report-actions';

it('offers the share sheet when mail is not set up', async () => {
  const { user, services } = await renderReportDetail();
  services.mailer.hasAccount = false;
  await pressButton(user, 'E-mail');
  expect(screen.getByText('Mail is not set up on this device.')).toBeOnTheScreen();

  await pressButton(user, 'Share');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'fennlo-sam-2026-09-01.csv', mimeType: 'text/csv' },
  ]);
});

it('shares the progress report as a printed PDF', async () => {
  const { user, services } = await renderStudentReport();
  await pressButton(user, 'Send progress report');
  await pressButton(user, 'Share');
  expect(services.shareSheet.sharedFiles).toMatchObject([
    { text: services.printer.printedHtml[0], mimeType: 'application/pdf' },
  ]);
});

it('says when the file could not be written, and opens no composer', async () => {
  const { user, services } = await renderReportDetail();
  services.fileStore.isDiskFull = true;
  await pressButton(user, 'E-mail');
  expect(screen.getByRole('alert', { name: /could not be prepared/ })).toBeOnTheScreen();
  expect(services.mailer.drafts).toEqual([]);
});

it('keeps only the latest exported file on the device', async () => {
  const { user, services } = await renderStudentReport();
  await emailProgressReports(user);
  expect([...services.fileStore.files.keys()]).toEqual([expect.stringMatching(/\.csv$/)]);
});

it('includes no notes in an export', async () => {
  const { user, services } = await renderStudentReport({ student: { notes: 'Hearing aids' } });
  await emailProgressReports(user);
  expect(services.mailer.drafts).toHaveLength(2);
  expect(JSON.stringify(services.mailer.drafts)).not.toContain('Hearing aids');
});

it('puts the name in no subject, body, file name or file once initials are chosen', async () => {
  const { user, services } = await renderReportDetail({ student: { name: 'Quincy Zimmer' } });
  await pressControl(user, 'switch', 'Initials only');
  await pressButton(user, 'E-mail');
  await pressButton(user, 'Back');
  await pressButton(user, /Last session/);
  await emailProgressReports(user);

  const { drafts } = services.mailer;
  expect(drafts.filter(({ subject }) => subject.includes('Q.Z.'))).toHaveLength(3);
  expect(JSON.stringify(drafts)).not.toMatch(/quincy|zimmer/i);
});
