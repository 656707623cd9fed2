import { sessionEvents as events } from '@/lib/store/session/session-slice';
import { createSessionDriver } from '@/test/support/session-driver';

const GROUP = [{ studentId: 'ana' }, { studentId: 'ben' }, { studentId: 'cy' }];

describe('rotation', () => {
  test('gives the extra turns to the student with more trials', async () => {
    const driver = await createSessionDriver({}, [
      { studentId: 'ana', trialCount: 3 },
      { studentId: 'ben', trialCount: 1 },
    ]);
    expect(driver.playTrials(4)).toEqual(['ana', 'ben', 'ana', 'ana']);
    expect(driver.getState().phase).toBe('finished');
  });

  test('gives each student the exercises of their own plan', async () => {
    const driver = await createSessionDriver({}, [
      { studentId: 'ana' },
      { studentId: 'ben', categoryId: 'temporal', level: 8 },
    ]);
    driver.playTrials(1);
    expect(driver.getContent().exercise).toMatchObject({ categoryId: 'temporal', level: 8 });
  });

  test('passes the open turn on when its student leaves', async () => {
    const driver = await createSessionDriver({}, GROUP);
    driver.hearDirection();
    driver.sendEvents(events.studentLeft('ana'));
    expect(driver.playTrials(3)).toEqual(['ben', 'cy', 'ben']);
  });

  test('keeps the trials of a student who leaves', async () => {
    const driver = await createSessionDriver({}, GROUP);
    driver.playTrials(1);
    driver.sendEvents(events.studentLeft('ana'));
    expect(driver.getTrials('ana')).toHaveLength(1);
  });

  test('puts a student who returns back at their index', async () => {
    const driver = await createSessionDriver({}, GROUP);
    driver.sendEvents(events.studentLeft('ben'));
    driver.playTrials(4);
    driver.sendEvents(events.studentReturned('ben'));
    expect(driver.playTrials(3)).toEqual(['ana', 'ben', 'cy']);
  });

  test('omits the handover when the same student continues', async () => {
    const driver = await createSessionDriver({}, GROUP);
    driver.sendEvents(events.studentLeft('ben'), events.studentLeft('cy'));
    driver.playTrials(1);
    expect(driver.getState().phase).toBe('listening');
  });

  test('waits for Ready again after a classmate’s turn is skipped at its handover', async () => {
    const driver = await createSessionDriver({}, GROUP.slice(0, 2));
    driver.playTrials(1);
    driver.sendEvents(events.trialSkipped(), events.feedbackEnded());
    expect(driver.getState()).toMatchObject({ phase: 'handover', turn: { studentId: 'ana' } });
  });

  test('waits for Ready when the last student returns to a finished session', async () => {
    const driver = await createSessionDriver({}, [{ studentId: 'ana' }, { studentId: 'ben' }]);
    driver.sendEvents(events.readyPressed(), events.studentLeft('ben'), events.studentLeft('ana'));
    driver.sendEvents(events.studentReturned('ana'));
    expect(driver.getState().phase).toBe('handover');
  });

  test('finishes when every student has left', async () => {
    const driver = await createSessionDriver({}, GROUP);
    driver.sendEvents(...GROUP.map(({ studentId }) => events.studentLeft(studentId)));
    expect(driver.getState().phase).toBe('finished');
  });

  test('resumes with the handover to the next present student after a kill', async () => {
    const driver = await createSessionDriver({}, GROUP);
    driver.playTrials(4);
    driver.sendEvents(events.studentLeft('ben'));
    await driver.killAndResume();
    expect(driver.getState()).toMatchObject({ phase: 'handover', turn: { studentId: 'cy' } });
  });
});

describe('rewards', () => {
  test('counts the interval in each student’s own trials', async () => {
    const driver = await createSessionDriver({ rewardInterval: 3 }, GROUP);
    driver.playTrials(6);
    expect(driver.getState().phase).toBe('handover');

    driver.playTrials(1);
    expect(driver.getState()).toMatchObject({ phase: 'game', turn: { studentId: 'ana' } });
  });

  test('counts a skipped trial toward the game', async () => {
    const driver = await createSessionDriver({ rewardInterval: 3 });
    driver.playTrials(2);
    driver.sendEvents(events.trialSkipped(), events.feedbackEnded());
    expect(driver.getState().phase).toBe('game');
  });

  test('plays a game that is due on the last trial before the summary', async () => {
    const driver = await createSessionDriver({ rewardInterval: 5 }, [{ trialCount: 5 }]);
    driver.playTrials(5);
    expect(driver.getState().phase).toBe('game');

    driver.sendEvents(events.gameEnded());
    expect(driver.getState().phase).toBe('finished');
  });

  test('offers a game again after a kill during it', async () => {
    const driver = await createSessionDriver({ rewardInterval: 3 });
    driver.playTrials(3);
    await driver.killAndResume();
    expect(driver.getState().phase).toBe('game');
  });

  test('does not repeat a finished game after a kill', async () => {
    const driver = await createSessionDriver({ rewardInterval: 3 });
    driver.playTrials(3);
    driver.sendEvents(events.gameEnded());
    await driver.killAndResume();
    expect(driver.getState().phase).toBe('listening');
  });
});
