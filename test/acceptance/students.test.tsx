import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { openSetup, pressButton, pressControl } from '../support/app-actions';
import { createStudent } from '../support/factories';
import { relaunchApp, renderApp } from '../support/render-app';

test('acceptance 1: a first launch shows the empty state with Start disabled', async () => {
  await renderApp();

  expect(screen.getByText('No students yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('acceptance 2: an added student appears in the list', async () => {
  const { user } = await renderApp();
  jest.setSystemTime(new Date('2027-01-08T12:00:00'));

  await pressButton(user, 'Add student');
  await user.type(screen.getByLabelText('Name'), 'Sam');
  await user.type(screen.getByLabelText('Birth year'), '2017');
  await pressButton(user, 'Save');

  expect(screen.getByRole('checkbox', { name: 'Sam' })).toHaveTextContent(/Age 9–10/);
});

test('acceptance 3: an empty name shows "Name required" and saves nothing', async () => {
  const { user, services } = await renderApp();

  await pressButton(user, 'Add student');
  await pressButton(user, 'Save');

  expect(screen.getByText('Name required')).toBeOnTheScreen();
  await relaunchApp(services);
  expect(screen.getByText('No students yet')).toBeOnTheScreen();
});

test('acceptance 4: the level picker offers Temporal levels 1 to 18', async () => {
  const { user } = await renderApp({ students: [createStudent({ name: 'Sam' })] });
  await openSetup(user, ['Sam']);

  await pressControl(user, 'radio', 'Temporal');
  await pressButton(user, /^Level 1,/);

  expect(screen.getAllByRole('radio', { name: /^Level \d+,/ })).toHaveLength(18);
  for (const level of range(1, 19)) {
    expect(screen.getByRole('radio', { name: new RegExp(`^Level ${level},`) })).toBeOnTheScreen();
  }
});
