import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { openTab, pressButton } from '@/test/support/app-actions';
import { createBackupText } from '@/test/support/backup-actions';
import { renderApp } from '@/test/support/render-app';
import { launchSeededStore } from '@/test/support/storage-actions';
import { createHistory, createNamedStudents } from '@/test/support/storage-factories';

jest.mock('expo-keep-awake');

const seed = { students: createNamedStudents('Sam'), records: createHistory('sam', 2) };

describe('backing up', () => {
  async function startBackup(prepareDevice = (_services) => {}) {
    const app = await renderApp(seed);
    jest.setSystemTime(new Date('2027-03-05T15:00:00Z'));
    await openTab(app.user, 'Settings');
    prepareDevice(app.services);
    await pressButton(app.user, 'Back up now');
    return app;
  }

  it('says that the file holds student records', async () => {
    const { user } = await renderApp();
    await openTab(user, 'Settings');
    expect(screen.getByText(/The file holds student records/)).toBeOnTheScreen();
  });

  it('shares a dated file with the records', async () => {
    const { services, user } = await startBackup();
    await pressButton(user, 'Save or share');
    expect(services.shareSheet.sharedFiles).toMatchObject([
      {
        fileName: expect.stringMatching(/^fennlo-backup-2027-03-05-\d{6}\.jsonl$/),
        text: expect.stringContaining('"name":"Sam"'),
      },
    ]);
  });

  it('keeps the screen on while it writes the file', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await startBackup(({ fileStore }) => {
      jest.spyOn(fileStore, 'appendText').mockReturnValue(new Promise(() => {}));
    });
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('keeps its dialog open under the share sheet', async () => {
    const { services, user } = await startBackup();
    jest.spyOn(services.shareSheet, 'shareFile').mockReturnValue(new Promise(() => {}));
    await pressButton(user, 'Save or share');
    expect(screen.getByRole('heading', { name: 'Backup is ready' })).toBeOnTheScreen();
  });

  it('shows the date once the operator confirms that the file is saved', async () => {
    const { user } = await startBackup();
    await pressButton(user, 'Save or share');
    await pressButton(user, 'Yes, it is saved');
    expect(screen.getByText('Last backup: Mar 5, 2027')).toBeOnTheScreen();
  });

  it('shows no date when the file was not saved', async () => {
    const { user } = await startBackup();
    await pressButton(user, 'Save or share');
    await pressButton(user, 'Not yet');
    await pressButton(user, 'Cancel');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('names the corrupt records that it leaves out', async () => {
    await startBackup(({ keyValueStore }) => keyValueStore.values.set('history:sam:0', '{'));
    expect(screen.getByRole('heading', { name: 'Backup is incomplete' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /Some sessions of Sam/ })).toBeOnTheScreen();
  });

  it('says when the device is full', async () => {
    await startBackup(({ fileStore }) => (fileStore.isDiskFull = true));
    expect(screen.getByRole('alert', { name: /Free up some space/ })).toBeOnTheScreen();
  });

  it('says when the share sheet fails', async () => {
    const { services, user } = await startBackup();
    jest.spyOn(services.shareSheet, 'shareFile').mockRejectedValue(new Error('unavailable'));
    await pressButton(user, 'Save or share');
    expect(screen.getByRole('alert', { name: /Could not share the file/ })).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  async function pickBackup(changeText = (text) => text) {
    const backupText = await createBackupText(await launchSeededStore(seed));
    const app = await renderApp();
    app.services.documentPicker.fileContent = changeText(backupText);
    await openTab(app.user, 'Settings');
    await pressButton(app.user, 'Restore from a backup');
    return app;
  }

  it('shows what it will add', async () => {
    await pickBackup();
    expect(screen.getByLabelText('2 sessions')).toBeOnTheScreen();
    expect(screen.getByText('Sam')).toBeOnTheScreen();
  });

  it('lists the restored students', async () => {
    const { user } = await pickBackup();
    await pressButton(user, 'Restore');
    await pressButton(user, 'Done');
    await openTab(user, 'Students');
    expect(screen.getByRole('checkbox', { name: 'Sam' })).toBeOnTheScreen();
  });

  it('adds nothing when the operator cancels', async () => {
    const { services, user } = await pickBackup();
    await pressButton(user, 'Cancel');
    expect(services.keyValueStore.values.has('student:sam')).toBe(false);
  });

  it('names the cause for a truncated file, and adds nothing', async () => {
    const { services } = await pickBackup((text) => text.slice(0, -100));
    expect(screen.getByRole('alert', { name: /the end of the file is missing/ })).toBeOnTheScreen();
    expect(services.keyValueStore.values.has('student:sam')).toBe(false);
  });

  it("releases the picker's copy of the file", async () => {
    const { services, user } = await pickBackup(() => 'not a backup');
    await pressButton(user, 'Close');
    expect(services.documentPicker.openFileCount).toBe(0);
  });
});
