import { screen } from '@testing-library/react-native';

import { RETRY_INTERVAL_MS } from '@/components/storage/UnsavedWritesAlert';
import { pressButton } from '@/test/support/app-actions';
import { createStudent } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fake-services';
import { advanceTime, renderApp } from '@/test/support/render-app';
import { seedStorage } from '@/test/support/seed-storage';
import { getActiveTrials, renderSession } from '@/test/support/session-actions';
import { CORRUPT_TEXT } from '@/test/support/storage-factories';

async function renderWithFault(applyFault) {
  const services = createFakeServices();
  const students = ['Sam', 'Zoe'].map((name) => createStudent({ id: name, name }));
  await seedStorage(services.keyValueStore, { students });
  applyFault(services.keyValueStore);
  return renderApp({ services });
}

describe('a failed launch', () => {
  it('shows an error, not an empty app', async () => {
    await renderWithFault((storage) => (storage.failsReads = true));
    expect(screen.getByRole('heading', { name: 'Could not open your records' })).toBeOnTheScreen();
    expect(screen.queryByText('No students yet')).toBeNull();
  });

  it('opens the records when Try again succeeds', async () => {
    const { services, user } = await renderWithFault((storage) => (storage.failsReads = true));
    services.keyValueStore.failsReads = false;
    await pressButton(user, 'Try again');
    expect(screen.getByRole('checkbox', { name: 'Sam' })).toBeOnTheScreen();
  });

  it('asks for an update, and writes nothing, when the records are of a newer version', async () => {
    const { services } = await renderWithFault((storage) => {
      storage.values.set('schema-version', '2');
      jest.spyOn(storage, 'multiSet');
    });
    expect(screen.getByRole('heading', { name: 'Update Fennlo to continue' })).toBeOnTheScreen();
    expect(services.keyValueStore.multiSet).not.toHaveBeenCalled();
  });
});

describe('a failed write of a trial', () => {
  async function renderFailedWrite() {
    const app = await renderSession();
    app.services.keyValueStore.failsWrites = true;
    await pressButton(app.user, 'Skip');
    return app;
  }

  it('tells the operator', async () => {
    await renderFailedWrite();
    expect(screen.getByRole('alert', { name: 'Changes not saved yet' })).toBeOnTheScreen();
  });

  it('is retried without a tap', async () => {
    const app = await renderFailedWrite();
    app.services.keyValueStore.failsWrites = false;
    await advanceTime(RETRY_INTERVAL_MS);
    expect(getActiveTrials(app)).toHaveLength(1);
    expect(screen.queryByText('Changes not saved yet')).toBeNull();
  });

  it('says so when Try again fails too', async () => {
    const { user } = await renderFailedWrite();
    await pressButton(user, 'Details');
    await pressButton(user, 'Try again');
    expect(screen.getByRole('alert', { name: /Still not saved/ })).toBeOnTheScreen();
  });
});

describe('a corrupt student', () => {
  const renderCorruptStudent = () =>
    renderWithFault((storage) => storage.values.set('student:Sam', CORRUPT_TEXT));

  it('is reported beside the other students', async () => {
    await renderCorruptStudent();
    expect(screen.getByRole('alert', { name: 'Some records are damaged' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Zoe' })).toBeOnTheScreen();
  });

  it('stays in place when the operator dismisses the report', async () => {
    const { services, user } = await renderCorruptStudent();
    await pressButton(user, 'Details');
    await pressButton(user, 'Keep them for now');
    expect(screen.queryByText('Some records are damaged')).toBeNull();
    expect(services.keyValueStore.values.get('student:Sam')).toBe(CORRUPT_TEXT);
  });

  it('is listed without a name after the operator removes the corrupt value', async () => {
    const { user } = await renderCorruptStudent();
    await pressButton(user, 'Details');
    await pressButton(user, 'Remove damaged records');
    await pressButton(user, 'Remove');
    expect(screen.getByRole('checkbox', { name: 'Unnamed student' })).toBeOnTheScreen();
  });
});
