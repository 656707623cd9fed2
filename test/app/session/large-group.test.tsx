import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { moveSlider, pressButton, pressControl } from '@/test/support/app-actions';
import { createStudent } from '@/test/support/factories';
import { renderApp } from '@/test/support/render-app';
import { answerTrials, openPartialSummary, readSavedRecords } from '@/test/support/session-actions';

const STUDENT_COUNT = 200;
const TRIAL_COUNT = 500;
const TIMEOUT_MS = 600_000;

test(
  'has released every audio player after 200 students play 500 trials',
  async () => {
    const students = times(STUDENT_COUNT, (index) => createStudent({ name: `Child ${index}` }));
    const studentIds = students.map((student) => student.id);
    const app = await renderApp({
      students,
      settings: { noiseLevel: 30, trialCountScope: 'eachStudent', recentGroups: [studentIds] },
    });
    const { audioPlayer } = app.services;
    await pressControl(app.user, 'checkbox', /\+197$/);
    await pressButton(app.user, 'Start');
    await moveSlider('Trials', 5);
    await pressButton(app.user, 'Start session');

    await answerTrials(app, TRIAL_COUNT);
    await openPartialSummary(app);

    expect(audioPlayer.speeches).toHaveLength(TRIAL_COUNT);
    expect(audioPlayer.countOpenPlayers()).toBe(0);
    await pressButton(app.user, 'Save');
    expect(screen.getByText('Session saved')).toBeOnTheScreen();
    const [lastRecord] = await readSavedRecords(app, studentIds.at(-1));
    expect(lastRecord.trials).toHaveLength(2);
  },
  TIMEOUT_MS,
);
