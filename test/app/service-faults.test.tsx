/** A device service rejects in the middle of a flow. */
import { screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';

import { openSetup, openTab, pressButton, pressControl } from '@/test/support/app-actions';
import { createFakeServices } from '@/test/support/fake-services';
import { relaunchApp, renderApp } from '@/test/support/render-app';
import { answerTrials, getActiveTrials, renderSession } from '@/test/support/session-actions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const ERROR = new Error('The service failed.');

describe('when the downloaded files cannot be checked', () => {
  async function startSecondSession() {
    const { services, user } = await renderSession();
    await pressButton(user, 'Stop');
    await pressButton(user, 'End session');
    jest.spyOn(services.fileStore, 'hasFile').mockRejectedValue(ERROR);
    await openSetup(user, ['Sam']);
    await pressButton(user, 'Start session');
    return services;
  }

  it('starts the session', async () => {
    await startSecondSession();
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('reports the error', async () => {
    const { crashReporter } = await startSecondSession();
    expect(crashReporter.errors).toEqual([ERROR]);
  });

  it('offers to resume an unfinished session', async () => {
    const { services } = await renderSession();
    jest.spyOn(services.fileStore, 'hasFile').mockRejectedValue(ERROR);
    await relaunchApp(services);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('plays a chosen noise', async () => {
    const { services, user } = await renderApp();
    await openTab(user, 'Settings');
    await pressControl(user, 'radio', 'Traffic');
    const playCount = services.audioPlayer.noises.length;
    jest.spyOn(services.fileStore, 'hasFile').mockRejectedValue(ERROR);
    await pressControl(user, 'radio', 'Traffic');
    expect(services.audioPlayer.noises).toHaveLength(playCount + 1);
  });
});

describe('when a session cannot be planned', () => {
  async function failToStart() {
    const services = createFakeServices();
    jest.spyOn(services, 'createId').mockImplementationOnce(() => {
      throw ERROR;
    });
    return renderSession({ services });
  }

  it('tells the operator', async () => {
    await failToStart();
    expect(screen.getByRole('alert', { name: /^Could not start/ })).toBeOnTheScreen();
  });

  it('starts on a second try', async () => {
    const { user } = await failToStart();
    await pressButton(user, 'Start session');
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });
});

describe('when a student cannot be stored', () => {
  async function failToAddStudent() {
    const app = await renderApp();
    await pressButton(app.user, 'Add student');
    await app.user.paste(screen.getByLabelText('Name'), 'Sam');
    app.services.keyValueStore.failsReads = true;
    await pressButton(app.user, 'Save');
    app.services.keyValueStore.failsReads = false;
    return app;
  }

  it('tells the operator', async () => {
    await failToAddStudent();
    expect(screen.getByRole('alert', { name: /^Could not save/ })).toBeOnTheScreen();
  });

  it('saves what was typed on a second try', async () => {
    const { services, user } = await failToAddStudent();
    await pressButton(user, 'Save');
    await relaunchApp(services);
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Sam');
  });

  it('does not list the student', async () => {
    const { user } = await failToAddStudent();
    await pressButton(user, 'Back');
    await pressButton(user, 'Discard');
    expect(screen.getByText('No students yet')).toBeOnTheScreen();
  });
});

it('reports a picked file that cannot be deleted', async () => {
  const { services, user } = await renderApp();
  jest.spyOn(services.documentPicker, 'pickFile').mockResolvedValue({
    byteCount: 0,
    readBytes: async () => new Uint8Array(),
    release: () => Promise.reject(ERROR),
  });
  await openTab(user, 'Settings');
  await pressButton(user, 'Restore from a backup');
  await pressButton(user, 'Close');
  expect(services.crashReporter.errors).toEqual([ERROR]);
});

it('scores a trial without an unhandled rejection when the haptics fail', async () => {
  jest.mocked(selectionAsync).mockRejectedValue(ERROR);
  jest.mocked(notificationAsync).mockRejectedValue(ERROR);
  const app = await renderSession();
  await answerTrials(app);
  expect(getActiveTrials(app)).toHaveLength(1);
});
