import { listStudentRecords } from '@/lib/store/session/session-records';
import { sessionEvents as events } from '@/lib/store/session/session-slice';
import { createSessionDriver } from '@/test/support/session-driver';

const GROUP = [{ studentId: 'ana', trialCount: 1 }, { studentId: 'ben' }, { studentId: 'cy' }];

async function listRecordsAfterTwoTurns() {
  const driver = await createSessionDriver({}, GROUP);
  driver.playTrials(2);
  return listStudentRecords(driver.getState());
}

async function finishPlacement() {
  const driver = await createSessionDriver({}, [{ mode: 'placement' }]);
  while (driver.getState().phase !== 'finished') {
    driver.playTrials(1, driver.getContent().exercise.level <= 8 ? 'correct' : 'incorrect');
  }
  return driver;
}

test('makes no record for a student with no trial', async () => {
  const records = await listRecordsAfterTwoTurns();
  expect(records.map(({ plan }) => plan.studentId)).toEqual(['ana', 'ben']);
});

test('gives each student the status of their own plan', async () => {
  const records = await listRecordsAfterTwoTurns();
  expect(records.map(({ session }) => session.status)).toEqual(['completed', 'partial']);
});

test('identifies no classmate in a record', async () => {
  const [record] = await listRecordsAfterTwoTurns();
  expect(JSON.stringify(record)).not.toContain('"ben"');
});

test('ends a record at its last trial', async () => {
  const [{ session, trials }] = await listRecordsAfterTwoTurns();
  expect(session.endedAt).toBe(trials[0].answeredAt);
});

describe('corrections', () => {
  async function correctMissTo(result) {
    const driver = await createSessionDriver({}, [{ categoryId: 'temporal', level: 8 }]);
    driver.hearDirection();
    driver.tapItems(driver.getContent().exercise.expectedTaps.toReversed());
    driver.sendEvents(events.resultCorrected({ studentId: 'student', trialIndex: 0, result }));
    return driver;
  }

  test('drops the error classification of a miss that becomes correct', async () => {
    const driver = await correctMissTo('correct');
    expect(driver.getTrials()).toMatchObject([{ errorClassification: null }]);
  });

  test('keeps scoredBy when the result does not change', async () => {
    const driver = await correctMissTo('incorrect');
    expect(driver.getTrials()).toMatchObject([{ scoredBy: 'auto' }]);
  });

  test('ignores a correction once Save has begun', async () => {
    const driver = await correctMissTo('correct');
    const correction = { studentId: 'student', trialIndex: 0, result: 'skipped' } as const;
    driver.sendEvents(events.saveStarted(), events.resultCorrected(correction));
    expect(driver.getTrials()).toMatchObject([{ result: 'correct' }]);
  });

  test('keeps a correction across a kill', async () => {
    const driver = await correctMissTo('skipped');
    await driver.killAndResume();
    expect(driver.getTrials()).toMatchObject([{ result: 'skipped' }]);
  });
});

describe('placement', () => {
  test('saves a suggested level near the one where the misses begin', async () => {
    const [{ plan }] = listStudentRecords((await finishPlacement()).getState());
    expect([6, 7, 8]).toContain(plan.level);
  });

  test('saves the level that the operator chose instead', async () => {
    const driver = await finishPlacement();
    driver.sendEvents(events.placementLevelChosen({ studentId: 'student', level: 3 }));
    expect(listStudentRecords(driver.getState())).toMatchObject([{ plan: { level: 3 } }]);
  });

  test('saves only the exercises that were presented', async () => {
    const [{ plan, trials }] = listStudentRecords((await finishPlacement()).getState());
    expect(plan.exerciseIds).toEqual(trials.map((trial) => trial.exerciseId));
  });

  test('keeps the student’s level when no trial was scored', async () => {
    const driver = await createSessionDriver({}, [{ mode: 'placement', level: 9 }]);
    driver.sendEvents(events.trialSkipped());
    expect(listStudentRecords(driver.getState())).toMatchObject([{ plan: { level: 9 } }]);
  });

  test('can continue when a correction makes a finished placement uncertain', async () => {
    const driver = await finishPlacement();
    const trialIndex = driver.getTrials().length - 1;
    driver.sendEvents(
      events.resultCorrected({ studentId: 'student', trialIndex, result: 'skipped' }),
    );
    expect(driver.getState()).toMatchObject({ phase: 'listening', isReviewing: true });
  });

  test('resumes at the same exercise after a kill', async () => {
    const driver = await createSessionDriver({}, [{ mode: 'placement' }]);
    driver.playTrials(3);
    const { exerciseId } = driver.getState().turn;
    await driver.killAndResume();
    expect(driver.getState().turn.exerciseId).toBe(exerciseId);
  });
});
