import { sessionEvents as events } from '@/lib/store/session/session-slice';
import { createSessionDriver } from '@/test/support/session-driver';

const ORDERED_PAIR = { categoryId: 'temporal', level: 8 } as const;
const UNORDERED_PAIR = { categoryId: 'basic', level: 6 } as const;
const ALL_OF_A_KIND = { categoryId: 'quantSpatial', level: 1 } as const;
const CONDITIONAL = { categoryId: 'conditional', level: 3 } as const;

async function startAnswering(plan = {}, options = {}) {
  const driver = await createSessionDriver(options, [plan]);
  driver.hearDirection();
  const { exercise, scene } = driver.getContent();
  return { driver, scene, expectedTaps: exercise.expectedTaps };
}

describe('taps', () => {
  test('ignores a tap before the direction has ended', async () => {
    const driver = await createSessionDriver();
    driver.tapItems(driver.getContent().exercise.expectedTaps);
    expect(driver.getState()).toMatchObject({ phase: 'listening', turn: { taps: [] } });
  });

  test('counts a tap at once with spoken directions off', async () => {
    const driver = await createSessionDriver({ spokenDirections: false });
    driver.tapItems(driver.getContent().exercise.expectedTaps);
    expect(driver.getTrials()).toMatchObject([{ result: 'correct' }]);
  });

  test('ignores a second tap on an outlined item', async () => {
    const { driver, expectedTaps } = await startAnswering(ORDERED_PAIR);
    driver.tapItems([expectedTaps[0], expectedTaps[0]]);
    expect(driver.getState().turn.taps).toEqual([expectedTaps[0]]);
  });

  test('ignores a tap on a condition item', async () => {
    const { driver, scene } = await startAnswering(CONDITIONAL);
    driver.tapItems([scene.items.find((item) => !item.selectable).id]);
    expect(driver.getState()).toMatchObject({ phase: 'answering', turn: { taps: [] } });
  });

  test.each([
    ['Clear', events.clearPressed()],
    ['Replay', events.replayPressed()],
  ])('%s removes the outlines', async (_name, event) => {
    const { driver, expectedTaps } = await startAnswering(ORDERED_PAIR);
    driver.tapItems([expectedTaps[0]]);
    driver.sendEvents(event);
    expect(driver.getState().turn.taps).toEqual([]);
  });

  test('keeps a tap during feedback out of the next trial', async () => {
    const { driver, expectedTaps } = await startAnswering({}, { spokenDirections: false });
    driver.tapItems([...expectedTaps, 'a', 'b']);
    driver.sendEvents(events.feedbackEnded());
    expect(driver.getTrials()).toHaveLength(1);
    expect(driver.getState().turn.taps).toEqual([]);
  });
});

describe('scoring', () => {
  test('scores reversed taps as incorrect where order matters', async () => {
    const { driver, expectedTaps } = await startAnswering(ORDERED_PAIR);
    driver.tapItems(expectedTaps.toReversed());
    expect(driver.getTrials()).toMatchObject([
      { result: 'incorrect', errorClassification: { kind: 'wrongOrder' } },
    ]);
  });

  test('scores reversed taps as correct where order does not matter', async () => {
    const { driver, expectedTaps } = await startAnswering(UNORDERED_PAIR);
    driver.tapItems(expectedTaps.toReversed());
    expect(driver.getTrials()).toMatchObject([{ result: 'correct', scoredBy: 'auto' }]);
  });

  test('waits for Done where the number of taps is part of the question', async () => {
    const { driver, expectedTaps } = await startAnswering(ALL_OF_A_KIND);
    driver.tapItems(expectedTaps);
    expect(driver.getTrials()).toEqual([]);

    driver.sendEvents(events.donePressed());
    expect(driver.getTrials()).toMatchObject([{ result: 'correct' }]);
  });

  test('scores an extra tap as incorrect', async () => {
    const { driver, scene } = await startAnswering(ALL_OF_A_KIND);
    driver.tapItems(scene.items.map((item) => item.id));
    driver.sendEvents(events.donePressed());
    expect(driver.getTrials()).toMatchObject([{ result: 'incorrect' }]);
  });

  test('scores Done before the last needed tap as incorrect', async () => {
    const { driver, expectedTaps } = await startAnswering(ORDERED_PAIR);
    driver.tapItems([expectedTaps[0]]);
    driver.sendEvents(events.donePressed());
    expect(driver.getTrials()).toMatchObject([{ result: 'incorrect' }]);
  });

  test('ignores Done without a tap', async () => {
    const { driver } = await startAnswering();
    driver.sendEvents(events.donePressed());
    expect(driver.getTrials()).toEqual([]);
  });

  test('leaves the last needed tap unscored with manual scoring', async () => {
    const { driver, expectedTaps } = await startAnswering({}, { autoScore: false });
    driver.tapItems(expectedTaps);
    expect(driver.getTrials()).toEqual([]);
  });

  test('skips one trial for a double press of Skip', async () => {
    const driver = await createSessionDriver();
    driver.sendEvents(events.trialSkipped(), events.trialSkipped());
    expect(driver.getTrials()).toMatchObject([{ result: 'skipped' }]);
  });

  test('copies the text, concepts and tapped labels into the trial', async () => {
    const { driver, scene } = await startAnswering();
    const { text, concepts } = driver.getContent().exercise;
    driver.tapItems([scene.items[0].id]);
    expect(driver.getTrials()).toMatchObject([
      { text, concepts, tappedLabels: [scene.items[0].label] },
    ]);
  });
});

describe('wait before answering', () => {
  const secondElapsed = events.delaySecondElapsed();

  test('ignores taps until the last second has elapsed', async () => {
    const { driver, expectedTaps } = await startAnswering({}, { responseDelaySeconds: 3 });
    driver.sendEvents(secondElapsed, secondElapsed);
    driver.tapItems(expectedTaps);
    expect(driver.getTrials()).toEqual([]);
  });

  test('records the delay in the trial', async () => {
    const { driver, expectedTaps } = await startAnswering({}, { responseDelaySeconds: 3 });
    driver.sendEvents(secondElapsed, secondElapsed, secondElapsed);
    driver.tapItems(expectedTaps);
    expect(driver.getTrials()).toMatchObject([{ responseDelaySeconds: 3 }]);
  });

  test('imposes the whole delay again after a replay', async () => {
    const { driver } = await startAnswering({}, { responseDelaySeconds: 3 });
    driver.sendEvents(secondElapsed, events.replayPressed(), events.directionEnded());
    expect(driver.getState()).toMatchObject({
      phase: 'waiting',
      turn: { remainingDelaySeconds: 3 },
    });
  });

  test('records no delay for a direction that the operator read aloud', async () => {
    const driver = await createSessionDriver({ responseDelaySeconds: 3 });
    driver.sendEvents(events.directionFailed(), events.liveVoiceChosen());
    driver.playTrials(1);
    expect(driver.getTrials()).toMatchObject([{ responseDelaySeconds: 0 }]);
  });
});
