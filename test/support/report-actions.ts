import type { Goal } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';

import { openTab, pressButton, pressControl } from './app-actions';
import { createStudent } from './factories';
import { renderApp } from './render-app';
import { createDailyRecord } from './report-factories';

/** Opens the Reports tab on a device with one student, who has the factories' default student id. */
export async function renderReports({
  student = {},
  records = [createDailyRecord(1, 8)] as SessionRecord[],
  goals = [] as Goal[],
} = {}) {
  const app = await renderApp({
    students: [createStudent({ id: 'student', createdAt: new Date().toISOString(), ...student })],
    records,
    goalsByStudentId: { student: goals },
  });
  await openTab(app.user, 'Reports');
  return app;
}

export async function renderStudentReport(options?: Parameters<typeof renderReports>[0]) {
  const app = await renderReports(options);
  await pressButton(app.user, /Last session|No sessions yet/);
  return app;
}

export async function renderReportDetail(options?: Parameters<typeof renderReports>[0]) {
  const app = await renderReports(options);
  await pressButton(app.user, /^Latest/);
  return app;
}

/** E-mails the PDF and then the CSV from a student's page. */
export async function emailProgressReports(user) {
  await pressButton(user, 'Send progress report');
  await pressButton(user, 'E-mail');
  await pressControl(user, 'radio', 'CSV of trials');
  await pressButton(user, 'E-mail');
}
