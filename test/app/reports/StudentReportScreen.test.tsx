import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { openTab, pressButton, pressControl } from '@/test/support/app-actions';
import { renderReports, renderStudentReport } from '@/test/support/report-actions';
import { createDailyRecord, createGoal, parseCsv } from '@/test/support/report-factories';

const THREE_RECORDS = [createDailyRecord(1, 2), createDailyRecord(2, 6), createDailyRecord(3, 10)];

async function selectDates(user, firstDay, lastDay) {
  await pressButton(user, /^Date range/);
  await pressControl(user, 'radio', 'Custom dates');
  for (const [label, date] of Object.entries({ 'First day': firstDay, 'Last day': lastDay })) {
    await pressButton(user, new RegExp(label));
    await fireEvent.changeText(screen.getByLabelText(label), date);
  }
  await pressButton(user, 'Apply');
}

describe('the date range', () => {
  it('limits the totals to a period', async () => {
    const { user } = await renderStudentReport({ records: THREE_RECORDS });
    jest.setSystemTime(new Date(2026, 9, 1, 12));
    await pressButton(user, 'Date range: All time');
    await pressControl(user, 'radio', 'Last 30 days');
    expect(screen.getByLabelText('Percent correct: 80% (16 of 20)')).toBeOnTheScreen();
  });

  it('limits the CSV to custom dates', async () => {
    const { user, services } = await renderStudentReport({ records: THREE_RECORDS });
    await selectDates(user, '2026-09-02', '2026-09-02');
    await pressButton(user, 'Send progress report');
    await pressControl(user, 'radio', 'CSV of trials');
    await pressButton(user, 'Share');
    const rows = parseCsv(services.shareSheet.sharedFiles[0].text);
    expect(rows.map((row) => row.Date)).toEqual(Array(10).fill('2026-09-02'));
  });

  it('starts custom dates at the period on screen', async () => {
    const { user } = await renderStudentReport();
    jest.setSystemTime(new Date(2026, 9, 1, 12));
    await pressButton(user, /^Date range/);
    await pressControl(user, 'radio', 'This school year');
    await pressButton(user, /^Date range/);
    await pressControl(user, 'radio', 'Custom dates');
    expect(screen.getByText('First day: Aug 1, 2026')).toBeOnTheScreen();
  });

  it('is not offered for a student without sessions', async () => {
    await renderStudentReport({ records: [] });
    expect(screen.queryByRole('button', { name: /^Date range/ })).toBeNull();
  });

  it('replaces the periods with the custom dates', async () => {
    const { user } = await renderStudentReport();
    await pressButton(user, /^Date range/);
    await pressControl(user, 'radio', 'Custom dates');
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('offers no export when it holds no session', async () => {
    const { user } = await renderStudentReport();
    await selectDates(user, '2026-10-01', '2026-10-31');
    expect(screen.getByText('No sessions on these dates')).toBeOnTheScreen();
    expect(screen.queryByText('Send progress report')).toBeNull();
  });
});

describe('700 sessions', () => {
  const records = times(700, (index) => createDailyRecord(index + 1, 8));

  it('are listed latest first, a screenful at a time', async () => {
    const { user } = await renderStudentReport({ records });
    await openTab(user, 'Sessions');
    const rows = screen.getAllByRole('button', { name: /Basic level 1/ });
    expect(rows).toHaveLength(10);
    expect(rows[0]).toHaveAccessibleName(/Jul 31, 2028/);
  });

  it('are charted a page at a time, from the latest', async () => {
    const { user } = await renderStudentReport({ records });
    expect(screen.getByLabelText(/latest first/)).toHaveAccessibleName(/Jul 31, 2028/);
    await pressButton(user, 'Earlier Basic sessions');
    expect(screen.getByLabelText(/latest first/)).not.toHaveAccessibleName(/Jul 31, 2028/);
  });
});

it('reads each stored value once', async () => {
  const { user, services } = await renderReports({ records: THREE_RECORDS });
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  await pressButton(user, /Sam/);
  expect(getItem.mock.calls.flat()).toEqual([
    'progress:student',
    'summaries:student:0',
    'history:student:0',
  ]);
});

it('gives each of several categories its own score', async () => {
  const temporalRecord = createDailyRecord(4, 3, { plan: { categoryId: 'temporal' } });
  await renderStudentReport({ records: [...THREE_RECORDS, temporalRecord] });
  expect(screen.getByLabelText('Percent correct in 1 session: 30% (3 of 10)')).toBeOnTheScreen();
});

it('charts the SNR reached under adaptive noise', async () => {
  const trial = { adaptiveNoise: true, noiseLevel: 50 };
  await renderStudentReport({ records: [createDailyRecord(1, 8, { trial })] });
  expect(screen.getByRole('img', { name: /^Nominal SNR reached.*\+6 dB SNR/ })).toBeOnTheScreen();
});

it('keeps unreadable sessions in the total and says so', async () => {
  const { user, services } = await renderReports({ records: THREE_RECORDS });
  services.keyValueStore.values.set('history:student:0', '{');
  await pressButton(user, /Sam/);
  expect(screen.getByLabelText('Percent correct: 60% (18 of 30)')).toBeOnTheScreen();
  expect(
    screen.getByRole('alert', { name: /^The trials of 3 sessions could not be read/ }),
  ).toBeOnTheScreen();
});

describe('unreadable goals', () => {
  async function renderWithUnreadableGoals() {
    const app = await renderReports({ goals: [createGoal()] });
    app.services.keyValueStore.failingReadKeys.add('progress:student');
    await pressButton(app.user, /Sam/);
    return app;
  }

  it('leave the results on screen', async () => {
    await renderWithUnreadableGoals();
    expect(screen.getByLabelText('Percent correct: 80% (8 of 10)')).toBeOnTheScreen();
  });

  it('are stated in the PDF', async () => {
    const { user, services } = await renderWithUnreadableGoals();
    await pressButton(user, 'Send progress report');
    await pressButton(user, 'Share');
    expect(services.printer.printedHtml[0]).toContain('The goals could not be read');
  });

  it('are read again on request', async () => {
    const { user, services } = await renderWithUnreadableGoals();
    await openTab(user, 'Goals');
    services.keyValueStore.failingReadKeys.clear();
    await pressButton(user, 'Try again');
    expect(screen.getByRole('button', { name: /^Edit goal/ })).toBeOnTheScreen();
  });
});

describe('after a visit to a session', () => {
  async function renderLatestSession() {
    const app = await renderStudentReport({ records: THREE_RECORDS });
    await openTab(app.user, 'Sessions');
    await pressButton(app.user, /Sep 3, 2026/);
    return app;
  }

  it('reads no trials again', async () => {
    const { user, services } = await renderLatestSession();
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');
    await pressButton(user, 'Back');
    expect(getItem).not.toHaveBeenCalledWith('history:student:0');
  });

  it('leaves its trials out once it is deleted', async () => {
    const { user } = await renderLatestSession();
    await pressButton(user, 'Delete session');
    await pressButton(user, 'Delete');
    await openTab(user, 'Overview');
    expect(screen.getByLabelText('In quiet: 40% (8 of 20)')).toBeOnTheScreen();
  });
});
