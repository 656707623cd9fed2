import * as fc from 'fast-check';

import {
  deleteSessionRecord,
  discardActiveSession,
  saveSessionRecords,
} from '@/lib/store/records/records-thunks';
import { retryWrites } from '@/lib/store/storage/storage-thunks';
import { deleteStudent } from '@/lib/store/students/students-thunks';
import { createStudent } from '@/test/support/factories';
import { launchSeededStore, playSession, type StoreApp } from '@/test/support/storage-actions';
import { createGroupSession } from '@/test/support/storage-factories';

const studentIds = ['mia', 'sam', 'zoe'];
const seed = {
  students: studentIds.map((id) => createStudent({ id })),
  settings: { recentGroups: [studentIds] },
};
const sessions = [createGroupSession(studentIds), createGroupSession(['mia', 'sam'], 10)];

const OPERATIONS = {
  playSession: (app, { session }) => playSession(app, session),
  saveSession: (app, { session }) => app.dispatch(saveSessionRecords(session.records)),
  discardSession: (app) => app.dispatch(discardActiveSession()),
  deleteSession: (app, { studentId, session }) =>
    app.dispatch(deleteSessionRecord(studentId, session.activeSession.session.id)),
  deleteStudent: (app, { studentId }) => app.dispatch(deleteStudent(studentId)),
};

const step = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  studentId: fc.constantFrom(...studentIds),
  session: fc.constantFrom(...sessions),
});

async function runSteps(steps, freeByteCount: number): Promise<StoreApp> {
  const app = await launchSeededStore(seed);
  app.keyValueStore.maxDatabaseBytes = app.keyValueStore.getDatabaseBytes() + freeByteCount;
  for (const { operationName, ...options } of steps) await OPERATIONS[operationName](app, options);
  app.keyValueStore.maxDatabaseBytes = Infinity;
  await app.dispatch(retryWrites());
  return app;
}

it('stores the same values after a retry as if no write had failed', async () => {
  const stepList = fc.array(step, { minLength: 4 });
  const property = fc.asyncProperty(stepList, fc.nat(20_000), async (steps, freeByteCount) => {
    const { keyValueStore } = await runSteps(steps, freeByteCount);
    keyValueStore.values.delete('manifest-write');
    expect(keyValueStore.values).toEqual((await runSteps(steps, Infinity)).keyValueStore.values);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
