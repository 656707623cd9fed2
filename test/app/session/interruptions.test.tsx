import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/support/app-actions';
import { advanceTime } from '@/test/support/render-app';
import {
  getActiveTrials,
  getCurrentAnswerKey,
  hearDirection,
  renderSession,
  setAppState,
  skipTrials,
  tapAnswer,
} from '@/test/support/session-actions';

function endSpeech({ services }, outcome) {
  return act(() => services.audioPlayer.speeches.at(-1).end(outcome));
}

function expectDirectionRestarted(app) {
  const { audioKey } = getCurrentAnswerKey(app).exercise;
  expect(app.services.audioPlayer.speeches).toMatchObject([
    { audioKey, isOpen: false },
    { audioKey, isOpen: true },
  ]);
}

describe('backgrounding', () => {
  test('releases the speech and noise players', async () => {
    const { services } = await renderSession({ settings: { noiseLevel: 30 } });
    await setAppState('background');
    expect(services.audioPlayer.countOpenPlayers()).toBe(0);
  });

  test('restarts the direction on return, even one that had ended', async () => {
    const app = await renderSession();
    await hearDirection(app);
    await setAppState('background');
    await setAppState('active');
    expectDirectionRestarted(app);
  });

  test('needs no Resume when the player reports the pause first', async () => {
    const app = await renderSession();
    await endSpeech(app, 'interrupted');
    await setAppState('background');
    await setAppState('active');
    expectDirectionRestarted(app);
  });

  test('holds the feedback until the return', async () => {
    const app = await renderSession({ settings: { spokenDirections: false } });
    await tapAnswer(app);
    await setAppState('background');
    await advanceTime(5000);
    expect(screen.getByText('Yes!')).toBeOnTheScreen();
  });

  test.each(['background', 'inactive'] as const)(
    'pauses the timer of a game while %s',
    async (status) => {
      const app = await renderSession({ settings: { rewardInterval: 3 } });
      await skipTrials(app, 3);
      await advanceTime(1000);
      await setAppState(status);
      await advanceTime(21_000);
      expect(screen.getByRole('img', { name: 'Basketball game' })).toBeOnTheScreen();
    },
  );
});

describe('a call or unplugged headphones', () => {
  test('restarts the direction only after Resume', async () => {
    const app = await renderSession();
    await endSpeech(app, 'interrupted');
    expect(app.services.audioPlayer.countOpenPlayers()).toBe(0);
    await pressButton(app.user, 'Resume');
    expectDirectionRestarted(app);
  });

  test('still waits for Resume after the call was answered in another app', async () => {
    const app = await renderSession();
    await endSpeech(app, 'interrupted');
    await advanceTime(2000);
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('waits for Resume when only the noise was playing', async () => {
    const app = await renderSession({ settings: { noiseLevel: 30 } });
    await hearDirection(app);
    await act(() => app.services.audioPlayer.noises[0].end('interrupted'));
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});

describe('a failed clip', () => {
  async function renderFailedClip() {
    const app = await renderSession();
    await endSpeech(app, 'failed');
    return app;
  }

  test('shows "Could not play audio"', async () => {
    await renderFailedClip();
    expect(screen.getByRole('alert')).toHaveTextContent('Could not play audio');
  });

  test('is reported', async () => {
    const app = await renderFailedClip();
    const { audioKey } = getCurrentAnswerKey(app).exercise;
    expect(app.services.crashReporter.failedAudioKeys).toEqual([audioKey]);
  });

  test('can be skipped', async () => {
    const app = await renderFailedClip();
    await skipTrials(app);
    expect(getActiveTrials(app)).toMatchObject([{ result: 'skipped' }]);
  });

  test('can be tried again', async () => {
    const app = await renderFailedClip();
    await pressButton(app.user, 'Try again');
    expectDirectionRestarted(app);
  });

  test('can be read aloud and answered', async () => {
    const app = await renderFailedClip();
    await pressButton(app.user, 'Read it aloud');
    await tapAnswer(app);
    expect(getActiveTrials(app)).toMatchObject([{ result: 'correct', textShown: true }]);
  });
});

test('covers the pictures for the whole wait before answering', async () => {
  const app = await renderSession({
    async configure(user) {
      await pressButton(user, 'More options');
      await pressControl(user, 'radio', '3 sec');
    },
  });
  const [name] = getCurrentAnswerKey(app).labels.correct;
  await endSpeech(app, 'finished');

  await advanceTime(2999);
  expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
