import max from 'lodash/max';
import times from 'lodash/times';

import { writeSampleGroups } from '@/dev/sample-data/load-sample-caseload';
import { generateSampleGroups } from '@/dev/sample-data/sample-caseload';
import { poolCounts } from '@/lib/domain/scoring/result-counts';
import { readSummaries } from '@/lib/store/records/records-thunks';
import { selectStudents } from '@/lib/store/students/students-slice';
import { createStudent } from '@/test/support/factories';
import {
  ANDROID_MAX_DATABASE_BYTES,
  createFakeKeyValueStore,
} from '@/test/support/fake-key-value-store';
import { launchSeededStore, launchStore } from '@/test/support/storage-actions';
import { createHistory } from '@/test/support/storage-factories';

const MAX_VALUE_BYTES = 1_000_000;

function getLargestValueBytes({ values }) {
  return max([...values.values()].map((value) => Buffer.byteLength(value)));
}

/** Repeats each session with new ids, which is much faster than simulating 400,000 trials. */
function* repeatSessions(groups, repeatCount: number) {
  const copyRecord = (record, index) => {
    const id = String(index).padStart(8, '0') + record.session.id.slice(8);
    return { ...record, session: { ...record.session, id } };
  };
  for (const group of groups) {
    yield group.map(({ records, ...sampleStudent }) => ({
      ...sampleStudent,
      records: records.flatMap((record) =>
        times(repeatCount, (index) => copyRecord(record, index)),
      ),
    }));
  }
}

describe('55 students with 400,000 trials', () => {
  const keyValueStore = createFakeKeyValueStore();

  beforeAll(async () => {
    const groups = generateSampleGroups({ studentCount: 55, trialCount: 20_000 });
    await writeSampleGroups(keyValueStore, repeatSessions(groups, 20));
  });

  it('are all stored', async () => {
    const { dispatch, getState } = await launchStore(keyValueStore);
    const summaries = await Promise.all(
      selectStudents(getState()).map((student) => dispatch(readSummaries(student.id))),
    );
    const counts = poolCounts(summaries.flat().map((summary) => summary.counts));
    expect(counts.correct + counts.incorrect + counts.skipped).toBe(400_000);
  });

  it('use at most 2,000 keys', () => {
    expect(keyValueStore.values.size).toBeLessThanOrEqual(2000);
  });

  it("keep iOS's manifest within 250 KB", () => {
    expect(keyValueStore.getIosManifestBytes()).toBeLessThanOrEqual(250_000);
  });

  it("fill at most 60% of Android's database", () => {
    expect(keyValueStore.getDatabaseBytes()).toBeLessThanOrEqual(0.6 * ANDROID_MAX_DATABASE_BYTES);
  });

  it('have no value above 1 MB', () => {
    expect(getLargestValueBytes(keyValueStore)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });
});

it('has no value above 1 MB for 550 students with full notes in a four-byte script', async () => {
  const students = times(550, () =>
    createStudent({ name: '𞤀'.repeat(40), notes: '𞤀'.repeat(500) }),
  );
  const { keyValueStore } = await launchSeededStore({ students });
  expect(getLargestValueBytes(keyValueStore)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
});

it('has no value above 1 MB for a session a day over ten years', async () => {
  const { keyValueStore } = await launchSeededStore({ records: createHistory('sam', 3650) });
  expect(getLargestValueBytes(keyValueStore)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
});

describe('the storage fake', () => {
  it("cannot read a row above Android's limit", async () => {
    const keyValueStore = createFakeKeyValueStore([['key', 'x'.repeat(3_000_000)]]);
    await expect(keyValueStore.getItem('key')).rejects.toThrow('Row too big');
  });

  it('refuses a write beyond the database limit', async () => {
    const keyValueStore = createFakeKeyValueStore();
    keyValueStore.maxDatabaseBytes = 10;
    await expect(keyValueStore.multiSet([['key', 'x'.repeat(8)]])).rejects.toThrow('full');
  });
});
