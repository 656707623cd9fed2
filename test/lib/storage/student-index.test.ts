import { editStudent } from '@/lib/store/students/students-thunks';
import { launchSeededStore } from '@/test/support/storage-actions';
import { createNamedStudents } from '@/test/support/storage-factories';

it('does not write the index when a student is edited', async () => {
  const app = await launchSeededStore({ students: createNamedStudents('Sam') });
  const multiSet = jest.spyOn(app.keyValueStore, 'multiSet');
  await app.dispatch(editStudent('sam', { name: 'Samuel', birthYear: null, notes: '' }));
  const keyNames = multiSet.mock.calls.flat(2).map(([keyName]) => keyName);
  expect(keyNames).toEqual(['student:sam']);
});
