import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, selectPlacement } from '@/test/support/app-actions';
import { advanceTime } from '@/test/support/render-app';
import {
  answerTrials,
  confirmDiscard,
  getActiveTrials,
  openPartialSummary,
  readSavedRecords,
  renderSession,
  skipTrials,
} from '@/test/support/session-actions';

async function renderSummary(options = {}) {
  const app = await renderSession(options);
  await answerTrials(app);
  await openPartialSummary(app);
  return app;
}

test('shows each student’s percentage with its counts', async () => {
  const app = await renderSession({ names: ['Ana', 'Ben'] });
  await answerTrials(app);
  await skipTrials(app);
  await answerTrials(app, 1, 'incorrect');
  await openPartialSummary(app);
  expect(screen.getByText('50% (1 of 2)')).toBeOnTheScreen();
  expect(screen.getByText('— (0 of 0, 1 skipped)')).toBeOnTheScreen();
});

test('celebrates a level pass after the last trial', async () => {
  const app = await renderSession();
  await answerTrials(app, 8);
  await answerTrials(app, 2, 'incorrect');
  expect(screen.getByText('Level 1 passed!')).toBeOnTheScreen();
  expect(screen.getByText('Level 2 is next.')).toBeOnTheScreen();
});

test('says when too few trials were scored for a pass', async () => {
  await renderSummary();
  expect(screen.getByText(/^Too few trials/)).toBeOnTheScreen();
});

test('says that a student with no trial gets no record', async () => {
  await renderSummary({ names: ['Ana', 'Ben'] });
  expect(screen.getByText(/^No trials, so nothing is saved/)).toBeOnTheScreen();
});

test('saves a changed result as scored manually', async () => {
  const app = await renderSummary();
  await pressButton(app.user, /^Review 1 trial/);
  await pressControl(app.user, 'radio', 'Trial 1: Incorrect');
  expect(screen.getByText('0% (0 of 1)')).toBeOnTheScreen();

  await pressButton(app.user, 'Save');
  const [{ trials }] = await readSavedRecords(app, 'Sam');
  expect(trials).toMatchObject([{ result: 'incorrect', scoredBy: 'manual' }]);
});

describe('a result that a stray tap changed', () => {
  async function renderChangedResult() {
    const app = await renderSummary();
    await pressButton(app.user, /^Review 1 trial/);
    await pressControl(app.user, 'radio', 'Trial 1: Skipped');
    await pressControl(app.user, 'radio', 'Trial 1: Incorrect');
    return app;
  }

  test('is counted while the trials are collapsed', async () => {
    const { user } = await renderChangedResult();
    await pressButton(user, /^Review 1 trial/);
    expect(screen.getByText('1 result was changed.')).toBeOnTheScreen();
  });

  test('shows its original result', async () => {
    await renderChangedResult();
    expect(screen.getByText('Changed from Correct')).toBeOnTheScreen();
  });

  test('is saved as it was scored once it is changed back', async () => {
    const app = await renderChangedResult();
    await pressControl(app.user, 'radio', 'Trial 1: Correct');
    await pressButton(app.user, 'Save');
    const [{ trials }] = await readSavedRecords(app, 'Sam');
    expect(trials).toMatchObject([{ result: 'correct', scoredBy: 'auto' }]);
  });
});

test('returns to Students after Save, with no session left unfinished', async () => {
  const { user } = await renderSummary();
  await pressButton(user, 'Save');
  expect(screen.getByRole('heading', { name: 'Students' })).toBeOnTheScreen();
  expect(screen.queryByText('Unfinished session')).not.toBeOnTheScreen();
});

test('saves on a second try after a failure', async () => {
  const app = await renderSummary();
  app.services.keyValueStore.failsReads = true;
  await pressButton(app.user, 'Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

  app.services.keyValueStore.failsReads = false;
  await pressButton(app.user, 'Save');
  expect(await readSavedRecords(app, 'Sam')).toHaveLength(1);
});

test('leaves no trial, report or progress after a confirmed Discard', async () => {
  const app = await renderSummary();
  await pressButton(app.user, 'Discard');
  await confirmDiscard(app);
  const keys = [...app.services.keyValueStore.values.keys()];
  expect(keys.filter((key) => /^(active|history|summaries|progress)/.test(key))).toEqual([]);
});

test.each(['', 'dddd', 'discards'])(
  'keeps the trials when Discard is confirmed with "%s"',
  async (text) => {
    const app = await renderSummary();
    await pressButton(app.user, 'Discard');
    await confirmDiscard(app, text);
    expect(getActiveTrials(app)).toHaveLength(1);
  },
);

test.each(['DISCARD', ' Discard ', 'dis card'])(
  'accepts "%s" as the confirmation of Discard',
  async (text) => {
    const app = await renderSummary();
    await pressButton(app.user, 'Discard');
    await confirmDiscard(app, text);
    expect(screen.getByRole('heading', { name: 'Students' })).toBeOnTheScreen();
  },
);

describe("Return in Discard's text field", () => {
  async function submitText(text: string) {
    const { services, user } = await renderSummary();
    await pressButton(user, 'Discard');
    await user.type(screen.getByLabelText(/^Type/), text, { submitEditing: true });
    await advanceTime();
    return services;
  }

  test('discards the session after the confirmation word', async () => {
    const { keyValueStore } = await submitText('discard');
    expect(keyValueStore.values.has('active-session')).toBe(false);
  });

  test('keeps the session after other text', async () => {
    const { keyValueStore } = await submitText('d');
    expect(keyValueStore.values.has('active-session')).toBe(true);
  });
});

test('saves the starting level that the operator chose after a placement', async () => {
  const app = await renderSummary({
    configure: selectPlacement,
  });
  const suggestedLevel = Number(screen.getByText(/^Suggested/).props.children.match(/\d+/));

  await pressButton(app.user, 'Increase Starting level');
  await pressButton(app.user, 'Save');

  const [{ plan }] = await readSavedRecords(app, 'Sam');
  expect(plan).toMatchObject({ mode: 'placement', level: suggestedLevel + 1 });
});
