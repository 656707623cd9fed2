import { screen } from '@testing-library/react-native';

import { moveSlider, pressButton } from '@/test/support/app-actions';
import { advanceTime } from '@/test/support/render-app';
import {
  answerTrials,
  getCurrentAnswerKey,
  hearDirection,
  openPartialSummary,
  readSavedRecords,
  renderSession,
} from '@/test/support/session-actions';

// The preset gives every asset the same id.
jest.mock('@/assets/sounds/chime.wav', () => 'chime');

async function saveAndReadRecord(app) {
  await openPartialSummary(app);
  await pressButton(app.user, 'Save');
  const [record] = await readSavedRecords(app, 'Sam');
  return record;
}

test('acceptance 5: tapping A then B plays the correct sound and saves the trial as correct', async () => {
  const app = await renderSession({ categoryId: 'temporal' });
  const { exercise, labels } = getCurrentAnswerKey(app);
  await hearDirection(app);

  await pressButton(app.user, labels.correct[0]);
  await pressButton(app.user, labels.correct[1]);

  expect(app.services.audioPlayer.soundEffects).toMatchObject([{ assetId: 'chime' }]);
  const { trials } = await saveAndReadRecord(app);
  expect(trials).toMatchObject([
    { taps: exercise.expectedTaps, result: 'correct', scoredBy: 'auto' },
  ]);
});

test('acceptance 6: pressing ✗ saves the trial as incorrect and scored manually', async () => {
  const app = await renderSession({ settings: { autoScore: false } });
  await hearDirection(app);

  await pressButton(app.user, 'Mark incorrect');

  const { trials } = await saveAndReadRecord(app);
  expect(trials).toMatchObject([{ result: 'incorrect', scoredBy: 'manual' }]);
});

test('acceptance 7: dragging the slider to 60 makes white noise audible and records 60', async () => {
  const app = await renderSession({ settings: { noiseType: 'white', noiseLevel: 0 } });
  const { audioPlayer } = app.services;
  expect(audioPlayer.getNoiseGain()).toBe(0);

  await moveSlider('Noise level', 60);

  expect(audioPlayer.noises).toMatchObject([{ audioKey: 'noise-white', isOpen: true }]);
  expect(audioPlayer.getNoiseGain()).toBe(0.6);
  await answerTrials(app);
  expect(await saveAndReadRecord(app)).toMatchObject({
    session: { noiseType: 'white', noiseLevel: 60 },
    trials: [{ noiseLevel: 60 }],
  });
});

test('acceptance 8: a game opens after 3 trials, and the next trial starts 20 seconds later', async () => {
  const app = await renderSession({ settings: { rewardInterval: 3 } });

  await answerTrials(app, 3);
  await advanceTime(19_999);
  expect(screen.getByRole('img', { name: 'Basketball game' })).toBeOnTheScreen();

  await advanceTime(1);
  expect(screen.getByText('4 of 10')).toBeOnTheScreen();
  expect(app.services.audioPlayer.speeches).toHaveLength(4);
});

test('acceptance 9: three students rotate through 6 trials and each has 2 in the report', async () => {
  const names = ['Ana', 'Ben', 'Cy'];
  const app = await renderSession({ names, configure: () => moveSlider('Trials', 6) });

  for (const name of [...names, ...names]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    await answerTrials(app);
  }
  await pressButton(app.user, 'Save');

  for (const studentId of names) {
    const records = await readSavedRecords(app, studentId);
    expect(records).toMatchObject([{ trials: [{ studentId }, { studentId }] }]);
  }
});

test('acceptance 10: spoken directions off plays no audio, shows the text and hides Replay', async () => {
  const app = await renderSession({ settings: { spokenDirections: false } });

  expect(app.services.audioPlayer.speeches).toEqual([]);
  expect(screen.getByText(getCurrentAnswerKey(app).exercise.text)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Replay' })).not.toBeOnTheScreen();
});
