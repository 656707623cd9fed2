import * as fc from 'fast-check';
import flatten from 'lodash/flatten';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import zip from 'lodash/zip';

import {
  getCoverKind,
  getTrials,
  isSessionPaused,
  isTextShown,
  listTrials,
} from '@/lib/domain/session/session-state';
import { sessionEvents as events } from '@/lib/store/session/session-slice';
import { createSessionDriver } from '@/test/support/session-driver';

const RUN_OPTIONS = { seed: 20270108, numRuns: 60 };
const STUDENT_IDS = ['ana', 'ben', 'cy', 'dee'];

/** A step is an event's name and payload. `kill` restarts the app from storage. */
const TRIAL_STEPS = [
  ...['a', 'b', 'c', 'd'].map((itemId) => ['itemTapped', itemId]),
  ['readyPressed'],
  ['directionEnded'],
  ['delaySecondElapsed'],
  ['donePressed'],
  ['trialMarked', 'incorrect'],
  ['feedbackEnded'],
  ['gameEnded'],
];
const DISRUPTING_STEPS = [
  ['trialSkipped'],
  ['replayPressed'],
  ['clearPressed'],
  ['textToggled'],
  ['noiseSliderMoved', 40],
  ['adaptiveNoiseResumed'],
  ['directionFailed'],
  ['liveVoiceChosen'],
  ['appBackgrounded', 0],
  ['audioInterrupted', 0],
  ['dialogOpened', 'stop'],
  ['reviewOpened'],
  ['kill'],
];
const RESUMING_STEPS = [
  ['appForegrounded'],
  ['resumePressed'],
  ['dialogClosed'],
  ['reviewClosed'],
  ['retryPressed'],
];
const LEAVING_STEPS = STUDENT_IDS.map((studentId) => ['studentLeft', studentId]);
const RETURNING_STEPS = STUDENT_IDS.map((studentId) => ['studentReturned', studentId]);

function createScenarioArbitrary(disruptingSteps) {
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...TRIAL_STEPS) },
    { weight: 3, arbitrary: fc.constantFrom(...RESUMING_STEPS) },
    { weight: 2, arbitrary: fc.constantFrom(...disruptingSteps) },
  );
  const singleOrDoublePress = fc
    .tuple(step, fc.integer({ min: 1, max: 2 }))
    .map(([pressedStep, pressCount]) => Array(pressCount).fill(pressedStep));
  return fc.record({
    options: fc.record({
      spokenDirections: fc.boolean(),
      autoScore: fc.boolean(),
      adaptiveNoise: fc.boolean(),
      rewardInterval: fc.constantFrom(null, 3),
      responseDelaySeconds: fc.constantFrom(0, 3),
    }),
    plans: fc.array(
      fc.record({
        categoryId: fc.constantFrom('basic', 'quantSpatial', 'temporal', 'conditional'),
        level: fc.integer({ min: 1, max: 12 }),
        trialCount: fc.integer({ min: 1, max: 7 }),
      }),
      { minLength: 1, maxLength: STUDENT_IDS.length },
    ),
    steps: fc.array(singleOrDoublePress, { maxLength: 500, size: 'max' }).map(flatten),
  });
}

const anyScenario = createScenarioArbitrary([
  ...DISRUPTING_STEPS,
  ...LEAVING_STEPS,
  ...RETURNING_STEPS,
]);

/** Runs the random steps, then skips the remaining trials. Returns each transition and the end state. */
async function runScenario({ options, plans, steps }) {
  const planOptions = plans.map((plan, index) => ({ ...plan, studentId: STUDENT_IDS[index] }));
  const driver = await createSessionDriver(options, planOptions);
  const transitions = [];

  async function runSteps(stepList) {
    for (const [name, payload] of stepList) {
      const before = driver.getState();
      if (name === 'kill') await driver.killAndResume();
      else driver.sendEvents(events[name](payload));
      transitions.push({ name, before, after: driver.getState() });
    }
  }

  await runSteps([...steps, ...RESUMING_STEPS, ...RETURNING_STEPS]);
  const trialCount = plans.reduce((total, plan) => total + plan.trialCount, 0);
  for (let index = 0; index <= trialCount; index += 1) {
    await runSteps([['trialSkipped'], ['feedbackEnded'], ['gameEnded']]);
  }
  await runSteps([['kill']]);
  return { transitions, finalState: driver.getState() };
}

/** The tests share a seed, so they check the same scenarios. */
const getOutcome = memoize(runScenario, (scenario) => JSON.stringify(scenario));

function checkScenarios(assertOutcome, scenarioArbitrary = anyScenario) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) =>
    assertOutcome(await getOutcome(scenario)),
  );
  return fc.assert(property, RUN_OPTIONS);
}

function listAddedTrials({ before, after }) {
  const earlierIds = new Set(listTrials(before).map((trial) => trial.id));
  return listTrials(after).filter((trial) => !earlierIds.has(trial.id));
}

/** Returns the final record of the trial that was on screen in `state`. */
function getFinalTrial(state, finalState) {
  const { studentId } = state.turn;
  return getTrials(finalState, studentId)[getTrials(state, studentId).length];
}

test('generates scenarios that score trials in every way', async () => {
  const eventNames = new Set();
  await checkScenarios(({ transitions }) => {
    for (const transition of transitions) {
      if (listAddedTrials(transition).length > 0) eventNames.add(transition.name);
    }
  });
  expect(eventNames).toEqual(new Set(['itemTapped', 'donePressed', 'trialMarked', 'trialSkipped']));
});

test('stores exactly one trial for each planned exercise', () =>
  checkScenarios(({ finalState }) => {
    for (const { studentId, exerciseIds } of finalState.activeSession.plans) {
      const expectedTrials = exerciseIds.map((exerciseId) => ({ studentId, exerciseId }));
      expect(getTrials(finalState, studentId)).toMatchObject(expectedTrials);
    }
  }));

test('never loses or rescores a scored trial', () =>
  checkScenarios(({ transitions, finalState }) => {
    const scoredTrials = transitions.flatMap(listAddedTrials);
    expect(sortBy(listTrials(finalState), 'id')).toEqual(sortBy(scoredTrials, 'id'));
  }));

test('gives a trial to the student and exercise that were on screen', () =>
  checkScenarios(({ transitions }) => {
    for (const transition of transitions.filter((each) => listAddedTrials(each).length > 0)) {
      const { studentId, exerciseId } = transition.before.turn;
      expect(listAddedTrials(transition)).toMatchObject([{ studentId, exerciseId }]);
    }
  }));

test('scores nothing during feedback or a pause', () =>
  checkScenarios(({ transitions }) => {
    const blockedTransitions = transitions.filter(
      ({ before }) => before.phase === 'feedback' || isSessionPaused(before),
    );
    expect(blockedTransitions.flatMap(listAddedTrials)).toEqual([]);
  }));

test('records the text as shown in every trial that displayed it', () =>
  checkScenarios(({ transitions, finalState }) => {
    const trialsWithText = transitions
      .map(({ after }) => after)
      .filter((state) => ['listening', 'answering'].includes(state.phase))
      .filter((state) => isTextShown(state) && getCoverKind(state) === null)
      .map((state) => getFinalTrial(state, finalState));
    expect(trialsWithText.filter((trial) => !trial.textShown)).toEqual([]);
  }));

test('rotates through the students in order while nobody leaves', () =>
  checkScenarios(({ transitions, finalState }) => {
    const turnsByStudent = finalState.activeSession.plans.map(({ studentId, exerciseIds }) =>
      exerciseIds.map(() => studentId),
    );
    const expectedOrder = flatten(zip(...turnsByStudent)).filter(Boolean);
    const order = transitions.flatMap(listAddedTrials).map((trial) => trial.studentId);
    expect(order).toEqual(expectedOrder);
  }, createScenarioArbitrary(DISRUPTING_STEPS)));
