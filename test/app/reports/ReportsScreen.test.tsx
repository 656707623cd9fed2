import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { openTab, pressButton } from '@/test/support/app-actions';
import { createStudent } from '@/test/support/factories';
import { renderApp } from '@/test/support/render-app';
import { renderReports } from '@/test/support/report-actions';
import { createDailyRecord } from '@/test/support/report-factories';

it('says that no sessions are recorded when no student has one', async () => {
  await renderReports({ records: [] });
  expect(screen.getByText('No sessions recorded')).toBeOnTheScreen();
});

it('describes a chart to screen readers', async () => {
  const plan = { categoryId: 'temporal', level: 8 };
  await renderReports({
    records: [
      createDailyRecord(1, 8),
      createDailyRecord(2, 6, { plan, trial: { highlighted: true } }),
    ],
  });
  expect(screen.getByRole('img', { name: /^Percent correct/ })).toHaveAccessibleName(
    'Percent correct per session, latest first. ' +
      'Sep 2, 2026: Temporal level 8, 60% (6 of 10), Highlights. ' +
      'Sep 1, 2026: Basic level 1, 80% (8 of 10), No supports.',
  );
});

it('shows the level on each point', async () => {
  await renderReports({
    records: [11, 12, 12].map((level, day) => createDailyRecord(day, 8, { plan: { level } })),
  });
  expect(screen.getAllByText(/^1[12]$/, { includeHiddenElements: true })).toHaveLength(3);
});

it('mounts no view inside the chart’s SVG, where a phone would misplace it', async () => {
  await renderReports();
  const chart = screen.getByRole('img', { name: /^Percent correct/ });
  const [svgView] = chart.queryAll(({ type }) => type.startsWith('RNSVGSvgView'));
  expect(svgView.queryAll(({ type }) => type === 'View')).toEqual([]);
});

it('lists a placement session as a starting point without charting it', async () => {
  await renderReports({
    records: [createDailyRecord(1, 5, { plan: { mode: 'placement', level: 4 } })],
  });
  expect(screen.getByText('Starting point: Basic level 4')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

it('reads only the summaries of the first rows of 550 students', async () => {
  const students = times(550, () => createStudent());
  const records = students.map(({ id }) => createDailyRecord(1, 8, { studentId: id }));
  const { user, services } = await renderApp({ students, records });
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');

  await openTab(user, 'Reports');

  expect(getItem.mock.calls.map(([key]) => key.split(':')[0])).toEqual(Array(3).fill('summaries'));
});

it('offers to read a student’s sessions again after a failure', async () => {
  const { user, services } = await renderApp({
    students: [createStudent({ id: 'student' })],
    records: [createDailyRecord(1, 8)],
  });
  services.keyValueStore.failsReads = true;
  await openTab(user, 'Reports');
  expect(screen.getByText('These sessions could not be read.')).toBeOnTheScreen();

  services.keyValueStore.failsReads = false;
  await pressButton(user, 'Try again');

  expect(screen.getByText('Latest: 80% (8 of 10)')).toBeOnTheScreen();
});
