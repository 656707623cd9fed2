import { setImmediate } from 'node:timers/promises';

import { selectSettings } from '@/lib/store/settings/settings-slice';
import { updateSettings } from '@/lib/store/settings/settings-thunks';
import { launchApp } from '@/lib/store/storage/launch-thunks';
import { selectLaunchStatus } from '@/lib/store/storage/storage-slice';
import { createAppStore } from '@/lib/store/store';
import { selectStudents } from '@/lib/store/students/students-slice';
import { createStudent } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fake-services';
import { launchSeededStore, launchStore } from '@/test/support/storage-actions';
import { createHistory, createNamedStudents } from '@/test/support/storage-factories';

it('reads no history, summaries or progress', async () => {
  const students = createNamedStudents('Sam');
  const { keyValueStore } = await launchSeededStore({ students, records: createHistory('sam', 3) });
  const getItem = jest.spyOn(keyValueStore, 'getItem');
  await launchStore(keyValueStore);
  expect(getItem.mock.calls.flat()).toEqual([
    'schema-version',
    'student-index',
    'student:sam',
    'active-session',
    'settings',
  ]);
});

it('does not list the keys, whose number grows with the histories', async () => {
  const { keyValueStore } = await launchSeededStore({ students: [createStudent()] });
  const getAllKeys = jest.spyOn(keyValueStore, 'getAllKeys');
  await launchStore(keyValueStore);
  expect(getAllKeys).not.toHaveBeenCalled();
});

it('sorts the students by name, whatever their case and accents', async () => {
  const students = ['Zoe', 'émile', 'Sam 10', 'ben', 'Sam 2'].map((name) =>
    createStudent({ name }),
  );
  const app = await launchSeededStore({ students });
  const names = selectStudents(app.getState()).map((student) => student.name);
  expect(names).toEqual(['ben', 'émile', 'Sam 2', 'Sam 10', 'Zoe']);
});

it('loads the last of several quick settings changes', async () => {
  const app = await launchStore();
  await Promise.all([10, 20, 30].map((noiseLevel) => app.dispatch(updateSettings({ noiseLevel }))));
  const relaunch = await launchStore(app.keyValueStore);
  expect(selectSettings(relaunch.getState()).noiseLevel).toBe(30);
});

it.each(['exports', 'DocumentPicker', 'Print'])('empties cache/%s', async (directoryName) => {
  const services = createFakeServices();
  await services.fileStore.writeFile({ directory: 'cache', path: `${directoryName}/a` }, 'Sam');
  await createAppStore(services).dispatch(launchApp());
  await setImmediate();
  expect(services.fileStore.files.size).toBe(0);
});

it("deletes the picker's copy when the exported files cannot be deleted", async () => {
  const services = createFakeServices();
  await services.fileStore.writeFile({ directory: 'cache', path: 'DocumentPicker/a' }, 'Sam');
  jest.spyOn(services.fileStore, 'deleteDirectory').mockRejectedValueOnce(new Error('busy'));
  await createAppStore(services).dispatch(launchApp());
  await setImmediate();
  expect(services.fileStore.files.size).toBe(0);
});

it('opens the records when the exported files cannot be deleted', async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileStore, 'deleteDirectory').mockRejectedValue(new Error('busy'));
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  expect(selectLaunchStatus(store.getState())).toBe('ready');
});

it('opens the records without waiting for the exported files to be deleted', async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileStore, 'deleteDirectory').mockReturnValue(new Promise(() => {}));
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  expect(selectLaunchStatus(store.getState())).toBe('ready');
});

it('reports the error of a failed launch', async () => {
  const services = createFakeServices();
  services.keyValueStore.failsReads = true;
  await createAppStore(services).dispatch(launchApp());
  expect(services.crashReporter.errors).toHaveLength(1);
});
