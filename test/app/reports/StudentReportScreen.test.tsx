import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { openTab, pressButton, pressControl } from '@/test/support/app-actions';
import { renderReports, renderStudentReport } from '@/test/support/report-actions';
import { createDailyRecord, parseCsv } from '@/test/support/report-factories';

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
    expect(rows[0]).toHaveAccessibleName(/^Jul 31, 2028/);
  });

  it('are charted a page at a time, from the latest', async () => {
    const { user } = await renderStudentReport({ records });
    expect(screen.getByLabelText(/latest first/)).toHaveAccessibleName(/Jul 31, 2028/);
    await pressButton(user, 'Earlier Basic sessions');
    expect(screen.getByLabelText(/latest first/)).not.toHaveAccessibleName(/Jul 31, 2028/);
  });
});

it('charts the SNR reached under adaptive noise', async () => {
  const trial = { adaptiveNoise: true, noiseLevel: 50 };
  await renderStudentReport({ records: [createDailyRecord(1, 8, { trial })] });
  expect(screen.getByRole('img', { name: /^Nominal SNR reached.*\+6 dB SNR/ })).toBeOnTheScreen();
});

it('keeps unreadable sessions in the total and says so', async () => {
  const { user, services } = await renderReports({ records: THREE_RECORDS });
  services.keyValueStore.values.set('history:student:0', '{');
  await pressButton(user, 'Progress of Sam');
  expect(screen.getByLabelText('Percent correct: 60% (18 of 30)')).toBeOnTheScreen();
  expect(
    screen.getByRole('alert', { name: /^The trials of 3 sessions could not be read/ }),
  ).toBeOnTheScreen();
});
