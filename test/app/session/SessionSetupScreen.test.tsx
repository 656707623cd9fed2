import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  moveSlider,
  openSetup,
  openTab,
  pressButton,
  pressControl,
  startSessionFor,
} from '@/test/support/app-actions';
import { createSessionRecord, createStudent, createTrials } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fake-services';
import { advanceTime, relaunchApp, renderApp } from '@/test/support/render-app';

const GROUP_NAMES = ['Ana', 'Ben', 'Sam'];

async function renderSetup(names) {
  const app = await renderApp({ students: names.map((name) => createStudent({ name })) });
  await openSetup(app.user, names);
  return app;
}

async function renderSetupAfterPassingTemporal8() {
  const student = createStudent({ name: 'Sam' });
  const record = createSessionRecord({
    studentId: student.id,
    plan: { categoryId: 'temporal', level: 8 },
    trials: createTrials({ correct: 10 }, { highlighted: true }),
  });
  const app = await renderApp({ students: [student], records: [record] });
  await openSetup(app.user, ['Sam']);
  return app;
}

test('suggests the level after the one that was passed last', async () => {
  await renderSetupAfterPassingTemporal8();

  expect(screen.getByRole('radio', { name: 'Temporal' })).toBeChecked();
  expect(screen.getByRole('button', { name: /^Level 9,/ })).toBeOnTheScreen();
});

test('suggests level 1 in a category that was never practiced', async () => {
  const { user } = await renderSetupAfterPassingTemporal8();

  await pressControl(user, 'radio', 'Conditional');

  expect(screen.getByRole('button', { name: /^Level 1,/ })).toBeOnTheScreen();
});

test('marks a passed level with its supports', async () => {
  const { user } = await renderSetupAfterPassingTemporal8();

  await pressButton(user, /^Level 9,/);

  expect(screen.getByRole('radio', { name: /Passed · Highlights$/ })).toHaveAccessibleName(
    /^Level 8,/,
  );
});

test('shows how a group total is split', async () => {
  await renderSetup(GROUP_NAMES);

  expect(screen.getAllByText(/^\d+ trials$/).map((text) => text.props.children)).toEqual([
    '4 trials',
    '3 trials',
    '3 trials',
  ]);
});

test('gives each student 10 trials in one tap', async () => {
  const { user } = await renderSetup(GROUP_NAMES);

  await pressButton(user, 'Give each student 10');

  expect(screen.getAllByText('10 trials')).toHaveLength(3);
});

test('remembers "Each student" after a restart', async () => {
  const { user, services } = await renderSetup(GROUP_NAMES);
  await pressControl(user, 'radio', 'Each student');

  await relaunchApp(services);
  await openSetup(user, GROUP_NAMES);

  expect(screen.getByRole('radio', { name: 'Each student' })).toBeChecked();
});

test('disables Start when the total is below the student count', async () => {
  await renderSetup(times(6, (index) => `Child ${index}`));

  await moveSlider('Trials', 5);

  expect(screen.getByRole('button', { name: 'Start session' })).toBeDisabled();
});

test('keeps the adaptive options off and behind "More options"', async () => {
  const { user } = await renderSetup(['Sam']);
  expect(screen.queryByRole('switch', { name: 'Adaptive noise' })).toBeNull();

  await pressButton(user, 'More options');

  expect(screen.getByRole('switch', { name: 'Adaptive noise' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
});

test("speaks to the previous launch's group after four taps", async () => {
  const { user, services } = await renderSetup(GROUP_NAMES);
  await pressButton(user, 'Start session');
  await pressButton(user, 'Stop');
  await relaunchApp(services);

  await pressControl(user, 'checkbox', 'Ana, Ben, Sam');
  await pressButton(user, 'Start');
  await pressButton(user, 'Start session');
  await pressButton(user, 'Ready');

  expect(services.audioPlayer.speeches).toHaveLength(1);
});

test('runs with spoken directions off after a failed download', async () => {
  const services = createFakeServices();
  services.contentSource.mode = 'failure';
  const { user } = await renderApp({ services, students: [createStudent({ name: 'Sam' })] });
  await startSessionFor(user, ['Sam']);

  await pressButton(user, 'Run with spoken directions off');

  expect(screen.getByText(/^Touch the/)).toBeOnTheScreen();
});

test('starts no session when the operator goes back while the downloads are being checked', async () => {
  const { user, services } = await renderApp({
    students: [createStudent({ name: 'Sam' })],
    settings: { spokenDirections: false },
  });
  await openTab(user, 'Settings');
  await pressControl(user, 'radio', 'Classroom');
  await openTab(user, 'Students');
  const fileCheck = Promise.withResolvers();
  jest.spyOn(services.fileStore, 'hasFile').mockReturnValue(fileCheck.promise);
  await startSessionFor(user, ['Sam']);

  await pressButton(user, 'Back');
  fileCheck.resolve(true);
  await advanceTime();

  expect(services.keyValueStore.values.has('active-session')).toBe(false);
});
