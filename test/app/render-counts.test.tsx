import * as chartPlot from '@/components/reports/chart/ChartPlot';
import * as swipeActions from '@/components/students/SwipeActions';
import { openTab, pressButton, pressControl } from '@/test/support/app-actions';
import { createStudent } from '@/test/support/factories';
import { renderApp } from '@/test/support/render-app';
import { renderReports } from '@/test/support/report-actions';
import { createDailyRecord } from '@/test/support/report-factories';

const students = ['Ana', 'Ben', 'Zoë'].map((name) => createStudent({ name }));
const renderRow = jest.spyOn(swipeActions, 'SwipeActions');
const renderChart = jest.spyOn(chartPlot, 'ChartPlot');

test('redraws only the row of the student who is selected', async () => {
  const { user } = await renderApp({ students });
  renderRow.mockClear();

  await pressControl(user, 'checkbox', 'Ben');

  expect(renderRow).toHaveBeenCalledTimes(1);
});

test('redraws only the row of the student who is saved', async () => {
  const { user } = await renderApp({ students });
  await pressButton(user, 'Options for Ben');
  await pressButton(user, 'Edit');
  renderRow.mockClear();

  await pressButton(user, 'Save');

  expect(renderRow).toHaveBeenCalledTimes(1);
});

test('draws an unchanged chart once, however often Reports is opened', async () => {
  const { user } = await renderReports({ records: [createDailyRecord(1, 8)] });

  await openTab(user, 'Students');
  await openTab(user, 'Reports');

  expect(renderChart).toHaveBeenCalledTimes(1);
});
