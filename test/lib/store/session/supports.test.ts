import { sessionEvents as events } from '@/lib/store/session/session-slice';
import { createSessionDriver } from '@/test/support/session-driver';

const cueSpoken = events.cueSpoken({ wordIndex: 2, itemIds: ['a'] });
const GROUP = [{ studentId: 'ana' }, { studentId: 'ben' }];

/** Returns the first trial of a session in which `trialEvents` come before the answer. */
async function recordTrial(options, trialEvents, plan = {}) {
  const driver = await createSessionDriver(options, [plan]);
  driver.sendEvents(...trialEvents);
  driver.playTrials(1);
  return driver.getTrials()[0];
}

test('records no support for a plain trial', async () => {
  const trial = await recordTrial({}, [cueSpoken]);
  expect(trial).toMatchObject({ highlighted: false, textShown: false, replays: 0 });
});

test('records a highlight that was shown', async () => {
  expect(await recordTrial({ highlights: true }, [cueSpoken])).toMatchObject({ highlighted: true });
});

test('records no highlight when the clip failed before its first cue', async () => {
  const trialEvents = [events.directionFailed(), events.liveVoiceChosen()];
  const trial = await recordTrial({ highlights: true }, trialEvents);
  expect(trial).toMatchObject({ highlighted: false });
});

test('shows no highlight in a placement', async () => {
  const trial = await recordTrial({ highlights: true }, [cueSpoken], { mode: 'placement' });
  expect(trial).toMatchObject({ highlighted: false });
});

test('records text that was shown and hidden again', async () => {
  const trial = await recordTrial({}, [events.textToggled(), events.textToggled()]);
  expect(trial).toMatchObject({ textShown: true });
});

test('records the text as shown with spoken directions off', async () => {
  expect(await recordTrial({ spokenDirections: false }, [])).toMatchObject({ textShown: true });
});

test('records the text as shown in only the trial that was read aloud', async () => {
  const driver = await createSessionDriver();
  driver.sendEvents(events.directionFailed(), events.liveVoiceChosen());
  driver.playTrials(2);
  expect(driver.getTrials()).toMatchObject([{ textShown: true }, { textShown: false }]);
});

test('records live voice in only the trial that was read aloud', async () => {
  const driver = await createSessionDriver();
  driver.sendEvents(events.directionFailed(), events.liveVoiceChosen());
  driver.playTrials(2);
  expect(driver.getTrials().map((trial) => trial.readAloud)).toEqual([true, undefined]);
});

test.each([
  [true, 'turned on', [events.textToggled()]],
  [false, 'turned on and off', [events.textToggled(), events.textToggled()]],
])(
  'records textShown %s for text %s behind the Paused cover',
  async (textShown, _action, toggles) => {
    const trial = await recordTrial({}, [
      events.audioInterrupted(0),
      ...toggles,
      events.resumePressed(),
    ]);
    expect(trial).toMatchObject({ textShown });
  },
);

test('records the text in each trial for which it stays on', async () => {
  const driver = await createSessionDriver();
  driver.sendEvents(events.textToggled());
  driver.playTrials(2);
  expect(driver.getTrials()).toMatchObject([{ textShown: true }, { textShown: true }]);
});

test('records no text for a student when it is hidden during their handover', async () => {
  const driver = await createSessionDriver({}, GROUP);
  driver.sendEvents(events.textToggled());
  driver.playTrials(1);
  driver.sendEvents(events.textToggled());
  driver.playTrials(1);
  expect(driver.getTrials('ben')).toMatchObject([{ textShown: false }]);
});

test('counts a double press of Replay once', async () => {
  const trialEvents = [events.directionEnded(), events.replayPressed(), events.replayPressed()];
  expect(await recordTrial({}, trialEvents)).toMatchObject({ replays: 1 });
});

test.each([
  ['backgrounding', [events.appBackgrounded(0), events.appForegrounded()]],
  ['a call', [events.audioInterrupted(0), events.resumePressed()]],
  ['a failed clip', [events.directionFailed(), events.retryPressed()]],
])('counts no replay for the restart after %s', async (_cause, trialEvents) => {
  expect(await recordTrial({}, trialEvents)).toMatchObject({ replays: 0 });
});

test('keeps the supports of an unscored trial across a kill', async () => {
  const driver = await createSessionDriver();
  driver.sendEvents(events.textToggled(), events.directionEnded(), events.replayPressed());
  await driver.killAndResume();
  driver.playTrials(2);
  expect(driver.getTrials()).toMatchObject([
    { textShown: true, replays: 1 },
    { textShown: false, replays: 0 },
  ]);
});
