import { getCurrentNoise } from '@/lib/domain/session/session-noise';
import { sessionEvents as events } from '@/lib/store/session/session-slice';
import { createSessionDriver } from '@/test/support/session-driver';

const ADAPTIVE_GROUP = [
  { studentId: 'ana', startSnrDb: 20 },
  { studentId: 'ben', startSnrDb: 6 },
];

const listNoiseLevels = (trials) => trials.map((trial) => trial.noiseLevel);

test('records the level at which the direction ended, not a later one', async () => {
  const driver = await createSessionDriver({ noiseLevel: 20 });
  driver.sendEvents(events.directionEnded(), events.noiseSliderMoved(60));
  driver.playTrials(2);
  expect(listNoiseLevels(driver.getTrials())).toEqual([20, 60]);
});

test('records the level at the answer with spoken directions off', async () => {
  const driver = await createSessionDriver({ spokenDirections: false });
  driver.sendEvents(events.noiseSliderMoved(60));
  driver.playTrials(1);
  expect(listNoiseLevels(driver.getTrials())).toEqual([60]);
});

test('records level 0 once the loop has failed', async () => {
  const driver = await createSessionDriver({ noiseLevel: 40, adaptiveNoise: true });
  driver.sendEvents(events.noiseFailed());
  driver.playTrials(1);
  expect(driver.getTrials()).toMatchObject([{ noiseLevel: 0, adaptiveNoise: false }]);
});

test('records level 0 when the loop reports its failure after the direction', async () => {
  const driver = await createSessionDriver({ noiseLevel: 40 });
  driver.sendEvents(events.directionEnded(), events.noiseFailed());
  driver.playTrials(1);
  expect(listNoiseLevels(driver.getTrials())).toEqual([0]);
});

test('records the level at the answer when a failed replay is read aloud', async () => {
  const driver = await createSessionDriver({ noiseLevel: 40 });
  driver.sendEvents(events.directionEnded(), events.noiseSliderMoved(0), events.replayPressed());
  driver.sendEvents(events.directionFailed(), events.liveVoiceChosen());
  driver.playTrials(1);
  expect(listNoiseLevels(driver.getTrials())).toEqual([0]);
});

test('silences the noise for only the placement student of a mixed group', async () => {
  const driver = await createSessionDriver({ noiseLevel: 40 }, [
    { studentId: 'ana', mode: 'placement' },
    { studentId: 'ben' },
  ]);
  driver.playTrials(2);
  expect(listNoiseLevels(driver.getTrials('ana'))).toEqual([0]);
  expect(listNoiseLevels(driver.getTrials('ben'))).toEqual([40]);
});

describe('adaptive noise', () => {
  test('follows each student’s own start and answers', async () => {
    const driver = await createSessionDriver({ adaptiveNoise: true }, ADAPTIVE_GROUP);
    driver.playTrials(1, 'correct');
    driver.playTrials(3, 'incorrect');
    expect(listNoiseLevels(driver.getTrials('ana'))).toEqual([10, 11]);
    expect(listNoiseLevels(driver.getTrials('ben'))).toEqual([50, 32]);
  });

  test('follows a corrected result without changing a recorded level', async () => {
    const driver = await createSessionDriver({ adaptiveNoise: true }, [{ startSnrDb: 20 }]);
    driver.playTrials(1);
    driver.sendEvents(
      events.resultCorrected({ studentId: 'student', trialIndex: 0, result: 'incorrect' }),
    );
    driver.playTrials(1);
    expect(listNoiseLevels(driver.getTrials())).toEqual([10, 6]);
  });

  test('continues at the same level after a kill', async () => {
    const driver = await createSessionDriver({ adaptiveNoise: true }, ADAPTIVE_GROUP);
    driver.playTrials(3);
    await driver.killAndResume();
    expect(getCurrentNoise(driver.getState())).toEqual({ noiseLevel: 56, adaptiveNoise: true });
  });

  test('gives way to the slider for every student', async () => {
    const driver = await createSessionDriver({ adaptiveNoise: true }, ADAPTIVE_GROUP);
    driver.sendEvents(events.noiseSliderMoved(25));
    driver.playTrials(2);
    expect(driver.getTrials('ben')).toMatchObject([{ noiseLevel: 25, adaptiveNoise: false }]);
  });

  test('stays off after a kill once the slider has taken over', async () => {
    const driver = await createSessionDriver({ adaptiveNoise: true }, ADAPTIVE_GROUP);
    driver.sendEvents(events.noiseSliderMoved(25));
    await driver.killAndResume();
    expect(getCurrentNoise(driver.getState())).toEqual({ noiseLevel: 25, adaptiveNoise: false });
  });
});
