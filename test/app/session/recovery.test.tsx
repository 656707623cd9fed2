/** The catalog or the audio cache changes between a kill and the next launch. */
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, selectPlacement } from '@/test/support/app-actions';
import { relaunchApp } from '@/test/support/render-app';
import {
  answerTrials,
  finishFeedback,
  getActiveTrials,
  openPartialSummary,
  readSavedRecords,
  renderSession,
  tapAnswer,
} from '@/test/support/session-actions';

describe('after a catalog update', () => {
  /** Plays one trial, then makes the stored session disagree with the catalog. */
  async function relaunchWithReplacement(pattern: RegExp, replacement: string, options = {}) {
    const app = await renderSession(options);
    await answerTrials(app, 1, 'incorrect');
    const { values } = app.services.keyValueStore;
    for (const key of ['active-session', 'active-trials:Sam']) {
      values.set(key, values.get(key).replace(pattern, replacement));
    }
    return relaunchApp(app.services);
  }

  test('Resume omits a planned exercise that was removed', async () => {
    const { user } = await relaunchWithReplacement(/basic-1-02/g, '$&-removed');
    await pressButton(user, 'Resume');
    expect(screen.getByText('2 of 9')).toBeOnTheScreen();
  });

  test('Resume omits no planned exercise when a finished one was removed', async () => {
    const { user } = await relaunchWithReplacement(/basic-1-01/g, '$&-removed');
    await pressButton(user, 'Resume');
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  test('saves a placement whose exercises were all removed', async () => {
    const app = await relaunchWithReplacement(/basic-\d+-\d+/g, '$&-removed', {
      configure: selectPlacement,
    });
    await pressButton(app.user, 'Resume');
    await pressButton(app.user, 'Save');
    expect(await readSavedRecords(app, 'Sam')).toHaveLength(1);
  });

  test.each([
    ['was removed', /basic-1-01/g, '$&-removed'],
    ['was reworded', /"text":"Touch/g, '"text":"Find'],
    ['has other pictures', /"tappedLabels":\["/g, '$&old '],
  ])(
    'does not classify a corrected trial whose exercise %s',
    async (_change, pattern, replacement) => {
      const app = await relaunchWithReplacement(pattern, replacement);
      await pressButton(app.user, 'Resume');
      await openPartialSummary(app);
      await pressButton(app.user, /^Review 1 trial/);

      await pressControl(app.user, 'radio', 'Trial 1: Skipped');
      await pressControl(app.user, 'radio', 'Trial 1: Incorrect');

      expect(getActiveTrials(app)).toMatchObject([
        { result: 'incorrect', errorClassification: null },
      ]);
    },
  );
});

describe('after the clips have disappeared', () => {
  async function resumeWithoutClips(contentMode: 'ok' | 'failure') {
    const killedApp = await renderSession();
    await answerTrials(killedApp);
    killedApp.services.fileStore.files.clear();
    killedApp.services.contentSource.mode = contentMode;
    const app = await relaunchApp(killedApp.services);
    await pressButton(app.user, 'Resume');
    return app;
  }

  test('Resume downloads them first', async () => {
    await resumeWithoutClips('ok');
    expect(await screen.findByText('Listen')).toBeOnTheScreen();
  });

  test('Resume can run the remaining trials with spoken directions off', async () => {
    const app = await resumeWithoutClips('failure');
    await pressButton(app.user, 'Run with spoken directions off');

    await tapAnswer(app);
    await finishFeedback(app);
    await tapAnswer(app);

    const trials = getActiveTrials(app);
    expect(trials.map((trial) => trial.readAloud)).toEqual([undefined, true, true]);
  });
});
